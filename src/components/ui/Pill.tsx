import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface PillProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Given, the pill is a checkbox; omitted, a button. */
  isChecked?: boolean;
}

export function Pill({ label, onPress, icon, isChecked }: PillProps) {
  const { colors } = useTheme();
  const tone = isChecked ? 'textInverse' : 'text';
  const shownIcon = isChecked ? 'checkmark' : icon;
  return (
    <PressableScale
      accessibilityLabel={label}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={onPress}
      style={[
        styles.pill,
        { backgroundColor: isChecked ? colors.text : colors.surfaceRaised, borderColor: colors.border },
      ]}
    >
      {shownIcon && <Icon name={shownIcon} size={16} tone={tone} />}
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </PressableScale>
  );
}

export function PillGroup({ children }: PropsWithChildren) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: sizes.touchTarget / 2,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
