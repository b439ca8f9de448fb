import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { millisecondsInHour } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

import { addCalendarDays, type CalendarDate } from '@/lib/deadlines/calendarDate';

import type { Clock } from './types';

// Hermes caches the time zone of `Date` for the life of the process. date-fns-tz reads offsets from
// Intl.DateTimeFormat with an explicit zone, so these functions follow the user across zones.

export function getLocalDate(time: number, timeZone: string): CalendarDate {
  return lightFormat(toZonedTime(time, timeZone), 'yyyy-MM-dd');
}

/** Milliseconds since the epoch at which clocks in `timeZone` show `date` and `timeOfDay` (`HH:mm`). */
export function getLocalInstant(date: CalendarDate, timeOfDay: string, timeZone: string): number {
  return fromZonedTime(`${date}T${timeOfDay}`, timeZone).getTime();
}

export function getToday(clock: Clock): CalendarDate {
  return getLocalDate(clock.getTime(), clock.getTimeZone());
}

/** The first instant of tomorrow, in milliseconds since the epoch. */
export function getNextMidnight(clock: Clock): number {
  const timeZone = clock.getTimeZone();
  const tomorrow = addCalendarDays(getToday(clock), 1);
  const midnight = getLocalInstant(tomorrow, '00:00', timeZone);
  // Where daylight saving skips 00:00 (Havana, Santiago), the skipped time resolves to 23:00 today.
  return getLocalDate(midnight, timeZone) === tomorrow ? midnight : midnight + millisecondsInHour;
}
