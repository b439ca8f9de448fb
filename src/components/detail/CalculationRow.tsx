import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radius, spacing } from '@/constants/theme';
import { useDeadlineTexts } from '@/hooks/useDeadlineTexts';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import type { ReasoningStep } from '@/lib/deadlines/types';

function Term({ operator, text, isResult }: { operator?: string; text: string; isResult?: boolean }) {
  const { colors } = useTheme();
  return (
    <View style={styles.term}>
      {operator && (
        <AppText variant="figure" tone="textMuted">
          {operator}
        </AppText>
      )}
      <View style={[styles.value, { backgroundColor: isResult ? colors.text : colors.surfaceRaised }]}>
        <AppText variant="label" tone={isResult ? 'textInverse' : 'text'}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

interface CalculationRowProps {
  step: Extract<ReasoningStep, { key: 'calculation' }>;
  /** False when a later step replaces the date, which then must not stand out. */
  isFinal: boolean;
}

/** "Dec 29 + 14 days = Jan 12". A store that counts the start as day 1 gets a visible "− 1", so the sum is true. */
export function CalculationRow({ step, isFinal }: CalculationRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatCompactDate } = useFormatters();
  const windowText = useDeadlineTexts().describeWindow(step.windowDays);
  const isInclusive = step.dayCounting === 'inclusiveOfStart';
  const sentence = t('reasoning.calculation', {
    startDate: formatDate(step.startDate),
    window: windowText,
    date: formatDate(step.date),
  });
  const dayOneNote = isInclusive
    ? t('reasoning.startIsDayOne', { date: formatCompactDate(step.startDate) })
    : null;

  return (
    <View
      accessible
      accessibilityLabel={[sentence, dayOneNote].filter(Boolean).join('. ')}
      style={styles.row}
    >
      <View style={styles.terms}>
        <Term text={formatCompactDate(step.startDate)} />
        <Term operator="+" text={isInclusive ? `${windowText} − 1` : windowText} />
        <Term operator="=" text={formatCompactDate(step.date)} isResult={isFinal} />
      </View>
      {dayOneNote && (
        <AppText variant="subtitle" tone="textMuted" isCentered>
          {dayOneNote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: 10 },
  terms: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  term: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { flexShrink: 1, paddingHorizontal: 11, paddingVertical: spacing.sm, borderRadius: radius.pill },
});
