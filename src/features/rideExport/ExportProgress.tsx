import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ProgressBar, Typography } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useCancelRideExport, useRideExportProgress } from '../../hooks/useRideExport';

export function ExportProgress(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { exportedRideCount, totalRideCount } = useRideExportProgress();
  const cancelExport = useCancelRideExport();
  const isPacked = totalRideCount > 0 && exportedRideCount === totalRideCount;
  useAnnouncement(t('rideFiles.export.allRides.preparing'));

  return (
    <>
      <Column gap="sm">
        <Typography isNumeric>
          {totalRideCount === 0
            ? t('rideFiles.export.allRides.preparing')
            : t('rideFiles.export.allRides.progress', {
                done: formatNumber(exportedRideCount),
                total: formatNumber(totalRideCount),
              })}
        </Typography>
        <ProgressBar
          fraction={exportedRideCount / Math.max(1, totalRideCount)}
          label={t('rideFiles.export.allRides.progressLabel')}
        />
      </Column>
      <Button
        label={t('common.cancel')}
        variant="secondary"
        isDisabled={isPacked}
        onPress={cancelExport}
      />
    </>
  );
}
