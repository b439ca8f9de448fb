import { selectPhotoFileNames } from '@/lib/storage/receiptReads';

import { type AppContext, runAndLogFailure } from './appContext';

/** Never rejects: a file that remains is an orphan, which the next launch removes. */
export async function deletePhotoFiles(context: AppContext, fileNames: string[]): Promise<void> {
  await Promise.all(
    fileNames.map((fileName) =>
      runAndLogFailure(context, 'deletePhoto', () => context.photoStorage.deletePhoto(fileName)),
    ),
  );
}

/** Deletes the photo files that no receipt names, which an interrupted save or delete leaves. Never rejects. */
export function removeOrphanFiles(context: AppContext): Promise<void> {
  // A save stores its photos before its row, and holds the mutex in between.
  return runAndLogFailure(context, 'removeOrphanFiles', () =>
    context.writeMutex.runExclusive(async () => {
      const namesInUse = await context.database.read(selectPhotoFileNames);
      const fileNames = await context.photoStorage.listFileNames();
      await deletePhotoFiles(
        context,
        fileNames.filter((fileName) => !namesInUse.has(fileName)),
      );
    }),
  );
}
