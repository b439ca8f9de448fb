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

/** An SQL expression for a JSON object that has a field for each of `columns`, and `extraFields` as expressions. */
export function formatJsonObject(columns: Columns, extraFields: Record<string, string> = {}): string {
  const members = [
    ...Object.entries(columns).map(([column, type]) => `'${column}', ${formatJsonValue(column, type)}`),
    ...Object.entries(extraFields).map(([name, expression]) => `'${name}', ${expression}`),
  ];
  return `json_object(${members.join()})`;
}

/** A query for a JSON array of the `element` expression over `source`, which is the text after FROM. */
export function formatArrayQuery(element: string, source: string): string {
  return `SELECT concat('[', group_concat(element), ']') AS json FROM (SELECT ${element} AS element FROM ${source})`;
}

export async function selectRows<Row>(
  sql: SqlDatabase,
  element: string,
  source: string,
  parameters: SqlValue[] = [],
): Promise<Row[]> {
  const [result] = await sql.getAllAsync<{ json: string }>(formatArrayQuery(element, source), parameters);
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
  const values = names.map((name) => `fields ->> '$.${name}'`);
  const assignments = updatedColumns.map((name) => `${name} = excluded.${name}`);
  // MATERIALIZED parses each row once instead of once per column. SQLite needs the WHERE clause to tell
  // ON CONFLICT from a join constraint.
  await sql.runAsync(
    `WITH input AS MATERIALIZED (SELECT jsonb(value) AS fields FROM json_each(?))
     INSERT INTO ${table} (${names.join()}) SELECT ${values.join()} FROM input WHERE true
     ON CONFLICT DO ${assignments.length > 0 ? `UPDATE SET ${assignments.join()}` : 'NOTHING'}`,
    [JSON.stringify(rows)],
  );
}
