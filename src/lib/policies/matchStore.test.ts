import { bundledCatalog } from './catalog';
import { findPolicy, getStoreKey, matchPolicies, matchUncoveredStore, searchStores } from './matchStore';

const matchIds = (merchant) => matchPolicies(bundledCatalog, merchant).map(({ id }) => id);
const searchIds = (query) => searchStores(bundledCatalog.policies, query).map(({ id }) => id);
const getKey = (merchant) => getStoreKey(bundledCatalog, { merchant, policyId: null });

test.each([
  ['WAL*MART #0412', 'walmart'],
  ['  wal mart  ', 'walmart'],
  ['Target T-1234', 'target'],
  ['Target Store 88', 'target'],
  ['KOHL’S', 'kohls'],
  ['Bath and Body Works', 'bath-and-body-works'],
  ['www.bestbuy.com', 'best-buy'],
  ['The Gap', 'gap'],
  ['COSTCO', 'costco'],
  ['OfficeMax', 'office-depot'],
  ['Nordstrom Rack', 'nordstrom-rack'],
  ["Sephora at Kohl's", 'kohls'],
])('%s matches %s', (merchant, expectedId) => {
  expect(matchIds(merchant)).toEqual([expectedId]);
});

test.each(['Apple Valley Market', 'Express Oil Change', 'Saks Off 5th', '', '#12'])(
  '"%s" matches no store',
  (merchant) => {
    expect(matchIds(merchant)).toEqual([]);
  },
);

test('a name that two stores share matches both', () => {
  expect(matchIds('Signet Jewelers')).toEqual(['kay', 'zales']);
});

test('an uncovered store is recognized by name', () => {
  expect(matchUncoveredStore(bundledCatalog, 'HOME DEPOT #6611')?.id).toBe('home-depot');
});

test('an id that is not in the catalog has no policy', () => {
  expect(findPolicy(bundledCatalog, 'closed-store')).toBeNull();
});

test('search lists names that start with the query first', () => {
  expect(searchIds('ba').slice(0, 3)).toEqual(['banana-republic', 'barnes-noble', 'bath-and-body-works']);
});

test('search finds a store by the middle of an alias', () => {
  expect(searchIds('shoe ware')).toEqual(['dsw']);
});

test('an empty search lists every store', () => {
  expect(searchIds(' ')).toHaveLength(bundledCatalog.policies.length);
});

test.each([
  ['Café Olé #3', 'CAFE OLE'],
  ['The Home Depot', 'home depot'],
])('%s and %s have the same store key', (first, second) => {
  expect(getKey(first)).toBe(getKey(second));
});

test('Chinese store names have distinct store keys', () => {
  expect(getKey('大华超市')).not.toBe(getKey('好运来'));
});
