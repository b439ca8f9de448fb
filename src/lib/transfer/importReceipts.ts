import { maskDigits } from '@/lib/parsing/masking';
import { type AppContext, runAndLogFailure } from '@/lib/receipts/appContext';
import { MAX_IMPORT_BYTES } from '@/lib/receipts/limits';
import { maskReceipt } from '@/lib/receipts/maskReceipt';
import type { Receipt } from '@/lib/receipts/types';
import { reconcileReminders } from '@/lib/reminders/reconcileReminders';
import { requestPermissionIfNeeded } from '@/lib/reminders/requestPermission';
import { selectUpdateTimes } from '@/lib/storage/receiptReads';
import { upsertReceipts } from '@/lib/storage/receiptWrites';
import { insertMissingStorePreferences } from '@/lib/storage/storePreferenceRows';

import type { ExportedReceipt, ExportFile } from './exportFormat';
import { parseExport } from './parseExport';

export type ImportResult =
  | { kind: 'cancelled' }
  | { kind: 'imported'; addedCount: number; updatedCount: number; unchangedCount: number }
  | { kind: 'refused'; cause: 'tooLarge' | 'foreign' | 'damaged' | 'newerVersion' };

function convertToReceipt(exported: ExportedReceipt): Receipt {
  return { ...maskReceipt(exported, maskDigits), cardLast4: null, photoFileNames: [], ocrText: '' };
}

/** Of two receipts with one id, the one with the later `updatedAt` takes precedence. */
async function mergeFile({ database }: AppContext, file: ExportFile): Promise<ImportResult> {
  const localUpdateTimes = await database.read(selectUpdateTimes);
  const newer = file.receipts.filter(
    ({ id, updatedAt }) => updatedAt > (localUpdateTimes.get(id) ?? -Infinity),
  );
  const preferences = file.storePreferences.map((preference) => ({
    ...preference,
    storeName: maskDigits(preference.storeName),
  }));

  await database.write(async (sql) => {
    await upsertReceipts(sql, newer.map(convertToReceipt), { shouldKeepLocalFields: true });
    await insertMissingStorePreferences(sql, preferences);
  });

  const updatedCount = newer.filter(({ id }) => localUpdateTimes.has(id)).length;
  return {
    kind: 'imported',
    addedCount: newer.length - updatedCount,
    updatedCount,
    unchangedCount: file.receipts.length - newer.length,
  };
}

/** Lets the user pick an export, and merges all of it or none of it. Rejects if reading or writing fails. */
export async function importReceipts(context: AppContext): Promise<ImportResult> {
  const pickedFile = await context.fileTransfer.pickFile();
  if (!pickedFile) return { kind: 'cancelled' };
  try {
    if (pickedFile.byteCount > MAX_IMPORT_BYTES) return { kind: 'refused', cause: 'tooLarge' };
    const parsed = parseExport(await pickedFile.readText());
    if (parsed.kind === 'refused') return parsed;

    const result = await context.writeMutex.runExclusive(() => mergeFile(context, parsed.file));
    await requestPermissionIfNeeded(context, parsed.file.receipts);
    await reconcileReminders(context);
    return result;
  } finally {
    await runAndLogFailure(context, 'clearTemporaryFiles', () => context.clearTemporaryFiles());
  }
}
