import { File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/locales/i18n';

import type { PermissionStatus } from '../types';

export const CHANNEL_ID = 'reminders';

// Android 13 and later report "denied, can ask again" both before the first prompt and after one refusal.
const getPromptMarker = () => new File(Paths.document, 'notification-prompt-shown');

/** Creates the channel, or renames it in the current language. Android keeps the importance that the user chose. */
function updateChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getAndroidStatus(): Promise<PermissionStatus> {
  const channel = await updateChannel();
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') {
    return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
  }
  return canAskAgain && !getPromptMarker().exists ? 'undetermined' : 'denied';
}

export async function getPermissionStatus(): Promise<PermissionStatus> {
  return Platform.OS === 'android' ? getAndroidStatus() : (await Notifications.getPermissionsAsync()).status;
}

export async function requestPermission(): Promise<PermissionStatus> {
  // Android shows no prompt to an app that has no channel.
  if (Platform.OS === 'android') await updateChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  if (Platform.OS === 'android') getPromptMarker().create({ overwrite: true });
  return getPermissionStatus();
}
