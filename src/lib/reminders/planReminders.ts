import { millisecondsInMinute } from 'date-fns/constants';

import { addCalendarDays, type CalendarDate, countDaysBetween } from '@/lib/deadlines/calendarDate';
import { listOpenDeadlines } from '@/lib/deadlines/receiptState';
import type { ReceiptSummary } from '@/lib/receipts/types';
import { getLocalDate, getLocalInstant } from '@/lib/services/today';
import { resolveLanguage } from '@/lib/settings/resolveLanguage';
import type { Language, Settings } from '@/lib/settings/types';
import { getCached } from '@/lib/utilities/getCached';

import type { PlannedReminder, Reminder } from './types';

const OFFSETS_IN_DAYS = [7, 3, 1, 0];
const OPEN_APP_ID = 'open-app';

/** The OS never delivers a time in the past, so a reminder that is late is requested this far ahead. */
export const LATE_DELAY_MILLISECONDS = millisecondsInMinute;

interface PlanEnvironment {
  now: number;
  timeZone: string;
  deviceLanguageCodes: string[];
  pendingLimit: number;
  /** The reminders that have fired, and those that the OS still holds. */
  reminders: Reminder[];
}

interface Candidate {
  receipt: ReceiptSummary;
  deadline: CalendarDate;
  itemNames: string[];
  offsetDays: number;
  /** Days from today to the day of the reminder. */
  dayIndex: number;
}

/** The reminders from yesterday on, soonest first. One from yesterday evening may still be undelivered. */
function listCandidates(receipts: ReceiptSummary[], today: CalendarDate): Candidate[] {
  const candidates: Candidate[] = [];
  for (const receipt of receipts) {
    for (const { date, itemNames } of listOpenDeadlines(receipt, today)) {
      const daysLeft = countDaysBetween(today, date);
      for (const offsetDays of OFFSETS_IN_DAYS) {
        const dayIndex = daysLeft - offsetDays;
        if (dayIndex >= -1) candidates.push({ receipt, deadline: date, itemNames, offsetDays, dayIndex });
      }
    }
  }
  // Within a day the nearest deadline comes first, so that the OS limit cuts the least urgent reminders.
  return candidates.sort(
    (first, second) => first.dayIndex - second.dayIndex || first.offsetDays - second.offsetDays,
  );
}

const instantCache = new Map<string, number>();

/** Cached, because Intl is slow on Hermes and every write plans the same days again. */
function getReminderInstant(
  today: CalendarDate,
  dayIndex: number,
  timeOfDay: string,
  timeZone: string,
): number {
  const key = `${today} ${dayIndex} ${timeOfDay} ${timeZone}`;
  return getCached(instantCache, key, () =>
    getLocalInstant(addCalendarDays(today, dayIndex), timeOfDay, timeZone),
  );
}

/** Null means skip: the reminder has fired, or its time had passed before it was ever scheduled. */
function resolveFireTime(localTime: number, now: number, reminder: Reminder | undefined): number | null {
  if (reminder?.state === 'fired') return null;
  if (localTime > now) return localTime;
  // It is still pending, either as an inexact alarm, or because a new time zone or time of day moved it to the past.
  return reminder ? Math.min(reminder.fireAt, now + LATE_DELAY_MILLISECONDS) : null;
}

/** The notifications that should be pending, soonest day first, at most `pendingLimit` of them. */
export function planReminders(
  receipts: ReceiptSummary[],
  settings: Settings,
  { now, timeZone, deviceLanguageCodes, pendingLimit, reminders }: PlanEnvironment,
): PlannedReminder[] {
  if (!settings.remindersEnabled) return [];
  const language = resolveLanguage(settings.language, deviceLanguageCodes);
  const today = getLocalDate(now, timeZone);
  const remindersById = new Map(reminders.map((reminder) => [reminder.id, reminder]));
  const plan: PlannedReminder[] = [];

  for (const { receipt, deadline, itemNames, offsetDays, dayIndex } of listCandidates(receipts, today)) {
    // The id holds no time, so a reminder keeps it when the time zone or the time of day changes.
    const id = `${receipt.id}:${deadline}:${offsetDays}`;
    const localTime = getReminderInstant(today, dayIndex, settings.reminderTime, timeZone);
    const fireAt = resolveFireTime(localTime, now, remindersById.get(id));
    if (fireAt === null) continue;
    if (plan.length === pendingLimit) return endWithOpenAppReminder(plan, language);

    // Yesterday's reminder counts from today.
    const daysLeft = Math.min(offsetDays, dayIndex + offsetDays);
    const message = { key: 'deadline', language, merchant: receipt.merchant, daysLeft, itemNames } as const;
    plan.push({ id, receiptId: receipt.id, offsetDays, fireAt, message });
  }
  return plan;
}

/** Opening the app is what schedules the reminders that did not fit. */
function endWithOpenAppReminder(plan: PlannedReminder[], language: Language): PlannedReminder[] {
  const kept = plan.slice(0, -1);
  const fireAt = Math.max(...kept.map((reminder) => reminder.fireAt)) + millisecondsInMinute;
  return [
    ...kept,
    { id: OPEN_APP_ID, receiptId: null, offsetDays: 0, fireAt, message: { key: 'openApp', language } },
  ];
}
