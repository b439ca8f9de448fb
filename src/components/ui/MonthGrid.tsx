import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useSettingsStore';
import { addCalendarMonths, type CalendarDate } from '@/lib/deadlines/calendarDate';
import { capitalizeText } from '@/lib/formatting/formatters';
import { isSameMonth, listMonthWeeks } from '@/lib/formatting/monthGrid';

import { AppText } from './AppText';
import { Card } from './Card';
import { DAY_CELL_HEIGHT, DayCell, type DayMarker } from './DayCell';
import { IconButton } from './IconButton';

interface MonthGridProps {
  /** Any day of the displayed month. */
  month: CalendarDate;
  selectedDate: CalendarDate | null;
  /**
   * A `picker` reserves six weeks, so that its arrows keep their position from month to month. An `overview` mutes
   * the days that are past.
   */
  variant: 'picker' | 'overview';
  getMarker?: (date: CalendarDate) => DayMarker | null;
  onChangeMonth: (month: CalendarDate) => void;
  onSelect: (date: CalendarDate) => void;
}

export function MonthGrid({
  month,
  selectedDate,
  variant,
  getMarker,
  onChangeMonth,
  onSelect,
}: MonthGridProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const weeks = listMonthWeeks(month, useLanguage());

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="sheetTitle" style={styles.title}>
          {capitalizeText(formatDate(month, 'monthAndYear'))}
        </AppText>
        <IconButton
          icon="chevron-back"
          fill="surfaceRaised"
          accessibilityLabel={t('calendar.previousMonth')}
          onPress={() => onChangeMonth(addCalendarMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          fill="surfaceRaised"
          accessibilityLabel={t('calendar.nextMonth')}
          onPress={() => onChangeMonth(addCalendarMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <AppText
            key={date}
            variant="label"
            tone="textMuted"
            isCentered
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {formatDate(date, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      <View style={variant === 'picker' && { height: 6 * DAY_CELL_HEIGHT }}>
        {/* Each week is its own row: wrapping cells of fractional width drops the last column on Android. */}
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((date) => (
              <View key={date} style={styles.cell}>
                {isSameMonth(date, month) && (
                  <DayCell
                    date={date}
                    isSelected={date === selectedDate}
                    isPastMuted={variant === 'overview'}
                    marker={getMarker?.(date) ?? null}
                    onPress={() => onSelect(date)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm, gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
  title: { flex: 1 },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
});
