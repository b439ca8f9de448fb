import { distance } from 'fastest-levenshtein';

import { type CalendarDate, createCalendarDate } from '@/lib/deadlines/calendarDate';

import type { ReceiptRow } from './receiptRows';

const MAX_NUMBER_COUNT = 12;
const RECEIPT_NUMBER = /\d[\d-]{15,40}/g;
const MONTH = '(?<month>0[1-9]|1[0-2])';
const DAY = String.raw`(?<day>[0-2]\d|3[01])`;
const LAYOUTS = [
  String.raw`(?<year>[0-3]\d)${MONTH}${DAY}`,
  String.raw`${MONTH}${DAY}(?:20)?(?<year>[0-3]\d)`,
].map((layout) => new RegExp(`(?=${layout})`, 'g'));
/** A date that lost or gained a character, such as 04/13/209. */
const DAMAGED_DATE = /(?<![\d/])[\d,.]{1,5}\/[\d/,.]{2,8}/g;

/** The dates that the digits of long receipt numbers can be read as. Many tills encode the purchase date there. */
export function listBarcodeDates(rows: ReceiptRow[]): CalendarDate[] {
  const numbers = rows.flatMap((row) => row.text.match(RECEIPT_NUMBER) ?? []).slice(0, MAX_NUMBER_COUNT);
  const matches = numbers.flatMap((number) =>
    LAYOUTS.flatMap((layout) => [...number.replace(/-/g, '').matchAll(layout)]),
  );
  const dates = matches.map(({ groups }) =>
    createCalendarDate(2000 + Number(groups?.year), Number(groups?.month), Number(groups?.day)),
  );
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
