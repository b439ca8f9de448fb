import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/Screen';

const TOPICS = [
  { id: 'device', icon: 'lock-closed-outline' },
  { id: 'cards', icon: 'card-outline' },
  { id: 'recognition', icon: 'scan-outline' },
  { id: 'links', icon: 'link-outline' },
  { id: 'backups', icon: 'cloud-offline-outline' },
  { id: 'errors', icon: 'document-text-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<NavigationHeader title={t('privacy.title')} />}>
      {TOPICS.map(({ id, icon }) => (
        <Notice
          key={id}
          icon={icon}
          tone="textSecondary"
          title={t(`privacy.${id}.title`)}
          message={t(`privacy.${id}.message`)}
        />
      ))}
    </ScrollScreen>
  );
}
