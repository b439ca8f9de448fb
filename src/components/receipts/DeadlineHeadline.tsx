import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useDeadlineTexts } from '@/hooks/useDeadlineTexts';
import type { ReceiptState } from '@/lib/deadlines/receiptState';
import { capitalizeText } from '@/lib/formatting/formatters';

interface DeadlineHeadlineProps {
  state: ReceiptState;
  variant: 'largeFigure' | 'mediumFigure';
}

export function DeadlineHeadline({ state, variant }: DeadlineHeadlineProps) {
  const { describeDeadlineLabel, describeDeadline } = useDeadlineTexts();
  return (
    <View accessible style={styles.headline}>
      <AppText variant="subtitle" tone="textMuted">
        {describeDeadlineLabel(state)}
      </AppText>
      <AppText variant={state.deadline.kind === 'date' ? variant : 'mediumFigure'}>
        {capitalizeText(describeDeadline(state.deadline, 'weekdayShort'))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ headline: { maxWidth: '100%', gap: 2 } });
