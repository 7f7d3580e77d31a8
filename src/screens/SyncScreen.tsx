import type { ReactElement } from 'react';

import { StageView } from '../features/sync/StageView';
import { useDevice } from '../hooks/useDevices';
import { useSyncSession } from '../hooks/useSync';
import type { ScreenProps } from '../navigation/routes';

export function SyncScreen({ route }: ScreenProps<'Sync'>): ReactElement {
  const { session, restart } = useSyncSession(route.params);
  const device = useDevice(route.params.deviceId).data;
  return <StageView session={session} device={device} onRetry={restart} />;
}
