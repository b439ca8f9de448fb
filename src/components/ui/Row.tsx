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
      <View style={[styles.body, { flexBasis }]}>
        <View style={[styles.titles, { flexBasis }]}>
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

  if (!onPress) return <View style={style}>{content}</View>;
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
    // At large text sizes the body moves below the leading tile.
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
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1, gap: 2 },
  trailing: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end', gap: 2 },
});
