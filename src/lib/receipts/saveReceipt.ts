import { evaluateDraft } from '@/lib/deadlines/evaluateDraft';
import { maskDigits } from '@/lib/parsing/masking';
import { reconcileReminders } from '@/lib/reminders/reconcileReminders';
import { requestPermissionIfNeeded } from '@/lib/reminders/requestPermission';
import { rememberStorePreference } from '@/lib/settings/storePreferences';
import { selectReceipt } from '@/lib/storage/receiptReads';
import { upsertReceipts } from '@/lib/storage/receiptWrites';

import { type AppContext, runAndLogFailure } from './appContext';
import { maskReceipt } from './maskReceipt';
import { draftSchema } from './receiptSchema';
import { deletePhotoFiles, removeOrphanFiles } from './removeOrphans';
import type { DraftPhoto, Receipt, ReceiptDraft } from './types';

/** Returns the file names in the order of `photos`. */
async function storePhotos(context: AppContext, photos: DraftPhoto[], previousNames: string[]) {
  const fileNames: string[] = [];
  for (const photo of photos) {
    if (photo.kind === 'stored') {
      fileNames.push(photo.fileName);
      continue;
    }
    // After a double tap, the first save has already stored this photo and deleted the temporary file.
    let fileName = context.storedPhotoNames.get(photo.uri);
    if (!fileName || !previousNames.includes(fileName)) {
      fileName = `${context.createId()}.jpg`;
      await context.photoStorage.storePhoto(photo.uri, fileName);
      context.storedPhotoNames.set(photo.uri, fileName);
    }
    fileNames.push(fileName);
  }
  return fileNames;
}

const copyStatus = (previous?: Pick<Receipt, 'status' | 'closedOn'> | null) => ({
  status: previous?.status ?? 'open',
  closedOn: previous?.closedOn ?? null,
});

function buildReceipt(
  { policyCatalog, clock }: AppContext,
  draft: ReceiptDraft,
  photoFileNames: string[],
  previous: Receipt | null,
): Receipt {
  const { photos, ...fields } = draft;
  const evaluated = evaluateDraft(policyCatalog, draft);
  const previousItems = new Map(previous?.items.map((item) => [item.id, item]));
  const now = clock.getTime();
  return {
    ...fields,
    ...evaluated,
    ...copyStatus(previous),
    items: evaluated.items.map((item) => ({ ...item, ...copyStatus(previousItems.get(item.id)) })),
    photoFileNames,
    ocrText: maskDigits(draft.ocrText),
    createdAt: previous?.createdAt ?? now,
    // An import compares `updatedAt`, so it increases even if the clock was set back.
    updatedAt: previous ? Math.max(now, previous.updatedAt + 1) : now,
  };
}

/** Files are added before the transaction and removed after it, so that no row ever names a missing photo. */
async function writeReceipt(context: AppContext, draft: ReceiptDraft): Promise<Receipt> {
  const previous = await context.database.read((sql) => selectReceipt(sql, draft.id));
  const previousNames = previous?.photoFileNames ?? [];
  const photoFileNames = await storePhotos(context, draft.photos, previousNames);
  const receipt = buildReceipt(context, draft, photoFileNames, previous);

  await context.database.write(async (sql) => {
    await upsertReceipts(sql, [receipt]);
    await rememberStorePreference(sql, context.policyCatalog, receipt, previous);
  });
  await deletePhotoFiles(
    context,
    previousNames.filter((fileName) => !photoFileNames.includes(fileName)),
  );
  return receipt;
}

/**
 * Creates the receipt, or edits the one with the draft's id and keeps its statuses. Rejects only if nothing was
 * saved; the draft and its temporary photos can then be saved again.
 */
export async function saveReceipt(context: AppContext, draft: ReceiptDraft): Promise<void> {
  const maskedDraft = maskReceipt(draftSchema.parse(draft), maskDigits);
  const receipt = await context.writeMutex
    .runExclusive(() => writeReceipt(context, maskedDraft))
    .catch(async (error: unknown) => {
      await removeOrphanFiles(context);
      throw error;
    });

  await runAndLogFailure(context, 'clearTemporaryFiles', () => context.clearTemporaryFiles());
  await requestPermissionIfNeeded(context, [receipt]);
  await reconcileReminders(context);
}
