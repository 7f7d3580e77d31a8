import type { UnitSimulatorOptions } from '../../../../dev/simulator/startUnitSimulator';
import { registerCleanup } from '../../../../test/cleanup';
import { createTestPlatform, type TestPlatform } from '../../../../test/createTestPlatform';
import { createTestServices } from '../../../../test/createTestServices';
import { attachSimulatedUnit, pairSimulatedUnit } from '../../../../test/simulatedUnit';
import { waitUntil } from '../../../../test/waitUntil';
import type { SyncStage } from '../../../domain/syncProgress';
import type { Clip } from '../../../domain/types';
import { DEFAULT_LINK_TIMEOUTS, type LinkTimeouts } from '../../unit/timeouts';
import { createUnitLinkFactory } from '../../unit/unitLink';
import { createSyncService } from '../syncService';
import type { SyncSession } from '../syncSession';

interface SyncHarnessOptions extends UnitSimulatorOptions {
  timeouts?: Partial<LinkTimeouts>;
}

/** The production services, with a sync service that uses `timeouts`. */
export async function launchApp(platform: TestPlatform, timeouts?: Partial<LinkTimeouts>) {
  const services = await createTestServices(platform);
  const createUnitLink = createUnitLinkFactory(services, {
    ...DEFAULT_LINK_TIMEOUTS,
    probeIntervalMs: 5,
    ...timeouts,
  });
  const sync = createSyncService(services, { ...services, createUnitLink });
  registerCleanup(sync.stop);
  return { ...services, sync };
}

/** An app that is paired with a simulated unit. The scenario begins after pairing. */
export async function setUpSync({ scenario, timeouts, ...options }: SyncHarnessOptions = {}) {
  const platform = createTestPlatform();
  const simulator = await attachSimulatedUnit(platform, options);
  const services = await launchApp(platform, timeouts);
  const { id: deviceId } = await pairSimulatedUnit(services, simulator);
  simulator.setScenario(scenario ?? 'default');

  function startSync(clipId?: string): SyncSession {
    const session = services.sync.prepareSession({ deviceId, clipId });
    void session.run();
    return session;
  }

  function listClips() {
    return services.database.selectAll<
      Pick<Clip, 'id' | 'deviceClipId' | 'localUri' | 'status'> & { rideId: string }
    >(
      `SELECT clips.id, device_clip_id AS deviceClipId, local_uri AS localUri, status,
         ride_id AS rideId
       FROM clips JOIN events ON events.id = event_id`,
    );
  }

  return {
    ...services,
    simulator,
    deviceId,
    startSync,
    runSync: (clipId?: string) => startSync(clipId).run(),
    listClips,
    async getClip(deviceClipId: string) {
      const clip = (await listClips()).find((row) => row.deviceClipId === deviceClipId);
      if (!clip) {
        throw new Error(`No clip with deviceClipId ${deviceClipId}`);
      }
      return clip;
    },
    getClipStatuses: async () =>
      Object.fromEntries((await listClips()).map((clip) => [clip.deviceClipId, clip.status])),
    listRequests: (pathPrefix: string) =>
      simulator.requests.filter(({ path }) => path.startsWith(pathPrefix)),
  };
}

export type SyncHarness = Awaited<ReturnType<typeof setUpSync>>;

export function waitForStage(session: SyncSession, stage: SyncStage): Promise<void> {
  return waitUntil(() => session.store.getState().stage === stage);
}

/** Jest's own comparison takes seconds for megabytes. */
export function hasSameBytes(left: Uint8Array | undefined, right: Uint8Array | undefined): boolean {
  return left !== undefined && right !== undefined && Buffer.compare(left, right) === 0;
}
