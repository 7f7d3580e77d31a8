import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';
import { summarizeSync } from '../../domain/syncProgress';
import { useSyncProgress } from '../../hooks/useSync';
import { ResultHeader } from './ResultHeader';
import { SyncLayout, type SyncViewProps } from './SyncLayout';
import { SyncRideList } from './SyncRideList';
import { useLeaveSync } from './useLeaveSync';

/** What a sync that was not clean has imported, skipped and failed to copy. */
export function ResultView({
  session,
  device,
  onRetry,
}: SyncViewProps & { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const leaveSync = useLeaveSync(session.request);
  const { rides, errorKind } = useSyncProgress(session, (progress) => progress);
  const summary = summarizeSync(rides);
  const canRetry = errorKind !== null || summary.rides.failed + summary.clips.failed > 0;
  const isSingleClip = session.request.clipId !== undefined;

  const footer = (
    <>
      {canRetry && (
        <Button
          label={errorKind === null ? t('common.tryAgain') : t('sync.result.continue')}
          onPress={onRetry}
        />
      )}
      <Button
        label={isSingleClip ? t('common.close') : t('sync.result.showRides')}
        variant={canRetry ? 'text' : 'primary'}
        onPress={leaveSync}
      />
    </>
  );
  return (
    <SyncLayout device={device} isScrollable={false} footer={footer}>
      <SyncRideList
        session={session}
        header={<ResultHeader summary={summary} errorKind={errorKind} />}
      />
    </SyncLayout>
  );
}
