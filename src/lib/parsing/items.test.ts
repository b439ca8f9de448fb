import { parseRows } from '@test/factories/ocrLines';

const parseItems = (...rows) => parseRows('MAPLE TOYS', '01/04/27 10:15', ...rows, 'TOTAL  99.99').items;
const readItems = (...rows) => parseItems(...rows).map(({ name, priceCents }) => [name, priceCents]);

describe('names', () => {
  it.each([
    'BOX KITE  18.00 T',
    'BOX KITE 400100200300 F  18.00 N',
    '400100200  BOX KITE  NF  $18.00',
    '008-01-2345 BOX KITE  T  18.00',
    'E  4032 BOX KITE  18.00',
    '400100200300 BOX KITE <A>  18.00',
    '2 BOX KITE  18.00',
    'BOX KITE  2 @ 9.00  18.00',
    'BOX KITE  24.00  18.00 S',
  ])('drops codes, flags and quantities from %j', (row) => {
    expect(readItems(row)).toEqual([['BOX KITE', 1800]]);
  });

  it.each([
    'COLGATE TOTAL',
    'CHICKEN TENDER',
    'CREDIT CARD WALLET',
    'NEW BALANCE 574',
    'XBOX SERIES X',
    'PS5',
    'LG C4',
  ])('reads %s as an item', (name) => {
    expect(readItems(`${name}  18.00`)).toEqual([[name, 1800]]);
  });

  it('takes the name from the row above the price', () => {
    expect(readItems('BOX KITE', '40010020030  A  18.00')).toEqual([['BOX KITE', 1800]]);
  });

  it('takes the name from the row below the price', () => {
    expect(readItems('8108  1  18.00  18.00', 'Box Kite', '8109  1  7.00  7.00', 'Jump Rope')).toEqual([
      ['Box Kite', 1800],
      ['Jump Rope', 700],
    ]);
  });

  it('prefers a description to a model number', () => {
    expect(readItems('6400100  MXK73AM/A  169.99', 'AIRPODS')).toEqual([['AIRPODS', 16999]]);
  });

  it('joins a title that wraps in an order confirmation', () => {
    const rows = ['Cotton bath mat, extra', 'thick', 'Sold by: Homeco', '$21.99'];
    expect(readItems(...rows)[0]).toEqual([expect.stringMatching(/^Cotton bath mat.*thick$/), 2199]);
  });
});

describe('amounts that are not items', () => {
  it.each([
    '2 @ 9.00',
    '1.20 lb @ 15.00',
    'RETURN VALUE 18.00',
    'Regular Price $24.00',
    'MFR COUPON  1.00',
    'Spring event  -4.00',
    'Club 25% off $24.00',
    'Sales Tax  1.26',
    'YOU SAVED  6.00',
    'December 28, 2026  $21.99',
  ])('skips %j', (row) => {
    expect(readItems('BOX KITE  18.00', row)).toEqual([['BOX KITE', 1800]]);
  });

  it('skips a unit price without the tax flag that the items have', () => {
    const rows = ['Soft Crew-Neck  8.00 T', 'T-Shirt for Men', '400100-001-0004  112.99'];
    expect(readItems(...rows)).toEqual([['Soft Crew-Neck', 800]]);
  });

  it('removes a voided item', () => {
    expect(readItems('BOX KITE  18.00', 'ROPE  7.00', 'VOID', 'ROPE  7.00-')).toEqual([['BOX KITE', 1800]]);
  });

  it('skips a sum with an unknown label', () => {
    expect(readItems('BURGER  4.00', 'SHAKE  3.00', 'COUNTER  7.00', 'TAX  0.50')).toHaveLength(2);
  });

  it('stops at the summary', () => {
    expect(readItems('BOX KITE  18.00', 'SUBTOTAL  18.00', 'Donated this year  50.00')).toHaveLength(1);
  });
});

it('finds items below a card slip that states the total', () => {
  expect(readItems('Total:  USD$ 99.99', 'BOX KITE  18.00')).toEqual([['BOX KITE', 1800]]);
});

it('gives each item the department heading above it', () => {
  const items = parseItems('ELECTRONICS', 'SPEAKER  30.00', 'CABLE  9.00', 'HEALTH AND BEAUTY', 'SOAP  2.00');
  expect(items.map((item) => item.department)).toEqual(['ELECTRONICS', 'ELECTRONICS', 'HEALTH AND BEAUTY']);
});

describe('final sale', () => {
  it.each([
    [['JEANS FINAL SALE  40.00']],
    [['JEANS  40.00 FINAL SALE']],
    [['JEANS  40.00', '** FINAL SALE **']],
  ])('marks only the item of %j', (rows) => {
    expect(parseItems(...rows, 'TEE  9.00')).toMatchObject([
      { name: 'JEANS', isFinalSale: true },
      { name: 'TEE', isFinalSale: false },
    ]);
  });

  it('is not a general notice', () => {
    expect(parseItems('JEANS  40.00', 'Final sale items cannot be returned')[0].isFinalSale).toBe(false);
  });
});
