import type { OcrLine, Point } from './types';

/** A line in an upright frame: x runs along the text and y down the receipt. */
export interface TextBox {
  line: OcrLine;
  left: number;
  right: number;
  centerX: number;
  centerY: number;
  height: number;
  /** The box's own dy/dx in the upright frame. */
  slope: number;
}

export type LocatedLine = OcrLine & { cornerPoints: [Point, Point, Point, Point] };

export function hasGeometry(line: OcrLine): line is LocatedLine {
  return line.cornerPoints?.length === 4 && line.cornerPoints.every(({ x, y }) => Number.isFinite(x + y));
}

interface WeightedValue {
  value: number;
  weight: number;
}

function getWeightedMedian(values: WeightedValue[]): number {
  const sorted = [...values].sort((a, b) => a.value - b.value || a.weight - b.weight);
  let remainingWeight = sorted.reduce((sum, { weight }) => sum + weight, 0) / 2;
  return sorted.find(({ weight }) => (remainingWeight -= weight) <= 0)?.value ?? 0;
}

/** The sum of the top and bottom edges, in reading direction. */
function getDirection({ cornerPoints: [a, b, c, d] }: LocatedLine): Point {
  return { x: b.x - a.x + c.x - d.x, y: b.y - a.y + c.y - d.y };
}

/** In radians. The mean direction is only a reference that keeps the median clear of the wrap at 180 degrees. */
function getTextAngle(lines: LocatedLine[]): number {
  const directions = lines.map(getDirection);
  const mean = directions.reduce((sum, { x, y }) => ({ x: sum.x + x, y: sum.y + y }), { x: 0, y: 0 });
  const offsets = directions.map(({ x, y }) => ({
    value: Math.atan2(mean.x * y - mean.y * x, mean.x * x + mean.y * y),
    weight: Math.hypot(x, y),
  }));
  return Math.atan2(mean.y, mean.x) + getWeightedMedian(offsets);
}

/** Undoes the photo's rotation. The result is sorted top to bottom and independent of the order of `lines`. */
export function createTextBoxes(lines: LocatedLine[]): TextBox[] {
  const angle = getTextAngle(lines);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const getMidpoint = (a: Point, b: Point): Point => ({
    x: ((a.x + b.x) * cos + (a.y + b.y) * sin) / 2,
    y: ((a.y + b.y) * cos - (a.x + b.x) * sin) / 2,
  });
  return lines
    .map((line) => {
      const [a, b, c, d] = line.cornerPoints;
      const [start, end] = [getMidpoint(a, d), getMidpoint(b, c)];
      return {
        line,
        left: Math.min(start.x, end.x),
        right: Math.max(start.x, end.x),
        centerX: (start.x + end.x) / 2,
        centerY: (start.y + end.y) / 2,
        height: Math.max(1, Math.abs(getMidpoint(c, d).y - getMidpoint(a, b).y)),
        slope: (end.y - start.y) / Math.max(1, end.x - start.x),
      };
    })
    .sort(
      (a, b) =>
        a.centerY - b.centerY ||
        a.left - b.left ||
        a.right - b.right ||
        a.height - b.height ||
        a.slope - b.slope ||
        Number(a.line.text > b.line.text) - Number(a.line.text < b.line.text),
    );
}
