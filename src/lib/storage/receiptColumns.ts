import type { Receipt, ReceiptItem } from '@/lib/receipts/types';

import type { ColumnType } from './jsonRows';

// `satisfies` makes a new field a type error until it has a column.

/** `merchant` is stored as `merchantRaw`, and `items` are the rows of `lineItems`. */
type ReceiptColumns = Record<Exclude<keyof Receipt, 'merchant' | 'items'>, ColumnType>;

/** These never leave the phone. */
export const LOCAL_COLUMNS = {
  cardLast4: 'scalar',
  photoFileNames: 'json',
  ocrText: 'scalar',
} satisfies Partial<ReceiptColumns>;

export const RECEIPT_COLUMNS = {
  ...LOCAL_COLUMNS,
  id: 'scalar',
  purchaseDate: 'scalar',
  totalCents: 'scalar',
  currency: 'scalar',
  status: 'scalar',
  deadline: 'json',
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
} satisfies ReceiptColumns;

export const ITEM_COLUMNS = {
  id: 'scalar',
  name: 'scalar',
  priceCents: 'scalar',
  status: 'scalar',
  deadline: 'json',
  closedOn: 'scalar',
  department: 'scalar',
  isFinalSale: 'boolean',
  categoryChoice: 'scalar',
  category: 'scalar',
  printedReturn: 'json',
  reasoning: 'json',
} satisfies Record<keyof ReceiptItem, ColumnType>;
