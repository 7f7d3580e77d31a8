import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ListGroup, ListItem, Sheet } from '../../components/ui';
import { useDevices } from '../../hooks/useDevices';
import { radii, sizes, spacing } from '../../theme';

/** Opens Sync with one unit, Pairing with none, and a chooser with several. */
export function SyncButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const devicesQuery = useDevices();
  const devices = devicesQuery.data ?? [];
  const [isChoosing, setIsChoosing] = useState(false);

  function openSync(deviceId: string): void {
    setIsChoosing(false);
    navigation.navigate('Sync', { deviceId });
  }

  function handlePress(): void {
    const [device] = devices;
    if (devicesQuery.isError) {
      // Devices shows the error with its retry.
      navigation.navigate('Tabs', { screen: 'Devices' });
    } else if (!device) {
      navigation.navigate('Pairing');
    } else if (devices.length === 1) {
      openSync(device.id);
    } else {
      setIsChoosing(true);
    }
  }

  return (
    <>
      <Button
        label={t('rides.sync')}
        icon="sync-outline"
        isDisabled={devicesQuery.isPending}
        onPress={handlePress}
        style={styles.button}
      />
      <Sheet isOpen={isChoosing} onClose={() => setIsChoosing(false)} title={t('rides.chooseUnit')}>
        <ListGroup>
          {devices.map((device) => (
            <ListItem
              key={device.id}
              icon="videocam-outline"
              title={device.name}
              subtitle={device.id}
              onPress={() => openSync(device.id)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.pill,
  },
});
