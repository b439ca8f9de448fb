import { File, Paths } from 'expo-file-system';
import { NativeModules, Platform } from 'react-native';

import { createTextRecognizer } from './createTextRecognizer';

const mockIosModule = { recognizeLines: jest.fn() };
jest.mock('../../../../modules/tillday-ios', () => ({ getIosModule: () => mockIosModule }));

// As in a build, ML Kit is linked on Android only. Its package reads the native module on import.
const mlKitModule = { recognize: jest.fn() };
NativeModules.TextRecognition = Platform.OS === 'android' ? mlKitModule : undefined;
const recognizer = createTextRecognizer(jest.requireActual('./recognizeLines').recognizeLines);

const nativeRecognize = Platform.OS === 'ios' ? mockIosModule.recognizeLines : mlKitModule.recognize;
const image = new File(Paths.cache, 'receipt.jpg');

function createLine(text, x, y) {
  const cornerPoints = [
    { x, y },
    { x: x + 100, y },
    { x: x + 100, y: y + 20 },
    { x, y: y + 20 },
  ];
  return { text, cornerPoints };
}

/** Vision returns lines. ML Kit nests them in blocks, one for each printed column. */
function mockColumns(...columns) {
  const blocks = columns.map((lines) => ({
    text: lines.map(({ text }) => text).join('\n'),
    lines: lines.map((line) => ({ ...line, elements: [], recognizedLanguages: [{ languageCode: 'und' }] })),
    recognizedLanguages: [],
  }));
  mlKitModule.recognize.mockResolvedValue({ text: blocks.map(({ text }) => text).join('\n'), blocks });
  mockIosModule.recognizeLines.mockResolvedValue(columns.flat());
}

beforeAll(() => image.create());
beforeEach(() => nativeRecognize.mockReset());

test("returns the lines of the platform's recognizer with their corner points", async () => {
  const lines = [createLine('LAMP', 0, 0), createLine('58.50', 300, 0)];
  mockColumns([lines[0]], [lines[1]]);

  expect(await recognizer.recognizeLines(image.uri)).toEqual(lines);
  expect(nativeRecognize.mock.calls[0][0]).toBe(image.uri);
});

test('joins columns into printed rows', async () => {
  mockColumns(
    [createLine('LAMP', 0, 0), createLine('TOTAL', 0, 40)],
    [createLine('58.50', 300, 0), createLine('63.33', 300, 40)],
  );

  expect(await recognizer.recognize(image.uri)).toBe('LAMP  58.50\nTOTAL  63.33');
});

test('keeps a line that has no geometry', async () => {
  mockColumns([{ text: 'TOTAL 63.33' }]);

  expect(await recognizer.recognizeLines(image.uri)).toStrictEqual([{ text: 'TOTAL 63.33' }]);
});

test('returns no text for a blank image', async () => {
  mockColumns();

  expect(await recognizer.recognize(image.uri)).toBe('');
});

test('rejects when the recognizer fails', async () => {
  nativeRecognize.mockRejectedValue(new Error('Text recognition failed'));

  await expect(recognizer.recognizeLines(image.uri)).rejects.toThrow('Text recognition failed');
});

test.each(['http://localhost/receipt.jpg', 'file:///mock/cache/missing.jpg'])(
  'does not pass %s to the recognizer',
  async (uri) => {
    await expect(recognizer.recognizeLines(uri)).rejects.toThrow('existing image');
    expect(nativeRecognize).not.toHaveBeenCalled();
  },
);
