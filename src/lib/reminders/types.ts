import type { ReminderRequest } from '@/lib/services/types';
import type { Language } from '@/lib/settings/types';

/** What a notification says. Translating is slow, so it waits until the notification is actually scheduled. */
export type ReminderMessage =
  | {
      key: 'deadline';
      language: Language;
      merchant: string;
      daysLeft: number;
      /** Empty when the deadline covers the whole receipt. */
      itemNames: string[];
    }
  | { key: 'openApp'; language: Language };

export interface PlannedReminder extends Pick<ReminderRequest, 'receiptId' | 'offsetDays' | 'fireAt'> {
  id: string;
  message: ReminderMessage;
}

/** The record of a planned reminder that the OS accepted. */
export interface Reminder extends Omit<PlannedReminder, 'message'> {
  /** The `ReminderMessage` as JSON, kept to detect a change of wording. */
  message: string;
  osNotificationId: string;
  state: 'scheduled' | 'fired' | 'cancelled';
}
