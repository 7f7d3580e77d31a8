import { RIDE_START, seedRide } from '../../../../test/rideFixtures';
import {
  advanceTime,
  changeConsent,
  createSharingFixture,
  relaunch,
} from '../../../../test/sharingFixtures';
import { updateEventExclusion } from '../../../database/events';
import { allowImportOfDeletedRides } from '../../../database/tombstones';
import { HOUR_MS, WEEK_MS } from '../../../domain/instant';

/** Two overtakes in two cells. */
const RIDE = { events: [{}, {}] };

async function getPendingCount({ sharing }) {
  await advanceTime();
  return (await sharing.getStatus()).pendingCount;
}

async function setFirstEventExcluded({ rides }, rideId, isExcluded) {
  const { events } = await rides.getRideDetail(rideId);
  await rides.setEventExcluded({ eventId: events[0].id, isExcluded });
}

describe('consent', () => {
  it('queues nothing and makes no request while sharing is off', async () => {
    const fixture = await createSharingFixture({ shareStats: false });
    await seedRide(fixture, RIDE);
    await fixture.sharing.uploadNow();
    await advanceTime(2 * WEEK_MS);
    expect(await getPendingCount(fixture)).toBe(0);
    expect(fixture.platform.recorded.requestUrls).toEqual([]);
  });

  it('queues the rides on the phone when sharing is turned on', async () => {
    const fixture = await createSharingFixture({ shareStats: false });
    await seedRide(fixture, RIDE);
    await changeConsent(fixture, { shareStats: true });
    expect(await getPendingCount(fixture)).toBe(2);
  });

  it('reports the progress of queuing', async () => {
    const fixture = await createSharingFixture({ shareStats: false });
    for (const id of ['a', 'b', 'c', 'd']) {
      await seedRide(fixture, { ...RIDE, id });
    }
    const percentages = [];
    fixture.sharing.activity.subscribe(({ queuingPercent }) => percentages.push(queuingPercent));
    await changeConsent(fixture, { shareStats: true });
    expect(percentages).toEqual([0, 25, 50, 75, null]);
  });

  it('empties the queue when sharing is turned off', async () => {
    const fixture = await createSharingFixture({ shareStats: true });
    await seedRide(fixture, RIDE);
    await advanceTime();
    await changeConsent(fixture, { shareStats: false });
    expect(await getPendingCount(fixture)).toBe(0);
  });

  it('empties the queue at launch when the app was killed after the withdrawal', async () => {
    const fixture = await createSharingFixture({ shareStats: true });
    await seedRide(fixture, RIDE);
    await advanceTime();
    await fixture.stop();
    await changeConsent(fixture, { shareStats: false });
    expect(await getPendingCount(await relaunch(fixture))).toBe(0);
  });

  it('withdraws a requested upload when sharing is turned off and on again at once', async () => {
    const fixture = await createSharingFixture({ shareStats: true });
    await seedRide(fixture, RIDE);
    fixture.platform.network.setConnected(false);
    await fixture.sharing.uploadNow().catch(() => undefined);
    void fixture.settings.updateSettings({ consent: { shareStats: false } });
    await fixture.settings.updateSettings({ consent: { shareStats: true } });
    fixture.platform.network.setConnected(true);
    expect(await getPendingCount(fixture)).toBe(2);
    expect(fixture.backend.calls).toEqual([]);
  });
});

describe('a new ride', () => {
  it('is queued without a request', async () => {
    const fixture = await createSharingFixture({ shareStats: true });
    await seedRide(fixture, RIDE);
    expect(await getPendingCount(fixture)).toBe(2);
    expect(fixture.backend.calls).toEqual([]);
  });

  it('is queued at launch when the app was killed after its import', async () => {
    const fixture = await createSharingFixture({ shareStats: true });
    await fixture.stop();
    await seedRide(fixture, RIDE);
    expect(await getPendingCount(await relaunch(fixture))).toBe(2);
  });

  it('is not queued a second time at launch', async () => {
    const fixture = await createSharingFixture({ shareStats: true });
    await seedRide(fixture, { events: [{}] });
    await advanceTime();
    await (await relaunch(fixture)).sharing.uploadNow();
    expect(fixture.backend.segments).toMatchObject([{ overtakeCount: 1 }]);
  });

  it('is queued later when the phone’s clock is behind it', async () => {
    const fixture = await createSharingFixture({ shareStats: true });
    jest.setSystemTime(RIDE_START - 2 * HOUR_MS);
    await seedRide(fixture, RIDE);
    await advanceTime(4 * HOUR_MS);
    expect(await getPendingCount(fixture)).toBe(2);
  });

  it.each([
    ['an hour in the future', { startedAt: RIDE_START + WEEK_MS, events: [{}] }],
    ['an absurd count', { events: Array(21).fill({ type: 'fall', distanceM: 2550 }) }],
  ])('queues no segment with %s', async (_name, ride) => {
    const fixture = await createSharingFixture({ shareStats: true });
    await seedRide(fixture, ride);
    expect(await getPendingCount(fixture)).toBe(0);
  });
});

