import { listOpenDeadlines } from '@/lib/deadlines/receiptState';
import { type AppContext, runAndLogFailure } from '@/lib/receipts/appContext';
import type { ReceiptSummary } from '@/lib/receipts/types';
import { getToday } from '@/lib/services/today';
import { selectSettings } from '@/lib/storage/settingRows';

/** Shows the OS prompt if the user has not answered it and `receipts` give a reason to remind. Never rejects. */
export function requestPermissionIfNeeded(context: AppContext, receipts: ReceiptSummary[]): Promise<void> {
  const { reminderScheduler, database, clock } = context;
  return runAndLogFailure(context, 'requestPermission', async () => {
    if ((await reminderScheduler.getPermissionStatus()) !== 'undetermined') return;
    const today = getToday(clock);
    const hasOpenDeadline = receipts.some((receipt) => listOpenDeadlines(receipt, today).length > 0);
    const { remindersEnabled } = await database.read(selectSettings);
    if (hasOpenDeadline && remindersEnabled) await reminderScheduler.requestPermission();
  });
}
