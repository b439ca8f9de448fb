import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureView } from '@/components/shell/FailureScreen';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LoadingView } from '@/components/ui/StateView';
import { useReceiptList } from '@/hooks/useStoredData';
import { useToday } from '@/hooks/useToday';
import { createEntries } from '@/lib/overview/sections';

import { CalendarView } from './CalendarView';
import { EmptyHome } from './EmptyHome';
import { HomeHeader } from './HomeHeader';
import { ListView } from './ListView';
import { ScanButton } from './ScanButton';

const openScanner = () => router.navigate('/scan');

export function HomeScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { data: receipts, isError, refetch } = useReceiptList();
  const entries = useMemo(() => receipts && createEntries(receipts, today), [receipts, today]);
  const [view, setView] = useState<'list' | 'calendar'>('list');
  const [query, setQuery] = useState<string | null>(null);

  if (!entries?.length) {
    return (
      <Screen>
        <HomeHeader />
        {isError && <FailureView cause="unreadable" onRetry={() => void refetch()} />}
        {!isError && (entries ? <EmptyHome onScan={openScanner} /> : <LoadingView />)}
      </Screen>
    );
  }

  const viewSwitch = (
    <SegmentedControl
      options={[
        { value: 'list', label: t('home.list') },
        { value: 'calendar', label: t('home.calendar') },
      ]}
      value={view}
      onChange={setView}
    />
  );

  return (
    <Screen>
      <HomeHeader search={{ query, onChange: setQuery }} />
      {view === 'calendar' && query === null ? (
        <CalendarView entries={entries} viewSwitch={viewSwitch} />
      ) : (
        <ListView entries={entries} query={query} viewSwitch={viewSwitch} />
      )}
      {query === null && <ScanButton onPress={openScanner} />}
    </Screen>
  );
}
