import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from '@/constants/theme';

/** Fades its content in while it rises by `distance`. Reanimated skips the animation under Reduce Motion. */
export function Entrance({ distance = 10, style, ...props }: ViewProps & { distance?: number }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: motion.entranceMs, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
  return <Animated.View {...props} style={[style, entranceStyle]} />;
}
