import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_TONES } from '@/components/receipts/StatusChip';
import { Card } from '@/components/ui/Card';
import { MonthGrid } from '@/components/ui/MonthGrid';
import { Note } from '@/components/ui/Note';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import { indexEntriesByDate } from '@/lib/overview/calendar';
import type { ReceiptEntry } from '@/lib/overview/sections';

import { ReceiptList } from './ReceiptList';

export function CalendarView({ entries, viewSwitch }: { entries: ReceiptEntry[]; viewSwitch: ReactNode }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const entriesByDate = useMemo(() => indexEntriesByDate(entries, today), [entries, today]);
  const [month, setMonth] = useState(today);
  const [selectedDate, setSelectedDate] = useState(today);
  const selectedEntries = entriesByDate.get(selectedDate) ?? [];

  const getMarker = (date: CalendarDate) => {
    const dayEntries = entriesByDate.get(date);
    if (!dayEntries?.[0]) return null;
    return {
      tone: STATUS_TONES[dayEntries[0].state.displayStatus],
      description: t('home.deadlineCount', { count: dayEntries.length }),
    };
  };

  return (
    <ReceiptList
      sections={[{ label: formatDate(selectedDate, 'weekdayLong'), entries: selectedEntries }]}
      header={
        <>
          {viewSwitch}
          <MonthGrid
            variant="overview"
            month={month}
            selectedDate={selectedDate}
            getMarker={getMarker}
            onChangeMonth={setMonth}
            onSelect={setSelectedDate}
          />
        </>
      }
      footer={
        selectedEntries.length === 0 && (
          <Card>
            <Note icon="calendar-clear-outline" text={t('home.noDeadlinesOnDay')} />
          </Card>
        )
      }
    />
  );
}
