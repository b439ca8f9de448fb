import { reconcileReminders } from '@/lib/reminders/reconcileReminders';
import { getToday } from '@/lib/services/today';
import type { SqlDatabase } from '@/lib/services/types';
import { type StatusChange, updateItemStatus, updateReceiptStatus } from '@/lib/storage/receiptWrites';

import type { AppContext } from './appContext';
import type { ReturnStatus } from './types';

function createChange({ clock }: AppContext, receiptId: string, status: ReturnStatus): StatusChange {
  return { receiptId, status, closedOn: status === 'open' ? null : getToday(clock), time: clock.getTime() };
}

async function writeChange(context: AppContext, task: (sql: SqlDatabase) => Promise<void>): Promise<void> {
  // A save in progress has read the old statuses and would write them back.
  await context.writeMutex.runExclusive(() => context.database.write(task));
  await reconcileReminders(context);
}

/** Leaves the items' own statuses and every deadline as they are. `open` undoes it. */
export function setReceiptStatus(
  context: AppContext,
  receiptId: string,
  status: ReturnStatus,
): Promise<void> {
  return writeChange(context, (sql) => updateReceiptStatus(sql, createChange(context, receiptId, status)));
}

export function setItemStatus(
  context: AppContext,
  receiptId: string,
  itemId: string,
  status: ReturnStatus,
): Promise<void> {
  return writeChange(context, (sql) =>
    updateItemStatus(sql, itemId, createChange(context, receiptId, status)),
  );
}
