import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import type { Receipt, ReceiptDraft, ReceiptSummary } from '@/lib/receipts/types';
import type { SqlDatabase } from '@/lib/services/types';

import { type Columns, formatJsonFields, selectRows } from './jsonRows';
import { ITEM_COLUMNS, ITEM_SUMMARY_COLUMNS, RECEIPT_COLUMNS, SUMMARY_COLUMNS } from './receiptColumns';

function formatReceiptFields(receiptColumns: Columns, itemColumns: Columns): string {
  const items = `SELECT json_group_array(json_object(${formatJsonFields(itemColumns)}))
    FROM (SELECT * FROM lineItems WHERE receiptId = receipts.id ORDER BY position)`;
  return `${formatJsonFields(receiptColumns)}, 'merchant', merchantRaw, 'items', json((${items}))`;
}

const SUMMARY_FIELDS = formatReceiptFields(SUMMARY_COLUMNS, ITEM_SUMMARY_COLUMNS);
const RECEIPT_FIELDS = formatReceiptFields(RECEIPT_COLUMNS, ITEM_COLUMNS);

export function selectSummaries(sql: SqlDatabase): Promise<ReceiptSummary[]> {
  return selectRows(sql, SUMMARY_FIELDS, 'receipts');
}

/** The open receipts that have some deadline on or after `date`. */
export function selectSummariesDueFrom(sql: SqlDatabase, date: CalendarDate): Promise<ReceiptSummary[]> {
  const source = `receipts WHERE status = 'open' AND (
    computedDeadline >= ? OR EXISTS (SELECT 1 FROM lineItems WHERE receiptId = receipts.id AND computedDeadline >= ?)
  )`;
  return selectRows(sql, SUMMARY_FIELDS, source, [date, date]);
}

export function selectReceipts(sql: SqlDatabase): Promise<Receipt[]> {
  return selectRows(sql, RECEIPT_FIELDS, 'receipts');
}

export async function selectReceipt(sql: SqlDatabase, id: string): Promise<Receipt | null> {
  const [receipt] = await selectRows<Receipt>(sql, RECEIPT_FIELDS, 'receipts WHERE id = ?', [id]);
  return receipt ?? null;
}

/** The stores of the other receipts with the same purchase date and total. A null value matches nothing. */
export function selectStoresOfEqualPurchases(
  sql: SqlDatabase,
  { id, purchaseDate, totalCents, currency }: ReceiptDraft,
): Promise<Pick<Receipt, 'merchant' | 'policyId'>[]> {
  return sql.getAllAsync(
    `SELECT merchantRaw AS merchant, policyId FROM receipts
     WHERE id != ? AND purchaseDate = ? AND totalCents = ? AND currency = ?`,
    [id, purchaseDate, totalCents, currency],
  );
}

/** Each receipt's `updatedAt`, by id. */
export async function selectUpdateTimes(sql: SqlDatabase): Promise<Map<string, number>> {
  const fields = formatJsonFields({ id: 'scalar', updatedAt: 'scalar' });
  const rows = await selectRows<Pick<Receipt, 'id' | 'updatedAt'>>(sql, fields, 'receipts');
  return new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]));
}

export async function selectPhotoFileNames(sql: SqlDatabase): Promise<Set<string>> {
  const fields = formatJsonFields({ photoFileNames: 'json' });
  const rows = await selectRows<Pick<Receipt, 'photoFileNames'>>(sql, fields, 'receipts');
  return new Set(rows.flatMap(({ photoFileNames }) => photoFileNames));
}
