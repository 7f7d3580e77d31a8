import { useState } from 'react';

import { toLocalDay } from '../domain/calendar';
import { useOnForeground } from './useOnForeground';
import { useClock } from './useSystem';

/** The phone's calendar day. It is read again when the app returns to the foreground. */
export function useToday(): number {
  const clock = useClock();
  const readToday = (): number => toLocalDay(clock.now(), clock.getUtcOffsetMinutes(clock.now()));
  const [today, setToday] = useState(readToday);
  useOnForeground(() => setToday(readToday()));
  return today;
}
