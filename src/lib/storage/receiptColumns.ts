import type { ItemSummary, Receipt, ReceiptItem, ReceiptSummary } from '@/lib/receipts/types';

import type { ColumnType } from './jsonRows';

// `satisfies` makes a new field a type error until it has a column.

/** `merchant` is stored as `merchantRaw`, and `items` are the rows of `lineItems`. */
type ReceiptColumns<Fields> = Record<Exclude<keyof Fields, 'merchant' | 'items'>, ColumnType>;

export const SUMMARY_COLUMNS = {
  id: 'scalar',
  purchaseDate: 'scalar',
  totalCents: 'scalar',
  currency: 'scalar',
  status: 'scalar',
  deadline: 'json',
} satisfies ReceiptColumns<ReceiptSummary>;

/** These never leave the phone. */
export const LOCAL_COLUMNS = {
  cardLast4: 'scalar',
  photoFileNames: 'json',
  ocrText: 'scalar',
} satisfies Partial<ReceiptColumns<Receipt>>;

export const RECEIPT_COLUMNS = {
  ...SUMMARY_COLUMNS,
  ...LOCAL_COLUMNS,
  manualDeadline: 'json',
  closedOn: 'scalar',
  createdAt: 'scalar',
  updatedAt: 'scalar',
  policyId: 'scalar',
  membershipId: 'scalar',
  isDeliveredLater: 'boolean',
  deliveryDate: 'scalar',
  categoryChoice: 'scalar',
  category: 'scalar',
  printedReturn: 'json',
  policySnapshot: 'json',
  reasoning: 'json',
} satisfies ReceiptColumns<Receipt>;

export const ITEM_SUMMARY_COLUMNS = {
  name: 'scalar',
  priceCents: 'scalar',
  status: 'scalar',
  deadline: 'json',
} satisfies Record<keyof ItemSummary, ColumnType>;

export const ITEM_COLUMNS = {
  ...ITEM_SUMMARY_COLUMNS,
  id: 'scalar',
  closedOn: 'scalar',
  department: 'scalar',
  isFinalSale: 'boolean',
  categoryChoice: 'scalar',
  category: 'scalar',
  printedReturn: 'json',
  reasoning: 'json',
} satisfies Record<keyof ReceiptItem, ColumnType>;
