import { createStore, type StoreApi } from 'zustand/vanilla';

import { requestSegments, requeueFailedSegments } from '../../database/segments';
import { deleteSegmentQueue } from '../../database/sharingData';
import { HOUR_MS } from '../../domain/instant';
import { createBackgroundTask } from '../../lib/backgroundTask';
import { getErrorKind } from '../../lib/errors';
import { subscribeToAvailability } from '../api/availability';
import type { ServiceContext } from '../serviceContext';
import { createRideQueuer } from './queueRides';
import { readSharingStatus, type SharingStatus } from './sharingStatus';
import { expireSentCells, uploadSegments } from './uploadSegments';

/** How often a running app checks whether the weekly upload is due. */
const UPLOAD_CHECK_INTERVAL_MS = HOUR_MS;

export interface SharingActivity {
  /** The progress of queuing rides in whole percent; null while none is being queued. */
  queuingPercent: number | null;
  isUploading: boolean;
  /** True when the last attempt met a timeout, a 5xx or no server. */
  isServerUnreachable: boolean;
}

export interface SharingService {
  activity: StoreApi<SharingActivity>;
  /** Recovers from an interrupted run and starts background work. Can follow `stop`. */
  start(): Promise<void>;
  /** Aborts running work and resolves when it has ended. */
  stop(): Promise<void>;
  /** Resolves when the queue matches the consent and the stored rides. */
  updateQueue(): Promise<void>;
  /** Rebuilds the unsent segments of a ride after an event was excluded or restored. */
  requeueRide(rideId: string): Promise<void>;
  /**
   * Sends what is queued now, and returns the number of accepted segments. After a rejection with
   * `offline` or `serverUnreachable`, the upload is retried in the background.
   */
  uploadNow(): Promise<number>;
  /** Like `uploadNow`, for the segments that are already requested or have failed. */
  retryUpload(): Promise<number>;
  getStatus(): Promise<SharingStatus>;
}

export function createSharingService(context: ServiceContext): SharingService {
  const { database, settings, changes } = context;
  const rideQueuer = createRideQueuer(context);
  const activity = createStore<SharingActivity>(() => ({
    queuingPercent: null,
    isUploading: false,
    isServerUnreachable: false,
  }));
  let unsubscribers: (() => void)[] = [];
  /** Stays set when sharing is turned on again before the queue has been emptied. */
  let isQueueRevoked = false;

  const isSharingOn = (): boolean => settings.store.getState().consent.shareStats;

  const queueTask = createBackgroundTask(async (signal) => {
    if (isQueueRevoked) {
      await database.runTransaction(deleteSegmentQueue);
      isQueueRevoked = false;
      changes.notify('sharing');
    }
    if (!isSharingOn()) {
      return;
    }
    try {
      const rideCount = await rideQueuer.queueAllRides(signal, (fraction) =>
        activity.setState({ queuingPercent: Math.floor(fraction * 100) }),
      );
      if (rideCount > 0) {
        changes.notify('sharing');
      }
    } finally {
      activity.setState({ queuingPercent: null });
    }
  });

  const uploadTask = createBackgroundTask(async (signal) => {
    await expireSentCells(context);
    await queueTask.run();
    if (!isSharingOn()) {
      return 0;
    }
    let isServerUnreachable = false;
    try {
      return await uploadSegments(context, signal, () => activity.setState({ isUploading: true }));
    } catch (error) {
      isServerUnreachable = getErrorKind(error) === 'serverUnreachable';
      throw error;
    } finally {
      activity.setState({ isUploading: false, isServerUnreachable });
    }
  }, UPLOAD_CHECK_INTERVAL_MS);

  function applyConsent(): void {
    if (!isSharingOn()) {
      isQueueRevoked = true;
      queueTask.abort();
      uploadTask.abort();
      activity.setState({ isServerUnreachable: false });
    }
    queueTask.trigger();
  }

  async function start(): Promise<void> {
    unsubscribers = [
      settings.store.subscribe(({ consent }, previous) => {
        if (consent.shareStats !== previous.consent.shareStats) {
          applyConsent();
        }
      }),
      changes.subscribe((topic) => topic === 'rides' && queueTask.trigger()),
      subscribeToAvailability(context, uploadTask.trigger),
    ];
    queueTask.start();
    uploadTask.start();
    applyConsent();
    uploadTask.trigger();
  }

  async function stop(): Promise<void> {
    unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
    await Promise.all([queueTask.stop(), uploadTask.stop()]);
  }

  async function retryUpload(): Promise<number> {
    await requeueFailedSegments(database);
    changes.notify('sharing');
    return uploadTask.run();
  }

  return {
    activity,
    start,
    stop,
    updateQueue: queueTask.run,
    async requeueRide(rideId) {
      await rideQueuer.queueRide(rideId);
      changes.notify('sharing');
    },
    async uploadNow() {
      await queueTask.run();
      await expireSentCells(context);
      await requestSegments(database);
      return retryUpload();
    },
    retryUpload,
    getStatus: () => readSharingStatus(database),
  };
}
