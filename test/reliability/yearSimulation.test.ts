import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import * as fc from 'fast-check';

import { addCalendarDays } from '@/lib/deadlines/calendarDate';
import { bundledCatalog } from '@/lib/policies/catalog';
import { deleteReceipt } from '@/lib/receipts/deleteReceipt';
import { getReceipt, listReceipts } from '@/lib/receipts/queries';
import { saveReceipt } from '@/lib/receipts/saveReceipt';
import { setItemStatus, setReceiptStatus } from '@/lib/receipts/setStatus';
import { reconcileReminders } from '@/lib/reminders/reconcileReminders';
import { getToday } from '@/lib/services/today';
import { loadSettings, saveSettings } from '@/lib/settings/settings';

import { editReceipt } from '../fixtures/drafts';
import { createRandomDrafts, sampleValues } from '../fixtures/randomDrafts';
import { openTestContext, restartApp } from '../fixtures/testContext';

const FIRST_DATE = '2026-01-01';
const WEEK_COUNT = 54;
const TIME_ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Kolkata',
  'Australia/Sydney',
];

const ACTIONS = {
  markReturned: (context, { id }) => setReceiptStatus(context, id, 'returned'),
  reopen: (context, { id }) => setReceiptStatus(context, id, 'open'),
  keepItem: (context, { id, items }) => items[0] && setItemStatus(context, id, items[0].id, 'kept'),
  rename: (context, { id }) => editReceipt(context, id, { merchant: 'Renamed' }),
  setDeadline: (context, { id }, dayCount) =>
    editReceipt(context, id, {
      manualDeadline: { kind: 'date', date: addCalendarDays(getToday(context.clock), dayCount) },
    }),
  delete: (context, { id }) => deleteReceipt(context, id),
};

const weekArbitrary = fc.record({
  minuteOfDay: fc.nat(24 * 60 - 1),
  shouldRestart: fc.boolean(),
  timeZone: fc.option(fc.constantFrom(...TIME_ZONES), { freq: 2 }),
  reminderTime: fc.option(fc.constantFrom('07:00', '09:00', '18:30', '22:00'), { freq: 2 }),
  edits: fc.uniqueArray(
    fc.record({
      action: fc.constantFrom(...Object.keys(ACTIONS)),
      recency: fc.nat(30),
      dayCount: fc.nat(20),
    }),
    { maxLength: 4, selector: ({ recency }) => recency },
  ),
});

const formatLocalTime = (time, timeZone) => formatInTimeZone(time, timeZone, 'yyyy-MM-dd HH:mm');

/** The model: the local time of every reminder of every open deadline, by id. It shares no code with the planner. */
async function listOpenReminders(context) {
  const { reminderTime } = await loadSettings(context);
  const today = getToday(context.clock);
  const localTimes = new Map();
  for (const receipt of await listReceipts(context)) {
    for (const { status, deadline } of receipt.items.length > 0 ? receipt.items : [receipt]) {
      const isOpen = receipt.status === 'open' && status === 'open' && deadline.date >= today;
      for (const offsetDays of isOpen ? [7, 3, 1, 0] : []) {
        const localTime = `${addCalendarDays(deadline.date, -offsetDays)} ${reminderTime}`;
        localTimes.set(`${receipt.id}:${deadline.date}:${offsetDays}`, localTime);
      }
    }
  }
  return localTimes;
}

/** The reminders that must still fire. One that a new zone or time of day moved to the past fires in a minute. */
async function listAwaitedReminders(context, previouslyAwaited, firedIds) {
  const { clock } = context;
  const localNow = formatLocalTime(clock.getTime(), clock.getTimeZone());
  const inOneMinute = formatLocalTime(clock.getTime() + millisecondsInMinute, clock.getTimeZone());
  const awaited = new Map();
  for (const [id, localTime] of await listOpenReminders(context)) {
    if (firedIds.has(id)) continue;
    if (localTime > localNow) awaited.set(id, localTime);
    else if (previouslyAwaited.has(id)) awaited.set(id, inOneMinute);
  }
  return awaited;
}

async function runSession(context, week, unsavedDrafts, savedIds) {
  await reconcileReminders(context);
  if (week.reminderTime) await saveSettings(context, { reminderTime: week.reminderTime });
  for (const { action, recency, dayCount } of week.edits) {
    const receipt = await getReceipt(context, savedIds.at(-1 - recency) ?? 'none');
    if (receipt) await ACTIONS[action](context, receipt, dayCount);
  }
  while (unsavedDrafts[0]?.purchaseDate <= getToday(context.clock)) {
    const draft = unsavedDrafts.shift();
    await saveReceipt(context, draft);
    savedIds.push(draft.id);
  }
}

test.each([1, 2])('over a year, each open reminder fires once at its local time (seed %i)', async (seed) => {
  let context = await openTestContext({ platform: 'ios', policyCatalog: bundledCatalog });
  const { clock, reminderScheduler: scheduler } = context;
  const unsavedDrafts = createRandomDrafts(200, FIRST_DATE, seed).sort((first, second) =>
    first.purchaseDate.localeCompare(second.purchaseDate),
  );
  const savedIds = [];
  const firedIds = new Set();
  const checked = new Set();
  let awaited = new Map();

  for (const [index, week] of sampleValues(weekArbitrary, WEEK_COUNT, seed).entries()) {
    // While the app is closed, notifications keep the time zone in which they were scheduled.
    const timeZone = clock.getTimeZone();
    clock.setTime(
      Date.parse(FIRST_DATE) + index * millisecondsInWeek + week.minuteOfDay * millisecondsInMinute,
    );
    const fired = scheduler.listFired().filter((notification) => !checked.has(notification));
    const localNow = formatLocalTime(clock.getTime(), timeZone);

    expect(fired.map(({ id, fireAt }) => [id, formatLocalTime(fireAt, timeZone)]).sort()).toEqual(
      [...awaited].filter(([, localTime]) => localTime <= localNow).sort(),
    );

    fired.forEach((notification) => checked.add(notification) && firedIds.add(notification.id));
    if (week.timeZone) clock.setTimeZone(week.timeZone);
    if (week.shouldRestart) context = await restartApp(context);
    await runSession(context, week, unsavedDrafts, savedIds);
    awaited = await listAwaitedReminders(context, awaited, firedIds);
  }

  expect(savedIds).toHaveLength(200);
  expect(firedIds.size).toBeGreaterThan(400);
  expect(scheduler.notifications.some(({ receiptId }) => receiptId === null)).toBe(true);
  expect(context.errorLog.entries).toEqual([]);
});
