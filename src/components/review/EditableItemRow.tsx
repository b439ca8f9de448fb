import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { PaperLine } from '@/components/ui/ReceiptPaper';
import { spacing } from '@/constants/theme';
import { useDeadlineTexts } from '@/hooks/useDeadlineTexts';
import { useToday } from '@/hooks/useToday';
import type { DeadlineResult } from '@/lib/deadlines/types';
import { getWindowDays } from '@/lib/deadlines/windowOptions';
import { formatAmountText } from '@/lib/formatting/amountText';
import type { DraftItem } from '@/lib/receipts/types';

export function EditableItemRow({
  item,
  onPress,
}: {
  item: DraftItem & DeadlineResult;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { describeCategory, describeWindow, describeDeadline } = useDeadlineTexts();
  const { category, deadline, reasoning } = item;
  const today = useToday();
  const hasPolicyWindow = reasoning[0]?.key === 'window';
  const tone = category === 'standard' ? 'textMuted' : 'warning';
  const price = formatAmountText(item.priceCents);

  /** A window in days, unless it has closed or a date has replaced it: a manual, printed or holiday date. */
  const describeTerm = () => {
    const isCounted =
      hasPolicyWindow && !reasoning.some(({ key }) => key === 'seasonal' || key === 'printed');
    const date = describeDeadline(deadline);
    if (deadline.kind === 'date' && deadline.date < today) return t('deadline.closedOn', { date });
    if (isCounted) return describeWindow(getWindowDays(reasoning));
    return deadline.kind === 'date' ? t('deadline.until', { date }) : date;
  };
  const windowText = hasPolicyWindow ? `${describeCategory(category)} · ${describeTerm()}` : describeTerm();

  return (
    <PressableScale
      accessibilityLabel={[item.name, price, windowText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <PaperLine name={item.name} amount={price} />
      <View style={styles.window}>
        <AppText variant="subtitle" tone={tone}>
          {windowText}
        </AppText>
        <Icon name="chevron-down" size={14} tone={tone} />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 10 },
  window: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
