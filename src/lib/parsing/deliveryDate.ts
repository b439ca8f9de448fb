import { addCalendarDays, addCalendarMonths, type CalendarDate } from '@/lib/deadlines/calendarDate';

import { resolveMention } from './dateMentions';
import type { ClassifiedDate } from './dateRoles';

/** The first completed delivery: of several parcels, the earliest gives the safe deadline. */
export function findDeliveryDate(
  dates: ClassifiedDate[],
  purchaseDate: CalendarDate | null,
  today: CalendarDate,
): CalendarDate | null {
  const deliveries = dates.filter(({ role }) => role === 'delivery');
  if (deliveries.length === 0) return null;
  const earliestDate = purchaseDate ?? addCalendarDays(addCalendarMonths(today, -12), 1);
  const deliveryDates = deliveries
    .flatMap((mention) => resolveMention(mention, earliestDate) ?? [])
    .filter((date) => date >= (purchaseDate ?? date) && date <= today);
  return deliveryDates.sort()[0] ?? null;
}
