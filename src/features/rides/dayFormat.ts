import { formatIsoDay, type DayRange } from '../../domain/calendar';
import { DAY_MS } from '../../domain/instant';
import type { DatePattern, Formatter } from '../../i18n/formatter';

export function formatDay(day: number, pattern: DatePattern, formatter: Formatter): string {
  return formatter.formatInstant(day * DAY_MS, pattern, 0);
}

/** "9 Dec – 18 Dec 2026": the first day has its year only when that differs from the last day's. */
export function formatDayRange({ firstDay, lastDay }: DayRange, formatter: Formatter): string {
  const last = formatDay(lastDay, 'date', formatter);
  if (firstDay === lastDay) {
    return last;
  }
  const isSameYear = formatIsoDay(firstDay).slice(0, 4) === formatIsoDay(lastDay).slice(0, 4);
  return `${formatDay(firstDay, isSameYear ? 'dayMonth' : 'date', formatter)} – ${last}`;
}
