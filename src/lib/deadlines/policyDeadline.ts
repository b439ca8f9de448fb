import type { CategoryId, DayCounting, ReturnPolicy, SeasonalRule, StartEvent } from '@/lib/policies/types';
import type { ReceiptDraft } from '@/lib/receipts/types';

import { addCalendarDays, type CalendarDate } from './calendarDate';
import { endsBefore } from './compareDeadlines';
import type { Deadline, DeadlineResult, ReasoningStep } from './types';

export type Purchase = Pick<
  ReceiptDraft,
  'purchaseDate' | 'isDeliveredLater' | 'deliveryDate' | 'membershipId'
>;
export type ReasonedDeadline = Omit<DeadlineResult, 'category'>;
type WindowCategory = CategoryId | 'standard';
type CalculationStep = Extract<ReasoningStep, { key: 'calculation' }>;

interface ReturnWindow {
  windowDays: number | null;
  startEvent: StartEvent;
  steps: ReasoningStep[];
}

export function countWindow(
  startDate: CalendarDate,
  windowDays: number,
  dayCounting: DayCounting,
): CalculationStep {
  const date = addCalendarDays(startDate, dayCounting === 'inclusiveOfStart' ? windowDays - 1 : windowDays);
  return { key: 'calculation', startDate, windowDays, dayCounting, date };
}

function includesCategory(categoryIds: WindowCategory[], category: WindowCategory): boolean {
  return categoryIds.includes(category);
}

function selectWindow(policy: ReturnPolicy, purchase: Purchase, category: WindowCategory): ReturnWindow {
  const deliveredOrder = purchase.isDeliveredLater ? policy.deliveredOrder : null;
  const standard = deliveredOrder ?? policy;
  const rule = policy.categoryRules.find(({ categoryId }) => categoryId === category);
  const { windowDays } = rule ?? standard;
  const source = rule?.categoryId ?? (deliveredOrder ? 'deliveredOrder' : 'standard');
  return {
    windowDays,
    startEvent: rule?.startEvent ?? standard.startEvent,
    steps: [{ key: 'window', category: source, windowDays }],
  };
}

function applyMembership(
  window: ReturnWindow,
  policy: ReturnPolicy,
  purchase: Purchase,
  category: WindowCategory,
): ReturnWindow {
  const rule = policy.membershipRules.find(({ id }) => id === purchase.membershipId);
  if (!rule || window.windowDays === null) return window;

  const { programName } = rule;
  const addStep = (step: ReasoningStep, windowDays: number) => ({
    ...window,
    windowDays,
    steps: [...window.steps, step],
  });
  if (includesCategory(rule.excludedCategoryIds, category)) {
    return addStep({ key: 'membershipExcluded', programName }, window.windowDays);
  }
  return 'windowDays' in rule
    ? addStep({ key: 'membershipWindow', programName, windowDays: rule.windowDays }, rule.windowDays)
    : addStep(
        { key: 'membershipExtraDays', programName, extraDays: rule.extraDays },
        window.windowDays + rule.extraDays,
      );
}

function countFromStart(
  window: ReturnWindow,
  purchase: Purchase,
  dayCounting: DayCounting,
): ReasonedDeadline {
  const { windowDays, startEvent } = window;
  const reasoning = [...window.steps];
  if (windowDays !== null) {
    reasoning.push({ key: 'startEvent', startEvent });
    if (purchase.isDeliveredLater && startEvent === 'purchase') reasoning.push({ key: 'deliveryNotCounted' });
  }

  // Seasonal rules depend on the purchase date, so even a window that counts from delivery needs it.
  if (purchase.purchaseDate === null)
    return { deadline: { kind: 'unknown', missingValue: 'purchaseDate' }, reasoning };
  if (windowDays === null) return { deadline: { kind: 'unlimited' }, reasoning };

  const startDate = startEvent === 'delivery' ? purchase.deliveryDate : purchase.purchaseDate;
  if (startDate === null) return { deadline: { kind: 'unknown', missingValue: 'deliveryDate' }, reasoning };

  const calculation = countWindow(startDate, windowDays, dayCounting);
  return { deadline: { kind: 'date', date: calculation.date }, reasoning: [...reasoning, calculation] };
}

function matchesSeason(
  rule: SeasonalRule,
  { purchaseDate, membershipId }: Purchase,
  category: WindowCategory,
): boolean {
  return (
    purchaseDate !== null &&
    purchaseDate >= rule.purchaseFrom &&
    purchaseDate <= rule.purchaseTo &&
    (rule.categoryIds === null || includesCategory(rule.categoryIds, category)) &&
    !includesCategory(rule.excludedCategoryIds, category) &&
    (rule.membershipId === undefined || rule.membershipId === membershipId)
  );
}

function applySeason(counted: ReasonedDeadline, { mode, lastDay }: SeasonalRule): ReasonedDeadline {
  const deadline: Deadline = { kind: 'date', date: lastDay };
  if (mode === 'extend' && !endsBefore(counted.deadline, deadline)) return counted;
  return { deadline, reasoning: [...counted.reasoning, { key: 'seasonal', mode, date: lastDay }] };
}

/** The deadline that the store's published policy gives, before manual and printed dates. */
export function computePolicyDeadline(
  policy: ReturnPolicy,
  purchase: Purchase,
  category: WindowCategory,
): ReasonedDeadline {
  const window = applyMembership(selectWindow(policy, purchase, category), policy, purchase, category);
  const counted = countFromStart(window, purchase, policy.dayCounting);
  if (counted.deadline.kind === 'unknown') return counted;

  const [first = counted, ...others] = policy.seasonalRules
    .filter((rule) => matchesSeason(rule, purchase, category))
    .map((rule) => applySeason(counted, rule));
  return others.reduce(
    (earliest, result) => (endsBefore(result.deadline, earliest.deadline) ? result : earliest),
    first,
  );
}
