import { buildItem } from '@test/factories/drafts';
import { getBundledPolicy } from '@test/factories/policies';

import { suggestCategory } from './suggestCategory';

const getSuggestion = (policyId, overrides) =>
  suggestCategory(getBundledPolicy(policyId), buildItem(overrides));

test.each([
  ['target', 'AIRPODS 4', 'appleProducts'],
  ['target', 'AirPods Pro with MagSafe Case', 'appleProducts'],
  ['target', 'AIRPODS W/CHRG CASE', 'appleProducts'],
  ['target', 'BEATS STUDIO BUDS', 'appleProducts'],
  ['target', 'IPAD 11IN 128GB', 'appleProducts'],
  ['target', 'IPHONE16 PRO', 'phones'],
  ['target', 'GALAXY S25', 'phones'],
  ['target', 'GALAXY BUDS3', 'electronics'],
  ['target', 'PS5 CONSOLE', 'electronics'],
  ['target', 'DUNE BLU-RAY', 'electronics'],
  ['walmart', 'AIRPODS PRO', 'electronics'],
  ['walmart', 'ONN 65" TV', 'electronics'],
  ['walmart', 'TCL 55IN 4KTV', 'electronics'],
  ['walmart', 'HP LAPTOP 15', 'computers'],
  ['walmart', 'SHARK VACUUM', 'vacuums'],
  ['walmart', 'Stick Vacuum, 2 bags included', 'vacuums'],
  ['walmart', 'DYSON V8', 'vacuums'],
  ['walmart', 'DYSON HAIR DRYER', 'smallAppliances'],
  ['walmart', 'GE WASHER', 'majorAppliances'],
  ['walmart', 'APPLE JUICE', 'groceries'],
  ['walmart', 'FREE RANGE EGGS', 'groceries'],
  ['walmart', 'E-BIKE 26IN', 'motorizedVehicles'],
  ['walmart', 'OTC HEARING AID', 'hearingAids'],
  ['walmart', 'CONTACT LENSES', 'eyewear'],
  ['walmart', 'POKEMON BOOSTER PACK', 'collectibles'],
  ['costco', 'MACBOOK AIR', 'computers'],
  ['costco', 'APPLE WATCH S11', 'wearables'],
  ['amazon', 'Apple iPhone 16, 128GB', 'phones'],
  ['amazon', 'Dune (Kindle Edition)', 'software'],
  ['nike', 'APPLE WATCH BAND', 'appleProducts'],
  ['jcpenney', 'FITBIT CHARGE 6', 'wearables'],
  ['jcpenney', 'AIR FRYER', 'smallAppliances'],
  ['kohls', 'TIMEX WATCH', 'jewelryAndWatches'],
  ['kohls', 'MASCARA', 'beauty'],
  ['bjs', 'WINDOW AIR CONDITIONER', 'climateEquipment'],
  ['bjs', '5PC PATIO SET', 'furniture'],
  ['bjs', 'QUEEN MATTRESS', 'mattresses'],
  ['menards', 'PRESSURE WASHER', 'poweredEquipment'],
  ['gamestop', 'PRE-OWNED IPHONE 13', 'preOwnedOrOpenBox'],
  ['harbor-freight', 'OPEN BOX DRILL', 'preOwnedOrOpenBox'],
  ['barnes-noble', 'NOOK GLOWLIGHT 4', 'electronics'],
  ['lenovo', 'MOTOROLA EDGE', 'phones'],
  ['tractor-supply', 'TOMATO PLANT', 'plants'],
])('at %s, %s is suggested as %s', (policyId, name, expectedCategory) => {
  expect(getSuggestion(policyId, { name })).toBe(expectedCategory);
});

test.each([
  ['target', 'APPLE JUICE'],
  ['target', 'PHONE CASE'],
  ['target', 'IPHONE 16 CASE'],
  ['target', 'Clear Shell for iPhone 16'],
  ['target', 'AIRPODS CASE'],
  ['target', 'TV STAND'],
  ['target', 'TV DINNER'],
  ['target', 'LAPTOP SLEEVE'],
  ['target', 'GIFT CARD HOLDER'],
  ['walmart', 'VACUUM BAGS'],
  ['walmart', 'VACUUM SEALER'],
  ['walmart', 'WASHER FLUID'],
  ['walmart', 'DRYER SHEETS'],
  ['walmart', 'DISHWASHER PODS'],
  ['walmart', 'FREEZER BAGS'],
  ['walmart', 'ALLERGY TABLETS 30CT'],
  ['menards', 'FLAT WASHER'],
  ['bjs', 'MATTRESS PAD'],
  ['gamestop', 'PS5 CONSOLE'],
])('at %s, %s keeps the standard window', (policyId, name) => {
  expect(getSuggestion(policyId, { name })).toBe('standard');
});

test('a washer that costs cents is hardware', () => {
  expect(getSuggestion('menards', { name: '1/4 WASHER', priceCents: 19 })).toBe('standard');
});

test('a low price does not lengthen the window of an unambiguous name', () => {
  expect(getSuggestion('walmart', { name: 'SHARK VACUUM', priceCents: 1250 })).toBe('vacuums');
});

test('an expensive item that names its case is the device', () => {
  expect(getSuggestion('target', { name: 'AIRPODS PRO MAGSAFE CASE', priceCents: 24_999 })).toBe(
    'appleProducts',
  );
});

test.each([
  ['APPLE MXP63LL/A', 'appleProducts'],
  ['VIZIO V505', 'electronics'],
])('an expensive %s is classified by its brand', (name, expectedCategory) => {
  expect(getSuggestion('target', { name, priceCents: 17_999 })).toBe(expectedCategory);
});

test('the department heading classifies an unknown name', () => {
  expect(getSuggestion('target', { name: 'WH1000XM5', department: 'ELECTRONICS' })).toBe('electronics');
});

test('the name is more specific than the department heading', () => {
  expect(getSuggestion('target', { name: 'AIRPODS', department: 'ELECTRONICS' })).toBe('appleProducts');
});

test('a rule as long as the standard window is suggested', () => {
  expect(getSuggestion('rei', { name: 'GARMIN GPS' })).toBe('electronics');
});

test('a rule longer than the standard window is not suggested', () => {
  expect(getSuggestion('amazon', { name: 'Queen mattress' })).toBe('standard');
});

test.each([
  ['target', 'notReturnable'],
  ['ross', 'standard'],
])('a gift card at %s is %s', (policyId, expectedCategory) => {
  expect(getSuggestion(policyId, { name: 'APPLE GIFT CARD' })).toBe(expectedCategory);
});

test.each([
  ['gap', 'notReturnable'],
  ['ross', 'standard'],
])('a final sale line at %s is %s', (policyId, expectedCategory) => {
  expect(getSuggestion(policyId, { isFinalSale: true })).toBe(expectedCategory);
});
