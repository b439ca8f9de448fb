import type { ItemDescription } from '@/lib/policies/classifyItem';
import { isLongerThanStandard, suggestCategory } from '@/lib/policies/suggestCategory';
import type { ReturnPolicy } from '@/lib/policies/types';
import type { DraftItem, ReceiptDraft } from '@/lib/receipts/types';

import type { CalendarDate } from './calendarDate';
import { endsBefore } from './compareDeadlines';
import { computePolicyDeadline, countWindow, type Purchase, type ReasonedDeadline } from './policyDeadline';
import type { Deadline, DeadlineResult, ItemCategory, PrintedReturn, ReturnTerm } from './types';

export type DeadlineInput = Purchase &
  Pick<ReceiptDraft, 'manualDeadline' | 'categoryChoice' | 'printedReturn'>;
export type ItemInput = ItemDescription & Pick<DraftItem, 'categoryChoice' | 'printedReturn'>;
export type ReceiptInput = DeadlineInput & { items: ItemInput[] };

/** What gets a deadline of its own: each item, or the whole receipt (null) when it has no items. */
export function listDeadlineSubjects({ items }: ReceiptInput): (ItemInput | null)[] {
  return items.length > 0 ? items : [null];
}

/** The last day of a printed term, or null if it counts from a missing purchase date. */
export function resolveTermDate(
  term: ReturnTerm,
  purchaseDate: CalendarDate | null,
  policy: ReturnPolicy | null,
): CalendarDate | null {
  if (term.kind === 'date') return term.date;
  return purchaseDate && countWindow(purchaseDate, term.dayCount, policy?.dayCounting ?? 'afterStart').date;
}

function resolveCategory(
  policy: ReturnPolicy | null,
  draft: DeadlineInput,
  item: ItemInput | null,
): ItemCategory {
  const { categoryChoice } = item ?? draft;
  if (categoryChoice === 'suggested') return policy && item ? suggestCategory(policy, item) : 'standard';
  if (categoryChoice === 'notReturnable') return categoryChoice;
  // A stored choice can name a rule that a later data version has dropped.
  return policy?.categoryRules.some(({ categoryId }) => categoryId === categoryChoice)
    ? categoryChoice
    : 'standard';
}

function computeManualDeadline(term: ReturnTerm, purchaseDate: CalendarDate | null): ReasonedDeadline {
  if (term.kind === 'date') {
    const { date } = term;
    return { deadline: { kind: 'date', date }, reasoning: [{ key: 'manual' }, { key: 'manualDate', date }] };
  }
  if (purchaseDate === null) {
    return { deadline: { kind: 'unknown', missingValue: 'purchaseDate' }, reasoning: [{ key: 'manual' }] };
  }
  const calculation = countWindow(purchaseDate, term.dayCount, 'afterStart');
  return { deadline: { kind: 'date', date: calculation.date }, reasoning: [{ key: 'manual' }, calculation] };
}

/** A rule as long as the standard window counts too: it exists to keep the category out of longer offers. */
function hasRestrictedWindow(policy: ReturnPolicy | null, category: ItemCategory): boolean {
  return (
    policy?.categoryRules.some(
      (rule) => rule.categoryId === category && !isLongerThanStandard(policy, rule),
    ) ?? false
  );
}

/** The last return day of `item`, or of a receipt without items when `item` is null, with each step that led to it. */
export function computeDeadline(
  policy: ReturnPolicy | null,
  draft: DeadlineInput,
  item: ItemInput | null,
): DeadlineResult {
  const category = resolveCategory(policy, draft, item);
  if (draft.manualDeadline)
    return { category, ...computeManualDeadline(draft.manualDeadline, draft.purchaseDate) };
  if (category === 'notReturnable') {
    return { category, deadline: { kind: 'notReturnable' }, reasoning: [{ key: 'notReturnable' }] };
  }

  const policyResult: ReasonedDeadline = policy
    ? computePolicyDeadline(policy, draft, category)
    : { deadline: { kind: 'unknown', missingValue: 'policy' }, reasoning: [] };

  function applyPrintedReturn(
    current: ReasonedDeadline,
    printed: PrintedReturn | null,
    canLengthen: boolean,
  ) {
    const date = printed && resolveTermDate(printed.term, draft.purchaseDate, policy);
    if (!printed || !date || printed.selection === 'policy') return current;

    const deadline: Deadline = { kind: 'date', date };
    const isApplied =
      endsBefore(deadline, current.deadline) || (printed.selection === 'printed' && canLengthen);
    const step = { key: 'printed', quote: printed.quote, date } as const;
    return isApplied ? { deadline, reasoning: [...policyResult.reasoning, step] } : current;
  }

  const receiptResult = applyPrintedReturn(
    policyResult,
    draft.printedReturn,
    !hasRestrictedWindow(policy, category),
  );
  return { category, ...applyPrintedReturn(receiptResult, item?.printedReturn ?? null, true) };
}
