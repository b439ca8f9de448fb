import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileTransfer } from '../types';
import { EXPORT_DIRECTORY_NAME } from './temporaryFiles';

export const fileTransfer: FileTransfer = {
  // An Android share target can read the file after `shareAsync` resolves, so it stays until the next
  // `clearTemporaryFiles`.
  async shareFile(fileName, text) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  // No type filter: messaging and cloud apps often label a JSON file as text or binary data.
  async pickFile() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
};
