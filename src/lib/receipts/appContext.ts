import { Mutex } from 'async-mutex';

import type { Services } from '@/lib/services/types';
import { type Database, prepareDatabase } from '@/lib/storage/database';

/** The services, and the state that the use cases share for the life of the process. */
export interface AppContext extends Services {
  database: Database;
  /**
   * Held by work that changes the database together with files or notifications, which no transaction covers.
   * Reads do not wait for it. It is not reentrant.
   */
  writeMutex: Mutex;
  /** The file name under which each temporary photo was stored, so that saving a draft again reuses it. */
  storedPhotoNames: Map<string, string>;
  /** False until every notification has been scheduled by this process. */
  hasRescheduledAll: boolean;
}

/** Opens and migrates the database. Rejects with `DatabaseVersionError` if a later release wrote it. */
export async function openAppContext(services: Services): Promise<AppContext> {
  return {
    ...services,
    database: await prepareDatabase(await services.openDatabase()),
    writeMutex: new Mutex(),
    storedPhotoNames: new Map(),
    hasRescheduledAll: false,
  };
}

/** For work whose failure must not fail the use case, because a later launch or write repeats it. */
export async function runAndLogFailure(
  { errorLog }: AppContext,
  operation: string,
  task: () => Promise<unknown>,
): Promise<void> {
  try {
    await task();
  } catch (error) {
    errorLog.recordError(operation, error);
  }
}
