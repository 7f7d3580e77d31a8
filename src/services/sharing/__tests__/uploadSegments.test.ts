import { RIDE_START, seedRide } from '../../../../test/rideFixtures';
import {
  advanceTime,
  changeConsent,
  createSharingFixture,
  relaunch,
} from '../../../../test/sharingFixtures';
import { replaceRideSegments } from '../../../database/segments';
import { DAY_MS, HOUR_MS, WEEK_MS } from '../../../domain/instant';
import { INITIAL_BACKOFF_MS } from '../../../lib/backgroundTask';
import { REQUEST_TIMEOUT_MS } from '../../api/sendRequest';

const CELL_ID = 'CRS3035RES100mN3137300E4486100';
const IN_CELL = [{ distanceM: 2550 }];
const IN_OTHER_CELL = [{ distanceM: 3550 }];

/** Sharing is on, and one ride with one segment in `CELL_ID` is queued. */
async function createFixtureWithRide() {
  const fixture = await createSharingFixture({ shareStats: true });
  const rideId = await seedRide(fixture, { events: IN_CELL });
  await advanceTime();
  return { ...fixture, rideId };
}

async function addRide(fixture, id, events, startedAt = RIDE_START - DAY_MS) {
  const rideId = await seedRide(fixture, { id, events, startedAt });
  await advanceTime();
  return rideId;
}

/** Presses "Upload now" while the backend has `fault`, and then repairs the backend. */
async function failUpload({ sharing, backend }, fault) {
  backend.fault = fault;
  await sharing.uploadNow().catch(() => undefined);
  backend.fault = null;
}

async function getPendingCounts({ sharing }) {
  return (await sharing.getStatus()).pendingCounts;
}

describe('a batch', () => {
  it('has exactly the five fields, and no header but its type and key', async () => {
    const { sharing, backend } = await createFixtureWithRide();
    await sharing.uploadNow();
    const hourBucket = '2027-01-08T06:00:00.000Z';
    expect(backend.calls[0].body).toEqual([
      { cellId: CELL_ID, hourBucket, closeCount: 1, overtakeCount: 1, fallCount: 0 },
    ]);
    expect(Object.keys(backend.calls[0].headers)).toEqual(['Content-Type', 'Idempotency-Key']);
  });

  it('merges rides and is sorted by cell', async () => {
    const fixture = await createFixtureWithRide();
    await addRide(fixture, 'same hour', [...IN_CELL, { distanceM: 1550 }], RIDE_START - 600_000);
    await fixture.sharing.uploadNow();
    expect(fixture.backend.calls[0].body).toMatchObject([
      { cellId: 'CRS3035RES100mN3136300E4486200', overtakeCount: 1 },
      { cellId: CELL_ID, overtakeCount: 2 },
    ]);
  });

  it('has a fresh key', async () => {
    const fixture = await createFixtureWithRide();
    await fixture.sharing.uploadNow();
    await addRide(fixture, 'later', IN_OTHER_CELL);
    await fixture.sharing.uploadNow();
    expect(new Set(fixture.backend.calls.map((call) => call.idempotencyKey)).size).toBe(2);
  });

  it('becomes the last upload once it is accepted', async () => {
    const { sharing } = await createFixtureWithRide();
    await sharing.uploadNow();
    expect(await sharing.getStatus()).toMatchObject({
      pendingCount: 0,
      lastUpload: { uploadedAt: Date.now(), segmentCount: 1 },
    });
  });

  it('is sent once for two taps', async () => {
    const { sharing, backend } = await createFixtureWithRide();
    await Promise.all([sharing.uploadNow(), sharing.uploadNow()]);
    expect(backend.calls).toHaveLength(1);
  });

  it.each([
    { hourCounts: [600, 600], expectedSizes: [600, 600], deferredCount: 0 },
    { hourCounts: [400, 600, 1], expectedSizes: [1000, 1], deferredCount: 0 },
    { hourCounts: [1200, 5], expectedSizes: [1000, 5], deferredCount: 200 },
  ])('splits no cell when cells of $hourCounts hours exceed the limit', async (testCase) => {
    const { sharing, backend, database, rideId } = await createFixtureWithRide();
    const segments = testCase.hourCounts.flatMap((length, cellIndex) =>
      Array.from({ length }, (_, hourIndex) => ({
        cellId: `CRS3035RES100mN3137${cellIndex}00E4486100`,
        hourBucket: new Date(Date.UTC(2026, 0, 1, hourIndex)).toISOString(),
        closeCount: 0,
        overtakeCount: 1,
        fallCount: 0,
      })),
    );
    await replaceRideSegments(database, rideId, segments, Date.now());
    await sharing.uploadNow();
    expect(backend.calls.map(({ body }) => body.length)).toEqual(testCase.expectedSizes);
    expect((await getPendingCounts({ sharing })).deferred).toBe(testCase.deferredCount);
  });
});

