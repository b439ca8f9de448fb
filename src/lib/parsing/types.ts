import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import type { ReturnTerm } from '@/lib/deadlines/types';

export interface Point {
  x: number;
  y: number;
}

export interface OcrLine {
  text: string;
  /** Four pixel positions, clockwise from the text's own top left. ML Kit on Android may omit them. */
  cornerPoints?: Point[];
}

/** An axis-aligned rectangle in pixels. */
export interface Region {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ParsedReturnTerm {
  term: ReturnTerm;
  quote: string;
}

export interface ParsedItem {
  name: string;
  priceCents: number | null;
  /** The department heading printed above the item, such as ELECTRONICS. */
  department: string | null;
  isFinalSale: boolean;
  printedReturn: ParsedReturnTerm | null;
}

/** Every string is masked. Null means that the value was not read. */
export interface ParsedReceipt {
  /** The catalog's name for a recognized store, otherwise the printed name. */
  merchant: string | null;
  /** The covered stores that match. With more than one, the user picks. */
  policyIds: string[];
  purchaseDate: CalendarDate | null;
  /** Offered in Review when `purchaseDate` is null because the reading is in doubt. */
  purchaseDateCandidates: CalendarDate[];
  deliveryDate: CalendarDate | null;
  /** The earliest term that applies to the whole receipt. */
  printedReturn: ParsedReturnTerm | null;
  totalCents: number | null;
  cardLast4: string | null;
  items: ParsedItem[];
  ocrText: string;
}
