import { buildDeadline, buildItemSummary, buildSummary } from '@test/factories/summaries';

import { findDecidingResult } from './decidingResult';

const earlyDeadline = buildDeadline('2027-01-15');
const lateDeadline = buildDeadline('2027-04-01');
const returnedPhone = buildItemSummary('Phone', earlyDeadline, { status: 'returned' });
const openTablet = buildItemSummary('Tablet', earlyDeadline);
const openShirt = buildItemSummary('Shirt', lateDeadline);

test('the item with the given deadline decides', () => {
  const receipt = buildSummary({ items: [openTablet, openShirt] });
  expect(findDecidingResult(receipt, buildDeadline('2027-04-01'))).toBe(openShirt);
});

test('an open item takes precedence over a closed one with the same deadline', () => {
  const receipt = buildSummary({ items: [returnedPhone, openTablet] });
  expect(findDecidingResult(receipt, earlyDeadline)).toBe(openTablet);
});

test('a closed item decides when no open one has the deadline', () => {
  const receipt = buildSummary({ items: [openShirt, returnedPhone] });
  expect(findDecidingResult(receipt, earlyDeadline)).toBe(returnedPhone);
});

test('a receipt without items gives its own result', () => {
  const receipt = buildSummary();
  expect(findDecidingResult(receipt, receipt.deadline)).toBe(receipt);
});
