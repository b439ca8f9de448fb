import { maskDigits } from './masking';

it.each([
  ['a run of five digits', 'REF 12345', 'REF •2345'],
  ['a card number', '4012888888881881', '••••••••••••1881'],
  ['groups of four', '4012 8888 8888 1881', '•••• •••• •••• 1881'],
  ['groups with dashes', '4012-8888-8888-1881', '••••-••••-••••-1881'],
  ['groups with dots', '4012.8888.8888.1881', '••••.••••.••••.1881'],
  ['the groups of American Express', '3782 822463 10005', '•••• •••••• •0005'],
  ['groups that wrap onto the next row', '4012 8888\n8888 1881', '•••• ••••\n•••• 1881'],
  ['groups with a digit read as a letter', '4012 88B8 8888 1881', '•••• ••B• •••• 1881'],
  ['the issuer digits before a masked middle', '401288******1881', '••••••******1881'],
  ['full-width digits', '４０１２８８８８', '••••８８８８'],
])('masks %s', (_, text, expected) => {
  expect(maskDigits(text)).toBe(expected);
});

it.each(['01/04/2027 10:15', '(937) 555-0142', 'TOTAL  1,249.00', '937-555-0142\n2027-01-04'])(
  'leaves %j readable',
  (text) => {
    expect(maskDigits(text)).toBe(text);
  },
);

it('leaves the price after a card number readable', () => {
  expect(maskDigits('VISA 4012 8888 8888 1881  12.50')).toBe('VISA •••• •••• •••• 1881  12.50');
});
