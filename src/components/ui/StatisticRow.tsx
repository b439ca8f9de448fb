import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

interface Statistic {
  label: string;
  /** One line each. */
  values: string[];
  tone?: Tone;
}

export function StatisticRow({ statistics }: { statistics: Statistic[] }) {
  const { colors } = useTheme();
  return (
    <View style={styles.clip}>
      <View style={styles.row}>
        {statistics.map(({ label, values, tone }) => (
          <View key={label} accessible style={[styles.statistic, { borderColor: colors.border }]}>
            <AppText variant="subtitle" tone="textMuted">
              {label}
            </AppText>
            {values.map((value) => (
              <AppText key={value} variant="figure" tone={tone}>
                {value}
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Every statistic has a left rule. Shifting the row hides the rule that starts each line, however the row wraps.
  clip: { overflow: 'hidden' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginLeft: -spacing.md },
  statistic: { flexGrow: 1, gap: 2, paddingLeft: spacing.md, borderLeftWidth: StyleSheet.hairlineWidth },
});
