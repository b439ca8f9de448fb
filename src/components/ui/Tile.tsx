import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** Tiles are fixed-size graphics: their text does not scale, and the row beside them says the same. */
function Tile({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.surfaceRaised }]}>
      {children}
    </View>
  );
}

export function IconTile({ icon }: { icon: IconName }) {
  return (
    <Tile>
      <Icon name={icon} />
    </Tile>
  );
}

export function DateTile({ month, day }: { month: string; day: number }) {
  return (
    <Tile>
      <AppText variant="caption" tone="textMuted" maxFontSizeMultiplier={1} style={styles.month}>
        {month}
      </AppText>
      <AppText variant="figure" maxFontSizeMultiplier={1} style={styles.day}>
        {day}
      </AppText>
    </Tile>
  );
}

export function MonogramTile({ name }: { name: string }) {
  const [initial = ''] = name.replace(/^the /i, '');
  return (
    <Tile>
      <AppText variant="button" tone="textSecondary" maxFontSizeMultiplier={1}>
        {initial.toUpperCase()}
      </AppText>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  month: { fontSize: 10, textTransform: 'uppercase' },
  day: { lineHeight: 17 },
});
