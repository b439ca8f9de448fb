import { capitalizeText, formatCard, formatDate, formatMoney, formatTime } from './formatters';

test.each([
  ['en', 'short', 'Jan 12'],
  ['en', 'medium', 'Jan 12, 2027'],
  ['en', 'weekdayShort', 'Tue, Jan 12'],
  ['en', 'full', 'Tuesday, January 12, 2027'],
  ['es', 'weekdayShort', '12 de enero'],
  ['es', 'full', 'martes, 12 de enero de 2027'],
  ['es', 'monthAndYear', 'enero de 2027'],
  ['zh', 'medium', '2027年1月12日'],
  ['zh', 'weekdayInitial', '二'],
])('formatDate writes a date in %s with the %s style', (language, style, text) => {
  expect(formatDate(language, '2027-01-12', style)).toBe(text);
});

test.each([
  ['America/New_York', /^9:00\sAM$/],
  ['Asia/Shanghai', /^10:00\sPM$/],
])('formatTime gives the local time in %s', (timeZone, pattern) => {
  expect(formatTime('en', Date.parse('2027-01-12T14:00:00Z'), timeZone)).toMatch(pattern);
});

test.each([
  ['en', 'USD', '$1,249.50'],
  ['en', 'EUR', '€1,249.50'],
  ['en', 'CAD', 'CA$1,249.50'],
  ['es', 'USD', '$1,249.50'],
  ['zh', 'USD', 'US$1,249.50'],
  ['zh', 'CNY', '¥1,249.50'],
])('formatMoney writes cents in %s and %s', (language, currency, text) => {
  expect(formatMoney(language, 124_950, currency)).toBe(text);
});

test('capitalizeText changes only the first letter', () => {
  expect(capitalizeText('enero de 2027')).toBe('Enero de 2027');
});

test('formatCard masks all but the last four digits', () => {
  expect(formatCard('4821')).toBe('•••• 4821');
});
