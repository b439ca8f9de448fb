import { type CalendarDate, countDaysBetween } from '@/lib/deadlines/calendarDate';
import { type DateStyle, formatDate, formatMoney } from '@/lib/formatting/formatters';
import { isSameYear } from '@/lib/formatting/monthGrid';

import { useLanguage } from './useSettingsStore';
import { useToday } from './useToday';

/** Further away than this, a date without its year can be mistaken for last year's. */
const MAX_YEARLESS_DAY_COUNT = 180;

export function useFormatters() {
  const language = useLanguage();
  const today = useToday();
  const isNear = (date: CalendarDate) =>
    isSameYear(date, today) && countDaysBetween(today, date) <= MAX_YEARLESS_DAY_COUNT;
  return {
    formatDate: (date: CalendarDate, style: DateStyle = 'medium') => formatDate(language, date, style),
    /** Omits the year of a near date in the current year. */
    formatCompactDate: (date: CalendarDate, style: 'short' | 'weekdayShort' = 'short') =>
      formatDate(language, date, isNear(date) ? style : 'medium'),
    formatMoney: (cents: number, currency: string) => formatMoney(language, cents, currency),
  };
}
