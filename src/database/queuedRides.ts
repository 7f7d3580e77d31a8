import type { SqlExecutor } from './database';

/** A ride needs its segments built when it is new and unshared, or when its events changed. */
const SELECT_RIDES_TO_QUEUE = `
  SELECT rides.id FROM rides LEFT JOIN queued_rides ON queued_rides.ride_id = rides.id
  WHERE coalesce(queued_rides.is_stale, NOT rides.was_shared)`;

export async function selectRideIdsToQueue(database: SqlExecutor): Promise<string[]> {
  const rows = await database.selectAll<{ id: string }>(SELECT_RIDES_TO_QUEUE);
  return rows.map(({ id }) => id);
}

/** Returns false, and changes nothing, if the ride is deleted or needs no queuing. */
export async function markRideQueued(transaction: SqlExecutor, rideId: string): Promise<boolean> {
  const changedRowCount = await transaction.run(
    `INSERT INTO queued_rides (ride_id) ${SELECT_RIDES_TO_QUEUE} AND rides.id = ?
     ON CONFLICT DO UPDATE SET is_stale = 0`,
    [rideId],
  );
  return changedRowCount > 0;
}
