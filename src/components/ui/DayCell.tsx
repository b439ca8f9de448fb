import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import { getDayOfMonth } from '@/lib/formatting/monthGrid';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

export const DAY_CELL_HEIGHT = 46;

export interface DayMarker {
  tone: Tone;
  /** What the dot means, for screen readers. */
  description: string;
}

interface DayCellProps {
  date: CalendarDate;
  isSelected: boolean;
  isPastMuted: boolean;
  marker: DayMarker | null;
  onPress: () => void;
}

export function DayCell({ date, isSelected, isPastMuted, marker, onPress }: DayCellProps) {
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const today = useToday();
  const unselectedTone = isPastMuted && date < today ? 'textMuted' : 'text';
  return (
    <PressableScale
      accessibilityLabel={[formatDate(date, 'full'), marker?.description].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.circle,
          date === today && { borderColor: colors.text },
          isSelected && { backgroundColor: colors.text },
        ]}
      >
        <AppText
          variant="figure"
          tone={isSelected ? 'textInverse' : unselectedTone}
          maxFontSizeMultiplier={1.3}
        >
          {getDayOfMonth(date)}
        </AppText>
      </View>
      <View style={[styles.dot, marker && { backgroundColor: colors[marker.tone] }]} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  cell: { height: DAY_CELL_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 3 },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
