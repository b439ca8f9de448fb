import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileTransfer } from './fileTransfer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image', () => ({}));

const readSharedFile = () => new File(shareAsync.mock.lastCall[0]).text();

test('shares a JSON file from the export cache directory', async () => {
  await fileTransfer.shareFile('tillday.json', '{}');

  expect(shareAsync).toHaveBeenLastCalledWith(`${Paths.cache.uri}Export/tillday.json`, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('leaves the file readable after the share sheet closes', async () => {
  await fileTransfer.shareFile('tillday.json', '{"merchant":"书店"}');

  expect(await readSharedFile()).toBe('{"merchant":"书店"}');
});

test('replaces an earlier export of the same name', async () => {
  await fileTransfer.shareFile('tillday.json', '{"receipts":[1,2,3]}');
  await fileTransfer.shareFile('tillday.json', '{}');

  expect(await readSharedFile()).toBe('{}');
});

test('measures and reads a picked file whose provider reports no size', async () => {
  const file = new File(Paths.cache, 'picked.json');
  file.write('{"a":1}');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, name: 'tillday.json' }] });

  const pickedFile = await fileTransfer.pickFile();

  expect(pickedFile.byteCount).toBe(7);
  expect(await pickedFile.readText()).toBe('{"a":1}');
});

test('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileTransfer.pickFile()).toBeNull();
});
