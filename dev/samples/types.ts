import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import type { ReceiptDraft, ReturnStatus } from '@/lib/receipts/types';

type SampleItem = [name: string, priceCents: number, status?: ReturnStatus];

export interface Sample extends Partial<Omit<ReceiptDraft, 'items'>> {
  id: string;
  merchant: string;
  purchaseDate: CalendarDate;
  totalCents: number;
  items: SampleItem[];
  status?: ReturnStatus;
}
