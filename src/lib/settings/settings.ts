import * as z from 'zod/mini';

import type { AppContext } from '@/lib/receipts/appContext';
import { reconcileReminders } from '@/lib/reminders/reconcileReminders';
import { selectSettings, upsertSettings } from '@/lib/storage/settingRows';

import type { Settings } from './types';

const changesSchema = z.partial(
  z.object({
    language: z.enum(['system', 'en', 'es', 'zh']),
    appearance: z.enum(['system', 'light', 'dark']),
    remindersEnabled: z.boolean(),
    reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  }) satisfies z.ZodMiniType<Settings>,
);

export function loadSettings({ database }: AppContext): Promise<Settings> {
  return database.read(selectSettings);
}

export async function saveSettings(context: AppContext, changes: Partial<Settings>): Promise<void> {
  const validChanges = changesSchema.parse(changes);
  await context.database.write((sql) => upsertSettings(sql, validChanges));
  await reconcileReminders(context);
}
