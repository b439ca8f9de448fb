import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Pill, PillGroup } from '@/components/ui/Pill';
import { useFormatters } from '@/hooks/useFormatters';
import { describePrintedReturn } from '@/lib/deadlines/printedReturn';
import { selectPrintedReturn } from '@/lib/forms/draftEdits';
import type { ReturnPolicy } from '@/lib/policies/types';
import type { ReceiptDraft } from '@/lib/receipts/types';

interface PrintedReturnNoticesProps {
  policy: ReturnPolicy | null;
  draft: ReceiptDraft;
  /** Detail lists only the dates on offer, because its reasoning already shows those that apply. */
  shouldListApplied: boolean;
  onEdit: (edit: (draft: ReceiptDraft) => ReceiptDraft) => void;
}

/** Each printed return date that differs from the policy's, with its quoted row and the switch between the two. */
export function PrintedReturnNotices({
  policy,
  draft,
  shouldListApplied,
  onEdit,
}: PrintedReturnNoticesProps) {
  const { t } = useTranslation();
  const { formatCompactDate } = useFormatters();

  return [null, ...draft.items].map((item) => {
    const printed = describePrintedReturn(policy, draft, item);
    if (!printed || (printed.isApplied && !shouldListApplied)) return null;
    const title = t(printed.isApplied ? 'printed.applied' : 'printed.offered', {
      date: formatCompactDate(printed.date),
    });
    const declineLabel = t(policy ? 'printed.usePolicy' : 'printed.ignore');
    return (
      <Notice
        key={item?.id ?? draft.id}
        icon="receipt-outline"
        tone="info"
        title={title}
        message={[item?.name, t('printed.quote', { quote: printed.quote })].filter(Boolean).join(' · ')}
      >
        <PillGroup>
          <Pill
            label={printed.isApplied ? declineLabel : t('printed.apply')}
            onPress={() =>
              onEdit((current) =>
                selectPrintedReturn(current, item, printed.isApplied ? 'policy' : 'printed'),
              )
            }
          />
        </PillGroup>
      </Notice>
    );
  });
}
