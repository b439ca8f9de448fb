import type { TextBox } from './textBoxes';

/** Two boxes side by side, which may be cells of one row. `first` and `second` index the sorted boxes. */
export interface BoxPair {
  first: number;
  second: number;
  /** From center to center, in text heights. */
  dx: number;
  dy: number;
}

/** Boxes are compared with this many neighbors only, which keeps the cost linear. */
export const NEIGHBOR_COUNT = 12;

/** A box that is steeper than this is a stamp or text on the back of the paper. */
const MAX_SLOPE = 0.5;

const MAX_CORRECTION = 0.12;
const CORRECTIONS = Array.from({ length: 21 }, (_, index) => (index / 10 - 1) * MAX_CORRECTION);
/** A pair that is offset by this many text heights no longer counts as aligned. */
const ALIGNMENT_TOLERANCE = 0.45;
/** In aligned pairs: the cost per box of a correction of 1, and the cost of changing the correction by one step. */
const CORRECTION_COST = 1.5;
const STEP_COST = 0.25;
const PRIOR_SCORES = CORRECTIONS.map((correction) => -CORRECTION_COST * Math.abs(correction));

/** Paper curls, so the slope is averaged over the boxes around `index`, long and near ones counting most. */
function measureSlope(boxes: TextBox[], box: TextBox, index: number): number {
  let slopeSum = 0;
  let weightSum = 0;
  for (const other of boxes.slice(Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT)) {
    if (Math.abs(other.slope) > MAX_SLOPE) continue;
    const dy = (other.centerY - box.centerY) / (3 * box.height);
    const dx = (other.centerX - box.centerX) / (4 * box.height);
    const weight = (other.right - other.left) ** 2 / ((1 + dy * dy) * (1 + dx * dx));
    slopeSum += other.slope * weight;
    weightSum += weight;
  }
  return weightSum > 0 ? slopeSum / weightSum : 0;
}

/** For each box and each correction, how well the box's pairs line up under the corrected slope. */
function scoreCorrections(slopes: number[], pairs: BoxPair[]): number[][] {
  const scores = slopes.map(() => [...PRIOR_SCORES]);
  for (const { first, second, dx, dy } of pairs) {
    const boxScores = scores[first]!;
    const offset = dy - ((slopes[first]! + slopes[second]!) / 2) * dx;
    if (Math.abs(offset) > ALIGNMENT_TOLERANCE + MAX_CORRECTION * Math.abs(dx)) continue;
    for (let index = 0; index < CORRECTIONS.length; index++) {
      const error = (offset - CORRECTIONS[index]! * dx) / ALIGNMENT_TOLERANCE;
      if (error * error < 1) boxScores[index]! += 1 - error * error;
    }
  }
  return scores;
}

/** The index of the best of `totals` at or beside `index`, given the cost of a step. */
function selectPredecessor(totals: number[], index: number): number {
  const below = Math.max(index - 1, 0);
  const above = Math.min(index + 1, totals.length - 1);
  const neighbor = totals[below]! > totals[above]! ? below : above;
  return totals[neighbor]! - STEP_COST > totals[index]! ? neighbor : index;
}

/**
 * The slope of the printed row through each box. OCR reports short and slightly tilted boxes as level, which shifts
 * prices by a row. The Viterbi algorithm finds the slowly changing correction under which most pairs line up.
 */
export function estimateRowSlopes(boxes: TextBox[], pairs: BoxPair[]): number[] {
  const slopes = boxes.map((box, index) => measureSlope(boxes, box, index));
  const totals = scoreCorrections(slopes, pairs);
  for (let boxIndex = 1; boxIndex < totals.length; boxIndex++) {
    const [previous, current] = [totals[boxIndex - 1]!, totals[boxIndex]!];
    for (let index = 0; index < current.length; index++) {
      const predecessor = selectPredecessor(previous, index);
      current[index]! += previous[predecessor]! - (predecessor === index ? 0 : STEP_COST);
    }
  }
  const lastTotals = totals.at(-1) ?? [];
  let index = lastTotals.indexOf(Math.max(...lastTotals));
  for (let boxIndex = slopes.length - 1; boxIndex >= 0; boxIndex--) {
    slopes[boxIndex]! += CORRECTIONS[index]!;
    if (boxIndex > 0) index = selectPredecessor(totals[boxIndex - 1]!, index);
  }
  return slopes;
}
