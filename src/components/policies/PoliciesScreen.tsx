import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RowGroupSegment } from '@/components/ui/Card';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { SearchField } from '@/components/ui/TextField';
import { MonogramTile } from '@/components/ui/Tile';
import { spacing } from '@/constants/theme';
import { useDeadlineTexts } from '@/hooks/useDeadlineTexts';
import { useServices } from '@/hooks/useServices';
import { searchStores } from '@/lib/policies/matchStore';
import type { ReturnPolicy } from '@/lib/policies/types';

import { PolicySheet } from './PolicySheet';

function PolicyRow({ policy, onPress }: { policy: ReturnPolicy; onPress: () => void }) {
  const { t } = useTranslation();
  const { describeWindow } = useDeadlineTexts();
  const count = policy.categoryRules.length;
  return (
    <Row
      title={policy.storeName}
      subtitle={[
        t(`policies.from.${policy.startEvent}`),
        count > 0 && t('policies.exceptionCount', { count }),
      ]
        .filter(Boolean)
        .join(' · ')}
      value={describeWindow(policy.windowDays)}
      leading={<MonogramTile name={policy.storeName} />}
      onPress={onPress}
    />
  );
}

export function PoliciesScreen() {
  const { t } = useTranslation();
  const { policyCatalog } = useServices();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [openPolicy, setOpenPolicy] = useState<ReturnPolicy | null>(null);
  const policies = searchStores(policyCatalog.policies, query);

  return (
    <Screen>
      <NavigationHeader title={t('policies.title')} />
      <View style={styles.search}>
        <SearchField label={t('policies.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={policies}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RowGroupSegment isFirst={index === 0} isLast={index === policies.length - 1}>
            <PolicyRow policy={item} onPress={() => setOpenPolicy(item)} />
          </RowGroupSegment>
        )}
        ListEmptyComponent={
          <StateView
            icon="search"
            tone="info"
            title={t('policies.noResultsTitle')}
            message={t('policies.noResultsMessage', { query: query.trim() })}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: bottom + spacing.xl }}
      />
      {openPolicy && <PolicySheet policy={openPolicy} onClose={() => setOpenPolicy(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
