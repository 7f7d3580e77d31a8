import { listClipsToDownload, selectMissingClip } from '../../database/clips';
import type { SyncProgress, SyncRequest } from '../../domain/syncProgress';
import { getErrorKind } from '../../lib/errors';
import { createSyncProgressStore, type SyncProgressStore } from '../../stores/syncProgressStore';
import type { ServiceContext } from '../serviceContext';
import type { JoinMethod, UnitInfo } from '../unit/types';
import { copyClips } from './copyClips';
import { importNewRides } from './importNewRides';
import { joinUnitNetwork } from './joinUnitNetwork';
import { createProgressReporter } from './progressReporter';
import type { SyncDependencies, SyncRun } from './syncRun';

/** One sync. A retry is a new session. */
export interface SyncSession {
  request: SyncRequest;
  store: SyncProgressStore;
  /**
   * Starts the sync on the first call. Resolves when normal networking is restored, and never
   * rejects: a failure is part of the result.
   */
  run(): Promise<SyncProgress>;
  /** False once the sync is cancelled or has a result. */
  isUnfinished(): boolean;
  /** Answers the stage `explainingLocation`. */
  chooseJoinMethod(joinMethod: JoinMethod): void;
  /** Resolves when the sync has ended. */
  cancel(): Promise<void>;
}

async function syncAllRides(run: SyncRun, info: UnitInfo): Promise<void> {
  const { database, deviceId, devices } = run;
  await importNewRides(run, info);
  await devices.recordSync(deviceId);
  await copyClips(run, await listClipsToDownload(database, deviceId));
}

async function syncOneClip(run: SyncRun, clipId: string): Promise<void> {
  const clip = await selectMissingClip(run.database, run.deviceId, clipId);
  await copyClips(run, clip ? [clip] : []);
}

async function runSync(run: SyncRun, clipId: string | undefined): Promise<void> {
  const { deviceId, devices, link, platform, reporter } = run;
  try {
    platform.system.setKeepAwake(true);
    const info = await devices.connectToUnit(deviceId, link);
    await joinUnitNetwork(run, info);
    await (clipId === undefined ? syncAllRides(run, info) : syncOneClip(run, clipId));
    reporter.end(null);
  } catch (error) {
    reporter.end(getErrorKind(error));
  } finally {
    await link.rejoinNormal();
    await link.disconnect();
    platform.system.setKeepAwake(false);
  }
}

export function createSyncSession(
  context: ServiceContext,
  dependencies: SyncDependencies,
  request: SyncRequest,
  onCompleted: () => void,
): SyncSession {
  const store = createSyncProgressStore();
  const controller = new AbortController();
  let resolveJoinMethod: (joinMethod: JoinMethod) => void;
  const run: SyncRun = {
    ...context,
    ...dependencies,
    deviceId: request.deviceId,
    link: dependencies.createUnitLink(controller.signal),
    reporter: createProgressReporter(store),
    signal: controller.signal,
    joinMethodChoice: new Promise((resolve) => {
      resolveJoinMethod = resolve;
    }),
  };
  let completion: Promise<void> | undefined;

  async function runToCompletion(): Promise<void> {
    await dependencies.devices.runWithRadio(() => runSync(run, request.clipId));
    // A failed write can leave the request for the next range open.
    controller.abort();
    onCompleted();
  }

  return {
    request,
    store,
    isUnfinished: () => !controller.signal.aborted && store.getState().stage !== 'ended',
    chooseJoinMethod: (joinMethod) => resolveJoinMethod(joinMethod),

    async run() {
      completion ??= runToCompletion();
      await completion;
      return store.getState();
    },

    async cancel() {
      controller.abort();
      await completion;
    },
  };
}
