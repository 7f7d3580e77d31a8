import type { DayRange } from '../../domain/calendar';
import { DAY_MS } from '../../domain/instant';
import type { DatePattern, Formatter } from '../../i18n/formatter';

export function formatDay(day: number, pattern: DatePattern, formatter: Formatter): string {
  return formatter.formatInstant(day * DAY_MS, pattern, 0);
}

export function formatDayRange(
  { firstDay, lastDay }: DayRange,
  pattern: DatePattern,
  formatter: Formatter,
): string {
  const days = firstDay === lastDay ? [firstDay] : [firstDay, lastDay];
  return days.map((day) => formatDay(day, pattern, formatter)).join(' – ');
}
