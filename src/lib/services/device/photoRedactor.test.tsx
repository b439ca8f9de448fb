import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createPhotoRedactor } from './photoRedactor';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-image', () => ({ Image: jest.requireActual('react-native').View }));

const IMAGE = { uri: 'file:///cache/ImageManipulator/receipt.jpg', width: 900, height: 1800 };
const OUTPUT = { ...IMAGE, uri: 'file:///cache/ImageManipulator/redacted.jpg' };
const DATA_URI = 'data:image/jpeg;base64,AAAA';

const getElement = (testId) => screen.getByTestId(testId, { includeHiddenElements: true });
const displayImage = () => act(async () => fireEvent(getElement('redaction-image'), 'display'));

function startRedaction() {
  const compressImage = jest.fn(async () => OUTPUT);
  const redactor = createPhotoRedactor({ compressImage });
  render(<redactor.Host />);
  let result;
  act(() => {
    result = redactor.paintOver(IMAGE, [{ x: 90, y: 600, width: 450, height: 30 }]).catch((error) => error);
  });
  return { result, compressImage };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  captureRef.mockReset().mockResolvedValue(DATA_URI);
});

test('lays the image out off screen at its pixel size', () => {
  startRedaction();

  expect(getElement('redaction-canvas')).toHaveStyle({ width: 300, height: 600, left: -300 });
});

test('covers a region with opaque black', () => {
  startRedaction();

  expect(getElement('redaction-cover')).toHaveStyle({
    left: 30,
    top: 200,
    width: 150,
    height: 10,
    backgroundColor: '#000000',
  });
});

test('keeps the unredacted image out of the image cache', () => {
  startRedaction();

  expect(getElement('redaction-image')).toHaveProp('cachePolicy', 'none');
});

test('captures only after the image is displayed', async () => {
  startRedaction();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(captureRef).not.toHaveBeenCalled();

  await displayImage();

  expect(captureRef).toHaveBeenCalledTimes(1);
});

test('returns the capture as a JPEG file no larger than the image', async () => {
  const { result, compressImage } = startRedaction();

  await displayImage();

  expect(await result).toEqual(OUTPUT);
  expect(compressImage).toHaveBeenCalledWith({ ...IMAGE, uri: DATA_URI }, 1800);
});

test('unmounts the image after the capture', async () => {
  startRedaction();

  await displayImage();

  expect(screen.toJSON()).toBeNull();
});

test('rejects when the image fails to load', async () => {
  const { result } = startRedaction();

  await act(async () => fireEvent(getElement('redaction-image'), 'error', { error: 'Decoding failed' }));

  expect(await result).toEqual(new Error('Decoding failed'));
});

test('rejects when the capture fails', async () => {
  captureRef.mockRejectedValue(new Error('Capture failed'));
  const { result } = startRedaction();

  await displayImage();

  expect(await result).toEqual(new Error('Capture failed'));
});

test('rejects when the image is never displayed', async () => {
  const { result } = startRedaction();

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect((await result).message).toMatch('not captured within');
});
