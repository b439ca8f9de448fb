import { maskDigits } from '@/lib/parsing/masking';
import { getStoreKey } from '@/lib/policies/matchStore';
import { planReminders } from '@/lib/reminders/planReminders';
import { selectReceipt, selectStoresOfEqualPurchases, selectSummaries } from '@/lib/storage/receiptReads';
import { selectReminders } from '@/lib/storage/reminderRows';
import { selectSettings } from '@/lib/storage/settingRows';

import type { AppContext } from './appContext';
import type { Receipt, ReceiptDraft, ReceiptSummary } from './types';

/** In no particular order. */
export function listReceipts({ database }: AppContext): Promise<ReceiptSummary[]> {
  return database.read(selectSummaries);
}

export function getReceipt({ database }: AppContext, id: string): Promise<Receipt | null> {
  return database.read((sql) => selectReceipt(sql, id));
}

/** Whether another receipt has the same store, purchase date and total. */
export async function hasDuplicate(
  { database, policyCatalog }: AppContext,
  draft: ReceiptDraft,
): Promise<boolean> {
  const storeKey = getStoreKey(policyCatalog, { ...draft, merchant: maskDigits(draft.merchant) });
  const stores = await database.read((sql) => selectStoresOfEqualPurchases(sql, draft));
  return stores.some((store) => getStoreKey(policyCatalog, store) === storeKey);
}

/** Milliseconds since the epoch, or null if the user will not be reminded of this receipt again. */
export async function getNextReminderTime(context: AppContext, receiptId: string): Promise<number | null> {
  const now = context.clock.getTime();
  const reminders = await context.database.read(selectReminders);
  const scheduled = reminders.filter(({ state }) => state === 'scheduled');
  const fireTimes = scheduled
    .filter((reminder) => reminder.receiptId === receiptId && reminder.fireAt > now)
    .map(({ fireAt }) => fireAt);
  if (fireTimes.length > 0) return Math.min(...fireTimes);

  // Past the OS limit a reminder has no row yet; a later reconciliation schedules it.
  const isOverLimit = scheduled.some((reminder) => reminder.receiptId === null);
  const receipt = isOverLimit ? await getReceipt(context, receiptId) : null;
  if (!receipt) return null;
  const settings = await context.database.read(selectSettings);
  const plan = planReminders([receipt], settings, {
    now,
    timeZone: context.clock.getTimeZone(),
    deviceLanguageCodes: context.getDeviceLanguageCodes(),
    pendingLimit: Infinity,
    reminders,
  });
  return plan.find(({ fireAt }) => fireAt > now)?.fireAt ?? null;
}