describe('a requested upload', () => {
  it('stays queued offline, and is sent on reconnect', async () => {
    const { sharing, backend, platform } = await createFixtureWithRide();
    platform.network.setConnected(false);
    await expect(sharing.uploadNow()).rejects.toMatchObject({ kind: 'offline' });
    expect(backend.calls).toEqual([]);
    platform.network.setConnected(true);
    await advanceTime();
    expect(backend.segments).toHaveLength(1);
  });

  it('waits until the phone has left the unit’s Wi-Fi', async () => {
    const { sharing, backend, unitNetwork } = await createFixtureWithRide();
    unitNetwork.setState({ isOnUnitWifi: true });
    await sharing.uploadNow().catch(() => undefined);
    await advanceTime(HOUR_MS);
    expect(backend.calls).toEqual([]);
    unitNetwork.setState({ isOnUnitWifi: false });
    await advanceTime();
    expect(backend.segments).toHaveLength(1);
  });

  it.each([500, 503, 'refuse'])('is retried after the backoff (fault %s)', async (fault) => {
    const fixture = await createFixtureWithRide();
    await failUpload(fixture, fault);
    await advanceTime(INITIAL_BACKOFF_MS - 1);
    expect(fixture.backend.segments).toHaveLength(0);
    await advanceTime(1);
    expect(fixture.backend.segments).toHaveLength(1);
  });

  it('stays queued after a timeout', async () => {
    const fixture = await createFixtureWithRide();
    fixture.backend.fault = 'stall';
    const upload = fixture.sharing.uploadNow().catch((error) => error);
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(await upload).toMatchObject({ kind: 'serverUnreachable' });
    expect(await getPendingCounts(fixture)).toMatchObject({ requested: 1 });
  });

  it('is counted once when it is retried at launch after a lost response', async () => {
    const fixture = await createFixtureWithRide();
    await failUpload(fixture, 'loseResponse');
    await relaunch(fixture);
    expect(fixture.backend.calls).toHaveLength(2);
    expect(fixture.backend.segments).toHaveLength(1);
  });

  it('is not retried once the server may have forgotten its key', async () => {
    const fixture = await createFixtureWithRide();
    await failUpload(fixture, 'loseResponse');
    await relaunch(fixture, 90 * DAY_MS);
    expect(fixture.backend.calls).toHaveLength(1);
  });

  it('does not include a ride that arrives later', async () => {
    const fixture = await createFixtureWithRide();
    fixture.platform.network.setConnected(false);
    await fixture.sharing.uploadNow().catch(() => undefined);
    await addRide(fixture, 'later', IN_OTHER_CELL);
    fixture.platform.network.setConnected(true);
    await advanceTime();
    expect(fixture.backend.segments).toMatchObject([{ cellId: CELL_ID }]);
  });

  it('gains no segment after its first attempt', async () => {
    const fixture = await createFixtureWithRide();
    await failUpload(fixture, 503);
    await addRide(fixture, 'later', IN_OTHER_CELL);
    await fixture.sharing.uploadNow();
    const [firstAttempt, retry, nextBatch] = fixture.backend.calls;
    expect(retry).toEqual(firstAttempt);
    expect(nextBatch.body).toHaveLength(1);
  });

  it('is retried with its key and without the counts of a deleted ride', async () => {
    const fixture = await createFixtureWithRide();
    const deletedRideId = await addRide(fixture, 'x', [...IN_CELL, ...IN_OTHER_CELL], RIDE_START);
    await failUpload(fixture, 503);
    await fixture.deletion.deleteRide(deletedRideId);
    await advanceTime(INITIAL_BACKOFF_MS);
    const [firstAttempt, retry] = fixture.backend.calls;
    expect(retry.idempotencyKey).toBe(firstAttempt.idempotencyKey);
    expect(retry.body).toMatchObject([{ cellId: CELL_ID, overtakeCount: 1 }]);
  });

  it('is not retried when its only ride is deleted', async () => {
    const fixture = await createFixtureWithRide();
    await failUpload(fixture, 503);
    await fixture.deletion.deleteRide(fixture.rideId);
    await advanceTime(HOUR_MS);
    expect(fixture.backend.calls).toHaveLength(1);
  });

  it('stays queued in a build without a backend', async () => {
    const fixture = await createFixtureWithRide();
    fixture.platform.config.backendUrl = null;
    await fixture.sharing.uploadNow().catch(() => undefined);
    expect(await getPendingCounts(fixture)).toMatchObject({ requested: 1 });
    expect(fixture.platform.recorded.requestUrls).toEqual([]);
  });
});

