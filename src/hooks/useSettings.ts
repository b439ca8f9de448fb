import { useTranslation } from 'react-i18next';

import type { AppContext } from '@/lib/receipts/appContext';
import { deleteAllData } from '@/lib/receipts/deleteReceipt';
import { reconcileReminders } from '@/lib/reminders/reconcileReminders';
import { loadSettings, saveSettings } from '@/lib/settings/settings';
import type { Settings } from '@/lib/settings/types';

import { applySettings, useSettingsStore } from './useSettingsStore';
import { showToast } from './useToastStore';
import { useWrite } from './useWrite';

async function reloadSettings(context: AppContext) {
  applySettings(await loadSettings(context), context.getDeviceLanguageCodes());
}

export function useSettings() {
  const { t } = useTranslation();
  const write = useWrite();

  return {
    settings: useSettingsStore((state) => state.settings),
    changeSettings: (changes: Partial<Settings>) =>
      write('saveSettings', async (context) => {
        await saveSettings(context, changes);
        await reloadSettings(context);
      }),
    requestNotificationPermission: () =>
      write('requestPermission', async (context) => {
        await context.reminderScheduler.requestPermission();
        await reconcileReminders(context);
      }),
    deleteEverything: () =>
      write('deleteAllData', async (context) => {
        await deleteAllData(context);
        await reloadSettings(context);
        showToast({ kind: 'success', message: t('settings.deletedAll') });
      }),
  };
}
