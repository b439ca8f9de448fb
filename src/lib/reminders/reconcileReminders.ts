import { millisecondsInDay } from 'date-fns/constants';

import { type AppContext, runAndLogFailure } from '@/lib/receipts/appContext';
import { getLocalDate } from '@/lib/services/today';
import { selectSummariesDueFrom } from '@/lib/storage/receiptReads';
import { deleteFinishedReminders, selectReminders, upsertReminders } from '@/lib/storage/reminderRows';
import { selectSettings } from '@/lib/storage/settingRows';

import { LATE_DELAY_MILLISECONDS, planReminders } from './planReminders';
import { formatReminderText } from './reminderText';
import type { PlannedReminder, Reminder } from './types';

/** A fired row stops its reminder from being planned again. No change of time zone reaches back this far. */
const FINISHED_RETENTION_MILLISECONDS = 3 * millisecondsInDay;

/** The scheduled rows, divided by whether the OS still holds them. */
function compareWithOs(rows: Reminder[], pendingIds: Set<string>, now: number) {
  const pending: Reminder[] = [];
  const finished: Reminder[] = [];
  for (const row of rows.filter(({ state }) => state === 'scheduled')) {
    if (pendingIds.has(row.osNotificationId)) pending.push(row);
    else finished.push({ ...row, state: row.fireAt <= now ? 'fired' : 'cancelled' });
  }
  return { pending, finished };
}

async function loadPlan(context: AppContext, now: number, reminders: Reminder[]): Promise<PlannedReminder[]> {
  const { database, reminderScheduler } = context;
  if ((await reminderScheduler.getPermissionStatus()) !== 'granted') return [];
  const timeZone = context.clock.getTimeZone();
  const settings = await database.read(selectSettings);
  const receipts = await database.read((sql) => selectSummariesDueFrom(sql, getLocalDate(now, timeZone)));
  return planReminders(receipts, settings, {
    now,
    timeZone,
    deviceLanguageCodes: context.getDeviceLanguageCodes(),
    pendingLimit: reminderScheduler.pendingLimit,
    reminders,
  });
}

/** Returns the row to record, or null if the OS has no permission. */
async function scheduleReminder(
  { reminderScheduler }: AppContext,
  planned: PlannedReminder,
  now: number,
): Promise<Reminder | null> {
  const { id, receiptId, offsetDays, message } = planned;
  const fireAt = planned.fireAt > now ? planned.fireAt : now + LATE_DELAY_MILLISECONDS;
  const text = formatReminderText(message);
  const osNotificationId = await reminderScheduler.schedule({
    identifier: id,
    receiptId,
    offsetDays,
    fireAt,
    text,
  });
  if (osNotificationId === null) return null;
  return { ...planned, fireAt, message: JSON.stringify(message), osNotificationId, state: 'scheduled' };
}

/** Runs `task` on every input, whichever of them fail. Logs the first failure, and returns whether none failed. */
async function runAllSettled<Input>(
  { errorLog }: AppContext,
  operation: string,
  inputs: Input[],
  task: (input: Input) => Promise<void>,
): Promise<boolean> {
  const results = await Promise.allSettled(inputs.map(task));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) errorLog.recordError(operation, failure.reason);
  return !failure;
}

async function applyPlan(context: AppContext): Promise<void> {
  const { database, reminderScheduler: scheduler } = context;
  const now = context.clock.getTime();
  const pendingIds = new Set(await scheduler.listPendingIds());
  const rows = await database.read(selectReminders);
  const { pending, finished } = compareWithOs(rows, pendingIds, now);
  const fired = [...rows, ...finished].filter(({ state }) => state === 'fired');
  const plan = await loadPlan(context, now, [...pending, ...fired]);

  const pendingById = new Map(pending.map((row) => [row.id, row]));
  const changedRows = new Map(finished.map((row) => [row.id, row]));

  // Cancelling comes first, to stay within the OS limit.
  const plannedOsIds = new Set(plan.map(({ id }) => pendingById.get(id)?.osNotificationId));
  const unplannedOsIds = [...pendingIds].filter((osId) => !plannedOsIds.has(osId));
  await runAllSettled(context, 'cancelReminder', unplannedOsIds, async (osId) => {
    await scheduler.cancel(osId);
    const row = pending.find(({ osNotificationId }) => osNotificationId === osId);
    if (row) changedRows.set(row.id, { ...row, state: 'cancelled' });
  });

  // After an Android force-stop the OS lists alarms that it has dropped, so a new process reschedules all of them.
  const outdated = plan.filter(({ id, fireAt, message }) => {
    const row = pendingById.get(id);
    return !context.hasRescheduledAll || row?.fireAt !== fireAt || row.message !== JSON.stringify(message);
  });
  const isComplete = await runAllSettled(context, 'scheduleReminder', outdated, async (planned) => {
    const row = await scheduleReminder(context, planned, now);
    if (row) changedRows.set(row.id, row);
  });
  context.hasRescheduledAll ||= isComplete;

  if (changedRows.size === 0) return;
  await database.write(async (sql) => {
    await upsertReminders(sql, [...changedRows.values()]);
    await deleteFinishedReminders(sql, now - FINISHED_RETENTION_MILLISECONDS);
  });
}

/**
 * Makes the OS's pending notifications and the reminder rows equal to the plan. Idempotent; overlapping calls run
 * in turn. Never rejects: the next call repeats whatever failed.
 */
export function reconcileReminders(context: AppContext): Promise<void> {
  return runAndLogFailure(context, 'reconcileReminders', () =>
    context.writeMutex.runExclusive(() => applyPlan(context)),
  );
}
