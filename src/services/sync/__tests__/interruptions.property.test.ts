import { randomBytes } from 'node:crypto';

import fc from 'fast-check';

import type { TestPlatform } from '../../../../test/createTestPlatform';
import { buildUnitRide } from '../../../../test/rideFixtures';
import { isCleanSync } from '../../../domain/syncProgress';
import { MEGABYTE } from '../../../lib/bytes';
import { hasSameBytes, launchApp, setUpSync, type SyncHarness } from './syncHarness';

const SEED = 20_270_108;
const RUN_COUNT = 30;

const CLIPS = {
  threeRanges: randomBytes(4.5 * MEGABYTE),
  exactRange: randomBytes(2 * MEGABYTE),
  small: randomBytes(1000),
};
/** A whole sync of `CLIPS` makes about this many requests, and this many storage calls. */
const REQUEST_COUNT = 9;
const STORAGE_CALL_COUNT = 80;

const httpFaultArbitrary = fc.record({
  kind: fc.constantFrom('drop', 'truncate', 'ignoreRange'),
  skipCount: fc.nat(REQUEST_COUNT),
});
const abortArbitrary = fc.record({
  kind: fc.constantFrom('cancel', 'kill'),
  // `noBias` spreads the points over the whole sync.
  callIndex: fc.noBias(fc.nat(STORAGE_CALL_COUNT)),
});

/** Calls `beforeCall` before each file and SQL operation of the platform's app. */
function interceptStorage(platform: TestPlatform, beforeCall: () => Promise<void>): TestPlatform {
  function intercept<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get:
        (_target, name) =>
        async (...parameters: unknown[]) => {
          await beforeCall();
          return Reflect.get(target, name)(...parameters);
        },
    });
  }
  const { files, openDatabase } = platform;
  return {
    ...platform,
    files: intercept(files),
    async openDatabase() {
      const connection = await openDatabase();
      const { execAsync, runAsync, getAllAsync, closeAsync } = intercept(connection);
      return { execAsync, runAsync, getAllAsync, closeAsync };
    },
  };
}

/** A killed app reaches its storage no more, and SQLite rolls back its open transaction. */
async function runAbortedSync(app: SyncHarness, kind: 'cancel' | 'kill', callIndex: number) {
  let onCall = (): void => undefined;
  let isKilled = false;
  const { sync } = await launchApp(
    interceptStorage(app.platform, async () => {
      onCall();
      if (isKilled) {
        throw new Error('The app was killed');
      }
    }),
  );
  const session = sync.prepareSession({ deviceId: app.deviceId });
  let callCount = 0;
  onCall = () => {
    if (callCount === callIndex) {
      isKilled = kind === 'kill';
      void session.cancel();
    }
    callCount += 1;
  };
  await session.run();
  const connection = await app.platform.openDatabase();
  await connection.execAsync('ROLLBACK').catch(() => undefined);
}

async function expectConsistentRelaunch(app: SyncHarness) {
  await launchApp(app.platform);
  expect(Object.values(await app.getClipStatuses())).not.toContain('downloading');
  const incompleteRides = await app.database.selectAll(
    `SELECT id FROM rides WHERE id NOT IN (
       SELECT ride_id FROM routes JOIN events USING (ride_id) JOIN clips ON event_id = events.id)`,
  );
  expect(incompleteRides).toEqual([]);
}

async function setUpUnit() {
  const app = await setUpSync();
  app.simulator.setRides(
    Object.entries(CLIPS).map(([id, bytes]) =>
      buildUnitRide({ id, lengthM: 500, events: [{ clip: app.simulator.addClip(id, bytes) }] }),
    ),
  );
  return app;
}

it('ends with byte-identical clips and no duplicate ride after any interruptions', async () => {
  const interruptionsArbitrary = fc.array(fc.oneof(httpFaultArbitrary, abortArbitrary), {
    minLength: 1,
    maxLength: 5,
  });
  await fc.assert(
    fc.asyncProperty(interruptionsArbitrary, async (interruptions) => {
      const app = await setUpUnit();
      for (const interruption of interruptions) {
        if ('skipCount' in interruption) {
          app.simulator.injectFault({ ...interruption, path: '/v1/' });
          await app.runSync();
        } else {
          await runAbortedSync(app, interruption.kind, interruption.callIndex);
        }
        app.simulator.clearFaults();
        await expectConsistentRelaunch(app);
      }

      expect(isCleanSync(await app.runSync())).toBe(true);
      const { contents } = app.platform.files;
      const clips = await app.listClips();
      const identicalClipIds = clips
        .filter(({ status }) => status === 'ready')
        .filter((clip) =>
          hasSameBytes(contents.get(clip.localUri), app.simulator.clips.get(clip.deviceClipId)),
        )
        .map((clip) => clip.deviceClipId);
      expect(identicalClipIds.sort()).toEqual(Object.keys(CLIPS).sort());
      expect(contents.size).toBe(clips.length);
      expect(await app.database.selectAll('SELECT id FROM rides')).toHaveLength(clips.length);
      contents.clear();
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );
});
