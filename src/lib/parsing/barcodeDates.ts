import { distance } from 'fastest-levenshtein';

import { type CalendarDate, createCalendarDate } from '@/lib/deadlines/calendarDate';

import type { ReceiptRow } from './receiptRows';

const MAX_NUMBER_COUNT = 12;
const RECEIPT_NUMBER = /\d[\d-]{15,40}/g;
const MONTH = '(0[1-9]|1[0-2])';
const DAY = String.raw`([0-2]\d|3[01])`;
const YEAR = String.raw`([0-3]\d)`;
// Positional groups, because Hermes drops named groups in `matchAll`.
const YEAR_FIRST = new RegExp(`(?=${YEAR}${MONTH}${DAY})`, 'g');
const YEAR_LAST = new RegExp(`(?=${MONTH}${DAY}(?:20)?${YEAR})`, 'g');
/** A date that lost or gained a character, such as 04/13/209. */
const DAMAGED_DATE = /(?<![\d/])[\d,.]{1,5}\/[\d/,.]{2,8}/g;

/** The dates that the digits of long receipt numbers can be read as. Many registers encode the purchase date there. */
export function listBarcodeDates(rows: ReceiptRow[]): CalendarDate[] {
  const numbers = rows.flatMap((row) => row.text.match(RECEIPT_NUMBER) ?? []).slice(0, MAX_NUMBER_COUNT);
  const dates = numbers
    .map((number) => number.replace(/-/g, ''))
    .flatMap((digits) => [
      ...[...digits.matchAll(YEAR_FIRST)].map(([, year, month, day]) => ({ year, month, day })),
      ...[...digits.matchAll(YEAR_LAST)].map(([, month, day, year]) => ({ year, month, day })),
    ])
    .map(({ year, month, day }) => createCalendarDate(2000 + Number(year), Number(month), Number(day)));
  return [...new Set(dates.filter((date) => date !== null))];
}

/** Those of `barcodeDates` that are one digit from a damaged date beside a time of day. */
export function matchDamagedDates(rows: ReceiptRow[], barcodeDates: CalendarDate[]): CalendarDate[] {
  const readings = rows
    .filter((row) => /\d:\d\d/.test(row.text))
    .flatMap((row) => row.text.match(DAMAGED_DATE) ?? [])
    .slice(0, MAX_NUMBER_COUNT)
    .map((reading) => reading.replace(/\D/g, ''));
  return barcodeDates.filter((date) => {
    const monthAndDay = date.slice(5).replace('-', '');
    const spellings = [monthAndDay + date.slice(0, 4), monthAndDay + date.slice(2, 4)];
    return readings.some((reading) => spellings.some((spelling) => distance(reading, spelling) <= 1));
  });
}
