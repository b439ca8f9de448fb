import type { PermissionStatus, ReminderRequest, ReminderScheduler } from '@/lib/services/types';

const STORAGE_KEY = 'tillday.pendingReminders';

function readPending(): ReminderRequest[] {
  const requests: ReminderRequest[] = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]');
  return requests.filter(({ fireAt }) => fireAt > Date.now());
}

function writePending(requests: ReminderRequest[]) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(requests.sort((a, b) => a.fireAt - b.fireAt)));
}

/** Records reminders in localStorage and delivers none. An undetermined permission is granted on request. */
export function createReminderScheduler(initialPermission: PermissionStatus): ReminderScheduler {
  let permission = initialPermission;
  return {
    pendingLimit: 60,
    async schedule(request) {
      if (permission !== 'granted') return null;
      writePending([...readPending().filter(({ identifier }) => identifier !== request.identifier), request]);
      return request.identifier;
    },
    cancel: async (id) => writePending(readPending().filter(({ identifier }) => identifier !== id)),
    cancelAllFor: async (id) => writePending(readPending().filter(({ receiptId }) => receiptId !== id)),
    cancelAll: async () => writePending([]),
    listPendingIds: async () => readPending().map(({ identifier }) => identifier),
    getPermissionStatus: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    subscribeToTaps: () => () => {},
  };
}
