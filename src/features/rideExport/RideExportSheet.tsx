import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, type SheetVisibilityProps } from '../../components/ui';
import { useExportRide } from '../../hooks/useRideExport';
import { ExportActions } from './ExportActions';
import { ExportSheet } from './ExportSheet';

interface RideExportSheetProps extends SheetVisibilityProps {
  rideId: string;
}

export function RideExportSheet({ rideId, isOpen, onClose }: RideExportSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useExportRide(rideId, onClose);

  return (
    <ExportSheet
      isOpen={isOpen}
      onClose={onClose}
      mutation={mutation}
      title={t('rideFiles.export.ride.title')}
      message={t('rideFiles.export.ride.message')}
    >
      <Notice tone="warning" icon="location-outline" message={t('rideFiles.export.ride.warning')} />
      <ExportActions mutation={mutation} />
    </ExportSheet>
  );
}
