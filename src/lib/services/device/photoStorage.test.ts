import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { photoStorage } from './photoStorage';

const mockIosModule = { excludeFromBackup: jest.fn() };
jest.mock('../../../../modules/tillday-ios', () => ({ getIosModule: () => mockIosModule }));

const temporaryFile = new File(Paths.cache, 'compressed.jpg');

beforeEach(() => {
  Paths.document.list().forEach((entry) => entry.delete());
  temporaryFile.write('jpeg bytes');
  mockIosModule.excludeFromBackup.mockClear();
});

test('stores a copy in the document directory', async () => {
  await photoStorage.storePhoto(temporaryFile.uri, 'a.jpg');

  const uri = await photoStorage.getPhotoUri('a.jpg');
  expect(uri).toBe(`${Paths.document.uri}photos/a.jpg`);
  expect(await new File(uri).text()).toBe('jpeg bytes');
});

test('keeps the temporary file, so that a failed save can be repeated', async () => {
  await photoStorage.storePhoto(temporaryFile.uri, 'a.jpg');

  expect(temporaryFile.exists).toBe(true);
});

test('replaces a partial copy', async () => {
  await photoStorage.storePhoto(temporaryFile.uri, 'a.jpg');
  const storedFile = new File(await photoStorage.getPhotoUri('a.jpg'));
  storedFile.write('jp');

  await photoStorage.storePhoto(temporaryFile.uri, 'a.jpg');

  expect(await storedFile.text()).toBe('jpeg bytes');
});

test('sets the backup exclusion on iOS only', async () => {
  await photoStorage.storePhoto(temporaryFile.uri, 'a.jpg');

  const expectedCalls = Platform.OS === 'ios' ? [[expect.stringMatching(/document\/photos\/?$/)]] : [];
  expect(mockIosModule.excludeFromBackup.mock.calls).toEqual(expectedCalls);
});

test('has no URI for a missing photo', async () => {
  expect(await photoStorage.getPhotoUri('missing.jpg')).toBeNull();
});

test('deletes only the named photo', async () => {
  await photoStorage.storePhoto(temporaryFile.uri, 'a.jpg');
  await photoStorage.storePhoto(temporaryFile.uri, 'b.jpg');

  await photoStorage.deletePhoto('a.jpg');

  expect(await photoStorage.listFileNames()).toEqual(['b.jpg']);
});

test('accepts the deletion of a missing photo', async () => {
  await expect(photoStorage.deletePhoto('missing.jpg')).resolves.toBeUndefined();
});

test('lists no photo on the first launch', async () => {
  expect(await photoStorage.listFileNames()).toEqual([]);
});
