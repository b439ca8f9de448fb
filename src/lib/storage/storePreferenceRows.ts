import type { StorePreference } from '@/lib/receipts/types';
import type { SqlDatabase } from '@/lib/services/types';

import { type ColumnType, upsertRows } from './jsonRows';

const COLUMNS = {
  storeKey: 'scalar',
  storeName: 'scalar',
  membershipId: 'scalar',
  windowDays: 'scalar',
} satisfies Record<keyof StorePreference, ColumnType>;

export function selectStorePreferences(sql: SqlDatabase): Promise<StorePreference[]> {
  return sql.getAllAsync('SELECT * FROM storePreferences ORDER BY storeName COLLATE NOCASE', []);
}

export function upsertStorePreference(sql: SqlDatabase, preference: StorePreference): Promise<void> {
  return upsertRows(sql, 'storePreferences', COLUMNS, [preference]);
}

/** A store that already has a preference keeps it. */
export function insertMissingStorePreferences(
  sql: SqlDatabase,
  preferences: StorePreference[],
): Promise<void> {
  return upsertRows(sql, 'storePreferences', COLUMNS, preferences, { updatedColumns: [] });
}

export async function deleteStorePreference(sql: SqlDatabase, storeKey: string): Promise<void> {
  await sql.runAsync('DELETE FROM storePreferences WHERE storeKey = ?', [storeKey]);
}
