import { bundledCatalog } from '@/lib/policies/catalog';
import { findPolicy } from '@/lib/policies/matchStore';
import type { PolicyCatalog, ReturnPolicy } from '@/lib/policies/types';

/** "Store A": 30 days counted after the purchase, with no exceptions. It exists only in tests. */
export function buildPolicy(overrides: Partial<ReturnPolicy> = {}): ReturnPolicy {
  const storeName = overrides.storeName ?? 'Store A';
  return {
    id: 'store-a',
    storeName,
    aliases: [storeName],
    sourceUrl: 'https://store-a.example/returns',
    verifiedOn: '2025-02-01',
    windowDays: 30,
    startEvent: 'purchase',
    dayCounting: 'afterStart',
    deliveredOrder: null,
    categoryRules: [],
    membershipRules: [],
    seasonalRules: [],
    hasUnverifiedSeasonalRule: false,
    conditionIds: [],
    nonReturnableIds: [],
    ...overrides,
  };
}

/** The bundled catalog with `policies` added. */
export function buildCatalog(policies: ReturnPolicy[] = [buildPolicy()]): PolicyCatalog {
  return { ...bundledCatalog, policies: [...policies, ...bundledCatalog.policies] };
}

export function getBundledPolicy(policyId: string): ReturnPolicy {
  const policy = findPolicy(bundledCatalog, policyId);
  if (!policy) throw new Error(`No bundled policy has policyId=${policyId}`);
  return policy;
}
