import { MAX_AMOUNT_CENTS } from '@/lib/receipts/limits';

import { convertToDigits } from './confusions';

export interface Amount {
  /** Never negative. */
  cents: number;
  isNegative: boolean;
  /** Followed by a tax flag, as in "4.99 T". */
  hasFlag: boolean;
  /** Where the amount, with its sign and currency symbol, starts in the row. */
  startIndex: number;
}

/** Only the end of a row is searched, which bounds the cost of the patterns below. */
const TAIL_LENGTH = 36;

/** A minus sign or an opening parenthesis, then a dollar sign, which OCR may read as S. */
const PREFIX = String.raw`(?=[-($.,\dUSsOBIl]| [.,])(?<![\d.,•])(?<sign>(?<![\w-])-(?=[$\d.])|- (?=\$)|\((?=[$\d.,]+\)))?(?:(?:USD ?)?[$] {0,2}-?|(?<= )[Ss](?=\d))?`;
/** The dollars: with thousands separators, plain, with letters for digits, or absent as in ".60". */
const UNITS = String.raw`(?<units>\d{1,3}(?:[,.]\d{3}){1,2}|\d{1,7}|(?<![A-Za-z])[\dOBIl]{1,3}|(?<![A-Za-z]))`;
/** A trailing minus sign and tax flags. A flag is up to three letters or marks. OCR reads the flags O and T as 0, 1 and 7. */
const SUFFIX = String.raw`(?<minus> ?-)?(?<flags>[017](?=$| )|[ ]{0,2}[^\w\s/%@]{1,2})?(?<words>(?: {0,2}(?:[A-Za-z]{1,3}\d?(?![A-Za-z])|SALE)| {1,2}(?:\d|[^\w\s/%@]{1,2})|(?<=-)\d){0,2})$`;

const DECIMAL_AMOUNT = new RegExp(
  String.raw`${PREFIX}${UNITS} ?[.,] ?(?<fraction>[\dO]{2}|\d[oBSIl])${SUFFIX}`,
);
/** A decimal point that was read as a colon, a dash or a space. Trusted only where an amount must be. */
const DAMAGED_AMOUNT = new RegExp(
  String.raw`(?=[$\d])(?<=  |\$|(?:OTAL|otal):? )\$?(?<units>\d{1,4})[:; '-](?<fraction>\d\d)${SUFFIX}`,
);
const WHOLE_DOLLARS = /\$(?<= {2}\$)(?<units>\d{1,3}(?:,\d{3})+|\d{1,3})$/;
/** A suffix that makes the number a size, a unit price or a time. */
const UNIT_SUFFIX = /\b(?:[O0]Z|Z|[LI1]BS?|KG|ML|EA|GAL|CT|PK|IN|MM|AM|PM|OFF|X \d)\b/i;

/** The amount that ends `text`, ignoring a tax flag. */
export function findTrailingAmount(text: string): Amount | null {
  const offset = Math.max(0, text.length - TAIL_LENGTH);
  const tail = text.slice(offset);
  if (!/\d/.test(tail)) return null;
  const match = DECIMAL_AMOUNT.exec(tail) ?? DAMAGED_AMOUNT.exec(tail) ?? WHOLE_DOLLARS.exec(tail);
  if (!match?.groups) return null;
  const { sign, units = '', fraction = '00', minus, flags = '', words = '' } = match.groups;
  if (UNIT_SUFFIX.test(words) || !/\d/.test(units + fraction)) return null;
  // Directly after a name, 12.407 is a misread size such as 12.40Z, not a price with a flag.
  if (/\d/.test(flags) && /[A-Za-z] $/.test(tail.slice(0, match.index))) return null;
  const digits = units + fraction;
  const cents = Number(/\D/.test(digits) ? convertToDigits(digits).replace(/\D/g, '') : digits);
  if (cents > MAX_AMOUNT_CENTS) return null;
  return {
    cents,
    isNegative: Boolean(sign ?? minus) || match[0].includes('$-') || words.trim() === 'CR',
    hasFlag: /\w/.test(flags + words),
    startIndex: offset + match.index,
  };
}
