import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { RowIcon, type IconName } from './Icon';

interface FactRowProps {
  icon: IconName;
  label: string;
  value: string;
}

/** A muted label and its value, read by a screen reader as one statement. */
export function FactRow({ icon, label, value }: FactRowProps) {
  return (
    <View accessible style={styles.row}>
      <RowIcon name={icon} />
      <View style={styles.texts}>
        <AppText tone="textMuted">{label}</AppText>
        <AppText variant="rowTitle">{value}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: 2,
  },
});
