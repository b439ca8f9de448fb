import { distance } from 'fastest-levenshtein';

import { type CalendarDate, createCalendarDate } from '@/lib/deadlines/calendarDate';

import { convertToDigits, getConfusionKey } from './confusions';
import type { ReceiptRow } from './receiptRows';
import { MONTH_NAMES } from './vocabulary/dates';

export interface DateMention {
  /** Null if the year is not printed. */
  year: number | null;
  month: number;
  day: number;
  rowIndex: number;
  columnIndex: number;
  /** The span in the text of all rows, joined by line feeds. */
  startIndex: number;
  endIndex: number;
}

/** A year may have the time attached to it. */
const YEAR = String.raw`(?<year>20\d\d(?!:\d)|\d\d)(?=\d\d?:\d\d|[^\d%/]|$)`;
const FULL_YEAR = String.raw`(?<year>20\d\d)(?=\d\d?:\d\d|\D|$)`;
const MONTH_NAME = String.raw`(?<monthName>[A-Z0][A-Z0][A-Z]{1,7})\.?`;
const DAY = String.raw`(?<day>[0-3]?\d)(?:ST|ND|RD|TH)?`;

const compileForms = (sources: string[]) => sources.map((source) => new RegExp(source, 'g'));

// Of two forms that overlap in a row, the earlier one counts.
const NUMERIC_FORMS = compileForms([
  String.raw`(?<![\d/.-])(?<year>20\d\d)(?<mark>[/.-])(?<month>\d\d?)\k<mark>(?<day>\d\d?)(?=\d\d:\d\d|[^\d-]|$)`,
  String.raw`(?<![\d/])(?<month>\d\d?) ?/ ?(?<day>\d\d?) ?/ ?${YEAR}`,
  String.raw`(?<!\d|\d[.-])(?<month>\d\d?)(?<mark>[.-])(?<day>\d\d?)\k<mark>${YEAR}(?![.-]\d{3})`,
  // Attached to the number before it.
  String.raw`(?<=\d\d)(?<month>[01]\d)/(?<day>\d\d)/${YEAR}`,
  // One slash read as 7, 1 or a mark.
  String.raw`(?<![\d/])(?<month>[01]\d)[71.,](?<day>[0-3]\d)/${YEAR}`,
  String.raw`(?<![\d/])(?<month>[01]?\d)/(?<day>[0-3]\d)[71.,]${YEAR}`,
  // Slashes lost or both misread: trusted only before a time.
  String.raw`(?<![\d/#])(?<month>[01]\d)[71/ ]?(?<day>[0-3]\d)[71/ ]?(?<year>20[0-3]\d|[0-3]\d)(?= {1,2}[0-2]?\d:[0-5]\d)`,
  String.raw`(?<![\d/.$])(?<month>[01]?\d)/(?<day>[0-3]?\d)(?![\d/A-Z"]|\.\d)`,
]);
const NAMED_FORMS = compileForms([
  String.raw`(?<![A-Z])${MONTH_NAME}[ -]{0,2}${DAY}(?:[,.] {0,2}|[ \n-]{1,2}|,\n|(?=20))${FULL_YEAR}`,
  String.raw`(?<![A-Z])${MONTH_NAME} {1,2}${DAY}(?= \d\d:\d\d(?::\d\d)?(?: [A-Z]{2,3})? (?<year>20\d\d))`,
  String.raw`(?<![A-Z])${MONTH_NAME} ?${DAY}(?: ?' ?|, ?|[/-])(?<year>\d\d)(?![\d:.])`,
  String.raw`(?<![\d.:/])${DAY}[ /-]?${MONTH_NAME}(?:,? (?=20\d\d)|[/'-]| ')?${YEAR}(?![:.]\d)`,
  String.raw`(?<![A-Z])${MONTH_NAME} {1,2}${DAY}(?![\dA-Z]|[.:/]\d)`,
]);

const MONTH_BY_NAME = new Map(
  MONTH_NAMES.flatMap((name, index) =>
    [name, name.slice(0, 3), name.slice(0, 4)].map((form): [string, number] => [form, index + 1]),
  ),
);

