import { utc } from '@date-fns/utc';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { type CalendarDate, fromUtcDate, toUtcDate } from '@/lib/deadlines/calendarDate';
import type { Language } from '@/lib/settings/types';

const FIRST_WEEKDAYS = { en: 0, es: 0, zh: 1 } as const satisfies Record<Language, number>;

/** The whole weeks that cover the month of `date`, including the adjacent months' days. */
export function listMonthWeeks(date: CalendarDate, language: Language): CalendarDate[][] {
  const options = { weekStartsOn: FIRST_WEEKDAYS[language], in: utc };
  const month = { start: startOfMonth(date, options), end: endOfMonth(date, options) };
  return eachWeekOfInterval(month, options).map((start) =>
    eachDayOfInterval({ start, end: endOfWeek(start, options) }, options).map(fromUtcDate),
  );
}

export const isSameMonth = (a: CalendarDate, b: CalendarDate) => a.slice(0, 7) === b.slice(0, 7);

export const isSameYear = (a: CalendarDate, b: CalendarDate) => a.slice(0, 4) === b.slice(0, 4);

export const getDayOfMonth = (date: CalendarDate) => toUtcDate(date).getDate();
