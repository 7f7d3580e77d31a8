import type { ReactElement } from 'react';

import { isTransferStage } from '../domain/syncProgress';
import { LeaveSyncGuard } from '../features/sync/LeaveSyncGuard';
import { StageView } from '../features/sync/StageView';
import { useDevice } from '../hooks/useDevices';
import { useSyncProgress, useSyncSession } from '../hooks/useSync';
import type { ScreenProps } from '../navigation/routes';

export function SyncScreen({ route }: ScreenProps<'Sync'>): ReactElement {
  const { session, restart } = useSyncSession(route.params);
  const device = useDevice(route.params.deviceId).data;
  const isTransferring = useSyncProgress(session, ({ stage }) => isTransferStage(stage));
  return (
    <>
      <StageView session={session} device={device} onRetry={restart} />
      <LeaveSyncGuard isTransferring={isTransferring} />
    </>
  );
}
