import { createContext, use, useEffect, useState } from 'react';

import type { CalendarDate } from '@/lib/deadlines/calendarDate';
import { getNextMidnight, getToday } from '@/lib/services/today';

import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from './useServices';

export const TodayContext = createContext<CalendarDate | null>(null);

export function useToday(): CalendarDate {
  const today = use(TodayContext);
  if (!today) throw new Error('useToday was called outside TodayContext');
  return today;
}

/** The value for `TodayContext`: follows local midnight, and a time zone that changed in the background. */
export function useCurrentDate(): CalendarDate {
  const { clock } = useServices();
  // A new object on every reading restarts the timer, also when the date is unchanged.
  const [reading, setReading] = useState(() => ({ today: getToday(clock) }));

  useForegroundEffect(() => setReading({ today: getToday(clock) }));

  useEffect(() => {
    const timer = setTimeout(
      () => setReading({ today: getToday(clock) }),
      getNextMidnight(clock) - clock.getTime(),
    );
    return () => clearTimeout(timer);
  }, [clock, reading]);

  return reading.today;
}
