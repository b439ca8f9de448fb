import {
  buildDeadline,
  buildItemSummary,
  buildSummary,
  NO_DELIVERY_DATE,
  NOT_RETURNABLE,
  UNLIMITED,
} from '@test/factories/summaries';

import { getDateStatus, listOpenDeadlines, resolveReceiptState } from './receiptState';

const TODAY = '2027-01-10';
const airpods = buildItemSummary('AIRPODS', buildDeadline('2027-01-12'));
const tee = buildItemSummary('TEE', buildDeadline('2027-03-29'));
const washer = buildItemSummary('WASHER', NO_DELIVERY_DATE);
const towel = buildItemSummary('TOWEL', UNLIMITED);
const giftCard = buildItemSummary('GIFT CARD', NOT_RETURNABLE);

const closeItem = (item, status) => ({ ...item, status });
const resolveState = (items, today = TODAY) => resolveReceiptState(buildSummary({ items }), today);

test.each([
  ['2027-01-14', 'open'],
  ['2027-01-13', 'dueSoon'],
  ['2027-01-10', 'lastDay'],
  ['2027-01-09', 'expired'],
])('on January 10, a deadline of %s is %s', (date, expectedStatus) => {
  expect(getDateStatus(date, TODAY)).toBe(expectedStatus);
});

describe('resolveReceiptState', () => {
  test('the earliest open item sets the deadline', () => {
    expect(resolveState([tee, airpods])).toEqual({
      displayStatus: 'dueSoon',
      deadline: airpods.deadline,
      daysLeft: 2,
      dueItemNames: ['AIRPODS'],
      laterDeadline: tee.deadline,
      missingStartDate: null,
    });
  });

  test('a receipt without items uses its own deadline', () => {
    expect(resolveState([])).toMatchObject({ displayStatus: 'open', daysLeft: 21, dueItemNames: [] });
  });

  test('the receipt moves on once the earliest date has passed', () => {
    expect(resolveState([tee, airpods], '2027-01-13').deadline).toEqual(tee.deadline);
  });

  test('the receipt moves on once the earliest item is returned', () => {
    expect(resolveState([tee, closeItem(airpods, 'returned')]).deadline).toEqual(tee.deadline);
  });

  test('the receipt expires on its latest date', () => {
    expect(resolveState([tee, airpods], '2027-03-30')).toMatchObject({
      displayStatus: 'expired',
      deadline: tee.deadline,
      daysLeft: -1,
    });
  });

  test('no time limit follows the last date and is open', () => {
    expect(resolveState([airpods, towel], '2027-02-01')).toMatchObject({
      displayStatus: 'open',
      deadline: UNLIMITED,
      daysLeft: null,
    });
  });

  test('an unknown item takes precedence over no time limit', () => {
    expect(resolveState([towel, washer]).displayStatus).toBe('unknown');
  });

  test('a missing start date is reported beside an upcoming deadline', () => {
    expect(resolveState([tee, washer])).toMatchObject({
      deadline: tee.deadline,
      missingStartDate: 'deliveryDate',
    });
  });

  test('a closed item does not ask for its start date', () => {
    expect(resolveState([tee, closeItem(washer, 'kept')]).missingStartDate).toBeNull();
  });

  test('a receipt of only non-returnable items is closed', () => {
    expect(resolveState([giftCard])).toMatchObject({
      displayStatus: 'expired',
      deadline: NOT_RETURNABLE,
      daysLeft: null,
    });
  });

  test.each([
    ['kept', 'kept', 'kept'],
    ['returned', 'kept', 'returned'],
  ])('items marked %s and %s make the receipt %s', (firstStatus, secondStatus, expectedStatus) => {
    expect(
      resolveState([closeItem(airpods, firstStatus), closeItem(tee, secondStatus), giftCard]).displayStatus,
    ).toBe(expectedStatus);
  });

  test("the receipt's own closed status is shown, whatever its items say", () => {
    const receipt = buildSummary({ status: 'kept', items: [tee, closeItem(airpods, 'returned')] });
    expect(resolveReceiptState(receipt, TODAY)).toMatchObject({ displayStatus: 'kept', daysLeft: null });
  });
});

describe('listOpenDeadlines', () => {
  test('distinct dates come in ascending order with their items', () => {
    const receipt = buildSummary({ items: [tee, airpods, { ...tee, name: 'SOCKS' }, washer] });
    expect(listOpenDeadlines(receipt, TODAY)).toEqual([
      { date: '2027-01-12', itemNames: ['AIRPODS'] },
      { date: '2027-03-29', itemNames: ['TEE', 'SOCKS'] },
    ]);
  });

  test('a date that covers the whole receipt names no item', () => {
    expect(listOpenDeadlines(buildSummary({ items: [tee, tee] }), TODAY)).toEqual([
      { date: '2027-03-29', itemNames: [] },
    ]);
  });

  test('a closed receipt has none', () => {
    expect(listOpenDeadlines(buildSummary({ status: 'returned', items: [tee] }), TODAY)).toEqual([]);
  });
});
