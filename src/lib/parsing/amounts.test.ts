import { findTrailingAmount } from './amounts';

it.each([
  ['SOFA  $1,249.00', 124900],
  ['SOFA  1249,00', 124900],
  ['GUM  .60F', 60],
  ['KITE  18.00 T1', 1800],
  ['KITE  18.00 SALE', 1800],
  ['KITE  18.000', 1800],
  ['KITE  $18. 00', 1800],
  ['KITE  18 00', 1800],
  ['KITE  1B.O0', 1800],
  ['KITE  $18', 1800],
  ['TOTAL 18:25', 1825],
  ['TOTAL  USD$ 18.00', 1800],
])('reads %j as %d cents', (text, cents) => {
  expect(findTrailingAmount(text)).toMatchObject({ cents, isNegative: false });
});

it.each(['COUPON  -1.00', 'COUPON  1.00-', 'COUPON  ($1.00)', 'COUPON  -$1.00', 'COUPON  1.00-A'])(
  'reads %j as negative',
  (text) => {
    expect(findTrailingAmount(text)).toMatchObject({ cents: 100, isNegative: true });
  },
);

it.each([
  'TEA 18.50 OZ',
  'TEA 18.507',
  '2 @ $1.59 ea',
  '1.2 lb @ 2.49 /lb',
  'TAX 8.25%',
  '01/04/27  10:15 AM',
  'WIN $1000',
])('finds no amount in %j', (text) => {
  expect(findTrailingAmount(text)).toBeNull();
});
