import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '@/constants/theme';
import { useScaledWidth } from '@/hooks/useScaledWidth';

import { AppText } from './AppText';
import { RowIcon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface RowProps extends AccessibilityProps {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  subtitleTone?: Tone;
  value?: string;
  valueTone?: Tone;
  leading?: ReactNode;
  /** Content at the right edge, under `value`. It moves below the title when both do not fit. */
  trailing?: ReactNode;
  /** The icon after a pressable row; a chevron by default. */
  indicator?: IconName | null;
  isCompact?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  titleTone,
  subtitle,
  subtitleTone = 'textMuted',
  value,
  valueTone,
  leading,
  trailing,
  indicator = 'chevron-forward',
  isCompact,
  onPress,
  accessibilityLabel = [title, value, subtitle].filter(Boolean).join(', '),
  ...accessibilityProps
}: RowProps) {
  const flexBasis = useScaledWidth(113);
  const style = [styles.row, isCompact && styles.compactRow];
  const content = (
    <>
      {leading}
      <View style={[styles.body, { flexBasis: isCompact ? 0 : flexBasis }]}>
        <View style={[styles.titles, subtitle !== undefined && { flexBasis }]}>
          <AppText variant="rowTitle" tone={titleTone}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="subtitle" tone={subtitleTone}>
              {subtitle}
            </AppText>
          )}
        </View>
        {(value !== undefined || trailing) && (
          <View style={styles.trailing}>
            {value !== undefined && (
              <AppText variant="figure" tone={valueTone}>
                {value}
              </AppText>
            )}
            {trailing}
          </View>
        )}
      </View>
    </>
  );

  if (!onPress) {
    // `trailing` can be a control, which a screen reader could not reach inside one accessible element.
    return (
      <View accessible={!trailing} style={style}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale
      {...accessibilityProps}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      style={style}
    >
      {content}
      {indicator && <RowIcon name={indicator} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    // At large text sizes the body moves below the leading tile. A compact row has only an icon, and does not wrap.
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  compactRow: { minHeight: sizes.button },
  body: {
    flexGrow: 1,
    // Not flexShrink: Yoga ignores the flexBasis of a row's only child that both grows and shrinks, and never wraps it.
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  titles: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  trailing: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end', gap: 2 },
});
