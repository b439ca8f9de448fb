import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import type { Receipt, ReturnStatus } from '@/lib/receipts/types';
import type { SqlDatabase } from '@/lib/services/types';

import { type Columns, upsertRows } from './jsonRows';
import { ITEM_COLUMNS, LOCAL_COLUMNS, RECEIPT_COLUMNS } from './receiptColumns';

const RECEIPT_ROW_COLUMNS: Columns = { ...RECEIPT_COLUMNS, merchantRaw: 'scalar' };
const ITEM_ROW_COLUMNS: Columns = { ...ITEM_COLUMNS, receiptId: 'scalar', position: 'scalar' };

/** With `shouldKeepLocalFields`, an existing receipt keeps its photos, OCR text and card digits. */
export async function upsertReceipts(
  sql: SqlDatabase,
  receipts: Receipt[],
  { shouldKeepLocalFields = false } = {},
): Promise<void> {
  const receiptRows = receipts.map(({ merchant, items, ...fields }) => ({
    ...fields,
    merchantRaw: merchant,
  }));
  const itemRows = receipts.flatMap(({ id, items }) =>
    items.map((item, position) => ({ ...item, receiptId: id, position })),
  );
  const updatedColumns = Object.keys(RECEIPT_ROW_COLUMNS).filter(
    (column) => column !== 'id' && !(shouldKeepLocalFields && column in LOCAL_COLUMNS),
  );

  await upsertRows(sql, 'receipts', RECEIPT_ROW_COLUMNS, receiptRows, { updatedColumns });
  await sql.runAsync('DELETE FROM lineItems WHERE receiptId IN (SELECT value FROM json_each(?))', [
    JSON.stringify(receipts.map(({ id }) => id)),
  ]);
  await upsertRows(sql, 'lineItems', ITEM_ROW_COLUMNS, itemRows);
}

export interface StatusChange {
  receiptId: string;
  status: ReturnStatus;
  closedOn: CalendarDate | null;
  time: number;
}

// An import compares `updatedAt`, so it increases even if the clock was set back.
const ADVANCE_UPDATED_AT = 'updatedAt = max(updatedAt + 1, ?)';

export async function updateReceiptStatus(sql: SqlDatabase, change: StatusChange): Promise<void> {
  const { receiptId, status, closedOn, time } = change;
  await sql.runAsync(`UPDATE receipts SET status = ?, closedOn = ?, ${ADVANCE_UPDATED_AT} WHERE id = ?`, [
    status,
    closedOn,
    time,
    receiptId,
  ]);
}

export async function updateItemStatus(
  sql: SqlDatabase,
  itemId: string,
  change: StatusChange,
): Promise<void> {
  const { receiptId, status, closedOn, time } = change;
  await sql.runAsync('UPDATE lineItems SET status = ?, closedOn = ? WHERE receiptId = ? AND id = ?', [
    status,
    closedOn,
    receiptId,
    itemId,
  ]);
  await sql.runAsync(`UPDATE receipts SET ${ADVANCE_UPDATED_AT} WHERE id = ?`, [time, receiptId]);
}

/** Foreign keys cascade the deletion to the receipt's items and reminders. */
export async function deleteReceiptRows(sql: SqlDatabase, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM receipts WHERE id = ?', [id]);
}

export async function deleteAllRows(sql: SqlDatabase): Promise<void> {
  const tables = ['reminders', 'lineItems', 'receipts', 'storePreferences', 'settings'];
  await sql.execAsync(tables.map((table) => `DELETE FROM ${table};`).join(' '));
}
