import { Mutex } from 'async-mutex';

import type { SqlDatabase } from '@/lib/services/types';

import { migrateDatabase } from './migrations';

/**
 * One connection, used by one task at a time. expo-sqlite would otherwise run an unrelated query inside whichever
 * transaction is open. A task must not call `read` or `write`, which would deadlock.
 */
export interface Database {
  read<Result>(task: (sql: SqlDatabase) => Promise<Result>): Promise<Result>;
  /** Runs `task` in one transaction. */
  write(task: (sql: SqlDatabase) => Promise<void>): Promise<void>;
  /**
   * Rewrites the file from its current rows. `secure_delete` erases a deleted row, but not the stale copies that
   * remain wherever SQLite once moved that row between pages.
   */
  eraseDeletedData(): Promise<void>;
}

export async function prepareDatabase(sql: SqlDatabase): Promise<Database> {
  // These last for one connection. `temp_store` keeps the working copy that VACUUM makes off the disk.
  await sql.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY;');
  await migrateDatabase(sql);

  const mutex = new Mutex();
  return {
    read: (task) => mutex.runExclusive(() => task(sql)),
    write: (task) => mutex.runExclusive(() => sql.withTransactionAsync(() => task(sql))),
    eraseDeletedData: () => mutex.runExclusive(() => sql.execAsync('VACUUM')),
  };
}
