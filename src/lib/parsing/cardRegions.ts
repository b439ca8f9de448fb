import { isIssuedNumber } from './cardNumber';
import { restoreKeywords } from './keywords';
import { CELL_SEPARATOR, groupLines } from './rows';
import { hasGeometry, type LocatedLine } from './textBoxes';
import type { OcrLine, Region } from './types';
import { CARD_LABEL, NON_PAYMENT_CARD, PAYMENT_CARD_NAME, STORED_VALUE_CARD } from './vocabulary/cards';

const MIN_DIGIT_COUNT = 13;
const MAX_DIGIT_COUNT = 19;
/** More digit groups than fit on a printed row. */
const MAX_SPAN_COUNT = 100;
/** OCR boxes fit the glyphs tightly and can clip them. In text heights. */
const PADDING = 0.35;

/** Digit groups within one line. An adjacent price, time or date is not one of the groups. */
const NUMBER =
  /(?<!\d|\d[.,:/](?=\d\d(?!\d)))\d+(?:(?:[ \t–-]{1,4}(?!\d{1,3}[.,:/]\d\d?(?!\d))|\.(?=\d{4}))\d+)*/g;
const SEPARATORS_ONLY = /^[\s–-]*$/;
/** A chip's application identifier, such as A0000000031010, is printed beside the card's name. */
const APPLICATION_ID = /\bA0{5}\d+/g;

/** Digits that belong together, and the lines that hold them. */
interface DigitSpan {
  digits: string;
  lines: OcrLine[];
}

/** The numbers of a row, separators included. One that OCR split over adjacent lines has a part for each line. */
function listNumbers(row: OcrLine[]): DigitSpan[][] {
  const numbers: DigitSpan[][] = [];
  let gap = '';
  for (const line of row) {
    const text = line.text.normalize('NFKC').replace(APPLICATION_ID, 'AID');
    let endIndex = 0;
    for (const match of text.matchAll(NUMBER)) {
      const part = { digits: match[0], lines: [line] };
      const previous =
        endIndex === 0 && SEPARATORS_ONLY.test(gap + text.slice(0, match.index)) && numbers.at(-1);
      if (previous) previous.push(part);
      else numbers.push([part]);
      endIndex = match.index + match[0].length;
      gap = '';
    }
    gap += text.slice(endIndex);
  }
  return numbers;
}

const splitGroups = ({ digits, lines }: DigitSpan) =>
  digits.split(/\D+/).map((group) => ({ digits: group, lines }));
const removeSeparators = ({ digits, lines }: DigitSpan) => ({ digits: digits.replace(/\D/g, ''), lines });

/** Every sequence of adjacent `spans` that has the length of a card number. */
function joinSpans(spans: DigitSpan[]): DigitSpan[] {
  return spans.slice(0, MAX_SPAN_COUNT).flatMap((_, start) => {
    const sequences: DigitSpan[] = [];
    let joined: DigitSpan = { digits: '', lines: [] };
    for (const span of spans.slice(start, start + MAX_DIGIT_COUNT)) {
      joined = { digits: joined.digits + span.digits, lines: [...joined.lines, ...span.lines] };
      if (joined.digits.length > MAX_DIGIT_COUNT) break;
      if (joined.digits.length >= MIN_DIGIT_COUNT) sequences.push(joined);
    }
    return sequences;
  });
}

function namesPaymentCard(row: OcrLine[]): boolean {
  const text = restoreKeywords(row.map((line) => line.text).join(CELL_SEPARATOR));
  if (PAYMENT_CARD_NAME.test(text)) return true;
  return CARD_LABEL.test(text) && !NON_PAYMENT_CARD.test(text) && !STORED_VALUE_CARD.test(text);
}

function findCardLines(row: OcrLine[]): OcrLine[] {
  const numbers = listNumbers(row);
  if (namesPaymentCard(row)) {
    return numbers.flatMap((parts) => joinSpans(parts.flatMap(splitGroups))).flatMap((span) => span.lines);
  }
  // Four groups out of a longer receipt number can pass the Luhn check by chance, so a line's groups stay together.
  return numbers
    .flatMap((parts) => [...joinSpans(parts.map(removeSeparators)), ...parts.flatMap(splitGroups)])
    .filter((span) => isIssuedNumber(span.digits))
    .flatMap((span) => span.lines);
}

function getPaddedRegion({ cornerPoints }: LocatedLine): Region {
  const [topLeft, , , bottomLeft] = cornerPoints;
  const padding = PADDING * Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y);
  const xs = cornerPoints.map((point) => point.x);
  const ys = cornerPoints.map((point) => point.y);
  const x = Math.max(0, Math.floor(Math.min(...xs) - padding));
  const y = Math.max(0, Math.floor(Math.min(...ys) - padding));
  return {
    x,
    y,
    width: Math.ceil(Math.max(...xs) + padding) - x,
    height: Math.ceil(Math.max(...ys) + padding) - y,
  };
}

/**
 * The regions that cover every full card number: 13 to 19 digits on a row that names a payment card, or 15 or 16
 * digits with an issuer prefix that pass the Luhn check. Null if such a number has no geometry.
 */
export function findCardNumberRegions(lines: OcrLine[]): Region[] | null {
  const cardLines = [...new Set(groupLines(lines).flatMap(findCardLines))];
  return cardLines.every(hasGeometry) ? cardLines.map(getPaddedRegion) : null;
}
