import { File, Paths } from 'expo-file-system';

import type { ErrorLog } from '../types';

const MAX_ENTRY_COUNT = 200;

// No OS backup includes the cache directory.
const getLogFile = () => new File(Paths.cache, 'errors.log');

function describeErrorType(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  return 'code' in error ? `${error.name} ${String(error.code)}` : error.name;
}

export const errorLog: ErrorLog = {
  recordError(operation, error) {
    try {
      const file = getLogFile();
      const entries = file.exists ? file.textSync().split('\n') : [];
      entries.push(`${new Date().toISOString()} ${operation}: ${describeErrorType(error)}`);
      file.write(entries.slice(-MAX_ENTRY_COUNT).join('\n'));
    } catch {
      // The caller is already handling an error, which may be a full disk, and must not get a second one.
    }
  },

  clear() {
    const file = getLogFile();
    if (file.exists) file.delete();
  },
};
