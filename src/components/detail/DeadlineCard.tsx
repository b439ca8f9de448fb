import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Countdown } from '@/components/receipts/Countdown';
import { DeadlineHeadline } from '@/components/receipts/DeadlineHeadline';
import { StatusChip } from '@/components/receipts/StatusChip';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card, Separator } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { useDeadlineTexts } from '@/hooks/useDeadlineTexts';
import { useFormatters } from '@/hooks/useFormatters';
import { useNextReminderText } from '@/hooks/useNextReminderText';
import { isClosedStatus, type ReceiptState } from '@/lib/deadlines/receiptState';
import type { MissingValue } from '@/lib/deadlines/types';
import type { Receipt } from '@/lib/receipts/types';

function ClosedHeadline({ receipt, status }: { receipt: Receipt; status: 'returned' | 'kept' }) {
  const { t } = useTranslation();
  const { formatCompactDate } = useFormatters();
  const closingDates = [receipt, ...receipt.items].flatMap((subject) =>
    subject.status === status && subject.closedOn ? [subject.closedOn] : [],
  );
  const date = closingDates.sort().at(-1);
  if (!date) return null;
  return (
    <AppText variant="mediumFigure">{t(`detail.${status}On`, { date: formatCompactDate(date) })}</AppText>
  );
}

interface DeadlineCardProps {
  receipt: Receipt;
  state: ReceiptState;
  /** Whether the store has a window that would end before the displayed deadline. */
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
      <Countdown entry={{ receipt, state }}>
        {isClosedStatus(displayStatus) ? (
          <ClosedHeadline receipt={receipt} status={displayStatus} />
        ) : (
          <DeadlineHeadline state={state} variant="largeFigure" />
        )}
        <StatusChip status={displayStatus} />
      </Countdown>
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
  notes: { gap: 6 },
});
