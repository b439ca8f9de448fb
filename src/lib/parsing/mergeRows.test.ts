import { maskDigits } from './masking';
import { mergeRows } from './mergeRows';

const [STORE, KITE, TOP, ROPE, MARBLES, PUZZLE, TOTAL] = [
  'MAPLE TOYS',
  'BOX KITE  18.00',
  'SPINNING TOP  4.50',
  'JUMP ROPE  7.00',
  'GLASS MARBLES  3.25',
  'FLOOR PUZZLE  12.00',
  'TOTAL  44.75',
];

it('keeps overlapping rows once', () => {
  expect(mergeRows([STORE, KITE, TOP, ROPE], [TOP, ROPE, TOTAL])).toEqual([STORE, KITE, TOP, ROPE, TOTAL]);
});

it('appends a photo that shares no row', () => {
  expect(mergeRows([STORE, KITE], [TOP, TOTAL])).toEqual([STORE, KITE, TOP, TOTAL]);
});

it('recognizes rows that were read differently', () => {
  const later = ['SPINN1NG T0P 4.50', 'JUHP ROPE  7.00', TOTAL];
  expect(mergeRows([KITE, TOP, ROPE], later)).toEqual([KITE, TOP, ROPE, TOTAL]);
});

it('recognizes rows whose product codes are masked', () => {
  const rows = ['400100200300 KITE  18.00', '400100200417 TOP  4.50'];
  expect(mergeRows(rows.map(maskDigits), [...rows, TOTAL])).toEqual([...rows.map(maskDigits), TOTAL]);
});

it('drops the cut first row of the later photo', () => {
  expect(mergeRows([KITE, TOP, ROPE], ['ii_,. .', TOP, ROPE, TOTAL])).toEqual([KITE, TOP, ROPE, TOTAL]);
});

it('keeps the whole reading of a row that the earlier photo cut', () => {
  expect(mergeRows([KITE, TOP, "''-^"], [KITE, TOP, ROPE, TOTAL])).toContain(ROPE);
});

it('adds a row that only the later photo read', () => {
  const later = [TOP, ROPE, MARBLES, PUZZLE, TOTAL];
  expect(mergeRows([KITE, TOP, ROPE, PUZZLE], later)).toEqual([KITE, ...later]);
});

it('keeps an item bought twice when the photos meet between the two', () => {
  expect(mergeRows([STORE, KITE], [KITE, TOTAL])).toEqual([STORE, KITE, KITE, TOTAL]);
});

it('keeps an item bought twice when the overlap ends between the two', () => {
  expect(mergeRows([STORE, TOP, KITE], [TOP, KITE, KITE, TOTAL])).toEqual([STORE, TOP, KITE, KITE, TOTAL]);
});

it('keeps items that were bought again further down', () => {
  const [earlier, later] = [
    [STORE, KITE, TOP, ROPE, MARBLES],
    [PUZZLE, 'TIN ROBOT  9.00', KITE, TOP, 'YO-YO  2.00', 'CHALK  1.00', TOTAL],
  ];
  expect(mergeRows(earlier, later)).toEqual([...earlier, ...later]);
});

it('adds nothing for the same photo taken again', () => {
  expect(mergeRows([STORE, KITE, TOTAL], [STORE, KITE, TOTAL])).toEqual([STORE, KITE, TOTAL]);
});

it('puts a photo of the part above first', () => {
  expect(mergeRows([TOP, ROPE, TOTAL], [STORE, KITE, TOP, ROPE])).toEqual([STORE, KITE, TOP, ROPE, TOTAL]);
});

it('accepts an empty earlier text', () => {
  expect(mergeRows([], [STORE])).toEqual([STORE]);
});
