import { formatAmountText, parseAmount } from './amountText';

test.each([
  ['1,249.00', 124_900],
  ['1249,00', 124_900],
  ['1.249,00', 124_900],
  ['1,249', 124_900],
  ['1 249,50', 124_950],
  ['$12.5', 1250],
  ['US$ 12.50', 1250],
  ['12,50 €', 1250],
  ['12.50 usd', 1250],
  ['１２。５元', 1250],
  ['12.', 1200],
  ['.99', 99],
  ['0', 0],
  ['19.99', 1999],
])('parseAmount reads %j as %i cents', (text, cents) => {
  expect(parseAmount(text)).toBe(cents);
});

test.each(['', ' ', '$', '.', 'abc', 'twelve', '-5', '1e3', '12.3.4', '1,24,9', '12.3456', '12$5'])(
  'parseAmount rejects %j',
  (text) => {
    expect(parseAmount(text)).toBeNull();
  },
);

test('parseAmount rejects "1.249", whose point could group thousands or start a fraction', () => {
  expect(parseAmount('1.249')).toBeNull();
});

test.each([
  [null, ''],
  [0, '0.00'],
  [5, '0.05'],
  [124_900, '1249.00'],
])('formatAmountText writes %j cents as %j', (cents, text) => {
  expect(formatAmountText(cents)).toBe(text);
});
