import type { ReturnPolicy } from '@/lib/policies/types';

import { endsBefore } from './compareDeadlines';
import {
  computeDeadline,
  listDeadlineSubjects,
  type DeadlineInput,
  type ItemInput,
  type ReceiptInput,
} from './computeDeadline';
import type { Deadline, DeadlineResult, ItemCategory, ReasoningStep } from './types';

export interface WindowOption {
  category: ItemCategory;
  /** Includes the membership. Null for "No time limit" and "Not returnable". */
  windowDays: number | null;
  deadline: Deadline;
}

/** The effective number of days in `reasoning`; null for no time limit, a manual date, or no window at all. */
export function getWindowDays(reasoning: ReasoningStep[]): number | null {
  return reasoning.reduce<number | null>((windowDays, step) => {
    if (step.key === 'membershipExtraDays') return (windowDays ?? 0) + step.extraDays;
    return 'windowDays' in step ? step.windowDays : windowDays;
  }, null);
}

function convertToOption({ category, deadline, reasoning }: DeadlineResult): WindowOption {
  return { category, windowDays: getWindowDays(reasoning), deadline };
}

/** Every category that the user can choose, with the deadline that it would give without a manual deadline. */
export function listWindowOptions(
  policy: ReturnPolicy | null,
  draft: DeadlineInput,
  item: ItemInput | null,
): WindowOption[] {
  const ruleCategories = policy?.categoryRules.map(({ categoryId }) => categoryId) ?? [];
  const categories: ItemCategory[] = ['standard', ...ruleCategories, 'notReturnable'];
  return categories.map((categoryChoice) =>
    convertToOption(
      computeDeadline(
        policy,
        { ...draft, categoryChoice, manualDeadline: null },
        item && { ...item, categoryChoice },
      ),
    ),
  );
}

function isShorter(option: WindowOption, applied: WindowOption): boolean {
  if (option.category === 'notReturnable' || applied.category === 'notReturnable') return false;
  const isDateMissing = option.deadline.kind === 'unknown' || applied.deadline.kind === 'unknown';
  return isDateMissing
    ? (option.windowDays ?? Infinity) < (applied.windowDays ?? Infinity)
    : endsBefore(option.deadline, applied.deadline);
}

/** The windows that end before one now applied, fewest days first. Empty under a manual deadline. */
export function listShorterWindows(policy: ReturnPolicy | null, draft: ReceiptInput): WindowOption[] {
  if (draft.manualDeadline) return [];
  const appliedOptions = listDeadlineSubjects(draft).map((item) =>
    convertToOption(computeDeadline(policy, draft, item)),
  );
  return listWindowOptions(policy, draft, null)
    .filter((option) => appliedOptions.some((applied) => isShorter(option, applied)))
    .sort((first, second) => (first.windowDays ?? Infinity) - (second.windowDays ?? Infinity));
}

/** The items that `option` would give an earlier deadline. Assigning it to any other item would be a later one. */
export function listItemsShortenedBy<Item extends ItemInput>(
  policy: ReturnPolicy | null,
  draft: DeadlineInput & { items: Item[] },
  option: WindowOption,
): Item[] {
  return draft.items.filter((item) =>
    isShorter(option, convertToOption(computeDeadline(policy, draft, item))),
  );
}

export function isDeliveryDateUsed(policy: ReturnPolicy | null, draft: ReceiptInput): boolean {
  const isCountedFromDelivery = (item: ItemInput | null) =>
    computeDeadline(policy, draft, item).reasoning.some(
      (step) => step.key === 'startEvent' && step.startEvent === 'delivery',
    );
  return policy?.startEvent === 'delivery' || listDeadlineSubjects(draft).some(isCountedFromDelivery);
}
