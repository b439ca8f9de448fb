import { Directory, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '../types';
import { preparePrivateDirectory } from './privateDirectory';

export async function openDatabase(): Promise<SqlDatabase> {
  // This is expo-sqlite's default directory. It also holds the journal files.
  await preparePrivateDirectory(new Directory(Paths.document, 'SQLite'));
  return openDatabaseAsync('tillday.db');
}
