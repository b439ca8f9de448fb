import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import type { ItemSummary, Receipt, ReceiptDraft, ReceiptSummary } from '@/lib/receipts/types';
import type { SqlDatabase, SqlValue } from '@/lib/services/types';

import { formatArrayQuery, formatJsonObject, selectRows } from './jsonRows';
import { ITEM_COLUMNS, RECEIPT_COLUMNS } from './receiptColumns';

const formatItemsQuery = (element: string) =>
  formatArrayQuery(element, 'lineItems WHERE receiptId = receipts.id ORDER BY position');

const RECEIPT_OBJECT = formatJsonObject(RECEIPT_COLUMNS, {
  merchant: 'merchantRaw',
  items: `json((${formatItemsQuery(formatJsonObject(ITEM_COLUMNS))}))`,
});

/** Joins the stored `summary` columns as text, which is faster than building objects from the others. */
const SUMMARY_PAIR = `concat('[', summary, ',', (${formatItemsQuery('summary')}), ']')`;

async function selectSummariesFrom(
  sql: SqlDatabase,
  source: string,
  parameters?: SqlValue[],
): Promise<ReceiptSummary[]> {
  const pairs = await selectRows<[Omit<ReceiptSummary, 'items'>, ItemSummary[]]>(
    sql,
    SUMMARY_PAIR,
    source,
    parameters,
  );
  return pairs.map(([receipt, items]) => Object.assign(receipt, { items }));
}

export function selectSummaries(sql: SqlDatabase): Promise<ReceiptSummary[]> {
  return selectSummariesFrom(sql, 'receipts');
}

/** The open receipts that have some deadline on or after `date`. */
export function selectSummariesDueFrom(sql: SqlDatabase, date: CalendarDate): Promise<ReceiptSummary[]> {
  const source = `receipts WHERE status = 'open' AND id IN (
    SELECT id FROM receipts WHERE computedDeadline >= ?
    UNION ALL SELECT receiptId FROM lineItems WHERE computedDeadline >= ?
  )`;
  return selectSummariesFrom(sql, source, [date, date]);
}

export function selectReceipts(sql: SqlDatabase): Promise<Receipt[]> {
  return selectRows(sql, RECEIPT_OBJECT, 'receipts');
}

export async function selectReceipt(sql: SqlDatabase, id: string): Promise<Receipt | null> {
  const [receipt] = await selectRows<Receipt>(sql, RECEIPT_OBJECT, 'receipts WHERE id = ?', [id]);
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
  const element = formatJsonObject({ id: 'scalar', updatedAt: 'scalar' });
  const rows = await selectRows<Pick<Receipt, 'id' | 'updatedAt'>>(sql, element, 'receipts');
  return new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]));
}

export async function selectPhotoFileNames(sql: SqlDatabase): Promise<Set<string>> {
  const element = formatJsonObject({ photoFileNames: 'json' });
  const rows = await selectRows<Pick<Receipt, 'photoFileNames'>>(sql, element, 'receipts');
  return new Set(rows.flatMap(({ photoFileNames }) => photoFileNames));
}
