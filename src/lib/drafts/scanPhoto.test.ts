import { findCardNumberRegions } from '@/lib/parsing/cardRegions';
import { MAX_LINE_COUNT } from '@/lib/parsing/parseReceipt';
import { createFakeServices } from '@test/fakes/services';

import { scanPhoto } from './scanPhoto';

const buildLine = (text, top) => ({
  text,
  cornerPoints: [
    { x: 200, y: top },
    { x: 1200, y: top },
    { x: 1200, y: top + 40 },
    { x: 200, y: top + 40 },
  ],
});
const storeLine = buildLine('MAPLE TOYS', 100);
const cardLine = buildLine('VISA 4012 8888 8888 1881', 800);

const NOT_CHECKED = { kind: 'unreadable', photo: { kind: 'withheld', reason: 'notChecked' } };
const REDACTION_FAILED = {
  kind: 'recognized',
  rows: [storeLine.text, cardLine.text],
  photo: { kind: 'withheld', reason: 'redactionFailed' },
};
const PENDING_FOREVER = new Promise(() => {});

let services;
const scanPickedPhoto = () => scanPhoto(services, 'file:///picked.jpg');

function setResults(...results) {
  const recognizeLines = jest.spyOn(services.textRecognizer, 'recognizeLines');
  results.forEach((result) => recognizeLines.mockResolvedValueOnce(result));
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
});

afterEach(() => jest.useRealTimers());

describe('recognition', () => {
  test('a receipt gives its rows and the compressed photo', async () => {
    setResults([storeLine]);
    expect(await scanPickedPhoto()).toEqual({
      kind: 'recognized',
      rows: ['MAPLE TOYS'],
      photo: { kind: 'ready', uri: expect.stringContaining('compressed'), isRedacted: false },
    });
  });

  test('the text is read from the full-resolution copy', async () => {
    await scanPickedPhoto();
    expect(services.textRecognizer.recognizedUris).toEqual([expect.stringContaining('upright')]);
  });

  test('a photo without text is unreadable but is kept', async () => {
    setResults([{ text: ' ' }]);
    expect(await scanPickedPhoto()).toMatchObject({ kind: 'unreadable', photo: { kind: 'ready' } });
  });

  test('an image that cannot be decoded is unreadable', async () => {
    services.imageProcessor.error = new Error('Corrupt JPEG');
    expect(await scanPickedPhoto()).toEqual(NOT_CHECKED);
  });

  test('a recognizer error is recorded and withholds the photo', async () => {
    const error = new Error('Recognizer failed');
    services.textRecognizer.setError(error);
    expect(await scanPickedPhoto()).toEqual(NOT_CHECKED);
    expect(services.errorLog.entries).toEqual([{ operation: 'recognizePhoto', error }]);
  });

  test('too many lines are unreadable', async () => {
    setResults(Array(MAX_LINE_COUNT + 1).fill(storeLine));
    expect(await scanPickedPhoto()).toEqual(NOT_CHECKED);
  });

  test.each([
    [19_999, 'recognized'],
    [20_001, 'unreadable'],
  ])('a result after %d ms is %s', async (delayMilliseconds, expectedKind) => {
    services.textRecognizer.setLines([storeLine]);
    services.textRecognizer.delayMilliseconds = delayMilliseconds;
    const result = scanPickedPhoto();
    await jest.runAllTimersAsync();
    expect((await result).kind).toBe(expectedKind);
  });

  test('a failed compression keeps the rows', async () => {
    setResults([storeLine]);
    jest.spyOn(services.imageProcessor, 'compressImage').mockRejectedValue(new Error('Disk full'));
    expect(await scanPickedPhoto()).toMatchObject({ kind: 'recognized', photo: { kind: 'withheld' } });
  });
});

describe('a full card number', () => {
  test('the painted copy is the one to store', async () => {
    setResults([storeLine, cardLine], [storeLine]);
    expect((await scanPickedPhoto()).photo).toEqual({
      kind: 'ready',
      uri: expect.stringContaining('redacted'),
      isRedacted: true,
    });
  });

  test('its region is scaled to the compressed photo', async () => {
    services.imageProcessor.sourceSize = { width: 3000, height: 4000 };
    setResults([storeLine, cardLine], [storeLine]);
    await scanPickedPhoto();
    const [{ x, y, width, height }] = findCardNumberRegions([storeLine, cardLine]);
    expect(services.photoRedactor.requests).toMatchObject([
      {
        image: { width: 1500, height: 2000 },
        regions: [{ x: x / 2, y: y / 2, width: width / 2, height: height / 2 }],
      },
    ]);
  });

  test.each([
    ['still shows the number', [storeLine, cardLine]],
    ['is blank', []],
    ['is not recognized before the timeout', PENDING_FOREVER],
  ])('the photo is withheld if the painted copy %s', async (_title, secondResult) => {
    setResults([storeLine, cardLine], secondResult);
    const result = scanPickedPhoto();
    await jest.runAllTimersAsync();
    expect(await result).toEqual(REDACTION_FAILED);
  });

  test('the photo is withheld if painting fails', async () => {
    setResults([storeLine, cardLine]);
    services.photoRedactor.error = new Error('Capture failed');
    expect(await scanPickedPhoto()).toEqual(REDACTION_FAILED);
  });

  test('the photo is withheld if the number has no geometry', async () => {
    setResults([{ text: storeLine.text }, { text: cardLine.text }]);
    expect(await scanPickedPhoto()).toEqual(REDACTION_FAILED);
  });
});
