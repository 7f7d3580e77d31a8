import { deleteAllRideRows, deleteRideRows, filterDeletedRideIds } from '../../database/deletion';
import { createSerialQueue } from '../../lib/serialQueue';
import type { EvidenceService } from '../evidence/evidenceService';
import { CLIPS_DIRECTORY, EXPORTS_DIRECTORY, getRideClipsDirectory } from '../filePaths';
import type { ServiceContext } from '../serviceContext';
import { createDeletionJournal } from './deletionJournal';
import { removePaths, type ProgressListener } from './removePaths';

/** The progress of Delete all after the clip files, and after the rows. */
const FILES_REMOVED_FRACTION = 0.6;
const ROWS_DELETED_FRACTION = 0.9;

export interface DeletionService {
  deleteRide(rideId: string): Promise<void>;
  /** Rejects with `evidenceHeld` or `notFound`. */
  deletePackage(packageId: string): Promise<void>;
  /** Keeps held evidence, except the packages in `releasedPackageIds`. */
  deleteAllData(releasedPackageIds?: string[], onProgress?: ProgressListener): Promise<void>;
  /** Runs at launch, before any background work can upload what was to be deleted. */
  finishInterruptedDeletion(): Promise<void>;
}

interface Dependencies {
  evidence: EvidenceService;
  /** Syncs, imports, exports and uploads. */
  backgroundWork: { start(): Promise<void>; stop(): Promise<void> };
}

export function createDeletionService(
  { platform: { files, preferences }, database, changes }: ServiceContext,
  { evidence, backgroundWork }: Dependencies,
): DeletionService {
  const journal = createDeletionJournal(preferences);
  const enqueue = createSerialQueue();

  /** A full disk can prevent the copy, and must not prevent the deletion that frees it. */
  async function attachReadyClipsIfPossible(): Promise<void> {
    await evidence.attachReadyClips().catch(() => undefined);
  }

  /** Removes only what no row refers to, so it is safe to repeat at any later time. */
  async function eraseRemains(): Promise<void> {
    const deletedRideIds = await filterDeletedRideIds(database, await files.list(CLIPS_DIRECTORY));
    await removePaths(files, [...deletedRideIds.map(getRideClipsDirectory), EXPORTS_DIRECTORY]);
    await files.clearCache();
    try {
      await database.eraseDeletedData();
      await journal.endStep('remains');
    } catch {
      // VACUUM fails on a full disk. The rows are gone, and the next launch repeats this step.
    }
  }

  async function deleteRide(rideId: string): Promise<void> {
    await attachReadyClipsIfPossible();
    await journal.beginStep('remains');
    await database.runTransaction((transaction) => deleteRideRows(transaction, rideId));
    try {
      await eraseRemains();
    } finally {
      changes.notify('rides', 'clips', 'evidence', 'sharing');
    }
  }

  async function deletePackage(packageId: string): Promise<void> {
    await journal.beginStep('remains');
    await evidence.removePackage(packageId);
    await eraseRemains();
  }

  /** Files go before rows, because deleting every ride needs free space for the write-ahead log. */
  async function deleteAllFilesAndRows(onProgress?: ProgressListener): Promise<void> {
    await journal.beginStep('remains');
    await evidence.removeUnheldPackages();
    await attachReadyClipsIfPossible();
    const directories = (await files.list(CLIPS_DIRECTORY)).map(getRideClipsDirectory);
    await removePaths(files, directories, (fraction) =>
      onProgress?.(fraction * FILES_REMOVED_FRACTION),
    );
    await database.runTransaction(deleteAllRideRows);
    onProgress?.(ROWS_DELETED_FRACTION);
  }

  async function deleteAllData(
    releasedPackageIds: string[],
    onProgress?: ProgressListener,
  ): Promise<void> {
    await journal.beginStep('allData');
    try {
      // The holds go first, since a launch after a kill no longer knows which were released.
      for (const packageId of releasedPackageIds) {
        await evidence.setHeld(packageId, false);
      }
      await backgroundWork.stop();
      await deleteAllFilesAndRows(onProgress);
      await eraseRemains();
      onProgress?.(1);
    } finally {
      // The rider sees a failure and can repeat. A pending step would delete later rides instead.
      await journal.endStep('allData');
      await backgroundWork.start();
      changes.notify('rides', 'clips', 'evidence', 'sharing', 'surveys');
    }
  }

  async function finishInterruptedDeletion(): Promise<void> {
    if (await journal.isPending('allData')) {
      await deleteAllFilesAndRows();
      await journal.endStep('allData');
    }
    if (await journal.isPending('remains')) {
      // A file that cannot be removed must not prevent the launch.
      await eraseRemains().catch(() => undefined);
    }
  }

  return {
    deleteRide: (rideId) => enqueue(() => deleteRide(rideId)),
    deletePackage: (packageId) => enqueue(() => deletePackage(packageId)),
    deleteAllData: (releasedPackageIds = [], onProgress) =>
      enqueue(() => deleteAllData(releasedPackageIds, onProgress)),
    finishInterruptedDeletion,
  };
}
