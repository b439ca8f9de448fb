import * as fc from 'fast-check';

import { buildOcrLines, parseRows, rotateLines } from '@test/factories/ocrLines';

import { findCardNumberRegions } from './cardRegions';
import { maskDigits } from './masking';
import { mergeRows } from './mergeRows';
import { exceedsLineLimit, MAX_LINE_COUNT } from './parseReceipt';
import { buildRows } from './rows';

const RECEIPT = [
  'TARGET',
  '410 ELM ST',
  'DAYTON, OH 45402',
  '12/29/2026  02:14 PM',
  'ELECTRONICS',
  '400100200  AIRPODS 4  T  $129.99',
  'APPAREL',
  '400100417  CREW TEE  T  $12.00',
  'SUBTOTAL  $141.99',
  'TAX  $9.94',
  'TOTAL  $151.93',
  'VISA 4012 8888 8888 1881  $151.93',
  'RETURN BY 02/03/27',
];

const EXPECTED = {
  merchant: 'Target',
  policyIds: ['target'],
  purchaseDate: '2026-12-29',
  totalCents: 15193,
  cardLast4: '1881',
  printedReturn: { term: { kind: 'date', date: '2027-02-03' } },
  items: [{ priceCents: 12999 }, { priceCents: 1200 }],
};

it.each([
  ['as printed', (row) => row],
  ['in lower case', (row) => row.toLowerCase()],
  ['with single spaces', (row) => row.replace(/ +/g, ' ')],
  ['with tabs and carriage returns', (row) => `${row.replace(/ {2}/g, '\t')}\r`],
  ['from its stored, masked text', maskDigits],
])('reads every field of a receipt %s', (_, rewriteRow) => {
  expect(parseRows(...RECEIPT.map(rewriteRow))).toMatchObject(EXPECTED);
});

it('reads nothing from an empty text', () => {
  expect(parseRows()).toMatchObject({
    merchant: null,
    purchaseDate: null,
    totalCents: null,
    items: [],
    ocrText: '',
  });
});

it.each([
  [MAX_LINE_COUNT, false],
  [MAX_LINE_COUNT + 1, true],
])('reports whether %d lines exceed the limit', (lineCount, expected) => {
  expect(exceedsLineLimit(new Array(lineCount))).toBe(expected);
});

it.each(['1', '1 ', ' ', '*', 'X', '1.', 'TOTAL ', 'a.com', '1/'])('keeps a very long row of %j', (unit) => {
  const row = `A${unit.repeat(50_000)}A`;
  expect(parseRows(row).ocrText).toMatch(/^A.*A$/);
});

describe('properties', () => {
  const options = { seed: 20270110, numRuns: 300 };
  const token = fc.oneof(
    fc.constantFrom(
      ...RECEIPT.flatMap((row) => row.split(' ')),
      'within',
      'days',
      'Delivered',
      'Jan',
      '-',
      '@',
    ),
    fc.stringMatching(/^[\d/.:$*X-]{1,10}$/),
    fc.string({ unit: 'binary', maxLength: 6 }),
  );
  const row = fc.array(token, { maxLength: 8 }).map((tokens) => tokens.join(' '));
  const rows = fc.array(fc.oneof(row, fc.constantFrom(...RECEIPT)), { maxLength: 25, size: 'max' });
  const point = fc.record({ x: fc.oneof(fc.nat(500), fc.double()), y: fc.nat(500) });
  const line = fc.record({
    text: row,
    cornerPoints: fc.option(fc.array(point, { minLength: 4, maxLength: 4 }), { nil: undefined }),
  });

  it('parses any text into a result without a long run of digits', () => {
    fc.assert(
      fc.property(rows, (texts) => {
        const { merchant, ocrText, printedReturn, items } = parseRows(...texts);
        const itemTexts = items.flatMap((item) => [item.name, item.department, item.printedReturn?.quote]);
        expect([merchant, ocrText, printedReturn?.quote, ...itemTexts].join('|')).not.toMatch(/\d{5}/);
      }),
      options,
    );
  });

  it('keeps every line, whatever its geometry', () => {
    const countCharacters = (texts) => texts.join('').replace(/\s/g, '').length;
    fc.assert(
      fc.property(fc.array(line, { maxLength: 20 }), (lines) => {
        findCardNumberRegions(lines);
        expect(countCharacters(buildRows(lines))).toBe(countCharacters(lines.map(({ text }) => text)));
      }),
      options,
    );
  });

  it('masks every card number, in any grouping and on any row', () => {
    const cardNumber = fc.stringMatching(/^[3-6]\d{12,18}$/);
    const separator = fc.constantFrom('', ' ', '  ', '-', ' - ');
    fc.assert(
      fc.property(
        cardNumber,
        fc.integer({ min: 1, max: 6 }),
        separator,
        fc.nat(RECEIPT.length - 1),
        fc.boolean(),
        (digits, groupLength, gap, rowIndex, isFirst) => {
          const printed = digits.match(new RegExp(`.{1,${groupLength}}`, 'g')).join(gap);
          const texts = RECEIPT.map((text, index) =>
            index !== rowIndex ? text : isFirst ? `${printed} ${text}` : `${text} ${printed}`,
          );
          const { ocrText, merchant, items, printedReturn } = parseRows(...texts);
          const stored = [ocrText, merchant, printedReturn?.quote, ...items.map((item) => item.name)].join(
            '|',
          );
          expect(stored.replace(/[ -]/g, '')).not.toContain(digits.slice(0, 8));
        },
      ),
      options,
    );
  });

  it('changes nothing by masking twice', () => {
    const text = fc.stringMatching(/^(?:\d{1,6}[ \n.,:/*XOB-]{0,2}){1,10}$/);
    fc.assert(
      fc.property(text, (value) => {
        expect(maskDigits(maskDigits(value))).toBe(maskDigits(value));
      }),
      { ...options, numRuns: 3000 },
    );
  });

  it('builds the same rows from any line order at any rotation', () => {
    const lines = buildOcrLines(RECEIPT);
    const shuffled = fc.shuffledSubarray(lines, { minLength: lines.length });
    fc.assert(
      fc.property(shuffled, fc.nat(359), (shuffledLines, degrees) => {
        expect(buildRows(rotateLines(shuffledLines, degrees))).toEqual(RECEIPT);
      }),
      options,
    );
  });

  it('restores a receipt from any two photos that share at least two rows', () => {
    fc.assert(
      fc.property(fc.nat(RECEIPT.length - 2), fc.integer({ min: 2, max: 6 }), (start, overlap) => {
        const merged = mergeRows(RECEIPT.slice(0, start + overlap).map(maskDigits), RECEIPT.slice(start));
        expect(merged.map(maskDigits)).toEqual(RECEIPT.map(maskDigits));
      }),
      options,
    );
  });
});
