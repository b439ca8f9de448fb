import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from './imageProcessor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OUTPUT = { uri: 'file:///cache/ImageManipulator/output.jpg', width: 1500, height: 2000 };

function mockManipulator() {
  const bitmap = { saveAsync: jest.fn(async () => ({ ...OUTPUT, base64: null })), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: jest.fn(async () => bitmap), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { bitmap, context };
}

test('converts a HEIC photo to a JPEG at full resolution', async () => {
  const { bitmap, context } = mockManipulator();

  expect(await imageProcessor.createUprightJpeg('file:///photo.heic')).toEqual(OUTPUT);
  expect(bitmap.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(context.resize).not.toHaveBeenCalled();
});

test.each([
  ['portrait', 3024, 4032, { height: 2000 }],
  ['landscape', 4032, 3024, { width: 2000 }],
])('resizes a %s image by its longer edge only', async (_orientation, width, height, expectedSize) => {
  const { context } = mockManipulator();

  await imageProcessor.compressImage({ uri: 'file:///photo.jpg', width, height }, 2000);

  expect(context.resize.mock.calls).toEqual([[expectedSize]]);
});

test('encodes a small image again without upscaling it', async () => {
  const { context } = mockManipulator();

  const image = await imageProcessor.compressImage(
    { uri: 'file:///photo.jpg', width: 400, height: 900 },
    2000,
  );

  expect(image.uri).toBe(OUTPUT.uri);
  expect(context.resize).not.toHaveBeenCalled();
});

test('rejects for an unreadable image', async () => {
  mockManipulator().context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(imageProcessor.createUprightJpeg('file:///notes.txt')).rejects.toThrow('Could not load');
});

test('releases native memory when saving fails', async () => {
  const { bitmap, context } = mockManipulator();
  bitmap.saveAsync.mockRejectedValue(new Error('No space left'));

  await expect(imageProcessor.createUprightJpeg('file:///photo.jpg')).rejects.toThrow('No space left');
  expect(bitmap.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
