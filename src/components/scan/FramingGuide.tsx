import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const BRACKET_SIZE = 42;
const BRACKET_PATH = 'M3 39 V21 a18 18 0 0 1 18 -18 H39';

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
          <View key={index} style={[styles.corner, position]}>
            <Svg width={BRACKET_SIZE} height={BRACKET_SIZE} fill="none" strokeLinecap="round">
              {/* The dark outline keeps the bracket visible over white paper. */}
              <Path d={BRACKET_PATH} stroke={colors.scrim} strokeWidth={6} />
              <Path d={BRACKET_PATH} stroke={colors.text} strokeWidth={3} />
            </Svg>
          </View>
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
  corner: { position: 'absolute' },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
});
