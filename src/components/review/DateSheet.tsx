import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthGrid } from '@/components/ui/MonthGrid';
import { Pill, PillGroup } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/useToday';
import { addCalendarDays, type CalendarDate } from '@/lib/deadlines/calendarDate';

interface DateSheetProps {
  title: string;
  value: CalendarDate | null;
  /** Today and Yesterday, which suit a purchase or a delivery but not a deadline. */
  hasShortcuts: boolean;
  onSelect: (date: CalendarDate | null) => void;
  onClose: () => void;
}

export function DateSheet({ title, value, hasShortcuts, onSelect, onClose }: DateSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(value ?? today);
  return (
    <Sheet title={title} onClose={onClose}>
      {hasShortcuts && (
        <PillGroup>
          <Pill label={t('calendar.today')} onPress={() => onSelect(today)} />
          <Pill label={t('calendar.yesterday')} onPress={() => onSelect(addCalendarDays(today, -1))} />
          {value !== null && <Pill label={t('calendar.clear')} onPress={() => onSelect(null)} />}
        </PillGroup>
      )}
      <MonthGrid
        variant="picker"
        month={month}
        selectedDate={value}
        onChangeMonth={setMonth}
        onSelect={onSelect}
      />
    </Sheet>
  );
}
