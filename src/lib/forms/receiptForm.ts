import * as z from 'zod/mini';

import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import type { ReturnTerm } from '@/lib/deadlines/types';
import { formatAmountText, parseAmount } from '@/lib/formatting/amountText';
import { cardLast4Schema, merchantSchema, windowDaysSchema } from '@/lib/receipts/receiptSchema';
import type { ReceiptDraft } from '@/lib/receipts/types';

import { amountTextSchema } from './amountSchema';

/** A draft whose typed values are still text, so that an unfinished entry is kept as typed. */
export interface ReceiptFormValues extends Omit<ReceiptDraft, 'totalCents' | 'cardLast4' | 'manualDeadline'> {
  totalText: string;
  cardText: string;
  manualMode: ReturnTerm['kind'] | 'none';
  manualDate: CalendarDate | null;
  manualDaysText: string;
}

function parseDayCount(text: string): number | null {
  return windowDaysSchema.safeParse(Number(text.normalize('NFKC'))).data ?? null;
}

const isBeforePurchase = (date: CalendarDate | null, { purchaseDate }: ReceiptFormValues) =>
  date !== null && purchaseDate !== null && date < purchaseDate;

const createFieldCheck = (
  field: keyof ReceiptFormValues,
  error: string,
  isValid: (values: ReceiptFormValues) => boolean,
) => z.refine<ReceiptFormValues>(isValid, { path: [field], error });

/** Messages are keys of `review.errors`. */
export const receiptFormSchema = z.custom<ReceiptFormValues>().check(
  createFieldCheck('merchant', 'storeRequired', ({ merchant }) => merchantSchema.safeParse(merchant).success),
  z.property('totalText', amountTextSchema),
  createFieldCheck(
    'cardText',
    'cardInvalid',
    ({ cardText }) => cardText === '' || cardLast4Schema.safeParse(cardText).success,
  ),
  createFieldCheck(
    'deliveryDate',
    'beforePurchase',
    (values) => !isBeforePurchase(values.deliveryDate, values),
  ),
  createFieldCheck(
    'manualDate',
    'dateRequired',
    (values) => values.manualMode !== 'date' || values.manualDate !== null,
  ),
  createFieldCheck(
    'manualDate',
    'beforePurchase',
    (values) => values.manualMode !== 'date' || !isBeforePurchase(values.manualDate, values),
  ),
  createFieldCheck(
    'manualDaysText',
    'daysInvalid',
    (values) => values.manualMode !== 'days' || parseDayCount(values.manualDaysText) !== null,
  ),
);

export function convertToFormValues({
  totalCents,
  cardLast4,
  manualDeadline,
  ...draft
}: ReceiptDraft): ReceiptFormValues {
  return {
    ...draft,
    totalText: formatAmountText(totalCents),
    cardText: cardLast4 ?? '',
    manualMode: manualDeadline?.kind ?? 'none',
    manualDate: manualDeadline?.kind === 'date' ? manualDeadline.date : null,
    manualDaysText: manualDeadline?.kind === 'days' ? String(manualDeadline.dayCount) : '',
  };
}

/** An invalid entry becomes null, so that the deadline can be previewed while the user types. */
export function convertFormValues(values: ReceiptFormValues): ReceiptDraft {
  const { totalText, cardText, manualMode, manualDate, manualDaysText, ...draft } = values;
  const dayCount = parseDayCount(manualDaysText);
  const manualDeadlines: Record<typeof manualMode, ReturnTerm | null> = {
    none: null,
    date: manualDate === null ? null : { kind: 'date', date: manualDate },
    days: dayCount === null ? null : { kind: 'days', dayCount },
  };
  return {
    ...draft,
    totalCents: parseAmount(totalText),
    cardLast4: cardText || null,
    manualDeadline: manualDeadlines[manualMode],
  };
}

/** The form values that differ between two drafts. */
export function getChangedFormValues(before: ReceiptDraft, after: ReceiptDraft): Partial<ReceiptFormValues> {
  const previousValues = new Map(Object.entries(convertToFormValues(before)));
  return Object.fromEntries(
    Object.entries(convertToFormValues(after)).filter(([name, value]) => value !== previousValues.get(name)),
  );
}

/** A store without a policy usually states a number of days, which can then be remembered for its next receipt. */
export function suggestManualMode({ policyId, purchaseDate }: ReceiptDraft): ReturnTerm['kind'] {
  return policyId === null && purchaseDate !== null ? 'days' : 'date';
}
