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

export interface SyncSummary {
  importedRideCount: number;
  readyClipCount: number;
  /** Rides and clips that no retry can bring. */
  skippedCount: number;
  failedCount: number;
  /** Rides and clips that the sync did not reach. */
  waitingCount: number;
}

export function summarizeSync(rides: SyncRide[]): SyncSummary {
  const statuses = rides.flatMap(({ status, clips }) => [
    status,
    ...clips.map((clip) => clip.status),
  ]);
  const countStatus = (expected: (typeof statuses)[number]): number =>
    statuses.filter((status) => status === expected).length;
  return {
    importedRideCount: countStatus('imported'),
    readyClipCount: countStatus('ready'),
    skippedCount: countStatus('skipped') + countStatus('overwritten'),
    failedCount: countStatus('failed'),
    waitingCount: countStatus('waiting'),
  };
}

export function hasProblem(ride: SyncRide): boolean {
  return ride.errorKind !== null || ride.clips.some((clip) => clip.errorKind !== null);
}

export function isCleanSync({ stage, errorKind, rides }: SyncProgress): boolean {
  return stage === 'ended' && errorKind === null && !rides.some(hasProblem);
}