describe('a 4xx', () => {
  it('marks the batch as failed, and nothing retries it unasked', async () => {
    const fixture = await createFixtureWithRide();
    await failUpload(fixture, 400);
    const relaunched = await relaunch(fixture, 2 * WEEK_MS);
    expect(await getPendingCounts(relaunched)).toMatchObject({ failed: 1 });
    expect(fixture.backend.calls).toHaveLength(1);
  });

  it('is retried with the same key on "Try again"', async () => {
    const fixture = await createFixtureWithRide();
    await failUpload(fixture, 429);
    expect(await fixture.sharing.retryUpload()).toBe(1);
    expect(fixture.backend.calls[1]).toEqual(fixture.backend.calls[0]);
  });
});

describe('a rate limit', () => {
  it('loses no segment when it refuses two batches', async () => {
    const fixture = await createFixtureWithRide();
    await failUpload(fixture, 429);
    await addRide(fixture, 'later', IN_OTHER_CELL);
    await failUpload(fixture, 429);
    expect(await fixture.sharing.retryUpload()).toBe(2);
  });
});

describe('the automatic upload', () => {
  it('sends a segment once it has waited 7 days', async () => {
    const { backend } = await createFixtureWithRide();
    await advanceTime(WEEK_MS - 1);
    expect(backend.calls).toEqual([]);
    await advanceTime(HOUR_MS);
    expect(backend.segments).toHaveLength(1);
  });

  it('leaves younger segments in the queue', async () => {
    const fixture = await createFixtureWithRide();
    await advanceTime(DAY_MS);
    await addRide(fixture, 'younger', IN_OTHER_CELL);
    await relaunch(fixture, 6 * DAY_MS);
    expect(fixture.backend.segments).toMatchObject([{ cellId: CELL_ID }]);
  });

  it('happens at most once a week', async () => {
    const fixture = await createFixtureWithRide();
    await advanceTime(DAY_MS);
    await addRide(fixture, 'younger', IN_OTHER_CELL);
    await advanceTime(12 * DAY_MS);
    expect(fixture.backend.calls).toHaveLength(1);
    await advanceTime(DAY_MS);
    expect(fixture.backend.calls).toHaveLength(2);
  });
});

