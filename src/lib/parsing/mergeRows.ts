import { distance } from 'fastest-levenshtein';

import { findTrailingAmount } from './amounts';
import { getConfusionKey } from './confusions';
import { maskDigits } from './masking';

/** More rows than one photo can show legibly. Bounds the quadratic alignment. */
const MAX_OVERLAP_ROW_COUNT = 150;
const MAX_KEY_LENGTH = 64;

/** One priced row alone is not an overlap: it may be the same item bought again. */
const SCORES = { pricedMatch: 1.9, match: 2, mismatch: -1, minimum: 2 };

interface Row {
  text: string;
  key: string;
  cents: number | undefined;
}

function createRow(text: string): Row {
  // The earlier rows are masked already, so both sides are compared without their masked digits.
  const characters = maskDigits(text)
    .toUpperCase()
    .replace(/[^\p{L}\d]/gu, '');
  return {
    text,
    key: getConfusionKey(characters.slice(0, MAX_KEY_LENGTH)),
    cents: findTrailingAmount(text)?.cents,
  };
}

function scorePair(a: Row, b: Row): number {
  const isPriced = a.cents !== undefined && b.cents !== undefined;
  const editRatio = !isPriced ? 0.3 : a.cents === b.cents ? 0.35 : 0.1;
  const editLimit = editRatio * Math.max(a.key.length, b.key.length);
  if (Math.abs(a.key.length - b.key.length) > editLimit || distance(a.key, b.key) > editLimit)
    return SCORES.mismatch;
  if (a.key === '') return 0;
  return isPriced ? SCORES.pricedMatch : SCORES.match;
}

/** `scores[i][j]` rates the best alignment that ends with `i` earlier and `j` later rows. It may start anywhere. */
function scoreAlignments(earlier: Row[], later: Row[]): number[][] {
  const scores = [new Array<number>(later.length + 1).fill(0)];
  earlier.forEach((earlierRow, i) => {
    const [above, current] = [scores[i]!, [0]];
    later.forEach((laterRow, j) => {
      const skipScore = Math.max(above[j + 1]!, current[j]!) + SCORES.mismatch;
      current.push(Math.max(above[j]! + scorePair(earlierRow, laterRow), skipScore));
    });
    scores.push(current);
  });
  return scores;
}

/** The index pairs of the rows that both photos show, in order. An overlap reaches the end of either photo. */
function findOverlap(earlier: Row[], later: Row[]): [number, number][] {
  const scores = scoreAlignments(earlier, later);
  const ends = [
    ...later.map((_, j) => [earlier.length, j + 1] as const),
    ...earlier.map((_, i) => [i + 1, later.length] as const),
  ];
  const getScore = (i: number, j: number) => scores[i]![j]!;
  let [i, j] = ends.sort((a, b) => getScore(...b) - getScore(...a))[0] ?? [0, 0];
  const pairs: [number, number][] = [];
  const score = getScore(i, j);
  while (i > 0 && j > 0) {
    const pairScore = scorePair(earlier[i - 1]!, later[j - 1]!);
    if (getScore(i, j) === getScore(i - 1, j - 1) + pairScore) {
      if (pairScore > 0) pairs.unshift([i - 1, j - 1]);
      [i, j] = [i - 1, j - 1];
    } else if (getScore(i - 1, j) >= getScore(i, j - 1)) i--;
    else j--;
  }
  // Rows at the edge of a photo are often cut, so two matches are enough with a mismatch on each side.
  return score >= (pairs.length > 1 ? SCORES.minimum + SCORES.mismatch : SCORES.minimum) ? pairs : [];
}

/** Two readings of the same stretch of paper: the earlier one, plus what only the later one shows. */
function mergeStretch(earlier: Row[], later: Row[]): Row[] {
  const countPrices = (rows: Row[]) => rows.filter((row) => row.cents !== undefined).length;
  return countPrices(later) > countPrices(earlier) ? later : earlier;
}

/**
 * Joins the rows of a further photo to those read so far. The rows that both show are kept once, despite OCR errors
 * and masking. Photos that share no rows are put one after the other.
 */
export function mergeRows(earlierRows: string[], laterRows: string[]): string[] {
  const headCount = Math.max(0, earlierRows.length - MAX_OVERLAP_ROW_COUNT);
  const earlier = earlierRows.slice(headCount).map(createRow);
  const later = laterRows.slice(0, MAX_OVERLAP_ROW_COUNT).map(createRow);
  const pairs = findOverlap(earlier, later);
  if (pairs.length === 0) return [...earlierRows, ...laterRows];

  const merged: Row[] = [];
  let [i, j] = [0, 0];
  for (const [earlierIndex, laterIndex] of pairs) {
    const [earlierStretch, laterStretch] = [earlier.slice(i, earlierIndex), later.slice(j, laterIndex)];
    // The further photo may show the part above the first one.
    const isAbove = merged.length === 0 && laterStretch.length > earlierStretch.length;
    merged.push(
      ...(isAbove ? [...laterStretch, ...earlierStretch] : mergeStretch(earlierStretch, laterStretch)),
    );
    merged.push(...mergeStretch([earlier[earlierIndex]!], [later[laterIndex]!]));
    [i, j] = [earlierIndex + 1, laterIndex + 1];
  }
  const rest = [...earlierRows.slice(headCount + i), ...laterRows.slice(j)];
  return [...earlierRows.slice(0, headCount), ...merged.map((row) => row.text), ...rest];
}
