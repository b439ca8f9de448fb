import { useTranslation } from 'react-i18next';

import { FailureView } from '@/components/shell/FailureScreen';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Note } from '@/components/ui/Note';
import { Row } from '@/components/ui/Row';
import { ScrollScreen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { MonogramTile } from '@/components/ui/Tile';
import { useDeadlineTexts } from '@/hooks/useDeadlineTexts';
import { useServices } from '@/hooks/useServices';
import { useStorePreferences } from '@/hooks/useStoredData';
import { showToast } from '@/hooks/useToastStore';
import { useWrite } from '@/hooks/useWrite';
import { findPolicy } from '@/lib/policies/matchStore';
import type { StorePreference } from '@/lib/receipts/types';
import { removeStorePreference } from '@/lib/settings/storePreferences';

function PreferenceRow({
  preference: { storeKey, storeName, membershipId, windowDays },
}: {
  preference: StorePreference;
}) {
  const { t } = useTranslation();
  const { describeWindow, describeProgram } = useDeadlineTexts();
  const write = useWrite();
  const membership = findPolicy(useServices().policyCatalog, storeKey)?.membershipRules.find(
    ({ id }) => id === membershipId,
  );

  const removeStore = async () => {
    const isRemoved = await write('removeStorePreference', (context) =>
      removeStorePreference(context, storeKey),
    );
    if (isRemoved) showToast({ kind: 'success', message: t('myStores.removed', { storeName }) });
  };

  return (
    <Row
      title={storeName}
      subtitle={
        windowDays === null
          ? membership && describeProgram(membership.programName)
          : t('myStores.ownWindow', { window: describeWindow(windowDays) })
      }
      leading={<MonogramTile name={storeName} />}
      trailing={
        <IconButton
          icon="trash-outline"
          fill="none"
          accessibilityLabel={t('myStores.remove', { storeName })}
          onPress={removeStore}
        />
      }
    />
  );
}

export function MyStoresScreen() {
  const { t } = useTranslation();
  const { data: preferences, isError, refetch } = useStorePreferences();
  return (
    <ScrollScreen header={<NavigationHeader title={t('myStores.title')} />}>
      {isError && <FailureView cause="unreadable" onRetry={() => void refetch()} />}
      {preferences?.length === 0 && (
        <StateView
          icon="ribbon"
          tone="info"
          title={t('myStores.emptyTitle')}
          message={t('myStores.emptyMessage')}
        />
      )}
      {preferences && preferences.length > 0 && (
        <>
          <RowGroup>
            {preferences.map((preference) => (
              <PreferenceRow key={preference.storeKey} preference={preference} />
            ))}
          </RowGroup>
          <Note icon="information-circle-outline" text={t('myStores.note')} />
        </>
      )}
    </ScrollScreen>
  );
}
