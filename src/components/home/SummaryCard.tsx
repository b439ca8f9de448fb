import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Countdown } from '@/components/receipts/Countdown';
import { getTextTone } from '@/components/receipts/StatusChip';
import { AppText } from '@/components/ui/AppText';
import { Card, Separator } from '@/components/ui/Card';
import { Entrance } from '@/components/ui/Entrance';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import type { ReceiptEntry } from '@/lib/overview/sections';
import { type Amount, summarizeReceipts } from '@/lib/overview/summary';

/** As many characters as fit beside the ring on a 320-point screen. */
const MAX_LARGE_AMOUNT_LENGTH = 9;

export function SummaryCard({ entries }: { entries: ReceiptEntry[] }) {
  const { t } = useTranslation();
  const { formatMoney, formatCompactDate } = useFormatters();
  const { returnable, thisWeek, returned, openCount, nextEntry } = summarizeReceipts(entries, useToday());

  /** One text per currency. */
  const formatAmounts = (amounts: Amount[]) =>
    amounts.length === 0
      ? [formatMoney(0, returnable[0]?.currency ?? 'USD')]
      : amounts.map(({ cents, currency }) => formatMoney(cents, currency));
  const [mainAmount = '', ...otherAmounts] = formatAmounts(returnable);

  const describeNextDeadline = () => {
    if (nextEntry?.state.deadline.kind !== 'date') return t('home.summary.nothingDue');
    const { merchant } = nextEntry.receipt;
    if (nextEntry.state.daysLeft === 0) return t('home.summary.closesToday', { merchant });
    return t('home.summary.closesOn', { merchant, date: formatCompactDate(nextEntry.state.deadline.date) });
  };

  return (
    <Entrance>
      <Card>
        <Countdown entry={nextEntry}>
          <View accessible style={styles.headline}>
            <AppText variant="subtitle" tone="textMuted">
              {t('home.summary.returnable')}
            </AppText>
            <AppText variant={mainAmount.length > MAX_LARGE_AMOUNT_LENGTH ? 'mediumFigure' : 'largeFigure'}>
              {mainAmount}
            </AppText>
            {otherAmounts.map((amount) => (
              <AppText key={amount} variant="figure" tone="textSecondary">{`+ ${amount}`}</AppText>
            ))}
            <AppText variant="label" tone={getTextTone(nextEntry?.state.displayStatus ?? 'open')}>
              {describeNextDeadline()}
            </AppText>
          </View>
        </Countdown>
        <Separator />
        <StatisticRow
          statistics={[
            { label: t('home.summary.thisWeek'), values: formatAmounts(thisWeek) },
            { label: t('home.summary.open'), values: [String(openCount)] },
            { label: t('home.summary.returned'), values: formatAmounts(returned), tone: 'info' },
          ]}
        />
      </Card>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  headline: { maxWidth: '100%', gap: 2 },
});
