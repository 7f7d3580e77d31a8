import { LeewayError } from '../../lib/errors';
import type { ServiceContext } from '../serviceContext';

export type BackendContext = Pick<ServiceContext, 'platform' | 'unitNetwork'>;

/** Whether a request can be attempted. It says nothing about the server's health. */
export type BackendAvailability = 'available' | 'notConfigured' | 'onUnitWifi' | 'offline';

export async function getBackendAvailability({
  platform,
  unitNetwork,
}: BackendContext): Promise<BackendAvailability> {
  if (platform.config.backendUrl === null) {
    return 'notConfigured';
  }
  const isConnected = await platform.network.isConnected();
  if (unitNetwork.getState().isOnUnitWifi) {
    return 'onUnitWifi';
  }
  return isConnected ? 'available' : 'offline';
}

/** Rejects with `offline` unless a request can be attempted. */
export async function assertBackendAvailable(context: BackendContext): Promise<void> {
  const availability = await getBackendAvailability(context);
  if (availability !== 'available') {
    throw new LeewayError('offline', `availability must be available, received ${availability}`);
  }
}

/** Calls `listener` when the availability may have changed. Returns the function that unsubscribes. */
export function subscribeToAvailability(
  { platform, unitNetwork }: BackendContext,
  listener: () => void,
): () => void {
  const unsubscribers = [platform.network.subscribe(listener), unitNetwork.subscribe(listener)];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
