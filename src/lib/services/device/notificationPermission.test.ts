import { Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/locales/i18n';

import { getPermissionStatus, requestPermission } from './notificationPermission';

jest.mock('expo-notifications', () => ({
  AndroidImportance: jest.requireActual('expo-notifications/build/NotificationChannelManager.types')
    .AndroidImportance,
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };
const DENIED_CAN_ASK_AGAIN = { status: 'denied', granted: false, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };

function mockAnswer(response) {
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    return response;
  });
}

beforeEach(async () => {
  jest.clearAllMocks();
  Paths.document.list().forEach((entry) => entry.delete());
  await i18n.changeLanguage('en');
  Notifications.setNotificationChannelAsync.mockImplementation(async (id, channel) => ({ id, ...channel }));
  Notifications.getPermissionsAsync.mockResolvedValue(
    Platform.select({ ios: UNDETERMINED, android: DENIED_CAN_ASK_AGAIN }),
  );
});

test('is undetermined before the first prompt', async () => {
  expect(await getPermissionStatus()).toBe('undetermined');
});

test('is granted after the user allows notifications', async () => {
  mockAnswer(GRANTED);

  expect(await requestPermission()).toBe('granted');
});

test('is denied after one refusal, although Android could ask again', async () => {
  mockAnswer(Platform.select({ ios: BLOCKED, android: DENIED_CAN_ASK_AGAIN }));

  await requestPermission();

  expect(await getPermissionStatus()).toBe('denied');
});

test('is denied when notifications are off in the system settings', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(BLOCKED);

  expect(await getPermissionStatus()).toBe('denied');
});

test('requests alerts and sound, and not provisional authorization', async () => {
  mockAnswer(GRANTED);

  await requestPermission();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true },
  });
});

if (Platform.OS === 'android') {
  test('creates the channel before it prompts', async () => {
    mockAnswer(GRANTED);

    await requestPermission();

    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test('names the channel in the current language', async () => {
    await i18n.changeLanguage('es');

    await getPermissionStatus();

    expect(Notifications.setNotificationChannelAsync.mock.lastCall[1].name).toBe(
      'Recordatorios de devolución',
    );
  });

  test('is denied when the user has turned the channel off', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.setNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await getPermissionStatus()).toBe('denied');
  });
}
