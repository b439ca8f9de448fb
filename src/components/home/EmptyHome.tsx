import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Note } from '@/components/ui/Note';
import { StateView } from '@/components/ui/StateView';
import { spacing } from '@/constants/theme';

import { RemindersOffBanner } from './RemindersOffBanner';

export function EmptyHome({ onScan }: { onScan: () => void }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}>
      <RemindersOffBanner />
      <StateView
        icon="arrow-undo"
        tone="success"
        title={t('home.emptyTitle')}
        message={t('home.emptyMessage')}
      >
        <Button label={t('home.scan')} icon="scan-outline" onPress={onScan} />
      </StateView>
      <View style={styles.privacy}>
        <Note icon="lock-closed-outline" text={t('home.privacy')} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  privacy: { alignSelf: 'center', maxWidth: '100%' },
});
