import type { Reminder } from '@/lib/reminders/types';
import type { SqlDatabase } from '@/lib/services/types';

import { type ColumnType, formatJsonObject, selectRows, upsertRows } from './jsonRows';

const COLUMNS = {
  id: 'scalar',
  receiptId: 'scalar',
  offsetDays: 'scalar',
  fireAt: 'scalar',
  message: 'scalar',
  osNotificationId: 'scalar',
  state: 'scalar',
} satisfies Record<keyof Reminder, ColumnType>;

/** The scheduled and the fired reminders. */
export function selectReminders(sql: SqlDatabase): Promise<Reminder[]> {
  return selectRows(sql, formatJsonObject(COLUMNS), `reminders WHERE state != 'cancelled'`);
}

export function upsertReminders(sql: SqlDatabase, reminders: Reminder[]): Promise<void> {
  return upsertRows(sql, 'reminders', COLUMNS, reminders);
}

export async function deleteFinishedReminders(sql: SqlDatabase, firedBefore: number): Promise<void> {
  await sql.runAsync(`DELETE FROM reminders WHERE state != 'scheduled' AND fireAt < ?`, [firedBefore]);
}
