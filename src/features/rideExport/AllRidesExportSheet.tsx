import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListItem, Notice, Sheet } from '../../components/ui';
import { useExportableRideCount, useExportAllRides } from '../../hooks/useRideExport';
import { ExportActions } from './ExportActions';
import { ExportProgress } from './ExportProgress';

interface AllRidesExportSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function AllRidesExportSheet({ isOpen, onClose }: AllRidesExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useExportAllRides(onClose);
  const hasNoRides = useExportableRideCount().data === 0;

  function handleClose(): void {
    mutation.reset();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={handleClose}
      isDismissible={!mutation.isPending}
      title={t('rideFiles.export.allRides.title')}
      message={t(`rideFiles.export.allRides.${hasNoRides ? 'empty' : 'message'}`)}
    >
      {hasNoRides ? (
        <Button label={t('common.close')} variant="secondary" onPress={handleClose} />
      ) : (
        <>
          <ListGroup>
            <ListItem
              icon="map-outline"
              title={t('rideFiles.export.allRides.gpx')}
              subtitle={t('rideFiles.export.allRides.gpxHint')}
            />
            <ListItem
              icon="grid-outline"
              title={t('rideFiles.export.allRides.csv')}
              subtitle={t('rideFiles.export.allRides.csvHint')}
            />
          </ListGroup>
          <Notice
            tone="warning"
            icon="location-outline"
            message={t('rideFiles.export.allRides.warning')}
          />
          {mutation.isPending ? <ExportProgress /> : <ExportActions mutation={mutation} />}
        </>
      )}
    </Sheet>
  );
}