describe('sharing a ride at most once', () => {
  it('holds when sharing is turned off and on', async () => {
    const fixture = await createSharingFixture({ shareStats: true });
    await seedRide(fixture, RIDE);
    await fixture.sharing.uploadNow();
    await changeConsent(fixture, { shareStats: false });
    await changeConsent(fixture, { shareStats: true });
    expect(await getPendingCount(fixture)).toBe(0);
  });

  it('holds when the response was lost before sharing was turned off and on', async () => {
    const fixture = await createSharingFixture({ shareStats: true });
    await seedRide(fixture, RIDE);
    fixture.backend.fault = 'loseResponse';
    await fixture.sharing.uploadNow().catch(() => undefined);
    await changeConsent(fixture, { shareStats: false });
    await changeConsent(fixture, { shareStats: true });
    expect(await getPendingCount(fixture)).toBe(0);
  });

  it.each([
    ['Delete ride', ({ deletion }, rideId) => deletion.deleteRide(rideId)],
    ['Delete all', ({ deletion }) => deletion.deleteAllData()],
  ])('holds when the ride is imported again after %s', async (_name, deleteRide) => {
    const fixture = await createSharingFixture({ shareStats: true });
    const rideId = await seedRide(fixture, RIDE);
    await fixture.sharing.uploadNow();
    await deleteRide(fixture, rideId);
    await allowImportOfDeletedRides(fixture.database, 'LW-TEST-1');
    await seedRide(fixture, RIDE);
    expect(await getPendingCount(fixture)).toBe(0);
  });

  it('lets a ride that was never sent be queued again', async () => {
    const fixture = await createSharingFixture({ shareStats: true });
    await seedRide(fixture, RIDE);
    await advanceTime();
    await changeConsent(fixture, { shareStats: false });
    await changeConsent(fixture, { shareStats: true });
    expect(await getPendingCount(fixture)).toBe(2);
  });
});

describe('an excluded event', () => {
  it('leaves the queue', async () => {
    const fixture = await createSharingFixture({ shareStats: true });
    const rideId = await seedRide(fixture, RIDE);
    await advanceTime();
    await setFirstEventExcluded(fixture, rideId, true);
    expect(await getPendingCount(fixture)).toBe(1);
  });

  it('returns to the queue when it is restored', async () => {
    const fixture = await createSharingFixture({ shareStats: true });
    const rideId = await seedRide(fixture, RIDE);
    await setFirstEventExcluded(fixture, rideId, true);
    await setFirstEventExcluded(fixture, rideId, false);
    expect(await getPendingCount(fixture)).toBe(2);
  });

  it('leaves the queue at launch when the app was killed after the exclusion', async () => {
    const fixture = await createSharingFixture({ shareStats: true });
    const rideId = await seedRide(fixture, RIDE);
    await advanceTime();
    const { events } = await fixture.rides.getRideDetail(rideId);
    await updateEventExclusion(fixture.database, events[0].id, true);
    expect(await getPendingCount(await relaunch(fixture))).toBe(1);
  });

  it('leaves a batch that awaits a retry', async () => {
    const fixture = await createSharingFixture({ shareStats: true });
    const rideId = await seedRide(fixture, RIDE);
    fixture.backend.fault = 503;
    await fixture.sharing.uploadNow().catch(() => undefined);
    await setFirstEventExcluded(fixture, rideId, true);
    fixture.backend.fault = null;
    await advanceTime(HOUR_MS);
    expect(fixture.backend.segments).toHaveLength(1);
  });

  it.each([null, 'loseResponse'])(
    'is not counted again when restored (fault %s)',
    async (fault) => {
      const fixture = await createSharingFixture({ shareStats: true });
      const rideId = await seedRide(fixture, RIDE);
      fixture.backend.fault = fault;
      await fixture.sharing.uploadNow().catch(() => undefined);
      await setFirstEventExcluded(fixture, rideId, true);
      await setFirstEventExcluded(fixture, rideId, false);
      fixture.backend.fault = null;
      await advanceTime(2 * WEEK_MS);
      expect(fixture.backend.segments).toHaveLength(2);
    },
  );
});

describe('deletion', () => {
  it('removes only the segments of the deleted ride', async () => {
    const fixture = await createSharingFixture({ shareStats: true });
    const rideId = await seedRide(fixture, RIDE);
    await seedRide(fixture, { id: 'other', events: [{ distanceM: 3500 }] });
    await advanceTime();
    expect(await getPendingCount(fixture)).toBe(3);
    await fixture.deletion.deleteRide(rideId);
    expect(await getPendingCount(fixture)).toBe(1);
  });

  it('of all data leaves no cell in the database, sent or not', async () => {
    const fixture = await createSharingFixture({ shareStats: true });
    await seedRide(fixture, RIDE);
    await fixture.sharing.uploadNow();
    await seedRide(fixture, { id: 'other', events: [{ distanceM: 3500 }] });
    await advanceTime();
    await fixture.deletion.deleteAllData();
    await advanceTime();
    const bytes = Buffer.from(fixture.platform.memoryDatabase.exportBytes());
    expect(bytes.includes('CRS3035')).toBe(false);
  });

  it('of all data cancels a retry', async () => {
    const fixture = await createSharingFixture({ shareStats: true });
    await seedRide(fixture, RIDE);
    fixture.backend.fault = 503;
    await fixture.sharing.uploadNow().catch(() => undefined);
    await fixture.deletion.deleteAllData();
    await advanceTime(WEEK_MS);
    expect(fixture.backend.calls).toHaveLength(1);
  });
});
