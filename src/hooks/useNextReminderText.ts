import { useTranslation } from 'react-i18next';

import { countDaysBetween } from '@/lib/deadlines/calendarDate';
import { formatTime } from '@/lib/formatting/formatters';
import { getLocalDate } from '@/lib/services/today';

import { useFormatters } from './useFormatters';
import { useServices } from './useServices';
import { useLanguage } from './useSettingsStore';
import { useNextReminderTime } from './useStoredData';
import { useToday } from './useToday';

const NEAR_DAY_NAMES = ['today', 'tomorrow'] as const;

/** "Next reminder tomorrow at 9:00 AM", or null when none is scheduled for the receipt. */
export function useNextReminderText(receiptId: string): string | null {
  const { t } = useTranslation();
  const { formatCompactDate } = useFormatters();
  const language = useLanguage();
  const today = useToday();
  const timeZone = useServices().clock.getTimeZone();
  const fireAt = useNextReminderTime(receiptId);
  if (fireAt === null) return null;

  const date = getLocalDate(fireAt, timeZone);
  const dayName = NEAR_DAY_NAMES[countDaysBetween(today, date)] ?? 'later';
  return t(`detail.nextReminder.${dayName}`, {
    date: formatCompactDate(date),
    time: formatTime(language, fireAt, timeZone),
  });
}
