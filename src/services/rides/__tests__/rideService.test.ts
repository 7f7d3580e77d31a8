import { createTestServices } from '../../../../test/createTestServices';
import { RIDE_START, seedRide } from '../../../../test/rideFixtures';
import { createSharingFixture } from '../../../../test/sharingFixtures';
import { parseIsoDay } from '../../../domain/calendar';
import { DAY_MS } from '../../../domain/instant';
import { NO_RIDE_FILTER } from '../../../domain/rideFilter';
import { RIDE_PAGE_SIZE } from '../rideService';

const RIDE_DAY = parseIsoDay('2027-01-08');

async function createServicesWithRides(...rides) {
  const services = await createTestServices();
  services.platform.clock.now = () => RIDE_START + DAY_MS;
  for (const ride of rides) {
    await seedRide(services, ride);
  }
  return services;
}

async function listFirstPage({ rides }, filter = {}) {
  const page = await rides.getRidePage({ ...NO_RIDE_FILTER, ...filter }, null);
  return page.rides.map((ride) => ride.deviceRideId);
}

describe('getRidePage', () => {
  it('lists the newest ride first', async () => {
    const services = await createServicesWithRides(
      { id: 'new' },
      { id: 'old', startedAt: RIDE_START - DAY_MS },
    );
    expect(await listFirstPage(services)).toEqual(['new', 'old']);
  });

  it('orders a ride without a date by its import', async () => {
    const services = await createServicesWithRides(
      { id: 'dated' },
      { id: 'undated', startedAt: 0 },
    );
    expect(await listFirstPage(services)).toEqual(['undated', 'dated']);
  });

  it('pages through rides with equal start times without loss or repetition', async () => {
    const { rides } = await createServicesWithRides(
      ...Array.from({ length: 2 * RIDE_PAGE_SIZE }, (_, index) => ({ id: `ride-${index}` })),
    );
    const first = await rides.getRidePage(NO_RIDE_FILTER, null);
    const second = await rides.getRidePage(NO_RIDE_FILTER, first.nextCursor);
    const ids = new Set([...first.rides, ...second.rides].map((ride) => ride.id));
    expect(ids.size).toBe(2 * RIDE_PAGE_SIZE);
    expect(second.nextCursor).toBeNull();
  });

  it('counts close overtakes and falls as incidents', async () => {
    const services = await createServicesWithRides(
      { id: 'close', events: [{ gapCm: 100 }] },
      { id: 'fall', events: [{ type: 'fall' }] },
      { id: 'wide', events: [{ gapCm: 200 }] },
    );
    expect((await listFirstPage(services, { hasIncidents: true })).sort()).toEqual([
      'close',
      'fall',
    ]);
  });

  it("filters by the ride's local day", async () => {
    const services = await createServicesWithRides(
      { id: '23:59 the day before', startedAt: Date.UTC(2027, 0, 7, 22, 59) },
      { id: '00:00', startedAt: Date.UTC(2027, 0, 7, 23) },
      { id: '23:59', startedAt: Date.UTC(2027, 0, 8, 22, 59) },
      { id: '00:00 the day after', startedAt: Date.UTC(2027, 0, 8, 23) },
    );
    const dayRange = { firstDay: RIDE_DAY, lastDay: RIDE_DAY };
    expect(await listFirstPage(services, { dayRange })).toEqual(['23:59', '00:00']);
  });

  it('matches no date range with a ride without a date', async () => {
    const services = await createServicesWithRides({ startedAt: 0 });
    const dayRange = { firstDay: 0, lastDay: RIDE_DAY + 10 };
    expect(await listFirstPage(services, { dayRange })).toEqual([]);
  });

  it('loads no route', async () => {
    const services = await createServicesWithRides({ id: 'ride' });
    await services.database.run('DROP TABLE routes');
    expect(await listFirstPage(services)).toEqual(['ride']);
  });
});

describe('getWeeklyTotals', () => {
  it('sums the rides of a week', async () => {
    const { rides } = await createServicesWithRides(
      { id: 'friday', events: [{ gapCm: 120 }] },
      { id: 'thursday', startedAt: RIDE_START - DAY_MS, events: [{ gapCm: 84 }, { gapCm: 170 }] },
    );
    expect((await rides.getWeeklyTotals(RIDE_DAY)).at(-1)).toMatchObject({
      rideCount: 2,
      distanceM: expect.closeTo(10_000),
      closeOvertakeCount: 2,
      minGapCm: 84,
    });
  });

  it('starts a week at local midnight on Monday, and keeps empty weeks', async () => {
    const { rides } = await createServicesWithRides(
      { id: 'sunday', startedAt: Date.UTC(2027, 0, 3, 22, 59) },
      { id: 'monday', startedAt: Date.UTC(2027, 0, 3, 23) },
    );
    const weeks = await rides.getWeeklyTotals(RIDE_DAY);
    expect(weeks.map((week) => week.rideCount)).toEqual([0, 0, 0, 0, 0, 0, 1, 1]);
  });
});

it.each(['getRideDetail', 'getEventDetail'])('%s rejects an unknown id', async (method) => {
  const { rides } = await createTestServices();
  await expect(rides[method]('unknown')).rejects.toMatchObject({ kind: 'notFound' });
});

describe('setEventExcluded', () => {
  async function seedEvents(services, events) {
    const rideId = await seedRide(services, { events });
    const [firstEvent] = (await services.rides.getRideDetail(rideId)).events;
    return firstEvent.id;
  }

  it("keeps the event but takes it out of the ride's stats", async () => {
    const services = await createTestServices();
    const eventId = await seedEvents(services, [{ gapCm: 30 }, { gapCm: 160 }]);
    await services.rides.setEventExcluded({ eventId, isExcluded: true });
    expect(await services.rides.getEventDetail(eventId)).toMatchObject({
      event: { isExcluded: true },
      ride: { overtakeCount: 1, closeOvertakeCount: 0, minGapCm: 160, worstIncident: null },
    });
  });

  it('restores the stats with the event', async () => {
    const services = await createTestServices();
    const eventId = await seedEvents(services, [{ gapCm: 30 }, { gapCm: 160 }]);
    const before = await services.rides.getEventDetail(eventId);
    await services.rides.setEventExcluded({ eventId, isExcluded: true });
    await services.rides.setEventExcluded({ eventId, isExcluded: false });
    expect(await services.rides.getEventDetail(eventId)).toEqual(before);
  });

  it('takes the event out of the unsent segments', async () => {
    const services = await createSharingFixture({ shareStats: true });
    const eventId = await seedEvents(services, [{}]);
    await services.sharing.updateQueue();
    expect((await services.sharing.getStatus()).pendingCount).toBe(1);
    await services.rides.setEventExcluded({ eventId, isExcluded: true });
    expect((await services.sharing.getStatus()).pendingCount).toBe(0);
  });

  it('refuses a fall', async () => {
    const services = await createTestServices();
    const eventId = await seedEvents(services, [{ type: 'fall' }]);
    await expect(services.rides.setEventExcluded({ eventId, isExcluded: true })).rejects.toThrow(
      RangeError,
    );
  });
});
