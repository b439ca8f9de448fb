import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { motion, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const DIAMETER = 80;
const STROKE_WIDTH = 7;
const CIRCLE = { cx: DIAMETER / 2, cy: DIAMETER / 2, r: (DIAMETER - STROKE_WIDTH) / 2 };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
/** Keeps a dot of color on the last day. */
const MIN_FRACTION = 0.02;

interface RingProps {
  /** 0 to 1. */
  fraction: number;
  tone: Tone;
  value: string;
  caption: string;
  accessibilityLabel: string;
}

export function Ring({ fraction, tone, value, caption, accessibilityLabel }: RingProps) {
  const { colors } = useTheme();
  const shownFraction = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: motion.ringMs, easing: Easing.out(Easing.cubic) };
    shownFraction.set(withTiming(Math.max(MIN_FRACTION, fraction), timing));
  }, [fraction, shownFraction]);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - shownFraction.get()) }));

  return (
    <View accessible role="img" accessibilityLabel={accessibilityLabel} style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...CIRCLE} fill="none" stroke={colors.surfaceRaised} strokeWidth={STROKE_WIDTH} />
          <AnimatedCircle
            {...CIRCLE}
            fill="none"
            stroke={colors[tone]}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <AppText variant="mediumFigure" maxFontSizeMultiplier={1}>
        {value}
      </AppText>
      <AppText variant="caption" tone="textMuted" maxFontSizeMultiplier={1}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
