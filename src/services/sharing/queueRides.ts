import { createSegmentListSchema, type Segment } from '../../../protocol/backend';
import type { SqlExecutor } from '../../database/database';
import { listEvents } from '../../database/events';
import { markRideQueued, selectRideIdsToQueue } from '../../database/queuedRides';
import { getRoutePoints } from '../../database/routes';
import { replaceRideSegments } from '../../database/segments';
import { buildHazardSegments } from '../../domain/anonymization';
import { createEventLoopYielder, throwIfAborted } from '../../lib/timers';
import type { ServiceContext } from '../serviceContext';

export interface RideQueuer {
  /** Builds or rebuilds the segments of one ride, if it needs that and sharing is on. */
  queueRide(rideId: string): Promise<void>;
  /** Returns the number of rides that needed queuing. */
  queueAllRides(signal: AbortSignal, onProgress: (fraction: number) => void): Promise<number>;
}

export function createRideQueuer({ database, platform, settings }: ServiceContext): RideQueuer {
  const segmentListSchema = createSegmentListSchema(() => platform.clock.now());

  async function buildRideSegments(transaction: SqlExecutor, rideId: string): Promise<Segment[]> {
    const events = (await listEvents(transaction, rideId)).filter(({ isExcluded }) => !isExcluded);
    if (events.length === 0) {
      return [];
    }
    const route = await getRoutePoints(transaction, rideId);
    return buildHazardSegments({ route, events }).filter(
      (segment) => segmentListSchema.safeParse([segment]).success,
    );
  }

  /** One transaction, so that a kill leaves the ride either queued or still to be queued. */
  function queueRide(rideId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const isSharingOn = settings.store.getState().consent.shareStats;
      const now = platform.clock.now();
      if (isSharingOn && (await markRideQueued(transaction, rideId, now))) {
        const segments = await buildRideSegments(transaction, rideId);
        await replaceRideSegments(transaction, rideId, segments, now);
      }
    });
  }

  return {
    queueRide,
    async queueAllRides(signal, onProgress) {
      const rideIds = await selectRideIdsToQueue(database, platform.clock.now());
      const yieldToEventLoop = createEventLoopYielder();
      for (const [index, rideId] of rideIds.entries()) {
        throwIfAborted(signal);
        onProgress(index / rideIds.length);
        await queueRide(rideId);
        await yieldToEventLoop();
      }
      return rideIds.length;
    },
  };
}
