import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTextTone } from '@/components/receipts/StatusChip';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { PaperLine } from '@/components/ui/ReceiptPaper';
import { sizes, spacing } from '@/constants/theme';
import { useDeadlineTexts } from '@/hooks/useDeadlineTexts';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { getDateStatus, getItemStatus } from '@/lib/deadlines/receiptState';
import type { Receipt, ReceiptItem, ReturnStatus } from '@/lib/receipts/types';

const STATUS_ICONS: Record<ReturnStatus, IconName> = {
  open: 'ellipse-outline',
  returned: 'checkmark-circle',
  kept: 'bag-check-outline',
};

interface ItemRowProps {
  receipt: Receipt;
  item: ReceiptItem;
  onChangeStatus: (status: ReturnStatus) => void;
  onOpen: () => void;
}

/** The checkbox marks the item returned; the rest of the row opens its reasoning and other actions. */
export function ItemRow({ receipt, item, onChangeStatus, onOpen }: ItemRowProps) {
  const { t } = useTranslation();
  const { formatMoney, formatCompactDate } = useFormatters();
  const { describeCategory, describeDeadline } = useDeadlineTexts();
  const today = useToday();
  const { deadline, category } = item;
  const status = getItemStatus(receipt.status, item.status);
  const displayStatus =
    status === 'open' && deadline.kind === 'date' ? getDateStatus(deadline.date, today) : status;
  const price = item.priceCents === null ? '' : formatMoney(item.priceCents, receipt.currency);

  const describeStatus = () => {
    const closedOn = item.closedOn ?? receipt.closedOn;
    if (status === 'returned' && closedOn)
      return t('detail.returnedOn', { date: formatCompactDate(closedOn) });
    if (status !== 'open') return t(`status.${status}`);
    const date = describeDeadline(deadline);
    const term =
      deadline.kind === 'date'
        ? t(displayStatus === 'expired' ? 'deadline.closedOn' : 'deadline.until', { date })
        : date;
    return category === 'standard' || category === 'notReturnable'
      ? term
      : `${describeCategory(category)} · ${term}`;
  };
  const statusText = describeStatus();

  return (
    <View style={styles.row}>
      <PressableScale
        role="checkbox"
        aria-checked={status === 'returned'}
        accessibilityLabel={t('detail.itemReturned', { name: item.name })}
        disabled={receipt.status !== 'open'}
        onPress={() => onChangeStatus(status === 'returned' ? 'open' : 'returned')}
        style={styles.checkbox}
      >
        <Icon name={STATUS_ICONS[status]} size={24} tone={status === 'returned' ? 'info' : 'textMuted'} />
      </PressableScale>
      <PressableScale
        accessibilityLabel={[item.name, price, statusText].filter(Boolean).join(', ')}
        onPress={onOpen}
        style={styles.texts}
      >
        <PaperLine name={item.name} amount={price} isStruck={status === 'returned'} />
        <AppText variant="subtitle" tone={getTextTone(displayStatus)}>
          {statusText}
        </AppText>
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginLeft: -spacing.md },
  checkbox: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, gap: 2, paddingVertical: 10 },
});
