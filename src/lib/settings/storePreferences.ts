import { findPolicy, getStoreKey } from '@/lib/policies/matchStore';
import type { PolicyCatalog } from '@/lib/policies/types';
import type { AppContext } from '@/lib/receipts/appContext';
import type { Receipt, StorePreference } from '@/lib/receipts/types';
import type { SqlDatabase } from '@/lib/services/types';
import {
  deleteStorePreference,
  selectStorePreferences,
  upsertStorePreference,
} from '@/lib/storage/storePreferenceRows';

/** Ordered by store name. */
export function listStorePreferences({ database }: AppContext): Promise<StorePreference[]> {
  return database.read(selectStorePreferences);
}

export function removeStorePreference({ database }: AppContext, storeKey: string): Promise<void> {
  return database.write((sql) => deleteStorePreference(sql, storeKey));
}

/** A covered store remembers a membership, and any other store remembers "N days from purchase". */
function derivePreference(catalog: PolicyCatalog, receipt: Receipt): StorePreference {
  const policy = findPolicy(catalog, receipt.policyId);
  const { manualDeadline } = receipt;
  return {
    storeKey: getStoreKey(catalog, receipt),
    storeName: policy?.storeName ?? receipt.merchant,
    membershipId: policy ? receipt.membershipId : null,
    windowDays: !policy && manualDeadline?.kind === 'days' ? manualDeadline.dayCount : null,
  };
}

/** `previous` is the receipt before an edit. An edit that leaves the value alone keeps a newer preference. */
export async function rememberStorePreference(
  sql: SqlDatabase,
  catalog: PolicyCatalog,
  receipt: Receipt,
  previous: Receipt | null,
): Promise<void> {
  const preference = derivePreference(catalog, receipt);
  const earlier = previous && derivePreference(catalog, previous);
  const isUnchanged =
    earlier?.storeKey === preference.storeKey &&
    earlier.membershipId === preference.membershipId &&
    earlier.windowDays === preference.windowDays;
  if (isUnchanged) return;

  if (preference.membershipId !== null || preference.windowDays !== null) {
    await upsertStorePreference(sql, preference);
  } else if (receipt.policyId !== null) {
    // A lapsed membership would make later deadlines too late. A one-off date, by contrast, keeps the window.
    await deleteStorePreference(sql, preference.storeKey);
  }
}
