import { StyleSheet, View } from 'react-native';

import { getTint, radius, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

export function Chip({ label, tone }: { label: string; tone: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: getTint(colors[tone]) }]}>
      <AppText variant="chip" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radius.pill },
});
