import type { UnitRideListEntry } from '../../../protocol/unit';
import { getRide, listDeviceRideIds } from '../../database/rides';
import { listBlockedDeviceRideIds } from '../../database/tombstones';
import { toValidInstant } from '../../domain/rideSummary';
import type { SyncRide } from '../../domain/syncProgress';
import type { RideOrigin } from '../../domain/types';
import { getErrorKind, type ErrorKind } from '../../lib/errors';
import { throwIfAborted } from '../../lib/timers';
import type { UnitInfo } from '../unit/types';
import { assertFreeSpace, assertUnitReachable, isInterruption, type SyncRun } from './syncRun';

/** A ride takes a few megabytes at most, and iOS needs milliseconds to report the free space. */
const RIDES_PER_SPACE_CHECK = 10;

const SKIP_ERROR_KINDS: ErrorKind[] = ['rideMalformed', 'rideTooLarge', 'overwrittenOnUnit'];

/** The unit's rides that are neither imported nor deleted, newest first. */
async function listNewRides({ database, deviceId, link }: SyncRun): Promise<UnitRideListEntry[]> {
  const entries = new Map((await link.listRides()).map((entry) => [entry.id, entry]));
  // Read in this order, a ride that is deleted between the two queries is in one of them.
  const importedIds = await listDeviceRideIds(database, deviceId);
  const deletedIds = await listBlockedDeviceRideIds(database, deviceId);
  [...importedIds, ...deletedIds].forEach((id) => entries.delete(id));
  return [...entries.values()].sort((left, right) => right.startedAt - left.startedAt);
}

function toWaitingRide({ id, startedAt }: UnitRideListEntry): SyncRide {
  return {
    deviceRideId: id,
    listedStartedAt: toValidInstant(startedAt),
    status: 'waiting',
    errorKind: null,
    ride: null,
    clips: [],
  };
}

async function importRide(run: SyncRun, deviceRideId: string, origin: RideOrigin): Promise<void> {
  const { database, link, reporter, rideImporter } = run;
  reporter.updateRide(deviceRideId, { status: 'importing' });
  const { rideId } = await rideImporter.importRide(await link.fetchRide(deviceRideId), origin);
  reporter.updateRide(deviceRideId, {
    status: 'imported',
    ride: await getRide(database, rideId),
  });
}

/** Rejects when the failure ends the sync. */
async function handleFailure(run: SyncRun, deviceRideId: string, error: unknown): Promise<void> {
  const errorKind = getErrorKind(error);
  if (isInterruption(errorKind)) {
    run.reporter.updateRide(deviceRideId, { status: 'waiting' });
    throw error;
  }
  if (SKIP_ERROR_KINDS.includes(errorKind)) {
    run.reporter.updateRide(deviceRideId, { status: 'skipped', errorKind });
    return;
  }
  run.reporter.updateRide(deviceRideId, { status: 'failed', errorKind });
  // SQLite reports a full disk with an error of its own.
  await assertFreeSpace(run);
  await assertUnitReachable(run);
}

export async function importNewRides(
  run: SyncRun,
  { firmware, thresholdCm }: UnitInfo,
): Promise<void> {
  const { deviceId, devices, reporter, signal } = run;
  const entries = await listNewRides(run);
  if (entries.length === 0) {
    return;
  }
  const { name: deviceName } = await devices.getDevice(deviceId);
  const origin: RideOrigin = {
    source: 'unit',
    deviceId,
    deviceName,
    firmware,
    thresholdCm,
    hasRebuiltTimes: false,
  };
  const rideSizes = entries.map(() => 1);
  const meter = reporter.startTransfer('importingRides', entries.map(toWaitingRide), rideSizes);
  for (const [index, { id }] of entries.entries()) {
    throwIfAborted(signal);
    if (index % RIDES_PER_SPACE_CHECK === 0) {
      await assertFreeSpace(run);
    }
    meter.startItem(index);
    await importRide(run, id, origin).catch((error) => handleFailure(run, id, error));
    meter.addAmount(1);
  }
}
