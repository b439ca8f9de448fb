import { buildOcrLines, rotateLines, transformLines } from '@test/factories/ocrLines';

import { buildRows } from './rows';

const ROWS = [
  'MAPLE TOYS OF DAYTON OHIO',
  'BOX KITE WITH TAIL  18.00 T',
  'WOODEN SPINNING TOP  4.50 T',
  'JUMP ROPE RED  2  7.00 T',
  'GLASS MARBLES 50 PACK  3.25 T',
  'SUBTOTAL  32.75',
  'TAX  2.29',
  'TOTAL  35.04',
];
const lines = buildOcrLines(ROWS);

it('joins a name and a price that OCR returned in separate blocks', () => {
  const byColumn = [...lines].sort((a, b) => b.cornerPoints[0].x - a.cornerPoints[0].x);
  expect(buildRows(byColumn)).toEqual(ROWS);
});

it.each([-12, 7, 45, 90, 179, 180, 181, 270])('reads a photo that is rotated by %d degrees', (degrees) => {
  expect(buildRows(rotateLines(lines, degrees))).toEqual(ROWS);
});

it('keeps prices on their rows when OCR reports tilted text as level boxes', () => {
  const shifted = lines.flatMap((line) => {
    const centerX = (line.cornerPoints[0].x + line.cornerPoints[1].x) / 2;
    return transformLines([line], ({ x, y }) => ({ x, y: y + 0.045 * centerX }));
  });
  expect(buildRows(shifted)).toEqual(ROWS);
});

it('follows rows that fan out in perspective', () => {
  const projected = transformLines(lines, ({ x, y }) => ({ x: x / (1 + x / 2000), y: y / (1 + x / 2000) }));
  expect(buildRows(projected)).toEqual(ROWS);
});

it('follows rows on curled paper', () => {
  const curled = transformLines(lines, ({ x, y }) => ({ x, y: y + (x - 300) ** 2 / 6000 }));
  expect(buildRows(curled)).toEqual(ROWS);
});

it('takes the direction of the text from most lines, not from one upside-down line', () => {
  const [stray] = transformLines(buildOcrLines(['AD']), ({ x, y }) => ({ x: 300 - x, y: 900 - y }));
  expect(buildRows([stray, ...lines])).toEqual([...ROWS, 'AD']);
});

it('keeps the order of lines without geometry', () => {
  expect(buildRows([{ text: 'TOTAL 5.00' }, { text: 'MAPLE TOYS' }])).toEqual(['TOTAL 5.00', 'MAPLE TOYS']);
});

it('keeps a line with unusable corner points', () => {
  expect(buildRows([{ text: 'THANK YOU', cornerPoints: [] }, ...lines])).toEqual([...ROWS, 'THANK YOU']);
});

it('drops blank lines', () => {
  expect(buildRows([{ text: '  ' }])).toEqual([]);
});
