import { getPurchaseDateFlag } from './purchaseDateFlag';

test.each([
  ['2027-01-11', 'future'],
  ['2027-01-10', null],
  ['2025-01-10', null],
  ['2025-01-09', 'overTwoYearsOld'],
  [null, null],
])('on 2027-01-10, a purchase date of %s has the flag %s', (date, expectedFlag) => {
  expect(getPurchaseDateFlag(date, '2027-01-10')).toBe(expectedFlag);
});
