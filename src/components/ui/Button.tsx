import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type Palette, radius, sizes, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const VARIANTS = {
  primary: { fill: 'text', tone: 'textInverse' },
  secondary: { fill: 'surfaceRaised', tone: 'text' },
  destructive: { fill: 'danger', tone: 'textInverse' },
  destructiveText: { fill: null, tone: 'danger' },
} satisfies Record<string, { fill: keyof Palette | null; tone: Tone }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, tone } = VARIANTS[variant];
  return (
    <PressableScale
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        variant === 'secondary' && { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={colors[tone]} /> : icon && <Icon name={icon} tone={tone} />}
      <AppText variant="button" tone={tone} isCentered>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
});
