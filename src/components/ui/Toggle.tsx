import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { motion, palettes, radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const THUMB_TRAVEL = 20;

/** A non-interactive switch. The row around it is the control, which makes the whole row the touch target. */
export function Toggle({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: motion.entranceMs }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.success : colors.textMuted }]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: radius.pill },
  thumb: { width: 27, height: 27, borderRadius: radius.pill, backgroundColor: palettes.light.surface },
});
