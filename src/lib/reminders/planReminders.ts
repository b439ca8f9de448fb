import { millisecondsInMinute } from 'date-fns/constants';

import { addCalendarDays, type CalendarDate, countDaysBetween } from '@/lib/deadlines/calendarDate';
import { listOpenDeadlines } from '@/lib/deadlines/receiptState';
import type { ReceiptSummary } from '@/lib/receipts/types';
import { getLocalDate, getLocalInstant } from '@/lib/services/today';
import type { ReminderRequest } from '@/lib/services/types';
import { resolveLanguage } from '@/lib/settings/resolveLanguage';
import type { Settings } from '@/lib/settings/types';
import { getTranslator } from '@/locales/i18n';

import { formatReminderText } from './reminderText';
import type { Reminder } from './types';

const OFFSETS_IN_DAYS = [7, 3, 1, 0];
const OPEN_APP_IDENTIFIER = 'open-app';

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
): ReminderRequest[] {
  if (!settings.remindersEnabled) return [];
  const t = getTranslator(resolveLanguage(settings.language, deviceLanguageCodes));
  const today = getLocalDate(now, timeZone);
  const remindersById = new Map(reminders.map((reminder) => [reminder.id, reminder]));
  const requests: ReminderRequest[] = [];

  // Intl is slow on Hermes, so each day is converted once, and only until the limit is reached.
  const localTimes = new Map<number, number>();
  const getLocalTime = (dayIndex: number) => {
    const time =
      localTimes.get(dayIndex) ??
      getLocalInstant(addCalendarDays(today, dayIndex), settings.reminderTime, timeZone);
    localTimes.set(dayIndex, time);
    return time;
  };

  for (const { receipt, deadline, itemNames, offsetDays, dayIndex } of listCandidates(receipts, today)) {
    // The identifier holds no time, so a reminder keeps it when the time zone or the time of day changes.
    const identifier = `${receipt.id}:${deadline}:${offsetDays}`;
    const fireAt = resolveFireTime(getLocalTime(dayIndex), now, remindersById.get(identifier));
    if (fireAt === null) continue;
    if (requests.length === pendingLimit) return endWithOpenAppRequest(requests, t('notifications.openApp'));

    const daysLeft = Math.min(offsetDays, dayIndex + offsetDays);
    const text = formatReminderText(t, receipt.merchant, daysLeft, itemNames);
    requests.push({ identifier, receiptId: receipt.id, offsetDays, fireAt, text });
  }
  return requests;
}

/** Opening the app is what schedules the reminders that did not fit. */
function endWithOpenAppRequest(requests: ReminderRequest[], text: string): ReminderRequest[] {
  const kept = requests.slice(0, -1);
  const fireAt = Math.max(...kept.map((request) => request.fireAt)) + millisecondsInMinute;
  return [...kept, { identifier: OPEN_APP_IDENTIFIER, receiptId: null, offsetDays: 0, fireAt, text }];
}
