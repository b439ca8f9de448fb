import type { CategoryId, DayCounting, StartEvent } from '@/lib/policies/types';

import type { CalendarDate } from './calendarDate';

export type MissingValue = 'policy' | 'purchaseDate' | 'deliveryDate';

export type Deadline =
  | { kind: 'date'; date: CalendarDate }
  | { kind: 'unlimited' }
  | { kind: 'notReturnable' }
  | { kind: 'unknown'; missingValue: MissingValue };

/** A last day, or a number of days from the purchase. */
export type ReturnTerm = { kind: 'date'; date: CalendarDate } | { kind: 'days'; dayCount: number };

export interface PrintedReturn {
  term: ReturnTerm;
  /** The masked receipt row that states the term. */
  quote: string;
  /** `earliest` until the user chooses: the printed term applies only if it ends before the policy does. */
  selection: 'earliest' | 'printed' | 'policy';
}

/** The window that an item is counted under. */
export type ItemCategory = CategoryId | 'standard' | 'notReturnable';

/** `suggested` follows the item's name and the store until the user picks a category. */
export type CategoryChoice = ItemCategory | 'suggested';

/** One line of "How we got this", stored as a message key with parameters so that it renders in any language. */
export type ReasoningStep =
  | { key: 'manual' }
  | { key: 'manualDate'; date: CalendarDate }
  | { key: 'window'; category: CategoryId | 'standard' | 'deliveredOrder'; windowDays: number | null }
  | { key: 'membershipWindow'; programName: string; windowDays: number }
  | { key: 'membershipExtraDays'; programName: string; extraDays: number }
  | { key: 'membershipExcluded'; programName: string }
  | { key: 'startEvent'; startEvent: StartEvent }
  | { key: 'deliveryNotCounted' }
  | {
      key: 'calculation';
      startDate: CalendarDate;
      windowDays: number;
      dayCounting: DayCounting;
      date: CalendarDate;
    }
  | { key: 'seasonal'; mode: 'extend' | 'replace'; date: CalendarDate }
  | { key: 'printed'; quote: string; date: CalendarDate }
  | { key: 'notReturnable' };

export interface DeadlineResult {
  /** The category that was applied, with `suggested` resolved. */
  category: ItemCategory;
  deadline: Deadline;
  reasoning: ReasoningStep[];
}

export type Caution = 'unverifiedSeasonalRule' | 'outdatedPolicy';

export type DisplayStatus = 'open' | 'dueSoon' | 'lastDay' | 'expired' | 'unknown' | 'returned' | 'kept';
