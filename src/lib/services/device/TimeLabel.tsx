import { StyleSheet, Text, View } from 'react-native';

import { palettes, radius, sizes, spacing, typography } from '@/constants/theme';

import type { TimePickerProps } from '../types';
import { formatTimeOfDay } from './timeOfDay';

export function TimeLabel({
  value,
  locale,
  colorScheme,
}: Pick<TimePickerProps, 'value' | 'locale' | 'colorScheme'>) {
  const palette = palettes[colorScheme];
  return (
    <View aria-hidden style={[styles.label, { backgroundColor: palette.surfaceRaised }]}>
      <Text style={[typography.rowTitle, { color: palette.text }]}>{formatTimeOfDay(value, locale)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
  },
});
