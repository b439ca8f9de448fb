import { MAX_LINE_COUNT, parseReceipt } from '@/lib/parsing/parseReceipt';
import { buildDraft, buildDraftEnvironment, buildItem } from '@test/factories/drafts';

import { createDraft } from './createDraft';
import { mergeScan } from './mergeScan';

const HEADER_ROWS = ['TARGET', '22 MILL RD', 'AKRON, OH 44301', '01/04/2027 02:14 PM'];
const OVERLAP_ROWS = ['CREW TEE  12.00', 'DESK LAMP  24.00'];
const TOP_ROWS = [...HEADER_ROWS, 'AIRPODS 4  129.99', ...OVERLAP_ROWS];
const TOTAL_ROWS = ['SUBTOTAL  170.99', 'TAX  0.00', 'TOTAL  170.99', 'VISA 4012 8888 8888 1881'];
const BOTTOM_ROWS = [...OVERLAP_ROWS, 'WOOL SOCKS  5.00', ...TOTAL_ROWS];

const preferences = [
  { storeKey: 'home-depot', storeName: 'The Home Depot', membershipId: null, windowDays: 90 },
];
const environment = { ...buildDraftEnvironment(preferences), today: '2027-01-10' };
const scanRows = (rows) => createDraft(parseReceipt(rows, environment), environment);
const mergeIntoDraft = (draft, rows = BOTTOM_ROWS) => mergeScan(draft, rows, environment);
const listNames = (draft) => draft.items.map(({ name }) => name);

test('only the items after the overlap are appended', () => {
  expect(listNames(mergeIntoDraft(scanRows(TOP_ROWS)))).toEqual([
    'AIRPODS 4',
    'CREW TEE',
    'DESK LAMP',
    'WOOL SOCKS',
  ]);
});

test('a second identical item after the overlap is appended', () => {
  const draft = mergeIntoDraft(scanRows(TOP_ROWS), [...OVERLAP_ROWS, 'CREW TEE  12.00']);
  expect(listNames(draft)).toEqual(['AIRPODS 4', 'CREW TEE', 'DESK LAMP', 'CREW TEE']);
});

test('the same photo added twice adds no item', () => {
  const draft = mergeIntoDraft(scanRows(TOP_ROWS));
  expect(mergeIntoDraft(draft).items).toEqual(draft.items);
});

test('empty fields are filled', () => {
  expect(mergeIntoDraft(scanRows(TOP_ROWS))).toMatchObject({ totalCents: 17_099, cardLast4: '1881' });
});

test('edited fields are kept', () => {
  const edits = { merchant: 'Ross', policyId: 'ross', purchaseDate: '2027-01-02', totalCents: 100 };
  expect(mergeIntoDraft({ ...scanRows(TOP_ROWS), ...edits })).toMatchObject(edits);
});

test('a field that the user cleared stays empty', () => {
  expect(mergeIntoDraft({ ...scanRows(TOP_ROWS), purchaseDate: null }).purchaseDate).toBeNull();
});

test('renamed and removed items stay so', () => {
  const draft = scanRows(TOP_ROWS);
  const items = [draft.items[0], { ...draft.items[2], name: 'Lamp', priceCents: 2000 }];
  expect(listNames(mergeIntoDraft({ ...draft, items }))).toEqual(['AIRPODS 4', 'Lamp', 'WOOL SOCKS']);
});

test('a typed item is not added again by the first photo', () => {
  const draft = buildDraft({ items: [buildItem({ name: 'Headphones', priceCents: 12_999 })] });
  expect(listNames(mergeIntoDraft(draft, TOP_ROWS))).toEqual(['Headphones', 'CREW TEE', 'DESK LAMP']);
});

test('the first photo of an empty draft sets the store', () => {
  expect(mergeIntoDraft(buildDraft({ merchant: '', policyId: null }), TOP_ROWS).policyId).toBe('target');
});

test('a final sale note in the next photo reaches the item above it', () => {
  const draft = mergeIntoDraft(scanRows(TOP_ROWS), [...OVERLAP_ROWS, 'FINAL SALE', 'WOOL SOCKS  5.00']);
  expect(draft.items.map(({ isFinalSale }) => isFinalSale)).toEqual([false, false, true, false]);
});

test('an earlier printed date in the next photo withdraws the remembered window', () => {
  const draft = scanRows(['THE HOME DEPOT', ...TOP_ROWS.slice(1)]);
  const merged = mergeIntoDraft(draft, [...BOTTOM_ROWS, 'RETURN BY 02/03/27']);
  expect([draft.manualDeadline, merged.manualDeadline]).toEqual([{ kind: 'days', dayCount: 90 }, null]);
});

test('the merged text is masked', () => {
  expect(JSON.stringify(mergeIntoDraft(scanRows(TOP_ROWS)))).not.toMatch(/4012|8888/);
});

test('rows past the line limit leave the draft unchanged', () => {
  const draft = scanRows(TOP_ROWS);
  expect(mergeIntoDraft(draft, Array(MAX_LINE_COUNT).fill('PENCIL  1.00'))).toBe(draft);
});
