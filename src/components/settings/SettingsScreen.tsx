import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { IconTile } from '@/components/ui/Tile';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';

import { ChoiceRow } from './ChoiceRow';
import { DeleteAllRow } from './DeleteAllRow';
import { ReminderSettings } from './ReminderSettings';

/** Each language in its own name, so that it can be found from any other. */
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'zh', label: '简体中文' },
  { value: 'es', label: 'Español' },
] as const;

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { dataVersion, publishedOn } = useServices().policyCatalog;
  const { settings, changeSettings } = useSettings();

  return (
    <ScrollScreen header={<NavigationHeader title={t('settings.title')} />}>
      <ReminderSettings />
      <Section label={t('settings.general')}>
        <RowGroup>
          <ChoiceRow
            title={t('settings.language')}
            icon="language-outline"
            options={[{ value: 'system', label: t('settings.system') }, ...LANGUAGE_OPTIONS]}
            value={settings.language}
            onSelect={(language) => void changeSettings({ language })}
          />
          <ChoiceRow
            title={t('settings.appearance')}
            icon="contrast"
            options={APPEARANCES.map((value) => ({ value, label: t(`settings.${value}`) }))}
            value={settings.appearance}
            onSelect={(appearance) => void changeSettings({ appearance })}
          />
        </RowGroup>
      </Section>
      <Section label={t('settings.stores')}>
        <RowGroup>
          <Row
            title={t('policies.title')}
            subtitle={t('settings.dataVersion', { version: dataVersion, date: formatDate(publishedOn) })}
            leading={<IconTile icon="storefront-outline" />}
            onPress={() => router.navigate('/settings/policies')}
          />
          <Row
            title={t('myStores.title')}
            subtitle={t('myStores.hint')}
            leading={<IconTile icon="ribbon-outline" />}
            onPress={() => router.navigate('/settings/stores')}
          />
        </RowGroup>
      </Section>
      <Section label={t('settings.yourData')}>
        <RowGroup>
          <Row
            title={t('privacy.title')}
            subtitle={t('privacy.hint')}
            leading={<IconTile icon="lock-closed-outline" />}
            onPress={() => router.navigate('/settings/privacy')}
          />
          <Row
            title={t('transfer.title')}
            subtitle={t('transfer.hint')}
            leading={<IconTile icon="swap-vertical-outline" />}
            onPress={() => router.navigate('/settings/transfer')}
          />
          <DeleteAllRow />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
