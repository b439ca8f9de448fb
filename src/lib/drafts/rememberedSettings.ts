import { resolveTermDate } from '@/lib/deadlines/computeDeadline';
import type { ReturnTerm } from '@/lib/deadlines/types';
import { findPolicy, getStoreKey } from '@/lib/policies/matchStore';
import type { PolicyCatalog } from '@/lib/policies/types';
import type { ReceiptDraft, StorePreference } from '@/lib/receipts/types';

export interface StoreEnvironment {
  catalog: PolicyCatalog;
  preferences: StorePreference[];
}

function findPreference(draft: ReceiptDraft, { catalog, preferences }: StoreEnvironment) {
  const key = getStoreKey(catalog, draft);
  return preferences.find(({ storeKey }) => storeKey === key);
}

export function findRememberedMembership(draft: ReceiptDraft, environment: StoreEnvironment): string | null {
  const membershipId = findPreference(draft, environment)?.membershipId;
  const rules = findPolicy(environment.catalog, draft.policyId)?.membershipRules;
  return rules?.find(({ id }) => id === membershipId)?.id ?? null;
}

function mayPrintEarlierDate(draft: ReceiptDraft, term: ReturnTerm): boolean {
  const lastDay = resolveTermDate(term, draft.purchaseDate, null);
  return [draft, ...draft.items].some(({ printedReturn }) => {
    if (printedReturn === null) return false;
    const printedDay = resolveTermDate(printedReturn.term, draft.purchaseDate, null);
    return lastDay === null || printedDay === null || printedDay < lastDay;
  });
}

/**
 * The user's own window for a store without a policy. A manual deadline overrides printed dates, so the window is
 * left out when this receipt prints an earlier one.
 */
export function findRememberedWindow(draft: ReceiptDraft, environment: StoreEnvironment): ReturnTerm | null {
  const dayCount = findPreference(draft, environment)?.windowDays ?? null;
  if (dayCount === null || findPolicy(environment.catalog, draft.policyId)) return null;
  const term: ReturnTerm = { kind: 'days', dayCount };
  return mayPrintEarlierDate(draft, term) ? null : term;
}

/** Whether the draft's manual deadline is the remembered window, as opposed to one entered for this receipt. */
export function usesRememberedWindow(draft: ReceiptDraft, environment: StoreEnvironment): boolean {
  const remembered = findRememberedWindow(draft, environment);
  const manual = draft.manualDeadline;
  return remembered?.kind === 'days' && manual?.kind === 'days' && manual.dayCount === remembered.dayCount;
}
