import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { capitalizeText } from '@/lib/formatting/formatters';

interface HomeHeaderProps {
  /** Omitted while there is nothing to search. A null `query` means that the field is closed. */
  search?: { query: string | null; onChange: (query: string | null) => void };
}

export function HomeHeader({ search }: HomeHeaderProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const query = search?.query ?? null;

  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        <View style={styles.titles}>
          <AppText role="heading" variant="screenTitle">
            {t('home.title')}
          </AppText>
          <AppText variant="subtitle" tone="textMuted" maxFontSizeMultiplier={1.3}>
            {capitalizeText(formatDate(today, 'weekdayLong'))}
          </AppText>
        </View>
        {search && (
          <IconButton
            icon={query === null ? 'search-outline' : 'close'}
            accessibilityLabel={t(query === null ? 'home.search' : 'home.closeSearch')}
            onPress={() => search.onChange(query === null ? '' : null)}
          />
        )}
        <IconButton
          icon="settings-outline"
          accessibilityLabel={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
      {search && query !== null && (
        <SearchField autoFocus label={t('home.search')} value={query} onChangeText={search.onChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
