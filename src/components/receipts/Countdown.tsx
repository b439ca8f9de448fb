import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Ring } from '@/components/ui/Ring';
import { spacing } from '@/constants/theme';
import { useScaledWidth } from '@/hooks/useScaledWidth';
import { countDaysBetween } from '@/lib/deadlines/calendarDate';
import type { ReceiptEntry } from '@/lib/overview/sections';

import { STATUS_TONES } from './StatusChip';

/** The share of the return window that is left. Renders nothing without a running deadline. */
function DaysLeftRing({
  receipt: { purchaseDate },
  state: { deadline, daysLeft, displayStatus },
}: ReceiptEntry) {
  const { t } = useTranslation();
  if (deadline.kind !== 'date' || daysLeft === null || daysLeft < 0) return null;
  const windowDays = purchaseDate === null ? daysLeft : countDaysBetween(purchaseDate, deadline.date);
  return (
    <Ring
      fraction={daysLeft / Math.max(windowDays, daysLeft, 1)}
      tone={STATUS_TONES[displayStatus]}
      value={String(daysLeft)}
      caption={t('deadline.ringCaption', { count: daysLeft })}
      accessibilityLabel={t('deadline.daysLeft', { count: daysLeft })}
    />
  );
}

/** A card's headline, as `children`, beside the days left for `entry`. */
export function Countdown({ entry, children }: PropsWithChildren<{ entry: ReceiptEntry | null }>) {
  const flexBasis = useScaledWidth(150);
  return (
    <View style={styles.countdown}>
      <View style={[styles.headline, { flexBasis }]}>{children}</View>
      {entry && <DaysLeftRing {...entry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // With flexShrink instead of maxWidth, Yoga would ignore flexBasis here.
  headline: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-start', gap: 6 },
});
