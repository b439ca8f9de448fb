import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeadlineHeadline } from '@/components/receipts/DeadlineHeadline';
import { PhotoThumbnail } from '@/components/receipts/PhotoThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Pill, PillGroup } from '@/components/ui/Pill';
import { spacing } from '@/constants/theme';
import { useDeadlineTexts } from '@/hooks/useDeadlineTexts';
import type { ReceiptForm } from '@/hooks/useReceiptForm';
import { useToday } from '@/hooks/useToday';
import { resolveReceiptState } from '@/lib/deadlines/receiptState';

/** The deadline that saving would give, with a button for the date that it still needs. */
export function DeadlinePreview({ form: { draft, evaluation, setOpenDateField } }: { form: ReceiptForm }) {
  const { t } = useTranslation();
  const { describeLaterDeadline } = useDeadlineTexts();
  const items = evaluation.items.map((item) => ({ ...item, status: 'open' as const }));
  const state = resolveReceiptState({ status: 'open', deadline: evaluation.deadline, items }, useToday());
  const { missingStartDate } = state;

  const describeState = () => {
    if (missingStartDate) return t(`deadline.missingReason.${missingStartDate}`);
    if (draft.manualDeadline) return t('reasoning.manual');
    if (state.daysLeft === null || state.daysLeft < 0) return null;
    const timeLeft =
      state.daysLeft === 0 ? t('deadline.closesToday') : t('deadline.daysLeft', { count: state.daysLeft });
    return describeLaterDeadline(state) ?? timeLeft;
  };
  const description = describeState();

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <PhotoThumbnail photo={draft.photos[0]} />
        <View aria-live="polite" style={styles.texts}>
          <DeadlineHeadline state={state} variant="mediumFigure" />
          {description !== null && (
            <AppText variant="subtitle" tone="textMuted">
              {description}
            </AppText>
          )}
        </View>
      </View>
      {missingStartDate && (
        <PillGroup>
          <Pill
            icon="calendar-outline"
            label={t(`deadline.missing.${missingStartDate}`)}
            onPress={() => setOpenDateField(missingStartDate)}
          />
        </PillGroup>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
