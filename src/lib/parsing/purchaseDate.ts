import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  countDaysBetween,
} from '@/lib/deadlines/calendarDate';

import { listBarcodeDates, matchDamagedDates } from './barcodeDates';
import { resolveMention } from './dateMentions';
import type { ClassifiedDate, DateRole } from './dateRoles';
import type { ReceiptRow } from './receiptRows';

const ROLE_WEIGHTS: Partial<Record<DateRole, number>> = { purchase: 8, timestamp: 3, unlabelled: 0.5 };
const BARCODE_WEIGHT = 3;
const MAX_CANDIDATE_COUNT = 4;
/** Of two readings, one that is older than this is taken to be misread. */
const PLAUSIBLE_DAY_COUNT = 730;

interface PurchaseDateReading {
  purchaseDate: CalendarDate | null;
  purchaseDateCandidates: CalendarDate[];
}

function scoreDates(dates: ClassifiedDate[]): Map<CalendarDate, number> {
  const scores = new Map<CalendarDate, number>();
  for (const mention of dates) {
    const weight = ROLE_WEIGHTS[mention.role];
    const date = weight ? resolveMention(mention, null) : null;
    if (weight && date) scores.set(date, (scores.get(date) ?? 0) + weight);
  }
  return scores;
}

function selectDate(scores: Map<CalendarDate, number>, today: CalendarDate): CalendarDate | null {
  const bestScore = Math.max(...scores.values());
  // The phone's date can be a day behind the store's.
  const leaders = [...scores.keys()].filter(
    (date) => scores.get(date) === bestScore && countDaysBetween(date, today) >= -1,
  );
  const plausible = leaders.filter(
    (date) => leaders.length === 1 || countDaysBetween(date, today) <= PLAUSIBLE_DAY_COUNT,
  );
  return plausible.length === 1 ? (plausible[0] ?? null) : null;
}

/** A date in doubt, in the future or without a year is offered as a candidate and never filled in. */
export function findPurchaseDate(
  rows: ReceiptRow[],
  dates: ClassifiedDate[],
  today: CalendarDate,
): PurchaseDateReading {
  const scores = scoreDates(dates);
  if (scores.size !== 1 || selectDate(scores, today) === null) {
    const barcodeDates = listBarcodeDates(rows).filter((date) => date <= today);
    const confirmedDates = [
      ...barcodeDates.filter((date) => scores.has(date)),
      ...matchDamagedDates(rows, barcodeDates),
    ];
    for (const date of new Set(confirmedDates)) scores.set(date, (scores.get(date) ?? 0) + BARCODE_WEIGHT);
  }
  const purchaseDate = selectDate(scores, today);
  if (purchaseDate) return { purchaseDate, purchaseDateCandidates: [] };

  const yearAgo = addCalendarDays(addCalendarMonths(today, -12), 1);
  const yearlessDates = dates
    .filter(({ year, role }) => year === null && (role === 'purchase' || role === 'timestamp'))
    .flatMap((mention) => resolveMention(mention, yearAgo) ?? []);
  const rankedDates = [...scores].sort((a, b) => b[1] - a[1]).map(([date]) => date);
  return {
    purchaseDate,
    purchaseDateCandidates: [...new Set([...rankedDates, ...yearlessDates])].slice(0, MAX_CANDIDATE_COUNT),
  };
}
