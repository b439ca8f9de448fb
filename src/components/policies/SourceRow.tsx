import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowIcon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { sizes, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenSource } from '@/hooks/useOpenSource';
import type { CalendarDate } from '@/lib/deadlines/calendarDate';

/** The link to a store's policy page. `verifiedOn` is null for a store that is not covered. */
export function SourceRow({ url, verifiedOn }: { url: string; verifiedOn: CalendarDate | null }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openSource = useOpenSource();
  const address = url.replace(/^https:\/\/(www\.)?/, '');
  const caption = verifiedOn
    ? t('policies.verifiedOn', { date: formatDate(verifiedOn) })
    : t('policies.storePage');

  return (
    <PressableScale
      role="link"
      accessibilityLabel={`${t('policies.openSource')}, ${address.split('/')[0]}, ${caption}`}
      onPress={() => void openSource(url)}
      style={styles.row}
    >
      <RowIcon name="link-outline" />
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={1}>
          {address}
        </AppText>
        <AppText variant="subtitle" tone="textMuted">
          {caption}
        </AppText>
      </View>
      <RowIcon name="open-outline" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
});
