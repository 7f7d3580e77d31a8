import type { ErrorKind } from '../lib/errors';
import type { SummarizedRide } from './rideSummary';
import type { EventType } from './types';

/** Sync pauses before the free space falls below this. */
export const MIN_FREE_BYTES = 200_000_000;

export interface SyncRequest {
  deviceId: string;
  /** Limits the sync to this clip, whatever its status. */
  clipId?: string;
}

export type SyncStage =
  | 'connecting'
  /** Waits until the rider has read why the system asks for location. */
  | 'explainingLocation'
  | 'joining'
  | 'joiningManually'
  | 'importingRides'
  | 'copyingClips'
  | 'ended';

export interface SyncClip {
  id: string;
  eventType: EventType;
  at: number | null;
  gapCm: number | null;
  sizeBytes: number;
  status: 'waiting' | 'copying' | 'verifying' | 'ready' | 'failed' | 'overwritten';
  errorKind: ErrorKind | null;
}

export interface SyncRide {
  deviceRideId: string;
  /** From the unit's ride list, until `ride` is known. */
  listedStartedAt: number | null;
  /**
   * `importedEarlier`: only its clips are part of this sync.
   * `skipped`: the unit's copy is unusable, so a retry cannot help, unlike for `failed`.
   */
  status: 'waiting' | 'importing' | 'imported' | 'importedEarlier' | 'skipped' | 'failed';
  errorKind: ErrorKind | null;
  ride: SummarizedRide | null;
  clips: SyncClip[];
}

/** The figures of the running stage. An amount counts rides while importing, and then bytes. */
export interface TransferProgress {
  /** The number of the current ride or clip, from 1. */
  itemNumber: number;
  itemCount: number;
  /** What is present of the current item, including what an earlier sync stored. */
  itemAmount: number;
  transferredAmount: number;
  fraction: number;
  /** Null until there is enough data for an estimate. */
  amountPerSecond: number | null;
  remainingS: number | null;
}

export interface SyncProgress {
  stage: SyncStage;
  /** Why the automatic join failed; null when the rider chose to join by hand. */
  joinErrorKind: ErrorKind | null;
  /** What ended the sync early. */
  errorKind: ErrorKind | null;
  rides: SyncRide[];
  transfer: TransferProgress;
}

export interface OutcomeCounts {
  copied: number;
  /** No retry can bring these. */
  skipped: number;
  failed: number;
  /** The sync ended before these. */
  waiting: number;
}

export interface SyncSummary {
  rides: OutcomeCounts;
  clips: OutcomeCounts;
}

function countOutcomes(items: (SyncRide | SyncClip)[]): OutcomeCounts {
  const countStatuses = (...statuses: (SyncRide | SyncClip)['status'][]): number =>
    items.filter(({ status }) => statuses.includes(status)).length;
  return {
    copied: countStatuses('imported', 'ready'),
    skipped: countStatuses('skipped', 'overwritten'),
    failed: countStatuses('failed'),
    waiting: countStatuses('waiting'),
  };
}

export function summarizeSync(rides: SyncRide[]): SyncSummary {
  return { rides: countOutcomes(rides), clips: countOutcomes(rides.flatMap(({ clips }) => clips)) };
}

export function hasProblem(ride: SyncRide): boolean {
  return ride.errorKind !== null || ride.clips.some((clip) => clip.errorKind !== null);
}

export function isCleanSync({ stage, errorKind, rides }: SyncProgress): boolean {
  return stage === 'ended' && errorKind === null && !rides.some(hasProblem);
}
