import { MIN_FREE_BYTES } from '../../domain/syncProgress';
import { LeewayError, type ErrorKind } from '../../lib/errors';
import type { DeviceService } from '../devices/deviceService';
import type { RideImporter } from '../import/rideImporter';
import type { ServiceContext } from '../serviceContext';
import type { JoinMethod, UnitLink, UnitLinkFactory } from '../unit/types';
import type { ProgressReporter } from './progressReporter';

export interface SyncDependencies {
  createUnitLink: UnitLinkFactory;
  devices: DeviceService;
  rideImporter: RideImporter;
}

/** What the steps of one sync share. */
export interface SyncRun extends ServiceContext, SyncDependencies {
  deviceId: string;
  link: UnitLink;
  reporter: ProgressReporter;
  signal: AbortSignal;
  /** Resolves when the rider has answered the location explanation. */
  joinMethodChoice: Promise<JoinMethod>;
}

/** True for a failure that is not the fault of the ride or clip, and that ends the sync. */
export function isInterruption(kind: ErrorKind): boolean {
  return kind === 'cancelled' || kind === 'storageFull';
}

/** Rejects with `storageFull` when writing `neededBytes` would leave too little space. */
export async function assertFreeSpace({ platform }: SyncRun, neededBytes = 0): Promise<void> {
  const freeBytes = await platform.files.getFreeBytes();
  if (freeBytes - neededBytes < MIN_FREE_BYTES) {
    throw new LeewayError(
      'storageFull',
      `freeBytes must be at least ${MIN_FREE_BYTES + neededBytes}, received ${freeBytes}`,
    );
  }
}

/** After a failed transfer, this keeps each remaining item from running into its own timeout. */
export async function assertUnitReachable({ link, deviceId }: SyncRun): Promise<void> {
  if (!(await link.isReachable(deviceId))) {
    throw new LeewayError('connectionLost', `Unit ${deviceId} no longer answers`);
  }
}
