import { createShopDraft, editReceipt } from '@test/fixtures/drafts';
import { openTestContext, restartApp } from '@test/fixtures/testContext';

import { deleteReceipt } from '@/lib/receipts/deleteReceipt';
import { saveReceipt } from '@/lib/receipts/saveReceipt';
import { saveSettings } from '@/lib/settings/settings';

import { reconcileReminders } from './reconcileReminders';

let context;
let scheduler;
beforeEach(async () => {
  context = await openTestContext({ platform: 'android' });
  scheduler = context.reminderScheduler;
});

/** Reminders on March 13, 17, 19 and 20, at 09:00. */
const saveShopReceipt = (id = 'shop') => saveReceipt(context, createShopDraft('2025-03-20', { id }));
const listOffsets = (notifications) => notifications.map(({ offsetDays }) => offsetDays);
const listRowStates = async () =>
  (
    await context.database.read((sql) => sql.getAllAsync('SELECT state FROM reminders ORDER BY fireAt', []))
  ).map(({ state }) => state);

async function reconcileAt(time) {
  context.clock.setTime(time);
  await reconcileReminders(context);
}

function listOffsetsFiredByApril() {
  context.clock.setTime('2025-04-01T00:00Z');
  return listOffsets(scheduler.listFired());
}

test('repeated and overlapping calls schedule nothing again', async () => {
  await saveShopReceipt();

  await Promise.all([reconcileReminders(context), reconcileReminders(context)]);

  expect(scheduler.notifications).toHaveLength(4);
});

test('a deletion that overlaps a reconciliation leaves no notification', async () => {
  await saveShopReceipt();
  context = await restartApp(context);

  await Promise.all([reconcileReminders(context), deleteReceipt(context, 'shop')]);

  expect([...scheduler.listScheduled(), ...context.errorLog.entries]).toEqual([]);
});

test('the rows record what fired and what was cancelled', async () => {
  await saveShopReceipt();
  await reconcileAt('2025-03-14T12:00Z');
  expect(await listRowStates()).toEqual(['fired', 'scheduled', 'scheduled', 'scheduled']);

  await saveSettings(context, { remindersEnabled: false });

  expect(await listRowStates()).toEqual(['fired', 'cancelled', 'cancelled', 'cancelled']);
  expect(scheduler.listScheduled()).toEqual([]);
});

test('an edited deadline replaces the reminders', async () => {
  await saveShopReceipt();

  await editReceipt(context, 'shop', { manualDeadline: { kind: 'date', date: '2025-03-02' } });

  expect(scheduler.listScheduled()).toMatchObject([{ fireAt: Date.parse('2025-03-02T09:00-05:00') }]);
});

test('a change of language rewrites the pending text', async () => {
  await saveShopReceipt();

  await saveSettings(context, { language: 'es' });

  expect(scheduler.listScheduled()).toMatchObject(
    Array(4).fill({ text: expect.stringContaining('El plazo') }),
  );
});

test('a change of time zone moves the reminders to the new local time', async () => {
  await saveShopReceipt();
  context.clock.setTimeZone('Asia/Tokyo');

  await reconcileReminders(context);

  expect(scheduler.listScheduled()[0].fireAt).toBe(Date.parse('2025-03-13T09:00+09:00'));
});

test('no row is written without permission, and granting it schedules the reminders', async () => {
  scheduler.permission = 'denied';
  await saveShopReceipt();
  expect(await listRowStates()).toEqual([]);

  scheduler.permission = 'granted';
  await reconcileReminders(context);

  expect(listOffsets(scheduler.listScheduled())).toEqual([7, 3, 1, 0]);
});

test('one refused request is logged, does not stop the others and is repeated by the next call', async () => {
  jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('refused'));
  await saveShopReceipt();
  expect(listOffsets(scheduler.listScheduled())).toEqual([3, 1, 0]);
  expect(context.errorLog.entries).toMatchObject([{ operation: 'scheduleReminder' }]);

  await reconcileReminders(context);

  expect(listOffsets(scheduler.listScheduled())).toEqual([7, 3, 1, 0]);
});

test.each([
  ['ios', 60],
  ['android', 400],
])('on %s at most %i notifications are pending', async (platform, limit) => {
  context = await openTestContext({ platform });
  context.reminderScheduler.permission = 'denied';
  for (let index = 0; index < limit / 3; index++) await saveShopReceipt(`shop-${index}`);
  context.reminderScheduler.permission = 'granted';

  await reconcileReminders(context);

  expect(context.reminderScheduler.listScheduled()).toHaveLength(limit);
  expect(context.reminderScheduler.listScheduled().at(-1).receiptId).toBeNull();
});

describe('each reminder fires once', () => {
  beforeEach(() => saveShopReceipt());

  test('when the time of day moves later after it fired', async () => {
    context.clock.setTime('2025-03-13T10:00-04:00');

    await saveSettings(context, { reminderTime: '18:00' });

    expect(listOffsetsFiredByApril()).toEqual([7, 3, 1, 0]);
  });

  test('when the time of day moves to the past before it fired', async () => {
    context.clock.setTime('2025-03-13T08:00-04:00');

    await saveSettings(context, { reminderTime: '07:00' });

    expect(listOffsetsFiredByApril()).toEqual([7, 3, 1, 0]);
  });

  test.each([
    ['west after it fired', 'America/Los_Angeles', '2025-03-13T10:00-04:00'],
    ['east past its time', 'Europe/London', '2025-03-13T08:00-04:00'],
  ])('when the user travels %s', async (_, timeZone, time) => {
    context.clock.setTimeZone(timeZone);

    await reconcileAt(time);

    expect(listOffsetsFiredByApril()).toEqual([7, 3, 1, 0]);
  });

  test('when the clock is set back after it fired', async () => {
    await reconcileAt('2025-03-13T10:00-04:00');

    await reconcileAt('2025-03-12T10:00-04:00');

    expect(listOffsetsFiredByApril()).toEqual([7, 3, 1, 0]);
  });

  test('when the app opens before an inexact alarm is delivered', async () => {
    scheduler.deliveryDelayMilliseconds = 3_600_000;

    await reconcileAt('2025-03-13T09:10-04:00');
    context = await restartApp(context);
    await reconcileAt('2025-03-13T09:20-04:00');

    expect(listOffsetsFiredByApril()).toEqual([7, 3, 1, 0]);
  });

  test('when midnight passes before an inexact alarm is delivered', async () => {
    scheduler.deliveryDelayMilliseconds = 3_600_000;
    await saveSettings(context, { reminderTime: '23:45' });

    await reconcileAt('2025-03-14T00:00-04:00');

    expect(listOffsetsFiredByApril()).toEqual([7, 3, 1, 0]);
    expect(scheduler.listFired()[0].text).toBe('Return window for Corner Shop closes in 6 days');
  });

  test('when a force-stop dropped the alarms', async () => {
    scheduler.loseAlarms();

    context = await restartApp(context);
    await reconcileAt('2025-03-13T15:00-04:00');

    expect(listOffsetsFiredByApril()).toEqual([7, 3, 1, 0]);
  });
});
