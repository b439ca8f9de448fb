import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useDeadlineTexts } from '@/hooks/useDeadlineTexts';
import { listItemsShortenedBy, type WindowOption } from '@/lib/deadlines/windowOptions';
import { assignCategory } from '@/lib/forms/draftEdits';
import type { ReturnPolicy } from '@/lib/policies/types';
import type { DraftItem, ReceiptDraft } from '@/lib/receipts/types';

interface ShorterWindowsProps {
  options: WindowOption[];
  policy: ReturnPolicy | null;
  draft: ReceiptDraft;
  onEdit: (edit: (draft: ReceiptDraft) => ReceiptDraft) => void;
}

/** The store's shorter windows with their dates, in case an item belongs to one that its name did not reveal. */
export function ShorterWindows({ options, policy, draft, onEdit }: ShorterWindowsProps) {
  const { t } = useTranslation();
  const { describeCategory, describeWindow, describeDeadline } = useDeadlineTexts();
  const [choice, setChoice] = useState<{ option: WindowOption; items: DraftItem[] } | null>(null);
  if (options.length === 0) return null;

  const assignOption = (option: WindowOption, items: DraftItem[]) => {
    setChoice(null);
    onEdit((current) => assignCategory(current, items, option.category));
  };

  const selectOption = (option: WindowOption) => {
    const items = listItemsShortenedBy(policy, draft, option);
    if (draft.items.length > 1) setChoice({ option, items });
    else assignOption(option, items);
  };

  return (
    <Section label={t('detail.shorterWindows')}>
      <RowGroup>
        {options.map((option) => (
          <Row
            key={option.category}
            isCompact
            title={describeCategory(option.category)}
            subtitle={describeWindow(option.windowDays)}
            value={option.deadline.kind === 'date' ? describeDeadline(option.deadline) : undefined}
            onPress={() => selectOption(option)}
          />
        ))}
      </RowGroup>
      <AppText variant="subtitle" tone="textMuted">
        {t('detail.shorterWindowsHint')}
      </AppText>
      {choice && (
        <Sheet
          title={`${describeCategory(choice.option.category)} · ${describeWindow(choice.option.windowDays)}`}
          onClose={() => setChoice(null)}
        >
          <AppText tone="textMuted">{t('detail.whichItem')}</AppText>
          <RowGroup>
            <Row
              isCompact
              title={t('detail.wholeReceipt')}
              onPress={() => assignOption(choice.option, choice.items)}
            />
          </RowGroup>
          <RowGroup>
            {choice.items.map((item) => (
              <Row
                key={item.id}
                isCompact
                title={item.name}
                onPress={() => assignOption(choice.option, [item])}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Section>
  );
}
