import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import type { ReceiptDraft } from '@/lib/receipts/types';
import { buildCatalog, buildPolicy } from '@test/factories/policies';
import { createShopDraft } from '@test/fixtures/drafts';
import { megamartPolicy } from '@test/fixtures/testContext';

/** The bundled stores, and invented ones whose rules no data release can change. */
export const testCatalog = buildCatalog([
  buildPolicy(),
  buildPolicy({ id: 'shipfast', storeName: 'Shipfast', windowDays: 15, startEvent: 'delivery' }),
  buildPolicy({ id: 'juniper-home', storeName: 'Juniper Home', aliases: ['Juniper'], windowDays: 60 }),
  buildPolicy({ id: 'juniper-outlet', storeName: 'Juniper Outlet', aliases: ['Juniper'], windowDays: 10 }),
  { ...megamartPolicy, aliases: ['Megamart'] },
]);

interface ReceiptTextOptions {
  store?: string;
  dateRows?: string[];
  itemRows?: string[];
  footerRows?: string[];
}

/** The recognized text of a $25.00 purchase at "Store A" on 2025-03-01. */
export function buildReceiptText({
  store = 'STORE A',
  dateRows = ['03/01/2025 10:15 AM'],
  itemRows = ['BATH TOWEL  15.00', 'SOAP DISH  10.00'],
  footerRows = [],
}: ReceiptTextOptions = {}): string {
  return [store, '12 MAIN ST', ...dateRows, ...itemRows, 'TOTAL  25.00', ...footerRows].join('\n');
}

/** A $12.50 purchase from `merchant` with a manual deadline. Its id is the merchant's name. */
export function buildDueDraft(merchant: string, deadline: CalendarDate, overrides?: Partial<ReceiptDraft>) {
  return createShopDraft(deadline, { id: merchant, merchant, purchaseDate: '2025-02-01', ...overrides });
}
