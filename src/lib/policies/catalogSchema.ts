// Imported only by the import script and by tests, so it adds nothing to the app's bundle.
import * as z from 'zod/mini';

import { CATEGORY_IDS, CONDITION_IDS, NON_RETURNABLE_IDS } from './policyIds';
import type { PolicyCatalog } from './types';

const name = z.string().check(z.minLength(1));
const date = z.iso.date();
const dayCount = z.int().check(z.positive());
const httpsUrl = z.url({ protocol: /^https$/ });
const startEvent = z.enum(['purchase', 'delivery']);
const categoryId = z.enum(CATEGORY_IDS);

const storeFields = { id: name, storeName: name, aliases: z.array(name).check(z.minLength(1)) };
const membershipFields = { id: name, programName: name, excludedCategoryIds: z.array(categoryId) };

const categoryRule = z.strictObject({
  categoryId,
  windowDays: dayCount,
  startEvent: z.optional(startEvent),
  examples: z.array(name),
});

const membershipRule = z.union([
  z.strictObject({ ...membershipFields, windowDays: dayCount }),
  z.strictObject({ ...membershipFields, extraDays: dayCount }),
]);

const seasonalRule = z
  .strictObject({
    purchaseFrom: date,
    purchaseTo: date,
    lastDay: date,
    mode: z.enum(['extend', 'replace']),
    categoryIds: z.nullable(z.array(categoryId)),
    excludedCategoryIds: z.array(categoryId),
    membershipId: z.optional(name),
  })
  .check(
    z.refine(
      (rule) => rule.purchaseFrom <= rule.purchaseTo && rule.purchaseTo <= rule.lastDay,
      'Expected purchaseFrom <= purchaseTo <= lastDay',
    ),
  );

const policy = z.object({
  ...storeFields,
  sourceUrl: httpsUrl,
  verifiedOn: date,
  windowDays: z.nullable(dayCount),
  startEvent,
  dayCounting: z.enum(['afterStart', 'inclusiveOfStart']),
  deliveredOrder: z.nullable(z.strictObject({ windowDays: dayCount, startEvent })),
  categoryRules: z.array(categoryRule),
  membershipRules: z.array(membershipRule),
  seasonalRules: z.array(seasonalRule),
  hasUnverifiedSeasonalRule: z.boolean(),
  conditionIds: z.array(z.enum(CONDITION_IDS)),
  nonReturnableIds: z.array(z.enum(NON_RETURNABLE_IDS)),
});

export const catalogSchema: z.ZodMiniType<PolicyCatalog> = z.object({
  dataVersion: name,
  publishedOn: date,
  policies: z.array(policy),
  uncoveredStores: z.array(z.object({ ...storeFields, policyUrl: z.nullable(httpsUrl) })),
});
