import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { IconTile } from '@/components/ui/Tile';
import { Toggle } from '@/components/ui/Toggle';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { useLanguage } from '@/hooks/useSettingsStore';
import { useNotificationPermission } from '@/hooks/useStoredData';
import { useTheme } from '@/hooks/useTheme';
import { getLocale } from '@/lib/formatting/formatters';

const PERMISSION_TONES = { granted: 'success', denied: 'danger', undetermined: 'textMuted' } as const;

export function ReminderSettings() {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { TimePicker, openSystemSettings } = useServices();
  const { settings, changeSettings, requestNotificationPermission } = useSettings();
  const locale = getLocale(useLanguage());
  const permission = useNotificationPermission() ?? 'undetermined';
  const permissionText = t(`settings.permission.${permission}`);

  return (
    <Section label={t('settings.reminders')}>
      <RowGroup>
        <Row
          role="switch"
          aria-checked={settings.remindersEnabled}
          title={t('settings.reminders')}
          subtitle={t('settings.remindersHint')}
          leading={<IconTile icon="notifications-outline" />}
          trailing={<Toggle isOn={settings.remindersEnabled} />}
          indicator={null}
          onPress={() => void changeSettings({ remindersEnabled: !settings.remindersEnabled })}
        />
        <Row
          title={t('settings.reminderTime')}
          leading={<IconTile icon="time-outline" />}
          trailing={
            <TimePicker
              value={settings.reminderTime}
              locale={locale}
              colorScheme={colorScheme}
              accessibilityLabel={t('settings.reminderTime')}
              onChange={(reminderTime) => void changeSettings({ reminderTime })}
            />
          }
        />
        <Row
          title={t('settings.notifications')}
          accessibilityLabel={`${t('settings.notifications')}, ${permissionText}`}
          leading={<IconTile icon="checkmark-circle-outline" />}
          trailing={<Chip label={permissionText} tone={PERMISSION_TONES[permission]} />}
          onPress={() =>
            void (permission === 'undetermined' ? requestNotificationPermission() : openSystemSettings())
          }
        />
      </RowGroup>
    </Section>
  );
}
