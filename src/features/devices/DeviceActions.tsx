import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, ListGroup, ListItem } from '../../components/ui';
import type { Device } from '../../domain/types';
import {
  useAllowImportOfDeletedRides,
  useDeviceRideCounts,
  useForgetDevice,
} from '../../hooks/useDevices';
import { useToasts } from '../../hooks/useToasts';
import { ThresholdItem } from './ThresholdItem';

export function DeviceActions({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToasts();
  const deletedRideCount = useDeviceRideCounts(device.id).data?.deletedRideCount ?? 0;
  const allowImport = useAllowImportOfDeletedRides(device.id);
  const forget = useForgetDevice(device.id);
  const [openSheet, setOpenSheet] = useState<'deletedRides' | 'forget' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function handleAllowImport(): void {
    allowImport.mutate(undefined, {
      onSuccess() {
        closeSheet();
        showSuccess(t('devices.deletedRides.done'));
      },
    });
  }

  function handleForget(): void {
    forget.mutate(undefined, {
      onSuccess() {
        closeSheet();
        showSuccess(t('devices.forget.done'));
        navigation.goBack();
      },
    });
  }

  return (
    <>
      <ListGroup>
        <ThresholdItem device={device} />
        {deletedRideCount > 0 && (
          <ListItem
            icon="arrow-undo-outline"
            title={t('devices.deletedRides.action')}
            subtitle={t('devices.deletedRides.count', { count: deletedRideCount })}
            onPress={() => setOpenSheet('deletedRides')}
          />
        )}
        <ListItem
          isDestructive
          icon="trash-outline"
          title={t('devices.forget.action')}
          onPress={() => setOpenSheet('forget')}
        />
      </ListGroup>
      <ConfirmationSheet
        isOpen={openSheet === 'deletedRides'}
        onClose={closeSheet}
        variant="primary"
        title={t('devices.deletedRides.title')}
        message={t('devices.deletedRides.message')}
        confirmLabel={t('devices.deletedRides.confirm')}
        isBusy={allowImport.isPending}
        onConfirm={handleAllowImport}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'forget'}
        onClose={closeSheet}
        title={t('devices.forget.title', { name: device.name })}
        message={t('devices.forget.message')}
        confirmLabel={t('devices.forget.confirm')}
        isBusy={forget.isPending}
        onConfirm={handleForget}
      />
    </>
  );
}
