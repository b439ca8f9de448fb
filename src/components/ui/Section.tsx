import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { AppText } from './AppText';

export function SectionLabel({ label }: { label: string }) {
  return (
    <AppText role="heading" variant="sectionLabel" tone="textMuted" style={styles.label}>
      {label}
    </AppText>
  );
}

export function Section({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.section}>
      <SectionLabel label={label} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  label: { marginLeft: 2 },
});
