import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionStatus, ReminderScheduler } from '../types';
import { CHANNEL_ID, getPermissionStatus, requestPermission } from './notificationPermission';

// iOS silently keeps 64 pending notifications. Android throws beyond 500 alarms.
const PENDING_LIMIT = Platform.OS === 'ios' ? 60 : 400;

function getReceiptId({ content }: Notifications.NotificationRequest): string | null {
  const receiptId = content.data?.receiptId;
  return typeof receiptId === 'string' ? receiptId : null;
}

let pendingStatus: Promise<PermissionStatus> | null = null;

/** A reconciliation schedules up to 400 reminders at once, and they share one native permission check. */
function getSharedPermissionStatus(): Promise<PermissionStatus> {
  pendingStatus ??= getPermissionStatus().finally(() => {
    pendingStatus = null;
  });
  return pendingStatus;
}

const schedule: ReminderScheduler['schedule'] = async ({ identifier, receiptId, fireAt, text }) => {
  if ((await getSharedPermissionStatus()) !== 'granted') return null;
  return Notifications.scheduleNotificationAsync({
    identifier,
    content: { body: text, sound: true, data: receiptId === null ? {} : { receiptId } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
  });
};

async function cancelAllFor(receiptId: string) {
  for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
    if (getReceiptId(request) === receiptId)
      await Notifications.cancelScheduledNotificationAsync(request.identifier);
  }
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (getReceiptId(request) === receiptId) await Notifications.dismissNotificationAsync(request.identifier);
  }
}

export function createReminderScheduler(): ReminderScheduler {
  // Without a handler, a reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // The tap that launches the app can arrive both as the last response and as an event.
  const reportedTaps = new Set<string>();

  function subscribeToTaps(listener: (receiptId: string | null) => void) {
    function reportTap({ notification: { request, date } }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const tapKey = `${request.identifier} ${date}`;
      if (reportedTaps.has(tapKey)) return;
      reportedTaps.add(tapKey);
      listener(getReceiptId(request));
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    return () => subscription.remove();
  }

  return {
    pendingLimit: PENDING_LIMIT,
    schedule,
    cancel: (osNotificationId) => Notifications.cancelScheduledNotificationAsync(osNotificationId),
    cancelAllFor,
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    async listPendingIds() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
    },
    getPermissionStatus,
    requestPermission,
    subscribeToTaps,
  };
}
