import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Typography } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRetryUpload, useSharingActivity, useUploadNow } from '../../hooks/useSharing';
import { useAppConfig } from '../../hooks/useSystem';
import type { SharingStatus } from '../../services/sharing/sharingStatus';

/** What holds segments back, and the button that sends them. */
export function UploadControls({
  counts,
}: {
  counts: SharingStatus['pendingCounts'];
}): ReactElement {
  const { t } = useTranslation();
  const { backendUrl } = useAppConfig();
  const uploadNow = useUploadNow();
  const retryUpload = useRetryUpload();
  const isUploading = useSharingActivity((activity) => activity.isUploading);
  const isBusy = isUploading || uploadNow.isPending || retryUpload.isPending;
  const hasFailed = counts.failed > 0 && !isBusy;
  const isWaiting = counts.requested > 0 && !isBusy;
  useAnnouncement(hasFailed ? t('sharing.failed.title') : undefined);
  useAnnouncement(isWaiting ? t('sharing.requested.title') : undefined);

  return (
    <>
      {hasFailed && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title={t('sharing.failed.title')}
          message={t('sharing.failed.message', { count: counts.failed })}
        >
          <Button label={t('common.tryAgain')} variant="text" onPress={retryUpload.mutate} />
        </Notice>
      )}
      {isWaiting && (
        <Notice
          icon="time-outline"
          title={t('sharing.requested.title')}
          message={t('sharing.requested.message', { count: counts.requested })}
        />
      )}
      {counts.deferred > 0 && !isBusy && (
        <Notice
          icon="calendar-outline"
          message={t('sharing.deferred', { count: counts.deferred })}
        />
      )}
      {(counts.ready > 0 || isBusy) && (
        <>
          <Button
            label={t(isBusy ? 'sharing.uploading' : 'sharing.uploadNow')}
            icon="cloud-upload-outline"
            isBusy={isBusy}
            isDisabled={backendUrl === null}
            onPress={uploadNow.mutate}
          />
          <Typography variant="caption" color="textMuted" align="center">
            {t('sharing.noRecall')}
          </Typography>
        </>
      )}
    </>
  );
}
