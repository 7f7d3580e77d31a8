import { buildUnitRide, RIDE_START } from '../../../../test/rideFixtures';
import { waitUntil } from '../../../../test/waitUntil';
import { countRides } from '../../../database/rides';
import { isCleanSync, summarizeSync } from '../../../domain/syncProgress';
import { setUpSync } from './syncHarness';

it('imports all ride data, newest first, before any clip', async () => {
  const app = await setUpSync();
  await app.runSync();
  expect(app.simulator.requests.slice(0, 5).map(({ path }) => path)).toEqual([
    '/v1/info',
    '/v1/rides',
    '/v1/rides/r-0042',
    '/v1/rides/r-0041',
    '/v1/clips/c-15',
  ]);
});

it('stores the unit’s serial number, firmware and threshold with a ride', async () => {
  const app = await setUpSync();
  Object.assign(app.simulator.unit, { firmware: '3.0.0', thresholdCm: 130 });
  const { rides } = await app.runSync();
  expect(rides[0]?.ride).toMatchObject({
    deviceId: app.simulator.unit.serialNumber,
    firmware: '3.0.0',
    thresholdCm: 130,
  });
});

it('makes two requests and is clean when nothing is new', async () => {
  const app = await setUpSync();
  await app.runSync();
  app.simulator.requests.length = 0;
  expect(isCleanSync(await app.runSync())).toBe(true);
  expect(app.simulator.requests).toHaveLength(2);
});

it('imports a ride once that the unit lists twice', async () => {
  const app = await setUpSync();
  app.simulator.setRides([buildUnitRide(), buildUnitRide()]);
  await app.runSync();
  expect(app.listRequests('/v1/rides/')).toHaveLength(1);
});

describe('a deleted ride', () => {
  async function setUpDeletedRide() {
    const app = await setUpSync();
    await app.runSync();
    await app.deletion.deleteRide((await app.getClip('c-15')).rideId);
    return app;
  }

  it('does not return, and leaves the sync clean', async () => {
    const app = await setUpDeletedRide();
    expect(isCleanSync(await app.runSync())).toBe(true);
    expect(await countRides(app.database)).toBe(1);
  });

  it('returns with its clip once the rider allows it', async () => {
    const app = await setUpDeletedRide();
    await app.devices.allowImportOfDeletedRides(app.deviceId);
    await app.runSync();
    expect((await app.getClip('c-15')).status).toBe('ready');
  });
});

it.each([
  ['malformedRide', 'rideMalformed'],
  ['oversizedRide', 'rideTooLarge'],
  ['overwrittenRide', 'overwrittenOnUnit'],
] as const)('skips the ride of the scenario %s, and imports the other', async (scenario, kind) => {
  const app = await setUpSync({ scenario });
  expect((await app.runSync()).rides).toMatchObject([
    { deviceRideId: 'r-0041', status: 'skipped', errorKind: kind },
    { deviceRideId: 'r-0042', status: 'imported' },
  ]);
});

it.each(['drop', 'truncate', 'serverError'] as const)(
  'imports a ride at the next sync after the fault %s',
  async (kind) => {
    const app = await setUpSync();
    app.simulator.injectFault({ kind, path: '/v1/rides/r-0042' });
    expect(isCleanSync(await app.runSync())).toBe(false);
    expect(await countRides(app.database)).toBe(1);

    await app.runSync();
    expect(await countRides(app.database)).toBe(2);
  },
);

it('gives a ride with an unset clock no date', async () => {
  const app = await setUpSync({ scenario: 'unsetClock' });
  const { rides } = await app.runSync();
  expect(rides.find((ride) => ride.deviceRideId === 'r-0041')).toMatchObject({
    listedStartedAt: null,
    ride: { startedAt: null },
  });
});

it('imports a ride without positions', async () => {
  const app = await setUpSync({ scenario: 'missingData' });
  expect(summarizeSync((await app.runSync()).rides).rides.copied).toBe(2);
});

it('pauses before the first ride below 200 MB of free space', async () => {
  const app = await setUpSync({ scenario: 'lowStorage' });
  expect((await app.runSync()).errorKind).toBe('storageFull');
  expect(await countRides(app.database)).toBe(0);
});

it('pauses when the database cannot be written on a full phone', async () => {
  const app = await setUpSync();
  jest.spyOn(app.database, 'runTransaction').mockImplementation(async () => {
    app.simulator.phone.freeBytes = 0;
    throw new Error('database or disk is full');
  });
  expect((await app.runSync()).errorKind).toBe('storageFull');
});

it('leaves a ride waiting when the sync is cancelled during its transfer', async () => {
  const app = await setUpSync();
  app.simulator.injectFault({ kind: 'stall', path: '/v1/rides/r-0041' });
  const session = app.startSync();
  await waitUntil(() => app.listRequests('/v1/rides/r-0041').length > 0);
  await session.cancel();
  expect(session.store.getState().rides).toMatchObject([
    { status: 'imported' },
    { status: 'waiting' },
  ]);
});

it('publishes progress in batches, not for each ride', async () => {
  const rideCount = 100;
  const app = await setUpSync();
  app.simulator.setRides(
    Array.from({ length: rideCount }, (_, index) =>
      buildUnitRide({ id: `ride-${index}`, startedAt: RIDE_START + index, lengthM: 100 }),
    ),
  );
  const session = app.startSync();
  const onProgress = jest.fn();
  session.store.subscribe(onProgress);
  expect(summarizeSync((await session.run()).rides).rides.copied).toBe(rideCount);
  expect(onProgress.mock.calls.length).toBeLessThan(rideCount);
});
