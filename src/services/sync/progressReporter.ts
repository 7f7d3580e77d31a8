import type { MissingClip } from '../../database/clips';
import {
  hasProblem,
  type SyncClip,
  type SyncRide,
  type SyncStage,
} from '../../domain/syncProgress';
import type { ErrorKind } from '../../lib/errors';
import type { SyncProgressStore } from '../../stores/syncProgressStore';
import { createTransferMeter, type TransferMeter } from './transferMeter';

/** Changes are published in batches, so that thousands of rides cause few renders. */
const PUBLISH_INTERVAL_MS = 200;

export interface ProgressReporter {
  setStage(stage: SyncStage, joinErrorKind?: ErrorKind | null): void;
  /** Enters a transfer stage, whose progress is published until the next stage. */
  startTransfer(stage: SyncStage, rides: SyncRide[], itemSizes: number[]): TransferMeter;
  getRide(deviceRideId: string): SyncRide | undefined;
  updateRide(deviceRideId: string, change: Partial<SyncRide>): void;
  removeRide(deviceRideId: string): void;
  updateClip(clip: MissingClip, status: SyncClip['status'], errorKind?: ErrorKind | null): void;
  /** Publishes the result, with the rides that have a problem first. */
  end(errorKind: ErrorKind | null): void;
}

export function createProgressReporter(store: SyncProgressStore): ProgressReporter {
  let rides = new Map<string, SyncRide>();
  let hasRideChanges = false;
  let publishTimer: ReturnType<typeof setInterval> | undefined;

  function updateRide(deviceRideId: string, change: Partial<SyncRide>): void {
    const ride = rides.get(deviceRideId);
    if (ride) {
      rides.set(deviceRideId, { ...ride, ...change });
      hasRideChanges = true;
    }
  }

  function publishTransfer(stage: SyncStage, meter: TransferMeter): void {
    const transfer = meter.measureProgress(performance.now());
    store.setState({ stage, transfer, ...(hasRideChanges && { rides: [...rides.values()] }) });
    hasRideChanges = false;
  }

  return {
    setStage: (stage, joinErrorKind = null) => store.setState({ stage, joinErrorKind }),

    startTransfer(stage, stageRides, itemSizes) {
      const stageIds = new Set(stageRides.map((ride) => ride.deviceRideId));
      const earlierRides = [...rides.values()].filter((ride) => !stageIds.has(ride.deviceRideId));
      rides = new Map([...stageRides, ...earlierRides].map((ride) => [ride.deviceRideId, ride]));
      hasRideChanges = true;

      const meter = createTransferMeter(itemSizes);
      clearInterval(publishTimer);
      publishTimer = setInterval(() => publishTransfer(stage, meter), PUBLISH_INTERVAL_MS);
      publishTransfer(stage, meter);
      return meter;
    },

    getRide: (deviceRideId) => rides.get(deviceRideId),
    updateRide,

    removeRide(deviceRideId) {
      rides.delete(deviceRideId);
      hasRideChanges = true;
    },

    updateClip({ id, deviceRideId }, status, errorKind = null) {
      const clips = rides.get(deviceRideId)?.clips ?? [];
      updateRide(deviceRideId, {
        clips: clips.map((clip) => (clip.id === id ? { ...clip, status, errorKind } : clip)),
      });
    },

    end(errorKind) {
      clearInterval(publishTimer);
      const allRides = [...rides.values()];
      store.setState({
        stage: 'ended',
        errorKind,
        rides: [...allRides.filter(hasProblem), ...allRides.filter((ride) => !hasProblem(ride))],
      });
    },
  };
}
