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
}

export async function prepareDatabase(sql: SqlDatabase): Promise<Database> {
  // Both pragmas default to off and last for one connection.
  await sql.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  await migrateDatabase(sql);

  const mutex = new Mutex();
  return {
    read: (task) => mutex.runExclusive(() => task(sql)),
    write: (task) => mutex.runExclusive(() => sql.withTransactionAsync(() => task(sql))),
  };
}