describe('a sent cell', () => {
  it('defers its later segments, and no others', async () => {
    const fixture = await createFixtureWithRide();
    await fixture.sharing.uploadNow();
    await addRide(fixture, 'later', [...IN_CELL, ...IN_OTHER_CELL]);
    expect(await fixture.sharing.uploadNow()).toBe(1);
    expect(await getPendingCounts(fixture)).toMatchObject({ deferred: 1, ready: 0 });
  });

  it('is sent again after a week', async () => {
    const fixture = await createFixtureWithRide();
    await fixture.sharing.uploadNow();
    await advanceTime(6 * DAY_MS);
    await addRide(fixture, 'later', IN_CELL);
    expect(await fixture.sharing.uploadNow()).toBe(0);
    await advanceTime(DAY_MS);
    expect(await fixture.sharing.uploadNow()).toBe(1);
  });

  it('stays deferred when sharing is turned off and on', async () => {
    const fixture = await createFixtureWithRide();
    await fixture.sharing.uploadNow();
    await addRide(fixture, 'later', IN_CELL);
    await changeConsent(fixture, { shareStats: false });
    await changeConsent(fixture, { shareStats: true });
    expect(await fixture.sharing.uploadNow()).toBe(0);
  });

  it('stays deferred while its batch can still be retried', async () => {
    const fixture = await createFixtureWithRide();
    await failUpload(fixture, 400);
    await addRide(fixture, 'later', IN_CELL);
    await relaunch(fixture, 2 * WEEK_MS);
    expect(fixture.backend.calls).toHaveLength(1);
  });

  it('is forgotten after a week, also with sharing off', async () => {
    const fixture = await createFixtureWithRide();
    await fixture.sharing.uploadNow();
    await changeConsent(fixture, { shareStats: false });
    const { database } = await relaunch(fixture, WEEK_MS);
    expect(await database.selectAll('SELECT * FROM sent_cells')).toEqual([]);
  });
});

describe('a clock that was a year ahead', () => {
  const YEAR_MS = 365 * DAY_MS;

  async function runWithClockAhead(work) {
    jest.setSystemTime(Date.now() + YEAR_MS);
    await work();
    jest.setSystemTime(Date.now() - YEAR_MS);
  }

  it('keeps no segment from "Upload now"', async () => {
    const fixture = await createSharingFixture({ shareStats: true });
    await runWithClockAhead(() => addRide(fixture, 'first', IN_CELL));
    expect(await fixture.sharing.uploadNow()).toBe(1);
  });

  it('does not defer a sent cell for that year', async () => {
    const fixture = await createFixtureWithRide();
    await runWithClockAhead(fixture.sharing.uploadNow);
    await addRide(fixture, 'later', IN_CELL);
    expect(await fixture.sharing.uploadNow()).toBe(1);
  });

  it('does not suspend the automatic upload', async () => {
    const fixture = await createFixtureWithRide();
    await runWithClockAhead(() => advanceTime(HOUR_MS));
    await addRide(fixture, 'later', IN_OTHER_CELL);
    await relaunch(fixture, WEEK_MS);
    expect(fixture.backend.calls).toHaveLength(2);
  });
});

describe('a running request', () => {
  it.each([
    ['stop', (fixture) => fixture.stop()],
    ['turning sharing off', (fixture) => changeConsent(fixture, { shareStats: false })],
  ])('is aborted by %s, and nothing follows it', async (_name, interrupt) => {
    const fixture = await createFixtureWithRide();
    fixture.backend.fault = 'stall';
    const upload = fixture.sharing.uploadNow().catch((error) => error);
    await advanceTime();
    await interrupt(fixture);
    expect(await upload).toMatchObject({ kind: 'cancelled' });
    fixture.platform.network.setConnected(true);
    await advanceTime(2 * WEEK_MS);
    expect(fixture.backend.calls).toHaveLength(1);
  });
});
