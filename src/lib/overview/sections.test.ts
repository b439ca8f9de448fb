import { buildDeadline, buildSummary, NO_POLICY, NOT_RETURNABLE, UNLIMITED } from '@test/factories/summaries';

import { createEntries, groupIntoSections } from './sections';

const listSections = (receipts) =>
  groupIntoSections(createEntries(receipts.map(buildSummary), '2027-01-10')).map(({ id, entries }) => [
    id,
    entries.map(({ receipt }) => receipt.id),
  ]);

test('receipts are ordered by deadline, then no time limit, unknown and closed', () => {
  const sections = listSections([
    { id: 'returned', status: 'returned' },
    { id: 'unknown', deadline: NO_POLICY },
    { id: 'unlimited', deadline: UNLIMITED },
    { id: 'in8Days', deadline: buildDeadline('2027-01-18') },
    { id: 'in7Days', deadline: buildDeadline('2027-01-17') },
    { id: 'today', deadline: buildDeadline('2027-01-10') },
  ]);
  expect(sections).toEqual([
    ['thisWeek', ['today', 'in7Days']],
    ['later', ['in8Days', 'unlimited']],
    ['unknown', ['unknown']],
    ['closed', ['returned']],
  ]);
});

test('closed receipts are ordered by expiry or purchase, most recent first', () => {
  const sections = listSections([
    { id: 'undated', status: 'kept', purchaseDate: null },
    { id: 'notReturnable', deadline: NOT_RETURNABLE, purchaseDate: '2026-11-01' },
    { id: 'kept', status: 'kept', purchaseDate: '2027-01-02' },
    { id: 'expired', deadline: buildDeadline('2027-01-09'), purchaseDate: '2026-10-01' },
  ]);
  expect(sections).toEqual([['closed', ['expired', 'kept', 'notReturnable', 'undated']]]);
});

test('no receipts give no sections', () => {
  expect(listSections([])).toEqual([]);
});
