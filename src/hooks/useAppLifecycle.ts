import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { type AppContext, runAndLogFailure } from '@/lib/receipts/appContext';
import { removeOrphanFiles } from '@/lib/receipts/removeOrphans';
import { reconcileReminders } from '@/lib/reminders/reconcileReminders';

import { useAppContext } from './useAppContext';
import { useForegroundEffect } from './useForegroundEffect';
import { useRecoveredPhotoStore } from './usePhotoScan';
import { applySettings, useSettingsStore } from './useSettingsStore';
import { useRefreshStoredData } from './useStoredData';
import { useToday } from './useToday';

async function recoverFromLastRun(context: AppContext) {
  await removeOrphanFiles(context);
  const uri = await context.photoPicker.recoverPendingPhoto();
  if (uri === null) return context.clearTemporaryFiles();
  useRecoveredPhotoStore.setState({ uri });
  router.push('/scan');
}

/** The work of launch, foreground, midnight and notification taps. Call it once, beside the navigator. */
export function useAppLifecycle() {
  const context = useAppContext();
  const today = useToday();
  const refreshStoredData = useRefreshStoredData();
  const refreshReminders = () => void reconcileReminders(context).then(refreshStoredData);

  const handleDateChange = useEffectEvent(refreshReminders);
  useEffect(() => handleDateChange(), [today]);

  useForegroundEffect(() => {
    applySettings(useSettingsStore.getState().settings, context.getDeviceLanguageCodes());
    refreshReminders();
  });

  useEffect(() => {
    void runAndLogFailure(context, 'recoverFromLastRun', () => recoverFromLastRun(context));
  }, [context]);

  useEffect(
    () =>
      context.reminderScheduler.subscribeToTaps((id) => {
        if (id !== null) router.navigate({ pathname: '/receipts/[id]', params: { id } });
      }),
    [context],
  );
}
