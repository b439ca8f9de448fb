import type { ReturnPolicy } from '@/lib/policies/types';

import type { CalendarDate } from './calendarDate';
import { isSameDeadline } from './compareDeadlines';
import {
  computeDeadline,
  listDeadlineSubjects,
  resolveTermDate,
  type ItemInput,
  type ReceiptInput,
} from './computeDeadline';
import type { Deadline, PrintedReturn } from './types';

export interface PrintedReturnOffer {
  date: CalendarDate;
  quote: string;
  isApplied: boolean;
}

/**
 * The term printed under `item`, or the receipt-wide term when `item` is null. Null when the user has nothing to
 * choose: there is no term, it cannot be dated, or it would change no deadline.
 */
export function describePrintedReturn(
  policy: ReturnPolicy | null,
  draft: ReceiptInput,
  item: ItemInput | null,
): PrintedReturnOffer | null {
  const printed = (item ?? draft).printedReturn;
  const date = printed && resolveTermDate(printed.term, draft.purchaseDate, policy);
  if (!printed || !date) return null;

  const computeWithSelection = (
    subject: ItemInput | null,
    selection: PrintedReturn['selection'],
  ): Deadline => {
    const printedReturn = { ...printed, selection };
    const result = item
      ? computeDeadline(policy, draft, { ...item, printedReturn })
      : computeDeadline(policy, { ...draft, printedReturn }, subject);
    return result.deadline;
  };
  const changesDeadline = (selection: PrintedReturn['selection']) =>
    (item ? [item] : listDeadlineSubjects(draft)).some(
      (subject) =>
        !isSameDeadline(computeWithSelection(subject, selection), computeWithSelection(subject, 'policy')),
    );

  return changesDeadline('printed')
    ? { date, quote: printed.quote, isApplied: changesDeadline(printed.selection) }
    : null;
}
