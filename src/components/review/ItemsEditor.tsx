import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Note } from '@/components/ui/Note';
import { Pill, PillGroup } from '@/components/ui/Pill';
import { DashedRule, ReceiptPaper } from '@/components/ui/ReceiptPaper';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';
import type { ReceiptForm } from '@/hooks/useReceiptForm';
import { useServices } from '@/hooks/useServices';
import { createEmptyItem } from '@/lib/drafts/createDraft';
import { MAX_ITEM_COUNT } from '@/lib/receipts/limits';
import type { DraftItem } from '@/lib/receipts/types';

import { EditableItemRow } from './EditableItemRow';
import { ItemSheet } from './ItemSheet';
import { ReceiptWindowField } from './ReceiptWindowField';

export function ItemsEditor({ form, isScanned }: { form: ReceiptForm; isScanned: boolean }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [openItem, setOpenItem] = useState<DraftItem | null>(null);
  const { draft, evaluation } = form;
  const hasItems = draft.items.length > 0;

  return (
    <>
      {!hasItems && <ReceiptWindowField form={form} />}
      <Section label={t('receipt.items')}>
        <ReceiptPaper>
          {evaluation.items.map((item, index) => (
            <Fragment key={item.id}>
              <EditableItemRow item={item} onPress={() => setOpenItem(draft.items[index] ?? null)} />
              <DashedRule />
            </Fragment>
          ))}
          <View style={styles.footer}>
            {!hasItems && isScanned && (
              <Note icon="alert-circle-outline" tone="warning" text={t('review.notRead')} />
            )}
            {draft.items.length < MAX_ITEM_COUNT && (
              <PillGroup>
                <Pill
                  icon="add"
                  label={t('review.addItem')}
                  onPress={() => setOpenItem(createEmptyItem(createId()))}
                />
              </PillGroup>
            )}
          </View>
        </ReceiptPaper>
      </Section>
      {openItem && <ItemSheet form={form} item={openItem} onClose={() => setOpenItem(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ footer: { gap: spacing.md, paddingVertical: spacing.md } });
