import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** One top-left bracket, rotated into each corner. */
const CORNERS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

export function FramingGuide({ hint }: { hint: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.guide}>
      <View style={styles.frame}>
        {CORNERS.map((position, index) => (
          <View key={index} style={[styles.corner, position, { borderColor: colors.text }]} />
        ))}
      </View>
      <View style={[styles.hint, { backgroundColor: colors.surfaceRaised }]}>
        <AppText variant="label" isCentered maxFontSizeMultiplier={1.4}>
          {hint}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flex: 1, gap: spacing.md, padding: spacing.lg },
  frame: { flex: 1, marginHorizontal: spacing.xl },
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: radius.card,
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
});
