import * as z from 'zod/mini';

import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import { CATEGORY_IDS } from '@/lib/policies/policyIds';

import {
  MAX_AMOUNT_CENTS,
  MAX_ITEM_COUNT,
  MAX_NAME_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_WINDOW_DAYS,
} from './limits';
import type { DraftItem, ReceiptDraft } from './types';

// The rules for a receipt's values. The Review form, saving and the import all use these.

/** The bounds keep every date that is computed from this one within four-digit years. */
const calendarDateSchema = z.iso.date().check(z.refine((date) => date >= '1900' && date < '3000'));
export const merchantSchema = z.string().check(z.trim(), z.minLength(1), z.maxLength(MAX_NAME_LENGTH));
const itemNameSchema = z.string().check(z.trim(), z.maxLength(MAX_NAME_LENGTH));
export const amountCentsSchema = z.int().check(z.gte(0), z.lte(MAX_AMOUNT_CENTS));
const currencySchema = z.string().check(z.regex(/^[A-Z]{3}$/));
export const cardLast4Schema = z.string().check(z.regex(/^\d{4}$/));
export const windowDaysSchema = z.int().check(z.gte(1), z.lte(MAX_WINDOW_DAYS));

export function isDeliveryDateValid(dates: {
  purchaseDate: CalendarDate | null;
  deliveryDate: CalendarDate | null;
}): boolean {
  const { purchaseDate, deliveryDate } = dates;
  return purchaseDate === null || deliveryDate === null || deliveryDate >= purchaseDate;
}

export function hasUniqueIds(records: { id: string }[]): boolean {
  return new Set(records.map(({ id }) => id)).size === records.length;
}

/** An id appears in routes and in notification identifiers. */
const idSchema = z.string().check(z.regex(/^[\w-]{1,64}$/));
export const itemCategorySchema = z.enum([...CATEGORY_IDS, 'standard', 'notReturnable']);
const categoryChoiceSchema = z.enum([...itemCategorySchema.options, 'suggested']);

function createTermSchema(dayCountSchema: z.ZodMiniType<number>) {
  return z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('date'), date: calendarDateSchema }),
    z.object({ kind: z.literal('days'), dayCount: dayCountSchema }),
  ]);
}

const printedReturnSchema = z.object({
  // A receipt may print 0 days, and the user has no field in which to correct it.
  term: createTermSchema(z.int().check(z.gte(0), z.lte(MAX_WINDOW_DAYS))),
  quote: z.string(),
  selection: z.enum(['earliest', 'printed', 'policy']),
});

export const draftItemSchema = z.object({
  id: idSchema,
  name: itemNameSchema,
  priceCents: z.nullable(amountCentsSchema),
  department: z.nullable(z.string()),
  isFinalSale: z.boolean(),
  categoryChoice: categoryChoiceSchema,
  printedReturn: z.nullable(printedReturnSchema),
}) satisfies z.ZodMiniType<DraftItem>;

export function createItemListSchema<Item extends { id: string }>(itemSchema: z.ZodMiniType<Item>) {
  return z.array(itemSchema).check(z.maxLength(MAX_ITEM_COUNT), z.refine(hasUniqueIds));
}

/** The fields that a draft and an exported receipt have in common, apart from their items. */
export const receiptFieldSchemas = {
  id: idSchema,
  merchant: merchantSchema,
  policyId: z.nullable(z.string()),
  purchaseDate: z.nullable(calendarDateSchema),
  isDeliveredLater: z.boolean(),
  deliveryDate: z.nullable(calendarDateSchema),
  totalCents: z.nullable(amountCentsSchema),
  currency: currencySchema,
  membershipId: z.nullable(z.string()),
  manualDeadline: z.nullable(createTermSchema(windowDaysSchema)),
  categoryChoice: categoryChoiceSchema,
  printedReturn: z.nullable(printedReturnSchema),
};

const draftPhotoSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('stored'), fileName: z.string() }),
  z.object({ kind: z.literal('temporary'), uri: z.string() }),
]);

export const draftSchema = z
  .object({
    ...receiptFieldSchemas,
    items: createItemListSchema(draftItemSchema),
    cardLast4: z.nullable(cardLast4Schema),
    photos: z.array(draftPhotoSchema).check(z.maxLength(MAX_PHOTO_COUNT)),
    ocrText: z.string(),
  })
  .check(z.refine(isDeliveryDateValid, { path: ['deliveryDate'] })) satisfies z.ZodMiniType<ReceiptDraft>;
