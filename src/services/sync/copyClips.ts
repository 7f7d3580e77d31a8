import { updateClipStatus, type MissingClip } from '../../database/clips';
import { getRide } from '../../database/rides';
import type { SyncClip, SyncRide } from '../../domain/syncProgress';
import type { ClipStatus } from '../../domain/types';
import { getErrorKind } from '../../lib/errors';
import { throwIfAborted } from '../../lib/timers';
import { getRideClipsDirectory } from '../filePaths';
import {
  completeClipFile,
  downloadRemainingBytes,
  preparePartialFile,
  removePartialFile,
} from './clipFile';
import { assertFreeSpace, assertUnitReachable, isInterruption, type SyncRun } from './syncRun';
import type { TransferMeter } from './transferMeter';

function toWaitingClip({ id, eventType, at, gapCm, sizeBytes }: MissingClip): SyncClip {
  return { id, eventType, at, gapCm, sizeBytes, status: 'waiting', errorKind: null };
}

/** The rides of `clips`, in the order of their first clip. */
async function groupByRide(run: SyncRun, clips: MissingClip[]): Promise<SyncRide[]> {
  const rides = new Map<string, SyncRide>();
  for (const clip of clips) {
    const { deviceRideId, rideId } = clip;
    const ride = rides.get(deviceRideId) ??
      run.reporter.getRide(deviceRideId) ?? {
        deviceRideId,
        listedStartedAt: null,
        status: 'importedEarlier',
        errorKind: null,
        ride: await getRide(run.database, rideId),
        clips: [],
      };
    rides.set(deviceRideId, { ...ride, clips: [...ride.clips, toWaitingClip(clip)] });
  }
  return [...rides.values()];
}

/** Returns false when the clip's ride has been deleted, and removes what was written since. */
async function storeStatus(run: SyncRun, clip: MissingClip, status: ClipStatus): Promise<boolean> {
  if (await updateClipStatus(run.database, clip.id, status)) {
    run.changes.notify('clips');
    return true;
  }
  await run.platform.files.remove(getRideClipsDirectory(clip.rideId));
  run.reporter.removeRide(clip.deviceRideId);
  return false;
}

/** Rejects when the failure ends the sync. */
async function handleFailure(run: SyncRun, clip: MissingClip, error: unknown): Promise<void> {
  const errorKind = getErrorKind(error);
  if (isInterruption(errorKind)) {
    run.reporter.updateClip(clip, 'waiting');
    // A write into the directory of a deleted ride fails as if the storage were full.
    if (await storeStatus(run, clip, 'pending')) {
      throw error;
    }
    return;
  }
  if (errorKind === 'overwrittenOnUnit' || errorKind === 'hashMismatch') {
    await removePartialFile(run, clip);
  }
  const status = errorKind === 'overwrittenOnUnit' ? 'overwritten' : 'failed';
  run.reporter.updateClip(clip, status, errorKind);
  await storeStatus(run, clip, status);
}

/** Returns true when all bytes of the clip are stored. */
async function downloadClip(
  run: SyncRun,
  clip: MissingClip,
  index: number,
  meter: TransferMeter,
): Promise<boolean> {
  const storedBytes = await preparePartialFile(run, clip);
  await assertFreeSpace(run, clip.sizeBytes - storedBytes);
  if (!(await storeStatus(run, clip, 'downloading'))) {
    return false;
  }
  meter.startItem(index, storedBytes);
  run.reporter.updateClip(clip, 'copying');
  try {
    await downloadRemainingBytes(run, clip, storedBytes, meter.addAmount);
    return true;
  } catch (error) {
    await handleFailure(run, clip, error);
    await assertUnitReachable(run);
    return false;
  }
}

async function verifyClip(run: SyncRun, clip: MissingClip): Promise<void> {
  run.reporter.updateClip(clip, 'verifying');
  try {
    await completeClipFile(run, clip);
    await storeStatus(run, clip, 'ready');
    run.reporter.updateClip(clip, 'ready');
  } catch (error) {
    await handleFailure(run, clip, error);
  }
}

/** Downloads `clips` in order. A clip that fails does not stop the others. */
export async function copyClips(run: SyncRun, clips: MissingClip[]): Promise<void> {
  if (clips.length === 0) {
    return;
  }
  const clipSizes = clips.map((clip) => clip.sizeBytes);
  const rides = await groupByRide(run, clips);
  const meter = run.reporter.startTransfer('copyingClips', rides, clipSizes);
  // A clip is verified while the next one downloads, so that the link never idles.
  const verifications: Promise<void>[] = [];
  const verificationErrors: unknown[] = [];
  try {
    for (const [index, clip] of clips.entries()) {
      throwIfAborted(run.signal);
      if (await downloadClip(run, clip, index, meter)) {
        verifications.push(
          verifyClip(run, clip).catch((error) => void verificationErrors.push(error)),
        );
      }
    }
  } finally {
    await Promise.all(verifications);
  }
  if (verificationErrors.length > 0) {
    throw verificationErrors[0];
  }
}
