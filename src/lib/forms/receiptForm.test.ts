import { buildDraft } from '@test/factories/drafts';

import {
  convertFormValues,
  convertToFormValues,
  getChangedFormValues,
  receiptFormSchema,
  suggestManualMode,
} from './receiptForm';

const buildValues = (overrides) => ({ ...convertToFormValues(buildDraft()), ...overrides });

/** The first message of each invalid field, which is the one that the form shows. */
function getErrors(overrides) {
  const issues = receiptFormSchema.safeParse(buildValues(overrides)).error?.issues ?? [];
  return Object.fromEntries(issues.reverse().map(({ path, message }) => [path[0], message]));
}

describe('receiptFormSchema', () => {
  test.each([
    { purchaseDate: null, totalText: '' },
    { totalText: '0' },
    { totalText: '9,999,999.99' },
    { cardText: '0042' },
    { deliveryDate: '2025-03-01' },
    { purchaseDate: null, deliveryDate: '2025-02-01' },
    { manualMode: 'date', manualDate: '2025-03-01' },
    { manualMode: 'days', manualDaysText: ' １４ ' },
    { manualMode: 'none', manualDate: '2020-01-01', manualDaysText: 'soon' },
  ])('accepts %j', (overrides) => {
    expect(getErrors(overrides)).toEqual({});
  });

  test.each([
    [{ merchant: '  ' }, { merchant: 'storeRequired' }],
    [{ totalText: '-5' }, { totalText: 'amountNegative' }],
    [{ totalText: 'a lot' }, { totalText: 'amountInvalid' }],
    [{ totalText: '10,000,000.00' }, { totalText: 'amountTooLarge' }],
    [{ cardText: '123' }, { cardText: 'cardInvalid' }],
    [{ cardText: '12a4' }, { cardText: 'cardInvalid' }],
    [{ deliveryDate: '2025-02-28' }, { deliveryDate: 'beforePurchase' }],
    [{ manualMode: 'date' }, { manualDate: 'dateRequired' }],
    [{ manualMode: 'date', manualDate: '2025-02-28' }, { manualDate: 'beforePurchase' }],
  ])('rejects %j with %j', (overrides, errors) => {
    expect(getErrors(overrides)).toEqual(errors);
  });

  test.each(['', '0', '-1', '1.5', '3651', 'soon'])('rejects the day count %j', (manualDaysText) => {
    expect(getErrors({ manualMode: 'days', manualDaysText })).toEqual({ manualDaysText: 'daysInvalid' });
  });

  test('reports every invalid field at once', () => {
    expect(getErrors({ merchant: '', totalText: '?', cardText: '1' })).toEqual({
      merchant: 'storeRequired',
      totalText: 'amountInvalid',
      cardText: 'cardInvalid',
    });
  });
});

describe('conversion', () => {
  test.each([
    { totalCents: null },
    { totalCents: 0, cardLast4: '0042' },
    { manualDeadline: { kind: 'date', date: '2025-03-11' } },
    { manualDeadline: { kind: 'days', dayCount: 14 } },
  ])('a draft with %j is unchanged by a round trip', (overrides) => {
    const draft = buildDraft(overrides);
    expect(convertFormValues(convertToFormValues(draft))).toEqual(draft);
  });

  test('invalid entries become null', () => {
    const values = buildValues({ totalText: '12..', manualMode: 'days', manualDaysText: '0' });
    expect(convertFormValues(values)).toMatchObject({ totalCents: null, manualDeadline: null });
  });

  test('only the selected manual mode gives the deadline', () => {
    const values = buildValues({ manualMode: 'none', manualDate: '2025-03-11', manualDaysText: '14' });
    expect(convertFormValues(values).manualDeadline).toBeNull();
  });

  test('getChangedFormValues omits the unchanged fields', () => {
    const draft = buildDraft();
    expect(getChangedFormValues(draft, { ...draft, totalCents: 999 })).toEqual({ totalText: '9.99' });
  });
});

test.each([
  [{ policyId: null }, 'days'],
  [{ policyId: null, purchaseDate: null }, 'date'],
  [{ policyId: 'store-a' }, 'date'],
])('suggestManualMode for a draft with %j is %s', (overrides, mode) => {
  expect(suggestManualMode(buildDraft(overrides))).toBe(mode);
});
