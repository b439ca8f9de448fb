import { UTCDate } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { millisecondsInDay } from 'date-fns/constants';

/** A day without a time or a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

/** Midnight UTC of `date`. Arithmetic and formatting in UTC are independent of the device's time zone. */
export function toUtcDate(date: CalendarDate): UTCDate {
  return new UTCDate(date);
}

export function fromUtcDate(date: UTCDate): CalendarDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns null for a day that does not exist, such as February 30. `month` is 1 to 12. */
export function createCalendarDate(year: number, month: number, day: number): CalendarDate | null {
  const date = new UTCDate(year, month - 1, day);
  const exists = date.getFullYear() === year && date.getMonth() === month - 1 && date.getDate() === day;
  return exists ? fromUtcDate(date) : null;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromUtcDate(addDays(toUtcDate(date), dayCount));
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return fromUtcDate(addMonths(toUtcDate(date), monthCount));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}
