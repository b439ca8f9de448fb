import { getDocumentAsync } from 'expo-document-picker';

import type { FileTransfer } from '@/lib/services/types';

/** A download stands in for the share sheet. */
export const fileTransfer: FileTransfer = {
  async shareFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },
};
