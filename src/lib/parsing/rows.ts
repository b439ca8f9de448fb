import { createTextBoxes, hasGeometry, type TextBox } from './textBoxes';
import type { OcrLine } from './types';

export const CELL_SEPARATOR = '  ';

/** Boxes are compared with this many neighbors only, which keeps the cost linear. */
const NEIGHBOR_COUNT = 12;
/** The largest vertical offset between two cells of one row, in text heights. */
const MAX_OFFSET = 0.6;

interface Link {
  first: number;
  second: number;
  cost: number;
}

function overlapsHorizontally(a: TextBox, b: TextBox): boolean {
  const overlap = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  return (
    overlap > Math.min(Math.min(a.height, b.height) * 1.2, (a.right - a.left) / 2, (b.right - b.left) / 2)
  );
}

/** Paper curls, so the slope of the text is averaged over the boxes around `index`, long ones counting most. */
function getLocalSlope(boxes: TextBox[], box: TextBox, index: number): number {
  let [slopeSum, weightSum] = [0, 0];
  for (const other of boxes.slice(Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT)) {
    if (Math.abs(other.slope) > 0.5) continue;
    const distance = (other.centerY - box.centerY) / (3 * box.height);
    const weight = (other.right - other.left) ** 2 / (1 + distance ** 2);
    slopeSum += other.slope * weight;
    weightSum += weight;
  }
  return weightSum > 0 ? slopeSum / weightSum : 0;
}

function listLinks(boxes: TextBox[], slopes: number[]): Link[] {
  const links: Link[] = [];
  boxes.forEach((box, first) => {
    boxes.slice(first + 1, first + 1 + NEIGHBOR_COUNT).forEach((other, step) => {
      if (overlapsHorizontally(box, other)) return;
      const second = first + 1 + step;
      const slope = ((slopes[first] ?? 0) + (slopes[second] ?? 0)) / 2;
      const offset = other.centerY - box.centerY - slope * (other.centerX - box.centerX);
      const cost = Math.abs(offset) / ((box.height + other.height) / 2);
      if (cost < MAX_OFFSET) links.push({ first, second, cost });
    });
  });
  return links.sort((a, b) => a.cost - b.cost);
}

function groupBoxes(boxes: TextBox[]): TextBox[][] {
  const slopes = boxes.map((box, index) => getLocalSlope(boxes, box, index));
  const rowByBox = new Map(boxes.map((box) => [box, [box]]));
  for (const { first, second } of listLinks(boxes, slopes)) {
    const row = rowByBox.get(boxes[first]!)!;
    const otherRow = rowByBox.get(boxes[second]!)!;
    if (row === otherRow || row.some((a) => otherRow.some((b) => overlapsHorizontally(a, b)))) continue;
    row.push(...otherRow);
    for (const box of otherRow) rowByBox.set(box, row);
  }
  const middleX = boxes.reduce((sum, box) => sum + box.centerX, 0) / boxes.length;
  const yByBox = new Map(
    boxes.map((box, index) => [box, box.centerY + slopes[index]! * (middleX - box.centerX)]),
  );
  return [...new Set(rowByBox.values())]
    .map((row) => ({ row, y: row.reduce((sum, box) => sum + yByBox.get(box)!, 0) / row.length }))
    .sort((a, b) => a.y - b.y)
    .map(({ row }) => row.sort((a, b) => a.centerX - b.centerX));
}

/** The lines of each printed row, left to right. Lines without geometry follow, one row each. */
export function groupLines(lines: OcrLine[]): OcrLine[][] {
  const textLines = lines.filter((line) => line.text.trim() !== '');
  return [
    ...groupBoxes(createTextBoxes(textLines.filter(hasGeometry))).map((row) => row.map((box) => box.line)),
    ...textLines.filter((line) => !hasGeometry(line)).map((line) => [line]),
  ];
}

export function buildRows(lines: OcrLine[]): string[] {
  return groupLines(lines).map((row) => row.map((line) => line.text.trim()).join(CELL_SEPARATOR));
}
