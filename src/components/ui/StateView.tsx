import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Svg, { Path, Rect } from 'react-native-svg';

import { palettes, spacing } from '@/constants/theme';
import { FixedColorSchemeContext, useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { Icon, type IconName } from './Icon';

const PAPER_PATH = `M0 6${' l6 -6 l6 6'.repeat(11)} V160${' l-6 6 l-6 -6'.repeat(11)}z`;
const PRINTED_LINE_WIDTHS = [58, 96, 80, 96, 46];
/** Larger text omits the illustration, to keep the actions on screen. */
const MAX_ILLUSTRATED_SCALE = 1.5;

interface StateViewProps extends PropsWithChildren {
  icon: IconName;
  tone: 'success' | 'warning' | 'info';
  title: string;
  message: string;
}

/** An empty, denied or failed state: a receipt with a badge, what happened, and the next actions as children. */
export function StateView({ icon, tone, title, message, children }: StateViewProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Entrance style={styles.state}>
      {fontScale <= MAX_ILLUSTRATED_SCALE && (
        <View aria-hidden style={styles.illustration}>
          <Svg width={132} height={166}>
            <Path d={PAPER_PATH} fill={colors.control} />
            {PRINTED_LINE_WIDTHS.map((width, index) => (
              <Rect
                key={index}
                x={18}
                y={26 + index * 22}
                width={width}
                height={7}
                rx={3.5}
                fill={colors.border}
              />
            ))}
          </Svg>
          <View
            style={[styles.badge, { backgroundColor: palettes.dark[tone], borderColor: colors.background }]}
          >
            <FixedColorSchemeContext value="dark">
              <Icon name={icon} size={26} tone="textInverse" />
            </FixedColorSchemeContext>
          </View>
        </View>
      )}
      <AppText role="heading" variant="stateTitle" isCentered>
        {title}
      </AppText>
      <AppText tone="textMuted" isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </Entrance>
  );
}

export function LoadingView() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.textMuted} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg, paddingBottom: 56 },
  illustration: { alignSelf: 'center', marginBottom: spacing.xl },
  badge: {
    position: 'absolute',
    right: -24,
    bottom: -14,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
    borderWidth: 5,
  },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
