import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import type { PrintedReturn } from '@/lib/deadlines/types';
import { createEmptyDraft, createEmptyItem, type DraftEnvironment } from '@/lib/drafts/createDraft';
import type { DraftItem, ReceiptDraft, StorePreference } from '@/lib/receipts/types';

import { buildCatalog } from './policies';

let idCount = 0;

function createId(): string {
  idCount += 1;
  return `id-${idCount}`;
}

/** A $25.00 purchase at "Store A" on 2025-03-01, without items. */
export function buildDraft(overrides: Partial<ReceiptDraft> = {}): ReceiptDraft {
  return {
    ...createEmptyDraft(createId()),
    merchant: 'Store A',
    policyId: 'store-a',
    purchaseDate: '2025-03-01',
    totalCents: 2500,
    ...overrides,
  };
}

export function buildItem(overrides: Partial<DraftItem> = {}): DraftItem {
  return { ...createEmptyItem(createId()), name: 'BATH TOWEL', ...overrides };
}

export function buildPrintedDate(
  date: CalendarDate,
  selection: PrintedReturn['selection'] = 'earliest',
): PrintedReturn {
  return { term: { kind: 'date', date }, quote: `RETURN BY ${date}`, selection };
}

export function buildDraftEnvironment(preferences: StorePreference[] = []): DraftEnvironment {
  return { catalog: buildCatalog(), preferences, createId };
}
