import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { clearTemporaryFiles } from './temporaryFiles';

const mockIosModule = { deleteInboxFiles: jest.fn() };
jest.mock('../../../../modules/tillday-ios', () => ({ getIosModule: () => mockIosModule }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

function createFile(...segments) {
  const file = new File(...segments);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

beforeEach(() => jest.clearAllMocks());

test.each(['Camera', 'ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Export'])(
  'deletes the files in the %s cache directory',
  async (directoryName) => {
    const file = createFile(Paths.cache, directoryName, 'copy');

    await clearTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);

test('keeps stored photos and the error log', async () => {
  const files = [createFile(Paths.document, 'photos', 'a.jpg'), createFile(Paths.cache, 'errors.log')];

  await clearTemporaryFiles();

  expect(files.map(({ exists }) => exists)).toEqual([true, true]);
});

test("clears expo-image's disk cache", async () => {
  await clearTemporaryFiles();

  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test("deletes the system document picker's copies on iOS only", async () => {
  await clearTemporaryFiles();

  expect(mockIosModule.deleteInboxFiles).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
