import { useTranslation } from 'react-i18next';

import type { Device } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useClock } from '../../hooks/useSystem';

export function useLastSyncText({ lastSyncAt }: Device): string {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const clock = useClock();
  if (lastSyncAt === null) {
    return t('devices.lastSync.never');
  }
  return formatInstant(lastSyncAt, 'isoDate') === formatInstant(clock.now(), 'isoDate')
    ? t('devices.lastSync.today', { time: formatInstant(lastSyncAt, 'time') })
    : t('devices.lastSync.earlier', { date: formatInstant(lastSyncAt, 'weekdayDateTime') });
}
