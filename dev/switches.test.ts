import { parseSwitches } from './switches';

test('reads the switches and ignores route parameters', () => {
  expect(parseSwitches('?samples=stress&ocr=empty&id=7')).toEqual({ samples: 'stress', ocr: 'empty' });
});

test('throws for an unknown value and names the switch', () => {
  expect(() => parseSwitches('?database=missing')).toThrow('database');
});
