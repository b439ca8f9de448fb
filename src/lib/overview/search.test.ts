import { buildItemSummary, buildSummary, UNLIMITED } from '@test/factories/summaries';

import { searchEntries } from './search';
import { createEntries } from './sections';

const buildReceipt = (merchant, name) =>
  buildSummary({ merchant, items: [buildItemSummary(name, UNLIMITED)] });
const entries = createEntries(
  [
    buildReceipt("Kohl's", 'AIR PODS'),
    buildReceipt('Café Niño', 'T-SHIRT'),
    buildReceipt('大华超市', '电饭煲'),
  ],
  '2027-01-10',
);

test.each([
  ['kohls', ["Kohl's"]],
  ['airpods', ["Kohl's"]],
  ['  PODS   kohl ', ["Kohl's"]],
  ['cafe nino', ['Café Niño']],
  ['tshírt', ['Café Niño']],
  ['饭煲', ['大华超市']],
  ['kohls shirt', []],
  ['kohlsair', []],
  [' ', ["Kohl's", 'Café Niño', '大华超市']],
])('"%s" finds %j', (query, expectedMerchants) => {
  expect(searchEntries(entries, query).map(({ receipt }) => receipt.merchant)).toEqual(expectedMerchants);
});
