import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListGroup,
  ListItem,
  Notice,
  type SheetVisibilityProps,
} from '../../components/ui';
import { useExportAllRides } from '../../hooks/useRideExport';
import { useRideCount } from '../../hooks/useRides';
import { ExportActions } from './ExportActions';
import { ExportProgress } from './ExportProgress';
import { ExportSheet } from './ExportSheet';

export function AllRidesExportSheet({ isOpen, onClose }: SheetVisibilityProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useExportAllRides(onClose);
  const hasNoRides = useRideCount().data === 0;

  return (
    <ExportSheet
      isOpen={isOpen}
      onClose={onClose}
      mutation={mutation}
      title={t('rideFiles.export.allRides.title')}
      message={t(`rideFiles.export.allRides.${hasNoRides ? 'empty' : 'message'}`)}
    >
      {hasNoRides ? (
        <Button label={t('common.close')} variant="secondary" onPress={onClose} />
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
    </ExportSheet>
  );
}
