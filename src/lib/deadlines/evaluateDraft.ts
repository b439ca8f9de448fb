import { findPolicy } from '@/lib/policies/matchStore';
import type { PolicyCatalog, ReturnPolicy } from '@/lib/policies/types';
import type { DraftItem, PolicySnapshot, ReceiptDraft } from '@/lib/receipts/types';

import { countDaysBetween, toUtcDate, type CalendarDate } from './calendarDate';
import { computeDeadline } from './computeDeadline';
import type { Caution, DeadlineResult } from './types';

const MAX_POLICY_AGE_DAYS = 180;
const OCTOBER_INDEX = 9;

/** The inherited result is that of a receipt without items; `resolveReceiptState` combines the items' results. */
export type EvaluatedDraft = DeadlineResult & {
  items: (DraftItem & DeadlineResult)[];
  policySnapshot: PolicySnapshot | null;
};

function listCautions(policy: ReturnPolicy, purchaseDate: CalendarDate | null): Caution[] {
  if (purchaseDate === null) return [];
  const cautions: Caution[] = [];
  if (policy.hasUnverifiedSeasonalRule && toUtcDate(purchaseDate).getMonth() >= OCTOBER_INDEX) {
    cautions.push('unverifiedSeasonalRule');
  }
  if (countDaysBetween(policy.verifiedOn, purchaseDate) > MAX_POLICY_AGE_DAYS)
    cautions.push('outdatedPolicy');
  return cautions;
}

/** A `policyId` that is not in `catalog` is treated as no policy. */
export function evaluateDraft(catalog: PolicyCatalog, draft: ReceiptDraft): EvaluatedDraft {
  const policy = findPolicy(catalog, draft.policyId);
  return {
    ...computeDeadline(policy, draft, null),
    items: draft.items.map((item) => ({ ...item, ...computeDeadline(policy, draft, item) })),
    policySnapshot: policy && {
      storeName: policy.storeName,
      sourceUrl: policy.sourceUrl,
      verifiedOn: policy.verifiedOn,
      dataVersion: catalog.dataVersion,
      cautions: listCautions(policy, draft.purchaseDate),
    },
  };
}
