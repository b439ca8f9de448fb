import { parseReceipt } from '@/lib/parsing/parseReceipt';
import type { OcrLine, ParsedReceipt, Point } from '@/lib/parsing/types';
import { bundledCatalog } from '@/lib/policies/catalog';

const [CHARACTER_WIDTH, TEXT_HEIGHT, ROW_HEIGHT, COLUMN_COUNT] = [12, 20, 24, 44];

/** Parses `rows` on January 10, 2027. */
export function parseRows(...rows: string[]): ParsedReceipt {
  return parseReceipt(rows, { today: '2027-01-10', catalog: bundledCatalog });
}

/** One OCR line for each cell of `rows`. Two spaces separate cells, and a row's last cell is right-aligned. */
export function buildOcrLines(rows: string[]): OcrLine[] {
  return rows.flatMap((row, rowIndex) => {
    let nextColumn = 0;
    return row.split('  ').map((text, cellIndex, cells) => {
      const isLast = cellIndex > 0 && cellIndex === cells.length - 1;
      const column = isLast ? Math.max(nextColumn, COLUMN_COUNT - text.length) : nextColumn;
      nextColumn = column + text.length + 2;
      const [left, right] = [100 + column * CHARACTER_WIDTH, 100 + (column + text.length) * CHARACTER_WIDTH];
      const [top, bottom] = [100 + rowIndex * ROW_HEIGHT, 100 + rowIndex * ROW_HEIGHT + TEXT_HEIGHT];
      const cornerPoints = [
        { x: left, y: top },
        { x: right, y: top },
        { x: right, y: bottom },
        { x: left, y: bottom },
      ];
      return { text, cornerPoints };
    });
  });
}

export function transformLines(lines: OcrLine[], transform: (point: Point) => Point): OcrLine[] {
  return lines.map(({ text, cornerPoints }) => ({ text, cornerPoints: cornerPoints?.map(transform) }));
}

/** Rotates clockwise, and keeps every coordinate positive. */
export function rotateLines(lines: OcrLine[], degrees: number): OcrLine[] {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return transformLines(lines, ({ x, y }) => ({
    x: Math.round(2000 + x * cos - y * sin),
    y: Math.round(2000 + x * sin + y * cos),
  }));
}
