import { parseRows } from '@test/factories/ocrLines';

const readTotal = (...rows) => parseRows('MAPLE TOYS', 'KITE  18.00', ...rows).totalCents;

it.each([
  'TOTAL',
  'Grand Total:',
  '**** BALANCE',
  'Amount Due',
  'Eat-In Total',
  'Balance to pay',
  'T0TAL',
  'TOIA',
])('reads the amount labelled %j', (label) => {
  expect(readTotal(`${label}  19.26`)).toBe(1926);
});

it.each([
  ['savings', ['TOTAL  19.26', 'TOTAL SAVINGS  24.00']],
  ['the total tax', ['TOTAL TAX  1.26', 'TOTAL  19.26']],
  ['the net total', ['Net total  18.00', 'Tax  1.26', 'Total  19.26']],
  ['cash tendered', ['TOTAL  19.26', 'CASH  50.00', 'CHANGE  30.74']],
  ['suggested tips', ['TOTAL  19.26', '18% Tip $3.24  Total $22.50', '20% Tip $3.60  Total $22.86']],
  ['cash back', ['TOTAL  19.26', 'DEBIT TEND  19.26', 'CASH BACK  20.00', '39.26 TOTAL PURCHASE']],
  ['one part of a split tender', ['TOTAL  19.26', 'GIFT CARD  5.00', 'VISA  14.26']],
  ['the balance after paying', ['TOTAL  19.26', 'VISA  19.26', 'BALANCE DUE  0.00']],
  ['the total of a savings summary', ['BALANCE  19.26', 'YOUR SAVINGS', 'Total  3.50']],
  ['a total before tax', ['Total  18.00', 'Tax  1.26', 'Total Due  19.26']],
])('does not take %s for the total', (_, rows) => {
  expect(readTotal(...rows)).toBe(1926);
});

it.each([
  ['subtotal plus tax', ['SUBTOTAL  18.00', 'TAX  1.26', '7Q7#L  19.26']],
  ['the items plus tax', ['TAX  1.26', 'DRIVE UP  19.26']],
  ['the card tender', ['VISA  19.26']],
  ['cash minus change', ['CASH  20.00', 'CHANGE  0.74']],
])('finds an unlabelled total from %s', (_, rows) => {
  expect(readTotal(...rows)).toBe(1926);
});

it('corrects a misread total that subtotal, tax and tender contradict', () => {
  expect(readTotal('SUBTOTAL  18.00', 'TAX  1.26', 'TOTAL  79.26', 'VISA  19.26')).toBe(1926);
});

it('corrects a total whose dollar sign was read as a digit', () => {
  expect(readTotal('TOTAL  519.26', 'CASH  20.00', 'CHANGE  0.74')).toBe(1926);
});

it('reads an amount on the row below its label', () => {
  expect(readTotal('TOTAL', '$19.26')).toBe(1926);
});

it('ignores stray text on the row of the total', () => {
  expect(readTotal('Weekly  TOTAL  19.26  Special')).toBe(1926);
});

it('includes a tip that was added', () => {
  expect(readTotal('Total  19.26', 'Tip  4.00', 'Total  23.26')).toBe(2326);
});

it('reads a total of zero', () => {
  expect(readTotal('COUPON  -18.00', 'TOTAL  0.00')).toBe(0);
});

it('leaves the total of a refund empty', () => {
  expect(readTotal('TOTAL  -18.00')).toBeNull();
});

it('leaves the total empty when the photo ends above it', () => {
  expect(readTotal('ROPE  7.00')).toBeNull();
});
