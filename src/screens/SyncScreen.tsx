import { useEffect, type ReactElement } from 'react';

import { StageView } from '../features/sync/StageView';
import { useDevice } from '../hooks/useDevices';
import { useSyncSession } from '../hooks/useSync';
import { useToasts } from '../hooks/useToasts';
import type { ScreenProps } from '../navigation/routes';

export function SyncScreen({ route }: ScreenProps<'Sync'>): ReactElement {
  const { session, restart } = useSyncSession(route.params);
  const device = useDevice(route.params.deviceId).data;
  const { hideToasts } = useToasts();
  // The toast of the previous sync would read as the result of this one.
  useEffect(hideToasts, [hideToasts]);
  return <StageView session={session} device={device} onRetry={restart} />;
}
