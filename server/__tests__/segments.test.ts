import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createCellId, createSegment, createSegments, DAY_MS } from '../testing/fixtures';
import { setUpTestApp } from '../testing/testApp';

const testApp = setUpTestApp();
const upload = (segments, key?) => testApp.postJson('/segments', segments, key);

const readTotals = () =>
  testApp.database.query(`
    SELECT close_count::int AS close, overtake_count::int AS overtake, fall_count::int AS fall
    FROM hazard_totals`);
const readPeriods = () => testApp.database.query('SELECT quarter, time_band FROM hazard_totals');
const readUploadCounts = () =>
  testApp.database.query('SELECT week::text, upload_count FROM cell_uploads ORDER BY week');

describe('aggregation', () => {
  it('responds with 204', async () => {
    assert.equal((await upload([createSegment()])).statusCode, 204);
  });

  it('adds an upload to the stored totals', async () => {
    await upload([createSegment({ closeCount: 1, overtakeCount: 3, fallCount: 0 })]);
    await upload([createSegment({ closeCount: 2, overtakeCount: 4, fallCount: 1 })]);
    assert.deepEqual(await readTotals(), [{ close: 3, overtake: 7, fall: 1 }]);
  });

  it('merges the segments of one upload that share a cell, quarter and time band', async () => {
    await upload([createSegment(), createSegment({ hourBucket: '2026-07-02T11:00:00Z' })]);
    assert.deepEqual(await readTotals(), [{ close: 2, overtake: 6, fall: 0 }]);
  });

  for (const [hourBucket, localTime, expectedBand] of [
    ['2026-07-14T03:00:00Z', '05:00 in summer', 'night'],
    ['2026-07-14T04:00:00Z', '06:00 in summer', 'morning-peak'],
    ['2026-07-14T07:00:00Z', '09:00 in summer', 'day'],
    ['2026-01-14T07:00:00Z', '08:00 in winter', 'morning-peak'],
    ['2026-07-14T12:00:00Z', '14:00 in summer', 'day'],
    ['2026-07-14T13:00:00Z', '15:00 in summer', 'evening-peak'],
    ['2026-07-14T16:00:00Z', '18:00 in summer', 'evening-peak'],
    ['2026-07-14T17:00:00Z', '19:00 in summer', 'night'],
  ]) {
    it(`assigns ${localTime} to the time band ${expectedBand}`, async () => {
      await upload([createSegment({ hourBucket })]);
      assert.equal((await readPeriods())[0].time_band, expectedBand);
    });
  }

  it('takes the quarter from the local time', async () => {
    await upload([createSegment({ hourBucket: '2025-12-31T23:00:00Z' })]);
    assert.equal((await readPeriods())[0].quarter, '2026-Q1');
  });

  it('uses the configured time zone', async () => {
    await testApp.restart({ TIME_ZONE: 'Europe/Lisbon' });
    await upload([createSegment({ hourBucket: '2025-12-31T23:00:00Z' })]);
    assert.equal((await readPeriods())[0].quarter, '2025-Q4');
  });

  it('counts an upload once for a cell, however many hours it covers', async () => {
    await upload([createSegment(), createSegment({ hourBucket: '2026-02-01T20:00:00Z' })]);
    assert.deepEqual(await readUploadCounts(), [{ week: '2026-07-13', upload_count: 1 }]);
  });

  it('counts uploads by their week of arrival', async () => {
    await upload([createSegment()]);
    await upload([createSegment()]);
    testApp.now += 7 * DAY_MS;
    await upload([createSegment()]);
    assert.deepEqual(await readUploadCounts(), [
      { week: '2026-07-13', upload_count: 2 },
      { week: '2026-07-20', upload_count: 1 },
    ]);
  });
});

describe('idempotency', () => {
  it('acknowledges a repeated key without counting it', async () => {
    await upload([createSegment()], 'key');
    assert.equal((await upload([createSegment()], 'key')).statusCode, 204);
    assert.deepEqual(await readTotals(), [{ close: 1, overtake: 3, fall: 0 }]);
  });

  it('does not store the key when the counts fail to commit', async (test) => {
    await testApp.database.query('ALTER TABLE cell_uploads ADD CONSTRAINT reject CHECK (false)');
    test.after(() => testApp.database.query('ALTER TABLE cell_uploads DROP CONSTRAINT reject'));
    assert.equal((await upload([createSegment()], 'key')).statusCode, 500);
    assert.equal(await testApp.countRows('idempotency_keys'), 0);
    assert.equal(await testApp.countRows('hazard_totals'), 0);
  });
});

