import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import { type DateStyle, formatDate, formatMoney } from '@/lib/formatting/formatters';
import { isSameYear } from '@/lib/formatting/monthGrid';

import { useLanguage } from './useSettingsStore';
import { useToday } from './useToday';

export function useFormatters() {
  const language = useLanguage();
  const today = useToday();
  return {
    formatDate: (date: CalendarDate, style: DateStyle = 'medium') => formatDate(language, date, style),
    /** Omits the year only when it is the current one. */
    formatCompactDate: (date: CalendarDate, style: 'short' | 'weekdayShort' = 'short') =>
      formatDate(language, date, isSameYear(date, today) ? style : 'medium'),
    formatMoney: (cents: number, currency: string) => formatMoney(language, cents, currency),
  };
}
