import { buildOcrLines, rotateLines } from '@test/factories/ocrLines';

import { findCardNumberRegions } from './cardRegions';

const countRegions = (row) => findCardNumberRegions(buildOcrLines(['MAPLE TOYS', row])).length;

const isInside = ({ x, y }, region) =>
  x > region.x && x < region.x + region.width && y > region.y && y < region.y + region.height;

it.each([
  ['16 digits that pass the Luhn check', '4012888888881881'],
  ['15 digits that pass the Luhn check', '3782 822463 10005'],
  ['a valid number beside another number', '001 4012888888881881'],
  ['13 digits beside a card name', 'VISA 1234567890123'],
  ['19 digits beside a card name', 'MASTERCARD 1234 5678 9012 3456 789'],
  ['a misread number beside a misread card name', 'V1SA 4012 8888 8888 1882'],
  ['a number labelled as a card', 'CARD # 1234-5678-9012-3456'],
  ['a number followed by its expiry date', '4012 8888 8888 1881 12/29'],
])('finds %s', (_, row) => {
  expect(countRegions(row)).toBe(1);
});

it.each([
  ['a masked card', 'VISA ************1881'],
  ['12 digits beside a card name', 'VISA REF 123456789012'],
  ['20 digits beside a card name', 'VISA 12345678901234567890'],
  ['16 digits that fail the Luhn check', 'RECEIPT 4012888888881882'],
  ['16 digits without an issuer prefix', '1234567812345670'],
  ['a receipt number whose first groups pass the Luhn check', 'TC# 4012 8888 8888 1881 7731'],
  ["a chip's application identifier", 'VISA AID A0000000031010'],
  ['a loyalty card', 'REWARDS CARD 1234567890123'],
])('leaves %s visible', (_, row) => {
  expect(countRegions(row)).toBe(0);
});

it.each([0, 7, 90, 180, 270])('covers a number split over four lines at %d degrees', (degrees) => {
  const lines = rotateLines(buildOcrLines(['MAPLE TOYS OF DAYTON', '4012  8888  8888  1881']), degrees);
  const regions = findCardNumberRegions(lines);
  const corners = lines.slice(1).flatMap((line) => line.cornerPoints);
  expect(corners.filter((corner) => !regions.some((region) => isInside(corner, region)))).toEqual([]);
});

it("covers the digits and not the card's name in a line of its own", () => {
  expect(countRegions('VISA  1234 5678 9012 3456')).toBe(1);
});

it('returns null for a card number without geometry', () => {
  expect(findCardNumberRegions([{ text: 'VISA 4012888888881881' }])).toBeNull();
});

it('needs no geometry when there is no card number', () => {
  expect(findCardNumberRegions([{ text: 'TOTAL 5.00' }])).toEqual([]);
});
