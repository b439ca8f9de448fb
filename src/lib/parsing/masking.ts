/** Registers mask with `*` or `X`, so this character marks the digits that the app removed. */
export const MASK_CHARACTER = '•';

const VISIBLE_DIGIT_COUNT = 4;
/** One below the shortest card number, so that a number with a dropped digit is masked too. */
const MIN_GROUPED_DIGIT_COUNT = 12;

const DIGIT = /[\d０-９]/g;
const FIVE_DIGITS = /^(?:[^\d０-９]*[\d０-９]){5}/;
const NON_DIGITS = /[^\d０-９]+/g;
const LONG_RUN = /[\d０-９]{5,}/g;
/**
 * Digit groups separated by spaces or dashes; by a dot or a slash before three digits; or by a row break between
 * two groups of four. A following price, time or date is not one of the groups.
 */
const DIGIT_GROUPS =
  /(?<![\d０-９])[\d０-９]+(?:(?:(?:[^\S\n]|[-–—_]){1,12}(?!\d{1,3}[.,:/]\d\d?(?!\d)|20\d\d-\d\d-\d\d(?![\d-]))|[.,/·](?=\d{3})|(?<=\d{4})[ -]?\r?\n(?=\d{4}(?!-\d\d-)))[\d０-９]+)+/g;
/** Four groups of four in which OCR read some digits as letters. */
const MISREAD_GROUPS = /\b[\dOoIlSBZ]{4}(?:[ -]{0,2}[\dOoIlSBZ]{4}){3}\b/g;
/** The issuer digits that some registers print before the masked middle, as in 401288******1881. */
const ISSUER_PREFIX = /\d{4}(?:[ -]?\d{2,4})?(?=[ -]?(?:[*Xx#][ -]?){4,10}\d{4})/g;

const countDigits = (text: string) => text.replace(NON_DIGITS, '').length;

function maskLeadingDigits(text: string): string {
  let remainingCount = countDigits(text);
  return text.replace(DIGIT, (digit) => (remainingCount-- > VISIBLE_DIGIT_COUNT ? MASK_CHARACTER : digit));
}

function maskRun(digits: string): string {
  return digits.slice(-VISIBLE_DIGIT_COUNT).padStart(digits.length, MASK_CHARACTER);
}

function maskIfCardLength(groups: string): string {
  const isCardLength =
    groups.length >= MIN_GROUPED_DIGIT_COUNT && countDigits(groups) >= MIN_GROUPED_DIGIT_COUNT;
  return isCardLength ? maskLeadingDigits(groups) : groups;
}

/** Keeps the last four digits of every longer run, and of every number of card length written in groups. */
export function maskDigits(text: string): string {
  if (!FIVE_DIGITS.test(text)) return text;
  return text
    .replace(DIGIT_GROUPS, maskIfCardLength)
    .replace(MISREAD_GROUPS, maskIfCardLength)
    .replace(ISSUER_PREFIX, (prefix) => prefix.replace(DIGIT, MASK_CHARACTER))
    .replace(LONG_RUN, maskRun);
}
