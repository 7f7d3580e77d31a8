import { HOUR_MS } from '../domain/instant';
import type { SqlExecutor } from './database';

/**
 * A ride needs its segments built when it is new and unshared, or when its events changed. A new
 * ride waits until its last hour has begun, since a segment of a future hour would be dropped.
 */
const SELECT_RIDES_TO_QUEUE = `
  SELECT rides.id FROM rides LEFT JOIN queued_rides ON queued_rides.ride_id = rides.id
  WHERE coalesce(queued_rides.is_stale, NOT rides.was_shared
    AND coalesce(rides.ended_at - rides.ended_at % ${HOUR_MS}, 0) <= ?)`;

export async function selectRideIdsToQueue(database: SqlExecutor, now: number): Promise<string[]> {
  const rows = await database.selectAll<{ id: string }>(SELECT_RIDES_TO_QUEUE, [now]);
  return rows.map(({ id }) => id);
}

/** Returns false, and changes nothing, if the ride is deleted or needs no queuing. */
export async function markRideQueued(
  transaction: SqlExecutor,
  rideId: string,
  now: number,
): Promise<boolean> {
  const changedRowCount = await transaction.run(
    `INSERT INTO queued_rides (ride_id) ${SELECT_RIDES_TO_QUEUE} AND rides.id = ?
     ON CONFLICT DO UPDATE SET is_stale = 0`,
    [now, rideId],
  );
  return changedRowCount > 0;
}
