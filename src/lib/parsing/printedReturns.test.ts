import { parseRows } from '@test/factories/ocrLines';

const HEADER = ['MAPLE TOYS', '12/09/26 10:15'];
const readReturn = (...rows) => parseRows(...HEADER, 'KITE  18.00', 'TOTAL  18.00', ...rows).printedReturn;

describe('a last day', () => {
  it.each([
    [['RETURN BY 01/08/27']],
    [['Return by Jan 8']],
    [['Last day to return: January 8, 2027']],
    [['01/08/27 IS THE LAST DAY TO RETURN']],
    [['Returns with receipt, subject to', 'our policy, thru 01/08/2027']],
    [['Raturn window closes on', 'January 8, 2027']],
    [['Purchases from 11-1-26 - 12-24-26 may', 'be returned through 1-8-27']],
    [['POLICY ID  DAYS  POLICY EXPIRES ON', 'A  1  90  03/09/2027', 'B  9  30  01/08/2027']],
    [['Returns within 14 days.', 'Holiday gifts may be returned by 01/08/27.']],
  ])('is read from %j', (rows) => {
    expect(readReturn(...rows).term).toEqual({ kind: 'date', date: '2027-01-08' });
  });

  it('is read from EXPIRES after the timestamp', () => {
    const { printedReturn } = parseRows('TARGET', '12/09/2026 04:13 PM EXPIRES 03/09/27');
    expect(printedReturn.term).toEqual({ kind: 'date', date: '2027-03-09' });
  });

  it.each([
    ['a coupon', ['Returns need a receipt', '$5 coupon valid thru 01/08/27']],
    ['an offer below a note on returns', ['Returns need a receipt', 'Expires 01/08/27']],
    ['an invitation to come back', ['Return by 01/08/27 to use your coupon']],
    ['a product category', ['Electronics must be returned by 01/08/27']],
    ['other purchase dates', ['Purchases from 11/1/26 to 11/30/26 may', 'be returned through 01/08/27']],
    ['a past season', ['RETURN BY 01/08/26']],
    ['a misread year', ['RETURN BY 01/08/29']],
  ])('is not read from the date of %s', (_, rows) => {
    expect(readReturn(...rows)).toBeNull();
  });
});

describe('a number of days', () => {
  it.each([
    [['Returns within 14 days']],
    [['14-DAY RETURN POLICY']],
    [['NO REFUNDS AFTER 14 DAYS']],
    [['Returns accepted within fourteen (14) days']],
    [['Returns accepted for two weeks']],
    [['Unworn merchandise may be returned within', '14 days of purchase.']],
    [['RETURN POLICY', '14 days with receipt']],
    [['Returns within 14 days, except electronics']],
    [['Returns within 14 days, or 7 days for phones']],
    [['Returns within 14 days. Price adjustments within 7 days.']],
    [['RETURNS WITHIN 14 DAYS', 'JEWELRY IS FINAL SALE']],
    [['Exchanges within 30 days', 'Refunds within 14 days']],
  ])('is read from %j', (rows) => {
    expect(readReturn(...rows).term).toEqual({ kind: 'days', dayCount: 14 });
  });

  it.each([
    [['Electronics must be returned within 14 days']],
    [['Returns within 14 days for sale items']],
    [['Furniture and rugs:', 'returns within 14 days']],
    [['Returns need a receipt', 'Take our survey within 7 days']],
    [['Price adjustments within 14 days']],
    [['Return within 7 days for 10% off your next purchase']],
    [['Refunds take 5 days to appear']],
    [['Returns without a receipt within 14 days']],
    [['Return within 14 days of delivery']],
  ])('is not read from %j', (rows) => {
    expect(readReturn(...rows)).toBeNull();
  });
});

it('quotes the rows of the sentence, masked', () => {
  const rows = ['Order 400100200 may be returned within', '14 days', 'Thank you'];
  expect(readReturn(...rows).quote).toBe('Order •••••0200 may be returned within 14 days');
});

describe('among the items', () => {
  it('applies a date to the item above it only', () => {
    const parsed = parseRows(...HEADER, 'DRONE  90.00', 'RETURN BY 12/23/26', 'KITE  18.00', 'TOTAL  108.00');
    expect(parsed).toMatchObject({
      printedReturn: null,
      items: [{ printedReturn: { term: { date: '2026-12-23' } } }, { printedReturn: null }],
    });
  });

  it("applies a date between an item's name and its price to that item", () => {
    const rows = ['Kite  $18.00', 'Bath mat', 'Return eligible through Jan 8', '$21.99', 'Total  $39.99'];
    expect(parseRows(...HEADER, ...rows).items.map((item) => item.printedReturn?.term.date)).toEqual([
      undefined,
      '2027-01-08',
    ]);
  });

  it('applies a general term below the last item to the receipt', () => {
    const parsed = parseRows(...HEADER, 'KITE  18.00', 'Returns within 14 days', 'TOTAL  18.00');
    expect(parsed).toMatchObject({
      printedReturn: { term: { dayCount: 14 } },
      items: [{ printedReturn: null }],
    });
  });
});
