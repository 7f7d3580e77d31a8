import { MAX_EVENT_COUNT } from '../../../../protocol/unit';
import { createTestServices } from '../../../../test/createTestServices';
import {
  buildClip,
  buildUnitRide,
  RIDE_START,
  seedRide,
  UNIT_ORIGIN,
} from '../../../../test/rideFixtures';
import { countRides, listDeviceRideIds } from '../../../database/rides';
import { getRoutePoints } from '../../../database/routes';
import { insertTombstone, listBlockedDeviceRideIds } from '../../../database/tombstones';

async function importRide(unitRide, origin = UNIT_ORIGIN) {
  const services = await createTestServices();
  const { rideId } = await services.rideImporter.importRide(unitRide, origin);
  return { services, ...(await services.rides.getRideDetail(rideId)) };
}

it('stores the ride with its origin and figures', async () => {
  const events = [120, 149, 150, 180].map((gapCm) => ({ gapCm }));
  const { ride } = await importRide(buildUnitRide({ events }));
  expect(ride).toMatchObject({
    ...UNIT_ORIGIN,
    deviceRideId: 'ride-1',
    startedAt: RIDE_START,
    distanceM: expect.closeTo(5000),
    overtakeCount: 4,
    closeOvertakeCount: 2,
    minGapCm: 120,
  });
});

it("judges a gap by the origin's threshold", async () => {
  const unitRide = buildUnitRide({ events: [{ gapCm: 180 }] });
  const { events } = await importRide(unitRide, { ...UNIT_ORIGIN, thresholdCm: 200 });
  expect(events[0].type).toBe('close_overtake');
});

it('stores the UTC offset of the start, not of the import', async () => {
  const services = await createTestServices();
  services.platform.clock.getUtcOffsetMinutes = (instant) => (instant === RIDE_START ? 120 : 60);
  const { ride } = await services.rides.getRideDetail(await seedRide(services));
  expect(ride.utcOffsetMinutes).toBe(120);
});

it('stores the route as it was recorded', async () => {
  const unitRide = buildUnitRide();
  unitRide.route[3] = { lat: 0, lon: 0, t: 0 };
  const { services, ride } = await importRide(unitRide);
  expect(await getRoutePoints(services.database, ride.id)).toEqual(unitRide.route);
});

it('imports a ride without a route', async () => {
  const { ride, lines } = await importRide({ ...buildUnitRide(), route: [] });
  expect({ ...ride, lines }).toMatchObject({ distanceM: 0, thumbnail: [], lines: [] });
});

it('stores an event at 0,0 without a position', async () => {
  const { events } = await importRide(buildUnitRide({ events: [{ lat: 0, lon: 0 }] }));
  expect(events[0]).toMatchObject({ lat: null, lon: null });
});

it('stores no time for an event of an unset clock', async () => {
  const { events } = await importRide(buildUnitRide({ startedAt: 0, events: [{}] }));
  expect(events[0].at).toBeNull();
});

it('keeps a fall a fall when the unit reports a gap with it', async () => {
  const { events } = await importRide(buildUnitRide({ events: [{ type: 'fall', gapCm: 10 }] }));
  expect(events[0]).toMatchObject({ type: 'fall', gapCm: null });
});

it("gives a clip a pending row whose path holds none of the unit's ids", async () => {
  const clip = buildClip('../../clip');
  const { ride, events } = await importRide(buildUnitRide({ id: '../ride', events: [{ clip }] }));
  expect(events[0].clip).toMatchObject({
    deviceClipId: '../../clip',
    sha256: clip.sha256,
    status: 'pending',
    localUri: expect.stringMatching(new RegExp(`^clips/${ride.id}/[\\w-]+\\.mp4$`)),
  });
  expect(ride.id).toMatch(/^[0-9a-f]+$/);
});

it('imports the greatest allowed number of events, even with equal ids', async () => {
  const event = { id: 'same', distanceM: 100, clip: buildClip('same') };
  const { events } = await importRide(
    buildUnitRide({ events: Array(MAX_EVENT_COUNT).fill(event) }),
  );
  expect(events.filter((stored) => stored.clip)).toHaveLength(MAX_EVENT_COUNT);
});

it('reports the second of two simultaneous imports as a duplicate', async () => {
  const { rideImporter } = await createTestServices();
  const results = await Promise.all(
    [1, 2].map(() => rideImporter.importRide(buildUnitRide(), UNIT_ORIGIN)),
  );
  expect(results.map((result) => result.isDuplicate)).toEqual([false, true]);
});

it('keeps the rides of two units apart when their ids are equal', async () => {
  const { services } = await importRide(buildUnitRide());
  await services.rideImporter.importRide(buildUnitRide(), { ...UNIT_ORIGIN, deviceId: 'other' });
  expect(await listDeviceRideIds(services.database, 'other')).toEqual(['ride-1']);
  expect(await countRides(services.database)).toBe(2);
});

it('leaves nothing behind when a statement fails', async () => {
  const services = await createTestServices();
  await services.database.run(
    `CREATE TRIGGER refuse BEFORE INSERT ON clips BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );
  const importing = seedRide(services, { events: [{ clip: buildClip('clip') }] });
  await expect(importing).rejects.toThrow('disk full');
  expect(await countRides(services.database)).toBe(0);
});

it('notifies the rides topic', async () => {
  const services = await createTestServices();
  const listener = jest.fn();
  services.changes.subscribe(listener);
  await seedRide(services);
  expect(listener).toHaveBeenCalledWith('rides');
});

describe('a shared ride that was deleted and is imported again', () => {
  async function importAgain() {
    const unitRide = buildUnitRide({ events: [{}] });
    const { services, ride, events } = await importRide(unitRide);
    await services.database.run('UPDATE rides SET was_shared = 1');
    await insertTombstone(services.database, ride.id);
    await services.database.run('DELETE FROM rides');
    const { rideId } = await services.rideImporter.importRide(unitRide, UNIT_ORIGIN);
    return { ...services, rideId, firstEvents: events };
  }

  it('has the same ids', async () => {
    const { rides, rideId, firstEvents } = await importAgain();
    expect((await rides.getRideDetail(rideId)).events).toEqual(firstEvents);
  });

  it('stays marked as shared', async () => {
    const { database } = await importAgain();
    expect(await database.selectOne('SELECT was_shared FROM rides')).toEqual({ was_shared: 1 });
  });

  it('has no tombstone', async () => {
    const { database } = await importAgain();
    expect(await listBlockedDeviceRideIds(database, UNIT_ORIGIN.deviceId)).toEqual([]);
  });
});
