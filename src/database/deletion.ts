import type { SqlExecutor } from './database';
import { deleteAllSharingData } from './sharingData';
import { insertTombstone, insertTombstonesForAllRides } from './tombstones';

/** The ride's route, events, clips and queued segments follow by cascade. */
export async function deleteRideRows(transaction: SqlExecutor, rideId: string): Promise<void> {
  await insertTombstone(transaction, rideId);
  await transaction.run('DELETE FROM rides WHERE id = ?', [rideId]);
}

export async function deleteAllRideRows(transaction: SqlExecutor): Promise<void> {
  await insertTombstonesForAllRides(transaction);
  await deleteAllSharingData(transaction);
  await transaction.run('DELETE FROM rides');
}

/** Returns those of `rideIds` that name no stored ride. */
export async function filterDeletedRideIds(
  database: SqlExecutor,
  rideIds: string[],
): Promise<string[]> {
  const rows = await database.selectAll<{ value: string }>(
    'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT id FROM rides)',
    [JSON.stringify(rideIds)],
  );
  return rows.map((row) => row.value);
}
