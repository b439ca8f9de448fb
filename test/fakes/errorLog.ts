import type { ErrorLog } from '@/lib/services/types';

export class FakeErrorLog implements ErrorLog {
  entries: { operation: string; error: unknown }[] = [];

  recordError(operation: string, error: unknown) {
    this.entries.push({ operation, error });
  }

  clear() {
    this.entries = [];
  }
}
