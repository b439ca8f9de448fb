import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { getTextTone, StatusChip } from '@/components/receipts/StatusChip';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SwipeActions } from '@/components/ui/SwipeActions';
import { DateTile, IconTile } from '@/components/ui/Tile';
import { useDeadlineTexts } from '@/hooks/useDeadlineTexts';
import { useFormatters } from '@/hooks/useFormatters';
import { useStatusActions } from '@/hooks/useStatusActions';
import { isClosedStatus } from '@/lib/deadlines/receiptState';
import { getDayOfMonth } from '@/lib/formatting/monthGrid';
import type { ReceiptEntry } from '@/lib/overview/sections';

const UNDATED_ICONS: Record<string, IconName> = {
  returned: 'arrow-undo-outline',
  kept: 'bag-check-outline',
  unknown: 'help',
  unlimited: 'infinite',
  notReturnable: 'ban-outline',
};

function useSubtitle({ receipt, state }: ReceiptEntry, isClosed: boolean): string | undefined {
  const { t } = useTranslation();
  const { formatCompactDate } = useFormatters();
  const { describeDaysLeft, describeItemNames } = useDeadlineTexts();
  const { deadline, daysLeft, dueItemNames, missingStartDate } = state;

  if (isClosed) {
    return receipt.purchaseDate
      ? t('receipt.bought', { date: formatCompactDate(receipt.purchaseDate) })
      : undefined;
  }
  if (deadline.kind === 'unknown') return t(`deadline.missing.${deadline.missingValue}`);

  const describeTimeLeft = () => {
    if (deadline.kind !== 'date') return t(`deadline.${deadline.kind}`);
    if (daysLeft === null || daysLeft < 0)
      return t('deadline.closedOn', { date: formatCompactDate(deadline.date) });
    return describeDaysLeft(daysLeft);
  };
  const missingText = missingStartDate && t(`deadline.missing.${missingStartDate}`);
  return [describeTimeLeft(), missingText ?? describeItemNames(dueItemNames)].filter(Boolean).join(' · ');
}

export const ReceiptRow = memo(function ReceiptRow({ entry }: { entry: ReceiptEntry }) {
  const { receipt, state } = entry;
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { markReceipt } = useStatusActions();
  const isClosed = isClosedStatus(state.displayStatus);
  const subtitle = useSubtitle(entry, isClosed);
  const date = !isClosed && state.deadline.kind === 'date' ? state.deadline.date : null;
  const total = receipt.totalCents === null ? undefined : formatMoney(receipt.totalCents, receipt.currency);
  const lastDay = date && t('deadline.lastDayOn', { date: formatDate(date) });
  const actions = [
    { name: 'returned', label: t('receipt.markReturned') },
    { name: 'kept', label: t('receipt.markKept') },
  ];

  return (
    <SwipeActions
      isEnabled={!isClosed}
      leading={{ label: t('status.returned'), icon: 'arrow-undo', tone: 'info' }}
      trailing={{ label: t('status.kept'), icon: 'bag-check', tone: 'textSecondary' }}
      onSwipe={(side) => void markReceipt(receipt, side === 'leading' ? 'returned' : 'kept')}
    >
      {(isSwiping) => (
        <Row
          title={receipt.merchant}
          subtitle={subtitle}
          subtitleTone={isClosed ? 'textMuted' : getTextTone(state.displayStatus)}
          value={total}
          leading={
            date ? (
              <DateTile month={formatDate(date, 'month')} day={getDayOfMonth(date)} />
            ) : (
              <IconTile
                icon={UNDATED_ICONS[isClosed ? state.displayStatus : state.deadline.kind] ?? 'help'}
              />
            )
          }
          trailing={<StatusChip status={state.displayStatus} />}
          indicator={null}
          accessibilityLabel={[receipt.merchant, total, t(`status.${state.displayStatus}`), subtitle, lastDay]
            .filter(Boolean)
            .join(', ')}
          accessibilityActions={isClosed ? [] : actions}
          onAccessibilityAction={({ nativeEvent: { actionName } }) => {
            if (isClosedStatus(actionName)) void markReceipt(receipt, actionName);
          }}
          onPress={() => {
            if (!isSwiping) router.navigate({ pathname: '/receipts/[id]', params: { id: receipt.id } });
          }}
        />
      )}
    </SwipeActions>
  );
});
