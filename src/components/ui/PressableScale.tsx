import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { motion } from '@/constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPress'> {
  accessibilityLabel: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a spring, a light haptic, and dimming, which remains under Reduce Motion. */
export function PressableScale({ onPress, style, disabled, role = 'button', ...props }: PressableScaleProps) {
  const [isPressed, setIsPressed] = useState(false);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const showPressed = (isDown: boolean) => {
    setIsPressed(isDown);
    scale.set(withSpring(isDown ? motion.pressScale : 1, motion.pressSpring));
  };

  return (
    <AnimatedPressable
      {...props}
      role={role}
      disabled={disabled}
      onPressIn={() => showPressed(true)}
      onPressOut={() => showPressed(false)}
      onPress={() => {
        void impactAsync(ImpactFeedbackStyle.Light);
        onPress();
      }}
      style={[style, isPressed && { opacity: 0.75 }, disabled && { opacity: 0.45 }, scaleStyle]}
    />
  );
}
