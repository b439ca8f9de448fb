import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import { getIosModule } from '../../../../modules/tillday-ios';

export const EXPORT_DIRECTORY_NAME = 'Export';

// The cache directories that the Expo modules write to. Redacted captures are ImageManipulator output.
const DIRECTORY_NAMES = [
  'Camera',
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
  EXPORT_DIRECTORY_NAME,
];

async function deleteCacheDirectory(name: string) {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Starts every deletion, so that one failure leaves no other copy behind. */
export async function clearTemporaryFiles(): Promise<void> {
  await Promise.all([
    ...DIRECTORY_NAMES.map(deleteCacheDirectory),
    // expo-image can keep a copy of a photo that it has displayed.
    Image.clearDiskCache(),
    Platform.OS === 'ios' && getIosModule().deleteInboxFiles(),
  ]);
}
