import type { Receipt } from '@/lib/receipts/types';

import { isSameDeadline } from './compareDeadlines';
import type { Deadline, DeadlineResult } from './types';

/** The result that gives `receipt` its current `deadline`: an item's, preferably an open one, or the receipt's own. */
export function findDecidingResult(receipt: Receipt, deadline: Deadline): DeadlineResult {
  const items = receipt.items.filter((item) => isSameDeadline(item.deadline, deadline));
  return items.find(({ status }) => status === 'open') ?? items[0] ?? receipt;
}
