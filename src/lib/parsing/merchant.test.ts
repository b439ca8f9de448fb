import { parseRows } from '@test/factories/ocrLines';

const ADDRESS = ['410 ELM ST', 'DAYTON, OH 45402'];

function readStore(header, footer = [], item = 'BOX KITE  18.00') {
  const { merchant, policyIds } = parseRows(...header, ...ADDRESS, item, 'TOTAL  18.00', ...footer);
  return { merchant, policyIds };
}

describe('a covered store', () => {
  it.each([
    [['WAL*MART #0412'], 'walmart'],
    [['Welcome to Best Buy #12'], 'best-buy'],
    [['OLD NAUY - 01234'], 'old-navy'],
    [['C0STC0'], 'costco'],
    [['algreens'], 'walgreens'],
    [["Sam's", 'CIUB'], 'sams-club'],
    [['OFF1CE DEP0T1234'], 'office-depot'],
    [['O TARGET'], 'target'],
    [['NIKE Factory Store'], 'nike'],
    [['NORDSTROM', 'RACK'], 'nordstrom-rack'],
    [['Whole Foods Market Lakeview'], 'whole-foods-market'],
    [['Tell us about your visit', 'PetSmart'], 'petsmart'],
    [['Save money. Live better.'], 'walmart'],
  ])('is recognized from the header %j', (header, policyId) => {
    expect(readStore(header).policyIds).toEqual([policyId]);
  });

  it.each([
    ['THANK YOU FOR SHOPPING AT ROSS!', 'ross'],
    ['www.walgreenslistens.com', 'walgreens'],
    ['informtarget.com', 'target'],
  ])('is recognized without its logo from the footer %j', (footer, policyId) => {
    expect(readStore([], [footer]).policyIds).toEqual([policyId]);
  });

  it('is recognized from a fragment of its logo and its domain', () => {
    expect(readStore(['ARGE'], ['target.com']).policyIds).toEqual(['target']);
  });

  it('outranks another store in the footer', () => {
    expect(readStore(['WHOLE FOODS'], ['Learn more at amazon.com']).policyIds).toEqual([
      'whole-foods-market',
    ]);
  });

  it('is offered with the others that share its name', () => {
    expect(readStore(['Signet Jewelers'])).toEqual({
      merchant: 'Signet Jewelers',
      policyIds: ['kay', 'zales'],
    });
  });
});

it('names an uncovered store from its slogan, without a policy', () => {
  expect(readStore(['How doers', 'get more done.'])).toEqual({ merchant: 'The Home Depot', policyIds: [] });
});

it("drops the branch from a known chain's name", () => {
  expect(readStore(['STARBUCKS Elm and Fifth']).merchant).toBe('Starbucks');
});

describe('another store', () => {
  it.each([
    'APPLE VALLEY MARKET',
    'EXPRESS CAR WASH',
    "MICHAEL'S DELI",
    'COACH HOUSE PUB',
    "ROGER'S BAIT SHOP",
    'ACME WHOLESALE',
  ])('keeps the name %s', (name) => {
    expect(readStore([name])).toEqual({ merchant: name, policyIds: [] });
  });

  it.each([
    ['a city', ['Burlington'], [], undefined],
    ['a landmark', ['Next to Walmart'], [], undefined],
    ['a shopping center', ['Kroger Plaza'], [], undefined],
    ['an item', [], [], 'SEPHORA GIFT SET  18.00'],
    ['a payment', [], ['Paid with Apple Pay'], undefined],
    ['a marketplace', [], ['Find us on amazon.com'], undefined],
    ['a price match', [], ['We match walmart.com prices'], undefined],
  ])('is not named after %s', (_, header, footer, item) => {
    expect(readStore(['MAPLE TOYS', ...header], footer, item)).toEqual({
      merchant: 'MAPLE TOYS',
      policyIds: [],
    });
  });

  it.each([
    [['*** Maple Toys #12 ***']],
    [['CUSTOMER COPY', 'Maple Toys']],
    [['Welcome to', 'Maple Toys']],
    [['M4p/e', 'Maple Toys']],
  ])('has its printed name in %j', (header) => {
    expect(readStore(header).merchant).toBe('Maple Toys');
  });

  it('has a name that takes two rows', () => {
    expect(readStore(['MAPLE', 'BAKERY']).merchant).toBe('MAPLE BAKERY');
  });

  it('has the header row that its domain repeats', () => {
    expect(readStore(['Fun for all ages', 'Maple Toys'], ['www.mapletoys.com']).merchant).toBe('Maple Toys');
  });

  it('is named by its thanks when the logo was not read', () => {
    expect(readStore([], ['Thank you for shopping at Maple Toys!']).merchant).toBe('Maple Toys');
  });

  it('has no name when only an address is printed', () => {
    expect(readStore([]).merchant).toBeNull();
  });
});
