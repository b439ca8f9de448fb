import { distance } from 'fastest-levenshtein';

import { maskDigits } from './masking';

/** Rows at the edge of a photo are often cut or blurred, and match nothing in the other photo. */
const MAX_EDGE_ROW_COUNT = 3;
const MAX_KEY_LENGTH = 64;
const MAX_EDIT_RATIO = 0.25;

interface RowKey {
  text: string;
  amounts: string;
}

function createKey(row: string): RowKey {
  const text = maskDigits(row).toUpperCase().replace(/O/g, '0').replace(/[IL]/g, '1');
  return {
    text: text.replace(/[^A-Z\d]/g, '').slice(0, MAX_KEY_LENGTH),
    amounts: (text.match(/\d[.,]\d\d(?!\d)/g) ?? []).join().replace(/\D/g, ''),
  };
}

function isSameRow(a: RowKey | undefined, b: RowKey | undefined): boolean {
  if (!a || !b) return false;
  if (a.amounts && b.amounts && a.amounts !== b.amounts) return false;
  return distance(a.text, b.text) <= MAX_EDIT_RATIO * Math.max(a.text.length, b.text.length);
}

export function mergeRows(earlierRows: string[], laterRows: string[]): string[] {
  const earlier = earlierRows.map(createKey);
  const later = laterRows.map(createKey);
  for (let start = Math.max(0, earlier.length - later.length); start < earlier.length - 1; start++) {
    for (let skipCount = 0; skipCount <= MAX_EDGE_ROW_COUNT; skipCount++) {
      if (earlier.slice(start).every((key, index) => isSameRow(key, later[skipCount + index]))) {
        return [...earlierRows, ...laterRows.slice(skipCount + earlier.length - start)];
      }
    }
  }
  return [...earlierRows, ...laterRows];
}
