import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../components/ErrorNotice';
import { Button, Card, Divider, Icon, Row, Skeleton, Typography } from '../../components/ui';
import { useFormatter } from '../../hooks/useFormatter';
import { useSharingActivity, useSharingStatus } from '../../hooks/useSharing';
import type { SharingStatus } from '../../services/sharing/sharingStatus';
import { sizes, typeScale } from '../../theme';
import { mapSizes } from '../../theme/map';
import { PendingCellsMap } from './PendingCellsMap';
import { PendingCount } from './PendingCount';
import { QueuingProgress } from './QueuingProgress';
import { SharingIllustration } from './SharingIllustration';
import { UploadControls } from './UploadControls';

function LoadingCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton width="25%" height={typeScale.display.fontSize} />
      <Skeleton width="65%" height={typeScale.label.fontSize} />
      <Skeleton height={mapSizes.compact} radius="card" />
      <Skeleton height={sizes.control} />
    </Card>
  );
}

function EmptyQueue(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SharingIllustration hasCells={false} />
      <Typography variant="label" color="textMuted">
        {t('sharing.empty')} {t('sharing.shortRideHint')}
      </Typography>
    </>
  );
}

function LastUpload({ upload }: { upload: SharingStatus['lastUpload'] }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  return (
    <Row gap="sm">
      <Icon
        name={upload ? 'checkmark-circle' : 'cloud-outline'}
        color={upload ? 'success' : 'textMuted'}
        size={sizes.iconMedium}
      />
      <Typography variant="label" color="textMuted">
        {upload
          ? t('sharing.lastUpload', {
              time: formatInstant(upload.uploadedAt, 'weekdayDateTime'),
              count: upload.segmentCount,
            })
          : t('sharing.noUpload')}
      </Typography>
    </Row>
  );
}

export function SharingOnCard(): ReactElement {
  const { t } = useTranslation();
  const { data: status, error, refetch } = useSharingStatus();
  const isQueuing = useSharingActivity(({ queuingPercent }) => queuingPercent !== null);

  if (error) {
    return (
      <ErrorNotice error={error}>
        <Button label={t('common.tryAgain')} variant="text" onPress={refetch} />
      </ErrorNotice>
    );
  }
  if (!status) {
    return <LoadingCard />;
  }
  const isEmpty = status.pendingCount === 0;
  return (
    <Card>
      <PendingCount count={status.pendingCount} isOn />
      {isEmpty && (isQueuing ? <SharingIllustration hasCells /> : <EmptyQueue />)}
      {!isEmpty && <PendingCellsMap cells={status.pendingCells} />}
      {isQueuing && <QueuingProgress />}
      {!isQueuing && !isEmpty && <UploadControls counts={status.pendingCounts} />}
      {!isQueuing && <Divider />}
      <LastUpload upload={status.lastUpload} />
    </Card>
  );
}
