import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import type {
  CategoryChoice,
  Caution,
  Deadline,
  DeadlineResult,
  PrintedReturn,
  ReturnTerm,
} from '@/lib/deadlines/types';

export type ReturnStatus = 'open' | 'returned' | 'kept';

export interface DraftItem {
  id: string;
  name: string;
  priceCents: number | null;
  department: string | null;
  isFinalSale: boolean;
  categoryChoice: CategoryChoice;
  printedReturn: PrintedReturn | null;
}

/** A photo that is already stored, or a compressed and redacted temporary file that saving will store. */
export type DraftPhoto = { kind: 'stored'; fileName: string } | { kind: 'temporary'; uri: string };

/** What the user reviews and edits. Its `id` is fixed before the first save, so saving twice stores one receipt. */
export interface ReceiptDraft {
  id: string;
  merchant: string;
  policyId: string | null;
  purchaseDate: CalendarDate | null;
  isDeliveredLater: boolean;
  deliveryDate: CalendarDate | null;
  totalCents: number | null;
  /** ISO 4217. */
  currency: string;
  cardLast4: string | null;
  membershipId: string | null;
  manualDeadline: ReturnTerm | null;
  /** The category of a receipt that has no items. */
  categoryChoice: CategoryChoice;
  printedReturn: PrintedReturn | null;
  items: DraftItem[];
  photos: DraftPhoto[];
  ocrText: string;
}

/** The policy as it was when the receipt was saved. A later data version does not change it. */
export interface PolicySnapshot {
  storeName: string;
  sourceUrl: string;
  verifiedOn: CalendarDate;
  dataVersion: string;
  cautions: Caution[];
}

interface StatusFields {
  status: ReturnStatus;
  /** The day on which the user marked it returned or kept; null while open. */
  closedOn: CalendarDate | null;
}

export interface ReceiptItem extends DraftItem, DeadlineResult, StatusFields {}

/**
 * The inherited `deadline` and `reasoning` apply when there are no items. A closed `status` covers every open
 * item without changing the item's own status, so reopening the receipt restores each item exactly.
 */
export interface Receipt extends Omit<ReceiptDraft, 'items' | 'photos'>, DeadlineResult, StatusFields {
  items: ReceiptItem[];
  photoFileNames: string[];
  policySnapshot: PolicySnapshot | null;
  /** Milliseconds since the epoch. */
  createdAt: number;
  updatedAt: number;
}

export interface ItemSummary {
  name: string;
  priceCents: number | null;
  status: ReturnStatus;
  deadline: Deadline;
}

/** The part of a `Receipt` that the list and the reminder plan read. */
export interface ReceiptSummary {
  id: string;
  merchant: string;
  purchaseDate: CalendarDate | null;
  totalCents: number | null;
  currency: string;
  status: ReturnStatus;
  deadline: Deadline;
  items: ItemSummary[];
}

/** What the user told the app about one store, applied to the next receipt from it. */
export interface StorePreference {
  storeKey: string;
  storeName: string;
  membershipId: string | null;
  windowDays: number | null;
}
