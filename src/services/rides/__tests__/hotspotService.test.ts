import { createTestServices } from '../../../../test/createTestServices';
import { RIDE_START, seedRide } from '../../../../test/rideFixtures';
import { DAY_MS } from '../../../domain/instant';

/** Each ride has a close overtake and a wide one at the same two places. */
async function createServicesWithRidesAt(...startInstants: number[]) {
  const services = await createTestServices();
  services.platform.clock.now = () => RIDE_START + DAY_MS;
  for (const [index, startedAt] of startInstants.entries()) {
    const events = [{ gapCm: 100 + index }, { gapCm: 200, distanceM: 4000 }];
    await seedRide(services, { id: `ride-${index}`, startedAt, events });
  }
  return services;
}

it('finds the place where close overtakes recur across rides', async () => {
  const { rides } = await createServicesWithRidesAt(RIDE_START, RIDE_START - DAY_MS);
  expect(await rides.getHotspotOverview('all')).toMatchObject({
    hotspots: [{ closeCount: 2, minGapCm: 100 }],
    distribution: { overtakeCount: 4, closeCount: 2, closeShare: 0.5 },
    thresholdCm: 150,
  });
});

it('loads one route for hotspots on the same street', async () => {
  const services = await createTestServices();
  for (const distanceM of [1000, 3000]) {
    await seedRide(services, { id: `ride-${distanceM}`, events: [{ distanceM }, { distanceM }] });
  }
  const { hotspots, lines } = await services.rides.getHotspotOverview('all');
  expect([hotspots.length, lines.length]).toEqual([2, 1]);
});

it.each([
  ['month', 2],
  ['quarter', 3],
  ['year', 3],
  ['all', 4],
])('counts in the period %s the overtakes of %d rides', async (period, rideCount) => {
  const startInstants = [RIDE_START, RIDE_START - DAY_MS, RIDE_START - 60 * DAY_MS, 0];
  const { rides } = await createServicesWithRidesAt(...startInstants);
  const { hotspots, distribution } = await rides.getHotspotOverview(period);
  expect([hotspots[0].closeCount, distribution.closeCount]).toEqual([rideCount, rideCount]);
});

it('counts an overtake without a position only in the distribution', async () => {
  const services = await createTestServices();
  await seedRide(services, { events: Array(2).fill({ lat: null, lon: null }) });
  expect(await services.rides.getHotspotOverview('all')).toMatchObject({
    hotspots: [],
    distribution: { closeCount: 2 },
  });
});

it("lists a hotspot's events newest first", async () => {
  const { rides } = await createServicesWithRidesAt(RIDE_START - DAY_MS, RIDE_START);
  const [hotspot] = (await rides.getHotspotOverview('all')).hotspots;
  const { events } = await rides.getHotspotDetail(hotspot.id, 'all');
  expect(events.map(({ event }) => event.gapCm)).toEqual([101, 100]);
});

it('dissolves a hotspot when one of its two events is excluded', async () => {
  const { rides } = await createServicesWithRidesAt(RIDE_START, RIDE_START - DAY_MS);
  const [hotspot] = (await rides.getHotspotOverview('all')).hotspots;
  await rides.setEventExcluded({ eventId: hotspot.eventIds[0], isExcluded: true });
  expect(await rides.getHotspotDetail(hotspot.id, 'all')).toBeNull();
  expect((await rides.getHotspotOverview('all')).distribution.closeCount).toBe(1);
});
