import type { CalendarDate } from './calendarDate';
import type { Deadline } from './types';

export function getDeadlineDate(deadline: Deadline): CalendarDate | null {
  return deadline.kind === 'date' ? deadline.date : null;
}

/** A date ends before a later date and before "No time limit". Nothing else is ordered. */
export function endsBefore(first: Deadline, second: Deadline): boolean {
  return (
    first.kind === 'date' &&
    (second.kind === 'unlimited' || (second.kind === 'date' && first.date < second.date))
  );
}

export function isSameDeadline(first: Deadline, second: Deadline): boolean {
  return first.kind === second.kind && getDeadlineDate(first) === getDeadlineDate(second);
}
