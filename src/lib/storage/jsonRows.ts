import type { SqlDatabase, SqlValue } from '@/lib/services/types';

// On a phone, each SQL call and each returned value crosses the native bridge. These functions move any number of
// rows as one JSON string. Table and column names come from constants; data is always a bound parameter.

/** `json` columns hold JSON text, and `boolean` columns hold 0 or 1. */
export type ColumnType = 'scalar' | 'json' | 'boolean';
export type Columns = Record<string, ColumnType>;

function formatJsonValue(column: string, type: ColumnType): string {
  if (type === 'boolean') return `json(iif(${column}, 'true', 'false'))`;
  return type === 'json' ? `json(${column})` : column;
}

/** The arguments of SQL's `json_object()` that copy `columns` to fields of the same names. */
export function formatJsonFields(columns: Columns): string {
  return Object.entries(columns)
    .map(([column, type]) => `'${column}', ${formatJsonValue(column, type)}`)
    .join(', ');
}

/** Returns one object with `jsonFields` for each row of `source`, which is the query's text after FROM. */
export async function selectRows<Row>(
  sql: SqlDatabase,
  jsonFields: string,
  source: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const [result] = await sql.getAllAsync<{ json: string }>(
    `SELECT json_group_array(json_object(${jsonFields})) AS json FROM ${source}`,
    parameters,
  );
  return result ? JSON.parse(result.json) : [];
}

interface UpsertOptions {
  /** The columns that an existing row takes from the new one. All of them by default. */
  updatedColumns?: string[];
}

/** Inserts `rows`, or updates those whose primary key exists. Unlike REPLACE, this cascades no deletion. */
export async function upsertRows(
  sql: SqlDatabase,
  table: string,
  columns: Columns,
  rows: object[],
  { updatedColumns = Object.keys(columns) }: UpsertOptions = {},
): Promise<void> {
  if (rows.length === 0) return;
  const names = Object.keys(columns);
  const values = names.map((name) => `value ->> '$.${name}'`);
  const assignments = updatedColumns.map((name) => `${name} = excluded.${name}`);
  // SQLite needs the WHERE clause to tell ON CONFLICT from a join constraint.
  await sql.runAsync(
    `INSERT INTO ${table} (${names.join()}) SELECT ${values.join()} FROM json_each(?) WHERE true
     ON CONFLICT DO ${assignments.length > 0 ? `UPDATE SET ${assignments.join()}` : 'NOTHING'}`,
    [JSON.stringify(rows)],
  );
}
