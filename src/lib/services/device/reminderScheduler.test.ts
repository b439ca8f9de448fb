import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getPermissionStatus } from './notificationPermission';
import { createReminderScheduler } from './reminderScheduler';

jest.mock('./notificationPermission', () => ({ CHANNEL_ID: 'reminders', getPermissionStatus: jest.fn() }));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const REMINDER = {
  identifier: 'a-7',
  receiptId: 'a',
  offsetDays: 7,
  fireAt: 1_800_000_000_000,
  text: 'Closes soon',
};

const createRequest = (identifier, data) => ({
  identifier,
  content: { body: 'Closes soon', data },
  trigger: null,
});
const createNotification = (identifier, data) => ({
  date: 1_800_000_000,
  request: createRequest(identifier, data),
});
const createResponse = (identifier, data) => ({
  actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
  notification: createNotification(identifier, data),
});
const emitResponse = (response) =>
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

let scheduler;

beforeEach(() => {
  jest.clearAllMocks();
  getPermissionStatus.mockResolvedValue('granted');
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    createRequest('a-1', { receiptId: 'a' }),
    createRequest('b-1', { receiptId: 'b' }),
    createRequest('open-app', null),
  ]);
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    createNotification('a-3', { receiptId: 'a' }),
    createNotification('b-3', { receiptId: 'b' }),
  ]);
  scheduler = createReminderScheduler();
});

test('stays under the pending limit of the OS', () => {
  expect(scheduler.pendingLimit).toBe(Platform.select({ ios: 60, android: 400 }));
});

test('schedules a fixed instant on the reminder channel', async () => {
  expect(await scheduler.schedule(REMINDER)).toBe('a-7');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'a-7',
    content: { body: 'Closes soon', sound: true, data: { receiptId: 'a' } },
    trigger: { type: 'date', date: REMINDER.fireAt, channelId: 'reminders' },
  });
});

test.each(['denied', 'undetermined'])('schedules nothing while the permission is %s', async (status) => {
  getPermissionStatus.mockResolvedValue(status);

  expect(await scheduler.schedule(REMINDER)).toBeNull();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('lists the pending identifiers', async () => {
  expect(await scheduler.listPendingIds()).toEqual(['a-1', 'b-1', 'open-app']);
});

test('cancels one notification', async () => {
  await scheduler.cancel('b-1');

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['b-1']]);
});

test("cancels and dismisses one receipt's notifications only", async () => {
  await scheduler.cancelAllFor('a');

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['a-1']]);
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['a-3']]);
});

test('cancels and dismisses every notification', async () => {
  await scheduler.cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('shows a reminder that fires in the foreground', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

describe('taps', () => {
  const listener = jest.fn();

  test('reports the receipt of a tapped reminder', () => {
    scheduler.subscribeToTaps(listener);

    emitResponse(createResponse('a-3', { receiptId: 'a' }));

    expect(listener.mock.calls).toEqual([['a']]);
  });

  test('reports null for the notification that asks to open the app', () => {
    scheduler.subscribeToTaps(listener);

    emitResponse(createResponse('open-app', {}));

    expect(listener.mock.calls).toEqual([[null]]);
  });

  test('reports and clears the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse('a-3', { receiptId: 'a' }));

    scheduler.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['a']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('reports the launching tap once when it also arrives as an event', () => {
    const response = createResponse('a-3', { receiptId: 'a' });
    Notifications.getLastNotificationResponse.mockReturnValue(response);
    scheduler.subscribeToTaps(listener);

    emitResponse(response);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('removes the subscription', () => {
    const unsubscribe = scheduler.subscribeToTaps(listener);

    unsubscribe();

    expect(
      Notifications.addNotificationResponseReceivedListener.mock.results[0].value.remove,
    ).toHaveBeenCalled();
  });
});
