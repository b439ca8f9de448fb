import type { PermissionStatus, ReminderRequest, ReminderScheduler } from '@/lib/services/types';

import type { FakeClock } from './clock';

export type FakePlatform = 'ios' | 'android';

export interface FakeNotification {
  id: string;
  receiptId: string | null;
  offsetDays: number;
  fireAt: number;
  text: string;
  state: 'scheduled' | 'fired' | 'cancelled';
}

const IOS_PENDING_LIMIT = 64;
const ANDROID_ALARM_LIMIT = 500;

type TapListener = (receiptId: string | null) => void;

const compareByFireTime = (first: FakeNotification, second: FakeNotification) => first.fireAt - second.fireAt;

/** An OS notification center, with the limits of iOS or Android. Due notifications fire when the clock moves. */
export class FakeReminderScheduler implements ReminderScheduler {
  readonly pendingLimit: number;
  /** Every notification that was ever scheduled, in the order of the calls. */
  readonly notifications: FakeNotification[] = [];
  permission: PermissionStatus = 'undetermined';
  /** What the user chooses in the permission prompt. */
  promptAnswer: PermissionStatus = 'granted';
  promptCount = 0;
  /** Android delivers an inexact alarm up to an hour after `fireAt`. */
  deliveryDelayMilliseconds = 0;

  private readonly pending = new Map<string, FakeNotification>();
  private readonly lostAlarms = new Set<FakeNotification>();
  private delivered: FakeNotification[] = [];
  private readonly tapListeners = new Set<TapListener>();
  private launchTap: { receiptId: string | null } | null = null;

  constructor(
    private readonly clock: FakeClock,
    private readonly platform: FakePlatform = 'ios',
  ) {
    this.pendingLimit = platform === 'ios' ? 60 : 400;
    clock.addTimeListener(() => this.fireDueNotifications());
  }

  async schedule({ identifier, receiptId, offsetDays, fireAt, text }: ReminderRequest) {
    if (this.permission !== 'granted') return null;
    this.removePending(identifier, 'cancelled');
    if (this.platform === 'android' && this.pending.size >= ANDROID_ALARM_LIMIT) {
      throw new Error(`Maximum limit of concurrent alarms ${ANDROID_ALARM_LIMIT} reached`);
    }
    const notification: FakeNotification = {
      id: identifier,
      receiptId,
      offsetDays,
      fireAt,
      text,
      state: 'scheduled',
    };
    this.notifications.push(notification);
    this.pending.set(identifier, notification);

    // The OS accepts both of these requests without an error and never delivers them.
    const isPast = fireAt <= this.clock.getTime();
    const isOverLimit = this.platform === 'ios' && this.pending.size > IOS_PENDING_LIMIT;
    if (isPast || isOverLimit) this.removePending(identifier, 'cancelled');
    return identifier;
  }

  async cancel(osNotificationId: string) {
    this.removePending(osNotificationId, 'cancelled');
  }

  async cancelAllFor(receiptId: string) {
    this.removeWhere((notification) => notification.receiptId === receiptId);
  }

  async cancelAll() {
    this.removeWhere(() => true);
  }

  async listPendingIds() {
    return [...this.pending.keys()];
  }

  async getPermissionStatus() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  subscribeToTaps(listener: TapListener) {
    this.tapListeners.add(listener);
    const { launchTap } = this;
    this.launchTap = null;
    if (launchTap) listener(launchTap.receiptId);
    return () => void this.tapListeners.delete(listener);
  }

  /** The pending notifications, soonest first. */
  listScheduled() {
    return [...this.pending.values()].sort(compareByFireTime);
  }

  listFired() {
    return this.notifications.filter(({ state }) => state === 'fired').sort(compareByFireTime);
  }

  /** The fired notifications that have not been dismissed. */
  listDelivered() {
    return [...this.delivered];
  }

  /** With no subscriber this is a cold start: the first subscriber receives the tap. */
  tapNotification(receiptId: string | null) {
    if (this.tapListeners.size === 0) this.launchTap = { receiptId };
    this.tapListeners.forEach((listener) => listener(receiptId));
  }

  /** An Android force-stop: the notifications are still listed as pending, but never fire. */
  loseAlarms() {
    this.pending.forEach((notification) => this.lostAlarms.add(notification));
  }

  private fireDueNotifications() {
    const latestDueTime = this.clock.getTime() - this.deliveryDelayMilliseconds;
    for (const notification of this.listScheduled()) {
      if (notification.fireAt > latestDueTime || this.lostAlarms.has(notification)) continue;
      const isShown = this.permission === 'granted';
      this.removePending(notification.id, isShown ? 'fired' : 'cancelled');
      if (isShown) this.delivered.push(notification);
    }
  }

  private removePending(id: string, state: 'fired' | 'cancelled') {
    const notification = this.pending.get(id);
    if (notification) notification.state = state;
    this.pending.delete(id);
  }

  private removeWhere(isMatch: (notification: FakeNotification) => boolean) {
    for (const { id } of this.listScheduled().filter(isMatch)) this.removePending(id, 'cancelled');
    this.delivered = this.delivered.filter((notification) => !isMatch(notification));
  }
}
