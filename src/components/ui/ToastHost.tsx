import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { floatingShadow, radius, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { hideToast, useToastStore } from '@/hooks/useToastStore';

import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const CONFIRMATION_MS = 2500;
/** A problem has to be read, and Undo has to be reached. */
const ATTENTION_MS = 7000;
/** The toast floats over the screen, and would hide most of it at a larger size. */
const MAX_FONT_SCALE = 1.2;

export function ToastHost() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      hideToast,
      toast.onUndo || toast.kind === 'problem' ? ATTENTION_MS : CONFIRMATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { kind, message, onUndo } = toast;
  return (
    <Entrance
      key={message}
      style={[
        styles.toast,
        // Above the footer buttons and the Scan button.
        { bottom: bottom + sizes.button + spacing.xxl },
        {
          backgroundColor: colors.control,
          borderColor: colors.border,
          pointerEvents: onUndo ? 'auto' : 'none',
        },
      ]}
    >
      <Icon
        name={kind === 'success' ? 'checkmark-circle' : 'alert-circle'}
        size={22}
        tone={kind === 'success' ? 'success' : 'warning'}
      />
      <AppText variant="rowTitle" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <PressableScale
          accessibilityLabel={t('common.undo')}
          onPress={() => {
            hideToast();
            onUndo();
          }}
          style={styles.undo}
        >
          <AppText variant="button" tone="info" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('common.undo')}
          </AppText>
        </PressableScale>
      )}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: floatingShadow,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  undo: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
