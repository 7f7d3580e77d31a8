import type { Ride } from '../../domain/types';
import type { Formatter } from '../../i18n/formatter';

/** The title and subtitle of a screen about one ride. */
export function formatRideTitles(
  { startedAt, endedAt, utcOffsetMinutes }: Ride,
  { formatInstant }: Formatter,
): { title: string; subtitle?: string } {
  const title = formatInstant(startedAt, 'longDate', utcOffsetMinutes);
  if (startedAt === null) {
    return { title };
  }
  const instants = endedAt === null ? [startedAt] : [startedAt, endedAt];
  return {
    title,
    subtitle: instants
      .map((instant) => formatInstant(instant, 'time', utcOffsetMinutes))
      .join(' – '),
  };
}
