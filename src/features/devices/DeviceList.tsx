import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListGroup,
  ListItem,
  MessageView,
  Section,
  SymbolIllustration,
} from '../../components/ui';
import type { Device } from '../../domain/types';
import { DeviceCard } from './DeviceCard';

export function DeviceList({ devices }: { devices: Device[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPairing = (): void => navigation.navigate('Pairing');
  const openFileImport = (): void => navigation.navigate('FileImport');

  if (devices.length === 0) {
    return (
      <MessageView
        illustration={<SymbolIllustration icon="videocam-outline" />}
        title={t('devices.empty.title')}
        message={t('devices.empty.message')}
      >
        <Button label={t('devices.pairUnit')} icon="bluetooth" onPress={openPairing} />
        <Button label={t('devices.importFile')} variant="text" onPress={openFileImport} />
      </MessageView>
    );
  }
  return (
    <>
      {devices.map((device, index) => (
        <DeviceCard key={device.id} device={device} isPrimary={index === 0} />
      ))}
      <Section title={t('devices.moreSources')}>
        <ListGroup>
          <ListItem icon="bluetooth" title={t('devices.pairAnother')} onPress={openPairing} />
          <ListItem
            icon="document-text-outline"
            title={t('devices.importFile')}
            subtitle={t('devices.importFileHint')}
            onPress={openFileImport}
          />
        </ListGroup>
      </Section>
    </>
  );
}
