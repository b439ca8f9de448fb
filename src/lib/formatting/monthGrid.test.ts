import { getDayOfMonth, isSameMonth, isSameYear, listMonthWeeks } from './monthGrid';

test.each([
  ['en', '2026-12-27', '2027-02-06'],
  ['es', '2026-12-27', '2027-02-06'],
  ['zh', '2026-12-28', '2027-01-31'],
])('in %s, the weeks of January 2027 run from %s to %s', (language, firstDate, lastDate) => {
  const dates = listMonthWeeks('2027-01-12', language).flat();
  expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
});

test.each([
  ['2026-02-10', 4],
  ['2025-04-30', 5],
  ['2025-03-01', 6],
])('the month of %s has %i weeks of seven days', (date, weekCount) => {
  expect(listMonthWeeks(date, 'en').map((week) => week.length)).toEqual(Array(weekCount).fill(7));
});

test('February of a leap year has its 29th day', () => {
  expect(listMonthWeeks('2028-02-01', 'en').flat()).toContain('2028-02-29');
});

test('isSameMonth compares the year too', () => {
  expect(isSameMonth('2027-01-01', '2027-01-31')).toBe(true);
  expect(isSameMonth('2027-01-01', '2026-01-01')).toBe(false);
});

test('isSameYear changes at January 1', () => {
  expect(isSameYear('2027-01-01', '2027-12-31')).toBe(true);
  expect(isSameYear('2027-01-01', '2026-12-31')).toBe(false);
});

test('getDayOfMonth gives the calendar day', () => {
  expect(getDayOfMonth('2027-03-01')).toBe(1);
});
