import { DEFAULT_SETTINGS } from '@/lib/settings/types';

import { planReminders } from './planReminders';
import { formatReminderText } from './reminderText';

const createSummary = (date, overrides) => ({
  id: 'shop',
  merchant: 'Corner Shop',
  status: 'open',
  deadline: { kind: 'date', date },
  items: [],
  ...overrides,
});

const createItem = (name, date) => ({ name, status: 'open', deadline: { kind: 'date', date } });

function createPlan(receipts, { settings, ...environment } = {}) {
  return planReminders(
    receipts,
    { ...DEFAULT_SETTINGS, ...settings },
    {
      now: Date.parse('2025-03-01T12:00-05:00'),
      timeZone: 'America/New_York',
      deviceLanguageCodes: ['en'],
      pendingLimit: 60,
      reminders: [],
      ...environment,
    },
  ).map((reminder) => ({ ...reminder, text: formatReminderText(reminder.message) }));
}

test('a deadline has four reminders at the local time, across a daylight-saving change', () => {
  expect(createPlan([createSummary('2025-03-11')]).map(({ fireAt, text }) => [fireAt, text])).toEqual([
    [Date.parse('2025-03-04T09:00-05:00'), 'Return window for Corner Shop closes in 7 days'],
    [Date.parse('2025-03-08T09:00-05:00'), 'Return window for Corner Shop closes in 3 days'],
    [Date.parse('2025-03-10T09:00-04:00'), 'Return window for Corner Shop closes in 1 day'],
    [Date.parse('2025-03-11T09:00-04:00'), 'Return window for Corner Shop closes today'],
  ]);
});

test.each([
  ['2025-03-03', '09:00', [1, 0]],
  ['2025-03-01', '09:00', []],
  ['2025-03-01', '18:00', [0]],
  ['2025-02-28', '18:00', []],
])('at noon on March 1, a deadline of %s at %s keeps the offsets %j', (date, reminderTime, expected) => {
  const plan = createPlan([createSummary(date)], { settings: { reminderTime } });

  expect(plan.map(({ offsetDays }) => offsetDays)).toEqual(expected);
});

test.each([
  { status: 'returned' },
  { deadline: { kind: 'unlimited' } },
  { deadline: { kind: 'notReturnable' } },
  { deadline: { kind: 'unknown', missingValue: 'policy' } },
])('a receipt with %j has no reminders', (overrides) => {
  expect(createPlan([createSummary('2025-03-11', overrides)])).toEqual([]);
});

test('a reminder for part of a receipt names the items', () => {
  const items = [
    createItem('AirPods', '2025-03-11'),
    createItem('Shirt', '2025-05-30'),
    createItem('Socks', '2025-05-30'),
  ];

  const lastDays = createPlan([createSummary('2025-05-30', { items })]).filter(
    ({ offsetDays }) => !offsetDays,
  );

  expect(lastDays.map(({ text }) => text)).toEqual([
    'Return window for Corner Shop closes today: AirPods',
    'Return window for Corner Shop closes today: Shirt and 1 more',
  ]);
});

test.each(['$t(notifications.openApp)', '{{count}}', '{{itemName}}', '$& <b>'])('%s stays text', (name) => {
  const items = [createItem(name, '2025-03-11'), createItem('Shirt', '2025-05-30')];

  const [{ text }] = createPlan([createSummary('2025-05-30', { merchant: name, items })]);

  expect(text).toBe(`Return window for ${name} closes in 7 days: ${name}`);
});

test.each([
  ['es', ['en'], 'El plazo de devolución de Corner Shop vence en 7 días'],
  ['system', ['fr', 'zh'], 'Corner Shop 的退货期将在 7 天后截止'],
])('the text follows the language %s on a device with %j', (language, deviceLanguageCodes, expected) => {
  const [{ text }] = createPlan([createSummary('2025-03-11')], {
    settings: { language },
    deviceLanguageCodes,
  });

  expect(text).toBe(expected);
});

describe('the pending limit', () => {
  const receipts = [
    createSummary('2025-04-30', { id: 'later' }),
    createSummary('2025-03-11', { id: 'sooner' }),
  ];

  test('is filled with reminders when all of them fit', () => {
    const plan = createPlan(receipts, { pendingLimit: 8 });

    expect(plan.filter(({ receiptId }) => receiptId !== null)).toHaveLength(8);
  });

  test('keeps the soonest and ends with a request to open the app', () => {
    const plan = createPlan(receipts, { pendingLimit: 5 });

    expect(plan.map(({ receiptId }) => receiptId)).toEqual(['sooner', 'sooner', 'sooner', 'sooner', null]);
    expect(plan.at(-1)).toMatchObject({
      fireAt: Date.parse('2025-03-11T09:01-04:00'),
      text: 'Open Tillday to keep your return reminders coming',
    });
  });
});
