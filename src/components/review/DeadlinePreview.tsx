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
import { describePrintedReturn } from '@/lib/deadlines/printedReturn';
import { resolveReceiptState } from '@/lib/deadlines/receiptState';

/** The deadline that saving would give. If a value is missing, it names it, with a button that fills it in. */
export function DeadlinePreview({ form }: { form: ReceiptForm }) {
  const { t } = useTranslation();
  const { describeLaterDeadline, describeDaysLeft } = useDeadlineTexts();
  const { draft, evaluation, values } = form;
  const items = evaluation.items.map((item) => ({ ...item, status: 'open' as const }));
  const state = resolveReceiptState({ status: 'open', deadline: evaluation.deadline, items }, useToday());
  const { missingStartDate, daysLeft } = state;
  const isPolicyMissing = state.displayStatus === 'unknown' && values.manualMode === 'none';

  const describeState = () => {
    if (missingStartDate) return t(`deadline.missingReason.${missingStartDate}`);
    if (isPolicyMissing) return form.isStoreKnown ? t('deadline.missingReason.policy') : null;
    if (draft.manualDeadline) return t('reasoning.manual');
    if (daysLeft === null || daysLeft < 0) return null;
    return describeLaterDeadline(state) ?? describeDaysLeft(daysLeft);
  };

  const getFillAction = () => {
    if (missingStartDate) {
      return {
        label: t(`deadline.missing.${missingStartDate}`),
        onPress: () => form.setOpenSheet(missingStartDate),
      };
    }
    // A printed date on offer has its own button, directly below.
    if (!isPolicyMissing || (form.isStoreKnown && describePrintedReturn(null, draft, null))) return null;
    return form.isStoreKnown
      ? { label: t('deadline.missing.policy'), onPress: form.enableManualDeadline }
      : { label: t('review.addStore'), onPress: () => form.setOpenSheet('merchant') };
  };

  const description = describeState();
  const fillAction = getFillAction();

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <PhotoThumbnail photo={draft.photos[0]} />
        <View aria-live="polite" collapsable={false} style={styles.texts}>
          <DeadlineHeadline state={state} variant="mediumFigure" />
          {description !== null && (
            <AppText variant="subtitle" tone="textMuted">
              {description}
            </AppText>
          )}
        </View>
      </View>
      {fillAction && (
        <PillGroup>
          <Pill icon="add" {...fillAction} />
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
