import type { ReminderRequest } from '@/lib/services/types';

/** The record of a request that the OS accepted. `id` is the request's `identifier`. */
export interface Reminder extends Omit<ReminderRequest, 'identifier'> {
  id: string;
  osNotificationId: string;
  state: 'scheduled' | 'fired' | 'cancelled';
}
