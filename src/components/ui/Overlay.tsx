import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { ToastHost } from './ToastHost';

/** A native modal over the whole window. Android back closes it before it reaches the screen below. */
export function FullScreenModal({ onClose, children }: PropsWithChildren<{ onClose: () => void }>) {
  return (
    <Modal
      // A reminder can push a screen, which a modal of the screen below would cover.
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* A modal is a separate native window, which the root's gesture handler and toast do not reach. */}
      <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onClose}>
        {children}
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

interface OverlayProps extends PropsWithChildren {
  alignment: 'center' | 'flex-end';
  onClose: () => void;
}

/** The scrim behind a sheet or a dialog. It keeps its content between the status bar and the keyboard. */
export function Overlay({ alignment, onClose, children }: OverlayProps) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <FullScreenModal onClose={onClose}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.content, { justifyContent: alignment, paddingTop: top + spacing.xl }]}
      >
        {children}
      </KeyboardAvoidingView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, pointerEvents: 'box-none' },
});
