import type { Clock } from '@/lib/services/types';

/** Starts at noon on 2025-03-01 in New York and moves only when told to. */
export class FakeClock implements Clock {
  private time = Date.parse('2025-03-01T12:00:00-05:00');
  private timeZone = 'America/New_York';
  private readonly listeners: (() => void)[] = [];

  getTime() {
    return this.time;
  }

  getTimeZone() {
    return this.timeZone;
  }

  /** `time` is milliseconds since the epoch, or an ISO 8601 instant with its offset. */
  setTime(time: number | string) {
    this.time = new Date(time).getTime();
    this.listeners.forEach((listener) => listener());
  }

  advanceBy(milliseconds: number) {
    this.setTime(this.time + milliseconds);
  }

  setTimeZone(timeZone: string) {
    this.timeZone = timeZone;
  }

  addTimeListener(listener: () => void) {
    this.listeners.push(listener);
  }
}