describe('concurrency', () => {
  it('gives exact totals for concurrent uploads that list the same cells in different orders', async () => {
    const segments = createSegments(200);
    const responses = await Promise.all(
      Array.from({ length: 40 }, (_, index) => {
        const rotated = [...segments.slice(index * 5), ...segments.slice(0, index * 5)];
        return upload(index % 2 === 0 ? rotated : rotated.reverse(), `key-${index}`);
      }),
    );
    assert.deepEqual(
      responses.map(({ statusCode }) => statusCode),
      Array(40).fill(204),
    );
    assert.deepEqual(await readTotals(), Array(200).fill({ close: 40, overtake: 120, fall: 0 }));
    assert.deepEqual(
      await readUploadCounts(),
      Array(200).fill({ week: '2026-07-13', upload_count: 40 }),
    );
  });

  it('counts concurrent retries of one key once', async () => {
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => upload(createSegments(200), 'key')),
    );
    assert.deepEqual(
      responses.map(({ statusCode }) => statusCode),
      Array(20).fill(204),
    );
    assert.deepEqual(await readTotals(), Array(200).fill({ close: 1, overtake: 3, fall: 0 }));
    assert.deepEqual(
      await readUploadCounts(),
      Array(200).fill({ week: '2026-07-13', upload_count: 1 }),
    );
  });
});

describe('validation', () => {
  for (const [description, overrides, field] of [
    ['an extra field', { deviceId: 'unit-1' }, 'deviceId'],
    ['a missing field', { fallCount: undefined }, 'fallCount'],
    ['a cell of another resolution', { cellId: 'CRS3035RES1000mN3139000E4486000' }, 'cellId'],
    ['a cell off the 100 m grid', { cellId: 'CRS3035RES100mN3139250E4486300' }, 'cellId'],
    ['a cell outside the area', { cellId: 'CRS3035RES100mN9999900E9999900' }, 'cellId'],
    ['an hour that is not whole', { hourBucket: '2026-07-14T10:15:00Z' }, 'hourBucket'],
    ['an hour with milliseconds', { hourBucket: '2026-07-14T10:00:00.001Z' }, 'hourBucket'],
    ['300 decimals', { hourBucket: `2026-07-14T10:00:00.${'0'.repeat(300)}Z` }, 'hourBucket'],
    ['an hour with a UTC offset', { hourBucket: '2026-07-14T10:00:00+02:00' }, 'hourBucket'],
    ['a date that does not exist', { hourBucket: '2026-02-30T10:00:00Z' }, 'hourBucket'],
    ['an hour in the future', { hourBucket: '2026-07-15T11:00:00Z' }, 'hourBucket'],
    ['an hour from an unset clock', { hourBucket: '1970-01-01T00:00:00Z' }, 'hourBucket'],
    ['a negative count', { fallCount: -1 }, 'fallCount'],
    ['a fractional count', { overtakeCount: 1.5 }, 'overtakeCount'],
    ['a count as a string', { overtakeCount: '3' }, 'overtakeCount'],
    ['501 overtakes', { overtakeCount: 501 }, 'overtakeCount'],
    ['21 falls', { fallCount: 21 }, 'fallCount'],
    ['closeCount above overtakeCount', { closeCount: 4, overtakeCount: 3 }, 'closeCount'],
    ['no event', { closeCount: 0, overtakeCount: 0, fallCount: 0 }, 'overtakeCount'],
  ]) {
    it(`rejects ${description} and names the field`, async () => {
      const response = await upload([createSegment(), createSegment(overrides)]);
      assert.equal(response.statusCode, 400);
      assert.equal(response.json().field, `body[1].${field}`);
    });
  }

  for (const [description, body] of [
    ['an empty list', []],
    ['an object', { segments: [createSegment()] }],
    ['null', null],
    ['1,001 segments', createSegments(1_001)],
  ]) {
    it(`rejects ${description} as the body`, async () => {
      const response = await upload(body);
      assert.equal(response.statusCode, 400);
      assert.equal(response.json().field, 'body');
    });
  }

  it('stores nothing from a request with one invalid segment', async () => {
    await upload([createSegment(), createSegment({ cellId: createCellId(1), fallCount: -1 })]);
    assert.equal(await testApp.countRows('hazard_totals'), 0);
  });

  it('accepts the current hour', async () => {
    const response = await upload([createSegment({ hourBucket: '2026-07-15T10:00:00Z' })]);
    assert.equal(response.statusCode, 204);
  });

  it('accepts a fall without an overtake', async () => {
    await upload([createSegment({ closeCount: 0, overtakeCount: 0, fallCount: 1 })]);
    assert.deepEqual(await readTotals(), [{ close: 0, overtake: 0, fall: 1 }]);
  });

  it('accepts 1,000 segments', async () => {
    await upload(createSegments(1_000));
    assert.equal(await testApp.countRows('hazard_totals'), 1_000);
  });

  it('rejects a body above 1 MB with 413', async () => {
    assert.equal((await upload(['x'.repeat(1024 * 1024)])).statusCode, 413);
  });

  it('rejects malformed JSON with 400', async () => {
    const headers = { 'Content-Type': 'application/json' };
    const response = await testApp.app.inject({
      method: 'POST',
      url: '/segments',
      headers,
      body: '[{',
    });
    assert.equal(response.statusCode, 400);
  });

  it('rejects a malformed idempotency key and names the header', async () => {
    const response = await upload([createSegment()], 'two words');
    assert.equal(response.statusCode, 400);
    assert.equal(response.json().field, 'headers["idempotency-key"]');
  });
});
