import type { Segment } from '../../protocol/backend';
import type { SqlExecutor } from './database';

/** A row of a batch keeps zero counts once its events are excluded; see `replaceRideSegments`. */
export const HAS_EVENTS = 'overtake_count + fall_count > 0';

const IS_PENDING = `status != 'sent' AND ${HAS_EVENTS}`;
const IS_UNBATCHED = `status = 'queued' AND batch_id IS NULL`;
/** `sent_cells` holds the last week. A cell of an unfinished batch can still arrive at any time. */
const IS_CELL_DEFERRED = `cell_id IN (
  SELECT cell_id FROM sent_cells UNION SELECT cell_id FROM segments WHERE batch_id IS NOT NULL)`;
/** Rows of different rides with the same cell and hour are sent as one segment. */
const COUNT_SEGMENTS = 'count(DISTINCT cell_id || hour_bucket)';

/**
 * Replaces the unsent segments of a ride. A row that is sent or in a batch is never deleted,
 * because a later rebuild would queue it again and the server could count it twice.
 */
export async function replaceRideSegments(
  transaction: SqlExecutor,
  rideId: string,
  segments: readonly Segment[],
  queuedAt: number,
): Promise<void> {
  await transaction.run(
    `UPDATE segments SET close_count = 0, overtake_count = 0, fall_count = 0
     WHERE ride_id = ? AND status != 'sent'`,
    [rideId],
  );
  await transaction.run(
    `INSERT INTO segments
       (ride_id, cell_id, hour_bucket, close_count, overtake_count, fall_count, queued_at)
     SELECT ?, value ->> 'cellId', value ->> 'hourBucket', value ->> 'closeCount',
       value ->> 'overtakeCount', value ->> 'fallCount', ?
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET close_count = excluded.close_count,
       overtake_count = excluded.overtake_count, fall_count = excluded.fall_count
     WHERE status != 'sent'`,
    [rideId, queuedAt, JSON.stringify(segments)],
  );
  await transaction.run(
    `DELETE FROM segments WHERE ride_id = ? AND ${IS_UNBATCHED} AND NOT (${HAS_EVENTS})`,
    [rideId],
  );
}

/**
 * Requests the upload of all segments, or of those queued at or before `queuedUntil`, except those
 * of deferred cells. Returns the number of newly requested rows.
 */
export function requestSegments(
  database: SqlExecutor,
  queuedUntil = Number.MAX_SAFE_INTEGER,
): Promise<number> {
  return database.run(
    `UPDATE segments SET is_requested = 1
     WHERE ${IS_UNBATCHED} AND NOT is_requested AND queued_at <= ? AND NOT ${IS_CELL_DEFERRED}`,
    [queuedUntil],
  );
}

/** The segments stay in their batch, so the retry has the batch's key. */
export async function requeueFailedSegments(database: SqlExecutor): Promise<void> {
  await database.run(`UPDATE segments SET status = 'queued' WHERE status = 'failed'`);
}

export async function countPendingSegments(database: SqlExecutor): Promise<number> {
  const row = await database.selectOne<{ segmentCount: number }>(
    `SELECT ${COUNT_SEGMENTS} AS segmentCount FROM segments WHERE ${IS_PENDING}`,
  );
  return row?.segmentCount ?? 0;
}

/**
 * `ready`: the next upload includes it. `requested`: its upload is running or awaits a retry.
 * `deferred`: its cell was sent within the last week. `failed`: the server refused its batch.
 */
export type PendingState = 'ready' | 'requested' | 'deferred' | 'failed';

export async function countPendingSegmentsByState(
  database: SqlExecutor,
): Promise<Record<PendingState, number>> {
  const rows = await database.selectAll<{ state: PendingState; segmentCount: number }>(
    `SELECT ${COUNT_SEGMENTS} AS segmentCount, CASE
       WHEN status = 'failed' THEN 'failed'
       WHEN is_requested OR batch_id IS NOT NULL THEN 'requested'
       WHEN ${IS_CELL_DEFERRED} THEN 'deferred'
       ELSE 'ready' END AS state
     FROM segments WHERE ${IS_PENDING} GROUP BY state`,
  );
  const counts = { ready: 0, requested: 0, deferred: 0, failed: 0 };
  for (const { state, segmentCount } of rows) {
    counts[state] = segmentCount;
  }
  return counts;
}

export async function selectPendingCells(
  database: SqlExecutor,
): Promise<{ cellId: string; hasIncident: boolean }[]> {
  const rows = await database.selectAll<{ cellId: string; incidentCount: number }>(
    `SELECT cell_id AS cellId, sum(close_count + fall_count) AS incidentCount
     FROM segments WHERE ${IS_PENDING} GROUP BY cell_id`,
  );
  return rows.map(({ cellId, incidentCount }) => ({ cellId, hasIncident: incidentCount > 0 }));
}
