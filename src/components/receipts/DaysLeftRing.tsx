import { useTranslation } from 'react-i18next';

import { Ring } from '@/components/ui/Ring';
import { type CalendarDate, countDaysBetween } from '@/lib/deadlines/calendarDate';
import type { ReceiptState } from '@/lib/deadlines/receiptState';

import { STATUS_TONES } from './StatusChip';

interface DaysLeftRingProps {
  state: ReceiptState;
  purchaseDate: CalendarDate | null;
}

/** The share of the return window that is left. Renders nothing without a running deadline. */
export function DaysLeftRing({
  state: { deadline, daysLeft, displayStatus },
  purchaseDate,
}: DaysLeftRingProps) {
  const { t } = useTranslation();
  if (deadline.kind !== 'date' || daysLeft === null || daysLeft < 0) return null;
  const windowDays = purchaseDate === null ? daysLeft : countDaysBetween(purchaseDate, deadline.date);
  return (
    <Ring
      fraction={daysLeft / Math.max(windowDays, daysLeft, 1)}
      tone={STATUS_TONES[displayStatus]}
      value={String(daysLeft)}
      caption={t('deadline.ringCaption', { count: daysLeft })}
      accessibilityLabel={t('deadline.daysLeft', { count: daysLeft })}
    />
  );
}
