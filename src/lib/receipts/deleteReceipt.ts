import { reconcileReminders } from '@/lib/reminders/reconcileReminders';
import { selectReceipt } from '@/lib/storage/receiptReads';
import { deleteAllRows, deleteReceiptRows } from '@/lib/storage/receiptWrites';

import { type AppContext, runAndLogFailure } from './appContext';
import { deletePhotoFiles, removeOrphanFiles } from './removeOrphans';

// Both use cases delete the rows first and reject only if that fails. The next launch removes any file or pending
// notification that outlives its row.

async function finishDeletion(context: AppContext): Promise<void> {
  await runAndLogFailure(context, 'eraseDeletedData', () => context.database.eraseDeletedData());
  await runAndLogFailure(context, 'clearTemporaryFiles', () => context.clearTemporaryFiles());
  await reconcileReminders(context);
}

export async function deleteReceipt(context: AppContext, id: string): Promise<void> {
  await context.writeMutex.runExclusive(async () => {
    const receipt = await context.database.read((sql) => selectReceipt(sql, id));
    await context.database.write((sql) => deleteReceiptRows(sql, id));
    await deletePhotoFiles(context, receipt?.photoFileNames ?? []);
    await runAndLogFailure(context, 'dismissReminders', () => context.reminderScheduler.cancelAllFor(id));
  });
  await finishDeletion(context);
}

/** Also resets the settings and removes the store preferences and the error log. */
export async function deleteAllData(context: AppContext): Promise<void> {
  await context.writeMutex.runExclusive(async () => {
    await context.database.write(deleteAllRows);
    await runAndLogFailure(context, 'clearErrorLog', async () => context.errorLog.clear());
    await runAndLogFailure(context, 'dismissReminders', () => context.reminderScheduler.cancelAll());
  });
  await removeOrphanFiles(context);
  await finishDeletion(context);
}
