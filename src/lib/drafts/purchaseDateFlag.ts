import { addCalendarMonths, type CalendarDate } from '@/lib/deadlines/calendarDate';

const MAX_AGE_MONTHS = 24;

export type PurchaseDateFlag = 'future' | 'overTwoYearsOld';

/** Why the user should confirm the purchase date, or null if it is plausible. */
export function getPurchaseDateFlag(date: CalendarDate | null, today: CalendarDate): PurchaseDateFlag | null {
  if (date === null) return null;
  if (date > today) return 'future';
  return date < addCalendarMonths(today, -MAX_AGE_MONTHS) ? 'overTwoYearsOld' : null;
}
