import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DashedRule, PaperLine, ReceiptPaper } from '@/components/ui/ReceiptPaper';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useStatusActions } from '@/hooks/useStatusActions';
import type { Receipt, ReceiptItem, ReturnStatus } from '@/lib/receipts/types';

import { ItemRow } from './ItemRow';
import { ReasoningPanel } from './ReasoningPanel';
import { StatusButtons } from './StatusButtons';

export function ItemList({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { markItem } = useStatusActions();
  const [openItem, setOpenItem] = useState<ReceiptItem | null>(null);
  if (receipt.items.length === 0) return null;

  const changeStatus = (item: ReceiptItem, status: ReturnStatus) => {
    setOpenItem(null);
    void markItem(receipt.id, item, status);
  };

  return (
    <Section label={t('receipt.items')}>
      <ReceiptPaper>
        {receipt.items.map((item, index) => (
          <Fragment key={item.id}>
            {index > 0 && <DashedRule />}
            <ItemRow
              receipt={receipt}
              item={item}
              onChangeStatus={(status) => changeStatus(item, status)}
              onOpen={() => setOpenItem(item)}
            />
          </Fragment>
        ))}
        {receipt.totalCents !== null && (
          <>
            <DashedRule />
            <View accessible style={styles.total}>
              <PaperLine
                isStrong
                name={t('receipt.total').toUpperCase()}
                amount={formatMoney(receipt.totalCents, receipt.currency)}
              />
            </View>
          </>
        )}
      </ReceiptPaper>
      {openItem && (
        <Sheet
          title={openItem.name}
          onClose={() => setOpenItem(null)}
          footer={
            receipt.status === 'open' && (
              <StatusButtons status={openItem.status} onChange={(status) => changeStatus(openItem, status)} />
            )
          }
        >
          <ReasoningPanel reasoning={openItem.reasoning} source={receipt.policySnapshot} />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ total: { paddingVertical: spacing.md } });
