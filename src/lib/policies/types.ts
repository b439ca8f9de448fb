import type { CalendarDate } from '@/lib/deadlines/calendarDate';

import type { CATEGORY_IDS, CONDITION_IDS, NON_RETURNABLE_IDS } from './policyIds';

export type CategoryId = (typeof CATEGORY_IDS)[number];
export type ConditionId = (typeof CONDITION_IDS)[number];
export type NonReturnableId = (typeof NON_RETURNABLE_IDS)[number];
export type StartEvent = 'purchase' | 'delivery';
export type DayCounting = 'afterStart' | 'inclusiveOfStart';

export interface CategoryRule {
  categoryId: CategoryId;
  windowDays: number;
  startEvent?: StartEvent;
  examples: string[];
}

export type MembershipRule = { id: string; programName: string; excludedCategoryIds: CategoryId[] } & (
  { windowDays: number } | { extraDays: number }
);

export interface SeasonalRule {
  purchaseFrom: CalendarDate;
  purchaseTo: CalendarDate;
  lastDay: CalendarDate;
  mode: 'extend' | 'replace';
  /** Null means every category. */
  categoryIds: CategoryId[] | null;
  excludedCategoryIds: CategoryId[];
  membershipId?: string;
}

export interface Store {
  id: string;
  storeName: string;
  aliases: string[];
}

export interface ReturnPolicy extends Store {
  sourceUrl: string;
  verifiedOn: CalendarDate;
  /** Null means no time limit. */
  windowDays: number | null;
  startEvent: StartEvent;
  dayCounting: DayCounting;
  deliveredOrder: { windowDays: number; startEvent: StartEvent } | null;
  categoryRules: CategoryRule[];
  membershipRules: MembershipRule[];
  seasonalRules: SeasonalRule[];
  hasUnverifiedSeasonalRule: boolean;
  conditionIds: ConditionId[];
  nonReturnableIds: NonReturnableId[];
}

/** A store that is recognized by name, but whose policy could not be verified. */
export interface UncoveredStore extends Store {
  policyUrl: string | null;
}

export interface PolicyCatalog {
  dataVersion: string;
  publishedOn: CalendarDate;
  policies: ReturnPolicy[];
  uncoveredStores: UncoveredStore[];
}
