import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const DISMISS_DISTANCE = 80;

interface SheetProps extends PropsWithChildren {
  title: string;
  leading?: ReactNode;
  onClose: () => void;
  /** Stays under the title while the content scrolls, and gives the sheet its full height. */
  searchField?: ReactNode;
  footer?: ReactNode;
}

export function Sheet({ title, leading, onClose, searchField, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const drag = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      dragDistance.set(withTiming(0));
    });
  const heightStyle = searchField ? styles.fullHeight : styles.contentHeight;

  return (
    <Overlay alignment="flex-end" onClose={onClose}>
      <Entrance distance={120} style={heightStyle}>
        <Animated.View
          style={[
            styles.sheet,
            heightStyle,
            { backgroundColor: colors.sheet, borderColor: colors.border, paddingBottom: bottom },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colors.textMuted }]} />
              <View style={styles.header}>
                {leading}
                <AppText role="heading" variant="sheetTitle" style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {searchField && <View style={styles.pinned}>{searchField}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <View style={[styles.pinned, styles.footer, { borderColor: colors.border }]}>{footer}</View>
          )}
        </Animated.View>
      </Entrance>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fullHeight: { flex: 1 },
  contentHeight: { flexShrink: 1 },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
  },
  handle: { alignSelf: 'center', width: 36, height: 4, marginTop: spacing.sm, borderRadius: 2, opacity: 0.4 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  footer: { paddingTop: spacing.md, borderTopWidth: StyleSheet.hairlineWidth },
  pinned: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
