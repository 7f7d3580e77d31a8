import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../components/QueryView';
import { Screen, SkeletonCards } from '../components/ui';
import { DeviceList } from '../features/devices/DeviceList';
import { useDevices } from '../hooks/useDevices';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useDevices();
  const count = query.data?.length ?? 0;
  return (
    <Screen
      isTab
      title={t('devices.title')}
      subtitle={count > 0 ? t('devices.pairedCount', { count }) : undefined}
    >
      <QueryView query={query} skeleton={<SkeletonCards count={2} />}>
        {(devices) => <DeviceList devices={devices} />}
      </QueryView>
    </Screen>
  );
}
