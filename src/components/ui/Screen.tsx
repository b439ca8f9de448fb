import { type PropsWithChildren, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Separator } from './Card';

/** The canvas, inset from the status bar and side cutouts. Content scrolls under the home indicator. */
export function Screen({
  children,
  fill = 'background',
}: PropsWithChildren<{ fill?: 'background' | 'surface' }>) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors[fill],
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      {children}
    </View>
  );
}

interface ScrollScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Pinned above the home indicator, or above the keyboard while it is open. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export function ScrollScreen({ header, footer, scrollRef, children }: ScrollScreenProps) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + (footer ? 0 : bottom) }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottom)}
            style={{ backgroundColor: colors.background, paddingBottom: bottom }}
          >
            <Separator />
            <View style={styles.footer}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
