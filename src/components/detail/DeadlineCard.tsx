import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DaysLeftRing } from '@/components/receipts/DaysLeftRing';
import { DeadlineHeadline } from '@/components/receipts/DeadlineHeadline';
import { StatusChip } from '@/components/receipts/StatusChip';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Separator } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { spacing } from '@/constants/theme';
import { useDeadlineTexts } from '@/hooks/useDeadlineTexts';
import { useNextReminderText } from '@/hooks/useNextReminderText';
import type { ReceiptState } from '@/lib/deadlines/receiptState';
import type { MissingValue } from '@/lib/deadlines/types';
import type { Receipt } from '@/lib/receipts/types';

interface DeadlineCardProps {
  receipt: Receipt;
  state: ReceiptState;
  /** Whether the store has a window that would end before the deadline on show. */
  hasEarlierWindow: boolean;
  onFillValue: (missingValue: MissingValue) => void;
}

export function DeadlineCard({ receipt, state, hasEarlierWindow, onFillValue }: DeadlineCardProps) {
  const { t } = useTranslation();
  const laterDeadlineText = useDeadlineTexts().describeLaterDeadline(state);
  const nextReminderText = useNextReminderText(receipt.id);
  const { missingStartDate, displayStatus } = state;
  const missingValue = missingStartDate ?? (displayStatus === 'unknown' ? 'policy' : null);

  return (
    <Card>
      <View style={styles.top}>
        <View style={styles.headline}>
          <DeadlineHeadline state={state} variant="largeFigure" />
          <StatusChip status={displayStatus} />
        </View>
        <DaysLeftRing state={state} purchaseDate={receipt.purchaseDate} />
      </View>
      {missingValue && (
        <AppText variant="subtitle" tone="textSecondary">
          {t(`deadline.missingReason.${missingValue}`)}
        </AppText>
      )}
      {missingValue && (
        <Button label={t(`deadline.missing.${missingValue}`)} onPress={() => onFillValue(missingValue)} />
      )}
      <Separator />
      <View style={styles.notes}>
        {laterDeadlineText && <Note icon="calendar-outline" text={laterDeadlineText} />}
        {hasEarlierWindow && <Note icon="hourglass-outline" text={t('detail.shorterWindowsNote')} />}
        {nextReminderText && <Note icon="notifications-outline" text={nextReminderText} />}
        <Note icon="information-circle-outline" text={t('detail.disclaimer')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headline: { flex: 1, alignItems: 'flex-start', gap: 6 },
  notes: { gap: 6 },
});
