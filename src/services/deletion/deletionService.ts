import { deleteAllRideRows, deleteRideRows, filterDeletedRideIds } from '../../database/deletion';
import { createSerialQueue } from '../../lib/serialQueue';
import { createEventLoopYielder } from '../../lib/timers';
import type { EvidenceService } from '../evidence/evidenceService';
import { CLIPS_DIRECTORY, EXPORTS_DIRECTORY, getRideClipsDirectory } from '../filePaths';
import type { ServiceContext } from '../serviceContext';
import { createDeletionJournal } from './deletionJournal';

export interface DeletionService {
  deleteRide(rideId: string): Promise<void>;
  /** Keeps held evidence, except the packages in `releasedPackageIds`. */
  deleteAllData(releasedPackageIds?: string[]): Promise<void>;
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
  async function eraseRideRemains(): Promise<void> {
    const yieldToEventLoop = createEventLoopYielder();
    for (const rideId of await filterDeletedRideIds(database, await files.list(CLIPS_DIRECTORY))) {
      await files.remove(getRideClipsDirectory(rideId));
      await yieldToEventLoop();
    }
    await files.remove(EXPORTS_DIRECTORY);
    await files.clearCache();
    await database.eraseDeletedData();
    await journal.endStep('rideRemains');
  }

  async function deleteRide(rideId: string): Promise<void> {
    await attachReadyClipsIfPossible();
    await journal.beginStep('rideRemains');
    await database.runTransaction((transaction) => deleteRideRows(transaction, rideId));
    try {
      await eraseRideRemains();
    } finally {
      changes.notify('rides', 'clips', 'evidence', 'sharing');
    }
  }

  async function deleteAllRows(): Promise<void> {
    await journal.beginStep('rideRemains');
    await database.runTransaction(deleteAllRideRows);
    await evidence.deleteUnheldPackages();
  }

  async function deleteAllData(releasedPackageIds: string[]): Promise<void> {
    await journal.beginStep('allRows');
    try {
      await backgroundWork.stop();
      for (const packageId of releasedPackageIds) {
        await evidence.setHeld(packageId, false);
      }
      await attachReadyClipsIfPossible();
      await deleteAllRows();
      await eraseRideRemains();
    } finally {
      // The rider sees a failure and can repeat. A pending step would delete later rides instead.
      await journal.endStep('allRows');
      await backgroundWork.start();
      changes.notify('rides', 'clips', 'evidence', 'sharing', 'surveys');
    }
  }

  async function finishInterruptedDeletion(): Promise<void> {
    if (await journal.isPending('allRows')) {
      await deleteAllRows();
      await journal.endStep('allRows');
    }
    if (await journal.isPending('rideRemains')) {
      // VACUUM fails on a full disk. The step then stays pending, and the app still opens.
      await eraseRideRemains().catch(() => undefined);
    }
  }

  return {
    deleteRide: (rideId) => enqueue(() => deleteRide(rideId)),
    deleteAllData: (releasedPackageIds = []) => enqueue(() => deleteAllData(releasedPackageIds)),
    finishInterruptedDeletion,
  };
}
