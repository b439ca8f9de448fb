import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Pill, PillGroup } from '@/components/ui/Pill';
import { useServices } from '@/hooks/useServices';
import { useSettingsStore } from '@/hooks/useSettingsStore';
import { useNotificationPermission } from '@/hooks/useStoredData';

/** Shown while reminders are enabled and notification permission is denied. */
export function RemindersOffBanner() {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const permission = useNotificationPermission();
  const areRemindersEnabled = useSettingsStore((state) => state.settings.remindersEnabled);
  if (permission !== 'denied' || !areRemindersEnabled) return null;
  return (
    <Notice
      icon="notifications-off-outline"
      title={t('home.remindersOffTitle')}
      message={t('home.remindersOffMessage')}
    >
      <PillGroup>
        <Pill label={t('common.openSettings')} onPress={openSystemSettings} />
      </PillGroup>
    </Notice>
  );
}
