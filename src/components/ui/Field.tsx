import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScaledWidth } from '@/hooks/useScaledWidth';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Note } from './Note';

export interface FieldProps {
  label: string;
  error?: string;
  /** Something to check that does not prevent saving. */
  warning?: string;
}

/** The label above a control, and the error or warning below it. */
export function Field({ label, error, warning, children }: PropsWithChildren<FieldProps>) {
  const message = error ?? warning;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="label" tone="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {children}
      {message !== undefined && (
        <View role={error ? 'alert' : undefined}>
          <Note icon="alert-circle-outline" tone={error ? 'danger' : 'warning'} text={message} />
        </View>
      )}
    </View>
  );
}

/** Two fields side by side, or stacked when the screen is too narrow. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  const memberStyle = { flexGrow: 1, flexShrink: 1, flexBasis: useScaledWidth(160) };
  return (
    <View style={styles.pair}>
      <View style={memberStyle}>{children[0]}</View>
      <View style={memberStyle}>{children[1]}</View>
    </View>
  );
}

/** The box of an input, with a border that shows its state. */
export function useInputBoxStyle({ error, warning }: Omit<FieldProps, 'label'>, isFocused = false) {
  const { colors } = useTheme();
  const stateColor = (error && colors.danger) || (isFocused && colors.text) || (warning && colors.warning);
  return [styles.box, { backgroundColor: colors.surface, borderColor: stateColor || colors.border }];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { marginLeft: 2 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.input,
    borderWidth: 1,
  },
});
