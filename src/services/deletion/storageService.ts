import {
  listRemovableClips,
  markClipsRemoved,
  sumRemovableClips,
  type ClipFile,
  type ClipTotals,
} from '../../database/clipStorage';
import { DAY_MS } from '../../domain/instant';
import type { EvidenceService } from '../evidence/evidenceService';
import type { ServiceContext } from '../serviceContext';
import { removePaths, type ProgressListener } from './removePaths';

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
  removeClips(minAgeDays: number | null, onProgress?: ProgressListener): Promise<void>;
  /** Runs at launch. Marks the clips whose files a killed `removeClips` had removed. */
  finishInterruptedRemoval(): Promise<void>;
}

export function createStorageService(
  { platform: { files, clock }, database, changes }: ServiceContext,
  { evidence }: { evidence: EvidenceService },
): StorageService {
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

  /** Files are removed in the order of `clips`, so the first one that exists ends the search. */
  async function markClipsWithoutFile(clips: ClipFile[]): Promise<void> {
    const clipIds: string[] = [];
    for (const { id, localUri } of clips) {
      if ((await files.getSize(localUri)) !== null) {
        break;
      }
      clipIds.push(id);
    }
    await markClipsRemoved(database, clipIds);
  }

  /** Writes nothing before the files are gone, so that it works on a full disk. */
  async function removeClips(
    minAgeDays: number | null,
    onProgress?: ProgressListener,
  ): Promise<void> {
    const clips = await listRemovableClips(database, getCutoff(minAgeDays));
    const paths = clips.map((clip) => clip.localUri);
    try {
      await removePaths(files, paths, onProgress);
    } finally {
      await markClipsWithoutFile(clips);
      changes.notify('clips');
    }
  }

  async function finishInterruptedRemoval(): Promise<void> {
    await markClipsWithoutFile(await listRemovableClips(database, getCutoff(null)));
  }

  return { getUsage, removeClips, finishInterruptedRemoval };
}
