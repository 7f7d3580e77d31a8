import { createMemoryDatabase } from '../../../../test/memoryStorage';
import { MIGRATIONS } from '..';
import { CREATE_SHARING } from '../004-sharing';

/** A database that holds a ride before the migration, and its batched segment after it. */
async function createMigratedDatabase() {
  const database = await createMemoryDatabase().connect();
  await database.execAsync(`
    PRAGMA foreign_keys = ON;
    ${MIGRATIONS.slice(0, MIGRATIONS.indexOf(CREATE_SHARING)).join(';')};
    INSERT INTO rides (id, source, device_id, device_ride_id, device_name, threshold_cm,
      has_rebuilt_times, utc_offset_minutes, duration_s, distance_m, overtake_count,
      close_overtake_count, fall_count, imported_at, thumbnail)
    VALUES ('ride', 'unit', 'serial', 'r-1', 'Unit', 150, 0, 60, 0, 0, 1, 0, 0, 0, '[]');
    INSERT INTO events (id, ride_id, sequence, type) VALUES ('event', 'ride', 0, 'overtake');
    ${CREATE_SHARING};
    INSERT INTO queued_rides (ride_id) VALUES ('ride');
    INSERT INTO batches VALUES ('key', 0);
    INSERT INTO segments (ride_id, cell_id, hour_bucket, close_count, overtake_count, fall_count,
      queued_at, batch_id)
    VALUES ('ride', 'cell', 'hour', 0, 1, 0, 0, 'key');
  `);
  return database;
}

it('deletes the segments of a deleted ride', async () => {
  const database = await createMigratedDatabase();
  await database.execAsync('DELETE FROM rides');
  expect(await database.getAllAsync('SELECT * FROM segments', [])).toEqual([]);
});

it('keeps the segments of a deleted batch, without its key', async () => {
  const database = await createMigratedDatabase();
  await database.execAsync('DELETE FROM batches');
  expect(await database.getAllAsync('SELECT batch_id FROM segments', [])).toEqual([
    { batch_id: null },
  ]);
});

it('marks a queued ride as stale when one of its events is excluded', async () => {
  const database = await createMigratedDatabase();
  await database.execAsync('UPDATE events SET is_excluded = 1');
  expect(await database.getAllAsync('SELECT is_stale FROM queued_rides', [])).toEqual([
    { is_stale: 1 },
  ]);
});

it('deletes the answer of a deleted survey', async () => {
  const database = await createMigratedDatabase();
  await database.execAsync(`
    INSERT INTO surveys VALUES ('survey', 'Title', '[]', 0);
    INSERT INTO survey_answers (survey_id, answers) VALUES ('survey', '{}');
    DELETE FROM surveys`);
  expect(await database.getAllAsync('SELECT * FROM survey_answers', [])).toEqual([]);
});
