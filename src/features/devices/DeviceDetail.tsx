import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WifiCredentialsCard } from '../../components/devices/WifiCredentialsCard';
import { Button, Screen, Section } from '../../components/ui';
import type { Device } from '../../domain/types';
import { DeviceActions } from './DeviceActions';
import { DeviceHero } from './DeviceHero';
import { RenameButton } from './RenameButton';
import { useLastSyncText } from './useLastSyncText';

export function DeviceDetail({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={device.name}
      subtitle={useLastSyncText(device)}
      actions={<RenameButton device={device} />}
      footer={
        <Button
          label={t('devices.syncRides')}
          icon="sync"
          onPress={() => navigation.navigate('Sync', { deviceId: device.id })}
        />
      }
    >
      <DeviceHero device={device} />
      <Section title={t('devices.wifi.title')}>
        <WifiCredentialsCard device={device} />
      </Section>
      <DeviceActions device={device} />
    </Screen>
  );
}
