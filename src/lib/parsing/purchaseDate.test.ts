import { parseRows } from '@test/factories/ocrLines';

const parseDates = (...rows) => parseRows('MAPLE TOYS', 'KITE  18.00', 'TOTAL  18.00', ...rows);

it.each([
  '12/09/26',
  '12/9/2026',
  '12-09-2026',
  '12.09.26',
  '2026-12-09',
  'December 9, 2026',
  'dec 9th 2026',
  'Dec. 9,2026',
  "Dec09'26 07:14PM",
  '9 Dec 2026',
  '09-Dec-26',
  'Wed Dec 9 14:22:01 2026',
  '１２/０９/２６',
])('reads the spelling %j', (row) => {
  expect(parseDates(row).purchaseDate).toBe('2026-12-09');
});

it.each([
  ['a slash read as 7', '12709/2026'],
  ['letters for digits', 'l2/O9/26'],
  ['the time attached', '12/09/2614:26:03'],
  ['a register number attached', '002112/09/2026'],
  ['no separators before a time', '120926 14:26'],
  ['a misread month name', 'DECENBER 9, 2026'],
])('reads a date with %s', (_, row) => {
  expect(parseDates(row).purchaseDate).toBe('2026-12-09');
});

it('does not read a misread MAY as November', () => {
  expect(parseDates('HAY 1, 2026').purchaseDate).toBe('2026-05-01');
});

it('repairs a damaged date that the barcode confirms', () => {
  expect(parseDates('12/09/206 15:54', '0041220261209155400').purchaseDate).toBe('2026-12-09');
});

describe.each([
  [['Returns accepted thru 01/03/2027']],
  [['RETURN BY', '01/03/27']],
  [['Coupon expires 01/03/27']],
  [['Valid 12/01/26 - 12/31/26']],
  [['Points balance as of 12/01/26']],
  [['Offer ends', '01/03/27 11:59 PM']],
  [['Purchases made between Nov 1, 2026 and', 'Dec 24, 2026 may be returned by Jan 8, 2027']],
  [['Arriving Jan 3, 2027']],
  [['Next service:', '01/03/27']],
])('another date, in %j,', (rows) => {
  it('does not displace the purchase date', () => {
    expect(parseDates(...rows, '12/09/26').purchaseDate).toBe('2026-12-09');
  });

  it('is not used in its absence', () => {
    expect(parseDates(...rows)).toMatchObject({ purchaseDate: null, purchaseDateCandidates: [] });
  });
});

it.each(['Sale 12/09/26  Return by 01/08/27', 'Return by 01/08/27  12/09/26 10:15 AM'])(
  'tells two dates apart in %j',
  (row) => {
    expect(parseDates(row).purchaseDate).toBe('2026-12-09');
  },
);

it('prefers the order date to the invoice date', () => {
  expect(parseDates('Order date: 12/09/26', 'Invoice date: 12/11/26').purchaseDate).toBe('2026-12-09');
});

it('prefers the order date to the time of an email', () => {
  expect(parseDates('Dec 11, 2026 9:41 AM', 'Order placed December 9, 2026').purchaseDate).toBe('2026-12-09');
});

it.each(['02/30/26', 'Receipt 1-01-4-10-002533', '937.555.0142', '120926'])('finds no date in %j', (row) => {
  expect(parseDates(row).purchaseDate).toBeNull();
});

describe('in doubt', () => {
  it('offers both of two timestamps that disagree', () => {
    expect(parseDates('12/09/26 10:15', '12/03/26 10:15')).toMatchObject({
      purchaseDate: null,
      purchaseDateCandidates: ['2026-12-09', '2026-12-03'],
    });
  });

  it('lets the barcode decide between two timestamps', () => {
    const rows = ['12/09/26 10:15', '12/03/26 10:15', '0041220261209155400'];
    expect(parseDates(...rows).purchaseDate).toBe('2026-12-09');
  });

  it('prefers the recent one of two timestamps years apart', () => {
    expect(parseDates('12/09/20 10:15', '12/09/26 10:15').purchaseDate).toBe('2026-12-09');
  });

  it('only offers a date in the future', () => {
    expect(parseDates('12/09/27 10:15')).toMatchObject({
      purchaseDate: null,
      purchaseDateCandidates: ['2027-12-09'],
    });
  });

  it('only offers a date without a year', () => {
    expect(parseDates('Ordered Dec 9')).toMatchObject({
      purchaseDate: null,
      purchaseDateCandidates: ['2026-12-09'],
    });
  });
});
