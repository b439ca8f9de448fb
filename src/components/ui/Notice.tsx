import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** A card that explains a situation. Its children are the ways to resolve it. */
export function Notice({ icon, title, message, tone = 'warning', children }: NoticeProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Icon name={icon} tone={tone} />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{title}</AppText>
          {message !== undefined && (
            <AppText variant="subtitle" tone="textMuted">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  heading: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
