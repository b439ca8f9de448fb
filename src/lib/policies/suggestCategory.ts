import type { ItemCategory } from '@/lib/deadlines/types';

import { classifyItem, isGiftCard, isMarkedFinalSale, type ItemDescription } from './classifyItem';
import type { CategoryId, CategoryRule, ReturnPolicy } from './types';

/** Most specific first. Among the remaining categories, `electronics` included, the shortest window takes precedence. */
const SPECIFIC_CATEGORY_IDS: CategoryId[] = [
  'preOwnedOrOpenBox',
  'phones',
  'appleProducts',
  'computers',
  'wearables',
];

function getRank({ categoryId }: CategoryRule): number {
  const index = SPECIFIC_CATEGORY_IDS.indexOf(categoryId);
  return index >= 0 ? index : SPECIFIC_CATEGORY_IDS.length;
}

/** Whether the rule gives more days than the store's standard window. */
export function isLongerThanStandard(policy: ReturnPolicy, rule: CategoryRule): boolean {
  return rule.windowDays > (policy.windowDays ?? Infinity);
}

/** A longer window is never suggested, because a wrong guess would make the deadline too late. */
export function suggestCategory(policy: ReturnPolicy, item: ItemDescription): ItemCategory {
  if (policy.nonReturnableIds.includes('giftCards') && isGiftCard(item)) return 'notReturnable';
  if (policy.nonReturnableIds.includes('finalSale') && isMarkedFinalSale(item)) return 'notReturnable';
  if (policy.categoryRules.length === 0) return 'standard';

  const categoryIds = classifyItem(item, policy.id);
  const [rule] = policy.categoryRules
    .filter((candidate) => categoryIds.has(candidate.categoryId) && !isLongerThanStandard(policy, candidate))
    .sort((first, second) => getRank(first) - getRank(second) || first.windowDays - second.windowDays);
  return rule?.categoryId ?? 'standard';
}
