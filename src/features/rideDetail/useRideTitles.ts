import { useTranslation } from 'react-i18next';

import type { Ride } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';

/** The title and subtitle of a screen about one ride, which may not have loaded yet. */
export function useRideTitles(ride: Ride | undefined): { title: string; subtitle?: string } {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  if (!ride) {
    return { title: t('rides.detail.title') };
  }
  const { startedAt, endedAt, utcOffsetMinutes } = ride;
  const title = formatInstant(startedAt, 'longDate', utcOffsetMinutes);
  if (startedAt === null) {
    return { title };
  }
  const instants = endedAt === null ? [startedAt] : [startedAt, endedAt];
  const times = instants.map((instant) => formatInstant(instant, 'time', utcOffsetMinutes));
  return { title, subtitle: times.join(' – ') };
}
