import {
  listRemovedClipPaths,
  markClipsRemoved,
  sumRemovableClips,
  type ClipTotals,
} from '../../database/clipStorage';
import { DAY_MS } from '../../domain/instant';
import { createEventLoopYielder } from '../../lib/timers';
import type { EvidenceService } from '../evidence/evidenceService';
import type { ServiceContext } from '../serviceContext';
import { createDeletionJournal } from './deletionJournal';

/** The ages that "Free up space" offers; null stands for every clip. */
const MIN_AGES_DAYS = [90, 30, null];

export interface RemovableClips extends ClipTotals {
  minAgeDays: number | null;
}

export interface StorageUsage {
  clipBytes: number;
  evidenceBytes: number;
  freeBytes: number;
  /** From the oldest clips to all clips. */
  removableClips: RemovableClips[];
}

export interface StorageService {
  getUsage(): Promise<StorageUsage>;
  /** Removes the files of ride clips. Evidence has its own copies and is not affected. */
  removeClips(minAgeDays: number | null): Promise<void>;
  finishInterruptedRemoval(): Promise<void>;
}

export function createStorageService(
  { platform: { files, preferences, clock }, database, changes }: ServiceContext,
  { evidence }: { evidence: EvidenceService },
): StorageService {
  const journal = createDeletionJournal(preferences);

  function getCutoff(minAgeDays: number | null): number {
    return minAgeDays === null ? Number.MAX_SAFE_INTEGER : clock.now() - minAgeDays * DAY_MS;
  }

  async function getUsage(): Promise<StorageUsage> {
    const removableClips = await Promise.all(
      MIN_AGES_DAYS.map(async (minAgeDays) => ({
        minAgeDays,
        ...(await sumRemovableClips(database, getCutoff(minAgeDays))),
      })),
    );
    return {
      clipBytes: Math.max(...removableClips.map((clips) => clips.sizeBytes)),
      evidenceBytes: await evidence.getStorageBytes(),
      freeBytes: await files.getFreeBytes(),
      removableClips,
    };
  }

  async function removeFilesOfRemovedClips(): Promise<void> {
    const yieldToEventLoop = createEventLoopYielder();
    for (const path of await listRemovedClipPaths(database)) {
      await files.remove(path);
      await yieldToEventLoop();
    }
    await journal.endStep('removedClipFiles');
  }

  async function removeClips(minAgeDays: number | null): Promise<void> {
    await journal.beginStep('removedClipFiles');
    await markClipsRemoved(database, getCutoff(minAgeDays));
    try {
      await removeFilesOfRemovedClips();
    } finally {
      changes.notify('clips');
    }
  }

  async function finishInterruptedRemoval(): Promise<void> {
    if (await journal.isPending('removedClipFiles')) {
      await removeFilesOfRemovedClips();
    }
  }

  return { getUsage, removeClips, finishInterruptedRemoval };
}
