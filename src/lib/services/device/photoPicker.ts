import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '../types';

// The iOS and Android modules name their permission errors differently.
const PERMISSION_ERROR_CODE = /PERMISSION/;

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && PERMISSION_ERROR_CODE.test(String(error.code));
}

export const photoPicker: PhotoPicker = {
  // The system picker needs no library permission on either platform, so none is requested.
  async pickPhoto() {
    try {
      const result = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
      const uri = result.assets?.[0]?.uri;
      return uri ? { kind: 'picked', uri } : { kind: 'cancelled' };
    } catch (error) {
      if (isPermissionError(error)) return { kind: 'denied' };
      throw error;
    }
  },

  async recoverPendingPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },
};
