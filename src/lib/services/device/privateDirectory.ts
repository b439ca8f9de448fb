import type { Directory } from 'expo-file-system';
import { Platform } from 'react-native';

import { getIosModule } from '../../../../modules/tillday-ios';

/** Creates `directory` if it is missing and keeps it out of iCloud backups. Android's manifest excludes every file. */
export async function preparePrivateDirectory(directory: Directory): Promise<void> {
  directory.create({ idempotent: true });
  if (Platform.OS === 'ios') await getIosModule().excludeFromBackup(directory.uri);
}
