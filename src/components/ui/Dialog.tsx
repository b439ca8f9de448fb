import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Entrance } from './Entrance';
import { Overlay } from './Overlay';

interface DialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function Dialog(props: DialogProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Overlay alignment="center" onClose={props.onCancel}>
      <Entrance style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.border }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText role="heading" variant="sheetTitle">
            {props.title}
          </AppText>
          <AppText tone="textMuted">{props.message}</AppText>
          {props.children}
          <View style={styles.actions}>
            <Button
              label={props.confirmLabel}
              variant={props.isDestructive ? 'destructive' : 'primary'}
              isDisabled={props.isConfirmDisabled}
              onPress={props.onConfirm}
            />
            <Button
              label={props.cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={props.onCancel}
            />
          </View>
        </ScrollView>
      </Entrance>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    marginHorizontal: spacing.xl,
    marginBottom: spacing.xl,
    borderRadius: radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
  },
  content: { gap: spacing.md, padding: 20 },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
