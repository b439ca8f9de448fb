import type { SqlDatabase } from '@/lib/services/types';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/types';

import { upsertRows } from './jsonRows';

/** A setting that the user never changed has no row, and takes its default. */
export async function selectSettings(sql: SqlDatabase): Promise<Settings> {
  const rows = await sql.getAllAsync<{ name: string; value: string }>('SELECT name, value FROM settings', []);
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)])),
  };
}

export function upsertSettings(sql: SqlDatabase, changes: Partial<Settings>): Promise<void> {
  const rows = Object.entries(changes).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
  return upsertRows(sql, 'settings', { name: 'scalar', value: 'scalar' }, rows);
}