/** Letters in a numeric date, as in O1/l5/27. */
const MISREAD_NUMERIC_DATE = /(?<![A-Z])[\dOILSB]{1,2}\/[\dOILSB]{1,2}\/(?:2[0O][\dOILSB]{2}|[\dOILSB]{2})/g;
// Prefilters that skip the date patterns for most rows.
const NUMERIC_HINT = /\d[.-]\d\d?[.-]\d\d|[\dOILSB] ?\/ ?[\dOILSB]|\d {1,2}\d\d?:\d\d/;
const NAMED_HINT =
  /(?:JA[NHM]|FE[B8]|[MHN]A[RYV]|APR|JU[NLHM]|AU[G6]|[S5]EP|[O0]C[TI]|[NMH][O0][VU]|DEC)[A-Z]{0,6}[ ./'-]{0,3}\d/;

function selectForms(text: string): RegExp[] {
  return [...(NUMERIC_HINT.test(text) ? NUMERIC_FORMS : []), ...(NAMED_HINT.test(text) ? NAMED_FORMS : [])];
}

function parseMonthName(name: string, hasYear: boolean): number | undefined {
  // Without a year to confirm it, a word that resembles a month is more likely another word.
  if (MONTH_BY_NAME.has(name) || !hasYear) return MONTH_BY_NAME.get(name);
  const key = getConfusionKey(name);
  const isMisreadingOf = (month: string) =>
    distance(month, name) <= 1 && (month.length > 5 || getConfusionKey(month) === key);
  return [...MONTH_BY_NAME].find(([month]) => isMisreadingOf(month))?.[1];
}

function findRowMentions(rowText: string, nextText: string, rowIndex: number, offset: number): DateMention[] {
  const forms = selectForms(rowText);
  if (forms.length === 0) return [];
  // A year can wrap onto the next row.
  const text = `${rowText.replace(MISREAD_NUMERIC_DATE, (date) => convertToDigits(date.replace(/L/g, 'l')))}\n${nextText.slice(0, 5)}`;
  const mentions: DateMention[] = [];
  for (const form of forms) {
    form.lastIndex = 0;
    for (let match = form.exec(text); match && match.index < rowText.length; match = form.exec(text)) {
      const { year, month, monthName, day } = match.groups ?? {};
      const monthNumber = monthName ? parseMonthName(monthName, year !== undefined) : Number(month);
      const [startIndex, endIndex] = [offset + match.index, offset + match.index + match[0].length];
      if (
        !monthNumber ||
        mentions.some((other) => startIndex < other.endIndex && endIndex > other.startIndex)
      )
        continue;
      const fullYear = year === undefined ? null : 2000 + Number(year.slice(-2));
      mentions.push({
        year: fullYear,
        month: monthNumber,
        day: Number(day),
        rowIndex,
        columnIndex: match.index,
        startIndex,
        endIndex,
      });
    }
  }
  return mentions.sort((a, b) => a.startIndex - b.startIndex);
}

/** Everything that is written like a date, in reading order. The day need not exist. */
export function findDateMentions(rows: ReceiptRow[]): DateMention[] {
  let offset = 0;
  return rows.flatMap(({ upperText }, index) => {
    const rowOffset = offset;
    offset += upperText.length + 1;
    return findRowMentions(upperText, rows[index + 1]?.upperText ?? '', index, rowOffset);
  });
}

/** A mention without a year is the first such day on or after `earliestDate`. Null if the day does not exist. */
export function resolveMention(mention: DateMention, earliestDate: CalendarDate | null): CalendarDate | null {
  const { year, month, day } = mention;
  if (year !== null) return createCalendarDate(year, month, day);
  if (earliestDate === null) return null;
  const earliestYear = Number(earliestDate.slice(0, 4));
  const date = createCalendarDate(earliestYear, month, day);
  return date !== null && date >= earliestDate ? date : createCalendarDate(earliestYear + 1, month, day);
}
