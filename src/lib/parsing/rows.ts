import { type BoxPair, estimateRowSlopes, NEIGHBOR_COUNT } from './rowSlopes';
import { createTextBoxes, hasGeometry, type TextBox } from './textBoxes';
import type { OcrLine } from './types';

export const CELL_SEPARATOR = '  ';

/** The largest vertical offset between two cells of one row, in text heights. */
const MAX_OFFSET = 0.6;
/** Bounds the cost of merging when very many boxes are in line. */
const MAX_CELL_COUNT = 32;

/** Neighboring cells can overlap by about one character. */
function overlapsHorizontally(a: TextBox, b: TextBox): boolean {
  const overlap = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  return overlap > Math.min(a.height * 1.2, b.height * 1.2, (a.right - a.left) / 2, (b.right - b.left) / 2);
}

function listPairs(boxes: TextBox[]): BoxPair[] {
  const pairs: BoxPair[] = [];
  boxes.forEach((box, first) => {
    for (let second = first + 1; second <= first + NEIGHBOR_COUNT; second++) {
      const other = boxes[second];
      if (!other || overlapsHorizontally(box, other)) continue;
      const height = (box.height + other.height) / 2;
      const [dx, dy] = [(other.centerX - box.centerX) / height, (other.centerY - box.centerY) / height];
      pairs.push({ first, second, dx, dy });
    }
  });
  return pairs;
}

/** Joins the best aligned pairs first, and never puts two boxes that overlap into one row. */
function joinPairs(boxes: TextBox[], pairs: BoxPair[], slopes: number[]): number[][] {
  const getOffset = ({ first, second, dx, dy }: BoxPair) =>
    Math.abs(dy - ((slopes[first]! + slopes[second]!) / 2) * dx);
  const alignedPairs = pairs
    .filter((pair) => getOffset(pair) < MAX_OFFSET)
    .sort((a, b) => getOffset(a) - getOffset(b));
  const rowByBox = boxes.map((_, index) => [index]);
  for (const { first, second } of alignedPairs) {
    const [row, otherRow] = [rowByBox[first]!, rowByBox[second]!];
    if (row === otherRow || row.length + otherRow.length > MAX_CELL_COUNT) continue;
    if (row.some((a) => otherRow.some((b) => overlapsHorizontally(boxes[a]!, boxes[b]!)))) continue;
    row.push(...otherRow);
    for (const index of otherRow) rowByBox[index] = row;
  }
  return [...new Set(rowByBox)];
}

function groupBoxes(boxes: TextBox[]): TextBox[][] {
  const pairs = listPairs(boxes);
  const slopes = estimateRowSlopes(boxes, pairs);
  // Rows are ordered by where they cross the middle of the receipt.
  const middleX = boxes.reduce((sum, box) => sum + box.centerX, 0) / boxes.length;
  const middleYs = boxes.map((box, index) => box.centerY + slopes[index]! * (middleX - box.centerX));
  return joinPairs(boxes, pairs, slopes)
    .map((row) => ({ row, y: row.reduce((sum, index) => sum + middleYs[index]!, 0) / row.length }))
    .sort((a, b) => a.y - b.y)
    .map(({ row }) => row.map((index) => boxes[index]!).sort((a, b) => a.centerX - b.centerX));
}

/** The lines of each printed row, left to right. Lines without geometry follow in their order, one row each. */
export function groupLines(lines: OcrLine[]): OcrLine[][] {
  const textLines = lines.filter((line) => line.text.trim() !== '');
  return [
    ...groupBoxes(createTextBoxes(textLines.filter(hasGeometry))).map((row) => row.map((box) => box.line)),
    ...textLines.filter((line) => !hasGeometry(line)).map((line) => [line]),
  ];
}

/** The printed rows from top to bottom, whatever the order of `lines` and the rotation of the photo. */
export function buildRows(lines: OcrLine[]): string[] {
  return groupLines(lines).map((row) => row.map((line) => line.text.trim()).join(CELL_SEPARATOR));
}
