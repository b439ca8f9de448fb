import { StyleSheet } from 'react-native';

import { radius, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `control` on the canvas, `surfaceRaised` on a card, `none` inside another control. */
  fill?: 'control' | 'surfaceRaised' | 'none';
}

export function IconButton({ icon, accessibilityLabel, onPress, fill = 'control' }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <PressableScale
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, fill !== 'none' && { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
