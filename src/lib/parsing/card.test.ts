import { parseRows } from '@test/factories/ocrLines';

const readCard = (...rows) => parseRows('MAPLE TOYS', 'KITE  18.00', 'TOTAL  18.00', ...rows).cardLast4;

it.each([
  [['VISA ************1881']],
  [['*1881 VISA CHARGE  $18.00']],
  [['MASTERCARD ACCT 1881  18.00']],
  [['Visa ending in 1881']],
  [['Visa •••• 1881']],
  [['US DEBIT  **** **** **** 1881 I 0']],
  [['HASTER CARD  18.00', 'Entry Method: Chip', 'Account:  XxXXxxXX1881']],
  [['XXXXXXXXXXXX1881  CHIP Read']],
  [['VISA 4012 8888 8888 1881']],
  [['VISA  18.00', '4012888888881881']],
  [['VISA •••• •••• •••• 1881']],
])('reads the last four digits in %j', (rows) => {
  expect(readCard(...rows)).toBe('1881');
});

it.each([
  ['a gift card', ['*7731 GIFT CARD PAYMENT  $18.00']],
  ['a gift card that is named below its number', ['**********7731  Scanned  18.00', 'GIFT CARD']],
  ['a loyalty card', ['CASH  20.00', 'Rewards Card #: ********7731']],
  ['a serial number', ['VISA  18.00', 'Serial # ************7731']],
  ['a terminal number', ['VISA  18.00', 'TID: ****7731']],
  ['an approval code', ['VISA  18.00', 'Auth Code 7731']],
  ["a chip's application identifier", ['AID A0000000980840  US DEBIT']],
])('does not take %s for the payment card', (_, rows) => {
  expect(readCard(...rows)).toBeNull();
});

it('finds the payment card beside a gift card', () => {
  expect(readCard('GIFT CARD ********7731  5.00', 'VISA ************1881  13.00')).toBe('1881');
});
