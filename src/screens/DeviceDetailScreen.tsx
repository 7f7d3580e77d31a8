import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorPanel } from '../components/ErrorPanel';
import { Screen, SkeletonCards } from '../components/ui';
import { DeviceDetail } from '../features/devices/DeviceDetail';
import { useDevice } from '../hooks/useDevices';
import type { ScreenProps } from '../navigation/routes';

const HERO_HEIGHT = 228;

export function DeviceDetailScreen({ route }: ScreenProps<'DeviceDetail'>): ReactElement {
  const { t } = useTranslation();
  const { data: device, error, refetch } = useDevice(route.params.deviceId);

  // After Forget, the last data stays visible while the screen slides out.
  if (device) {
    return <DeviceDetail device={device} />;
  }
  return (
    <Screen title={t('devices.title')}>
      {error ? (
        <ErrorPanel error={error} onRetry={refetch} />
      ) : (
        <SkeletonCards count={2} heroHeight={HERO_HEIGHT} />
      )}
    </Screen>
  );
}
