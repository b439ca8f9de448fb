import { getStoreKey } from '@/lib/policies/matchStore';
import type { DraftItem, ReceiptDraft } from '@/lib/receipts/types';

import {
  findRememberedMembership,
  findRememberedWindow,
  usesRememberedWindow,
  type StoreEnvironment,
} from './rememberedSettings';

type PolicyChoices = Pick<DraftItem, 'categoryChoice' | 'printedReturn'>;

/** Both choices were made against the previous policy's windows. "Not returnable" holds at any store. */
function resetPolicyChoices<T extends PolicyChoices>(subject: T): T {
  return {
    ...subject,
    categoryChoice: subject.categoryChoice === 'notReturnable' ? 'notReturnable' : 'suggested',
    printedReturn: subject.printedReturn && { ...subject.printedReturn, selection: 'earliest' },
  };
}

/** Moves the draft to `store`. A deadline that the user entered for this receipt is kept. */
export function applyStore(
  draft: ReceiptDraft,
  { merchant, policyId }: { merchant: string; policyId: string | null },
  environment: StoreEnvironment,
): ReceiptDraft {
  const renamed = { ...draft, merchant, policyId };
  if (getStoreKey(environment.catalog, renamed) === getStoreKey(environment.catalog, draft)) return renamed;

  const moved =
    policyId === draft.policyId
      ? renamed
      : { ...resetPolicyChoices(renamed), items: draft.items.map(resetPolicyChoices) };
  const enteredDeadline = usesRememberedWindow(draft, environment) ? null : draft.manualDeadline;
  return {
    ...moved,
    membershipId: findRememberedMembership(moved, environment),
    manualDeadline: enteredDeadline ?? findRememberedWindow(moved, environment),
  };
}
