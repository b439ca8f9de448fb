import * as z from 'zod/mini';

import type { Deadline, ReasoningStep } from '@/lib/deadlines/types';
import { CATEGORY_IDS } from '@/lib/policies/policyIds';
import {
  createItemListSchema,
  draftItemSchema,
  hasUniqueIds,
  isDeliveryDateValid,
  itemCategorySchema,
  merchantSchema,
  receiptFieldSchemas,
  windowDaysSchema,
} from '@/lib/receipts/receiptSchema';
import type { Receipt, StorePreference } from '@/lib/receipts/types';

export const EXPORT_FORMAT = 'tillday-export';
export const EXPORT_VERSION = 1;

export type ExportedReceipt = Omit<Receipt, 'cardLast4' | 'photoFileNames' | 'ocrText'>;

export interface ExportFile {
  format: typeof EXPORT_FORMAT;
  version: typeof EXPORT_VERSION;
  receipts: ExportedReceipt[];
  storePreferences: StorePreference[];
}

const date = z.iso.date();
const dayCount = z.int().check(z.gte(0));
const timestamp = z.int().check(z.gte(0), z.lte(Date.UTC(3000, 0)));

const deadlineSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('date'), date }),
  z.object({ kind: z.literal('unlimited') }),
  z.object({ kind: z.literal('notReturnable') }),
  z.object({ kind: z.literal('unknown'), missingValue: z.enum(['policy', 'purchaseDate', 'deliveryDate']) }),
]) satisfies z.ZodMiniType<Deadline>;

const reasoningStepSchema = z.discriminatedUnion('key', [
  z.object({ key: z.literal('manual') }),
  z.object({ key: z.literal('manualDate'), date }),
  z.object({
    key: z.literal('window'),
    category: z.enum([...CATEGORY_IDS, 'standard', 'deliveredOrder']),
    windowDays: z.nullable(dayCount),
  }),
  z.object({ key: z.literal('membershipWindow'), programName: z.string(), windowDays: dayCount }),
  z.object({ key: z.literal('membershipExtraDays'), programName: z.string(), extraDays: dayCount }),
  z.object({ key: z.literal('membershipExcluded'), programName: z.string() }),
  z.object({ key: z.literal('startEvent'), startEvent: z.enum(['purchase', 'delivery']) }),
  z.object({ key: z.literal('deliveryNotCounted') }),
  z.object({
    key: z.literal('calculation'),
    startDate: date,
    windowDays: dayCount,
    dayCounting: z.enum(['afterStart', 'inclusiveOfStart']),
    date,
  }),
  z.object({ key: z.literal('seasonal'), mode: z.enum(['extend', 'replace']), date }),
  z.object({ key: z.literal('printed'), quote: z.string(), date }),
  z.object({ key: z.literal('notReturnable') }),
]) satisfies z.ZodMiniType<ReasoningStep>;

/** What saving adds to a draft and to each of its items. */
const resultFieldSchemas = {
  category: itemCategorySchema,
  deadline: deadlineSchema,
  reasoning: z.array(reasoningStepSchema),
  status: z.enum(['open', 'returned', 'kept']),
  closedOn: z.nullable(date),
};

const policySnapshotSchema = z.object({
  storeName: z.string(),
  // The app opens this URL, so a file must not be able to name another scheme.
  sourceUrl: z.string().check(z.regex(/^https:\/\/[^\s/]\S*$/)),
  verifiedOn: date,
  dataVersion: z.string(),
  cautions: z.array(z.enum(['unverifiedSeasonalRule', 'outdatedPolicy'])),
});

const receiptSchema = z
  .object({
    ...receiptFieldSchemas,
    ...resultFieldSchemas,
    items: createItemListSchema(z.extend(draftItemSchema, resultFieldSchemas)),
    policySnapshot: z.nullable(policySnapshotSchema),
    createdAt: timestamp,
    updatedAt: timestamp,
  })
  .check(z.refine(isDeliveryDateValid, { path: ['deliveryDate'] }));

const storePreferenceSchema = z.object({
  storeKey: z.string(),
  storeName: merchantSchema,
  membershipId: z.nullable(z.string()),
  windowDays: z.nullable(windowDaysSchema),
});

/** Parsing drops every key that is not listed here. */
export const exportFileSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  receipts: z.array(receiptSchema).check(z.refine(hasUniqueIds)),
  storePreferences: z.array(storePreferenceSchema),
}) satisfies z.ZodMiniType<ExportFile>;
