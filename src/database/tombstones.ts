import type { SqlExecutor } from './database';

/** The unit keeps its copy of a deleted ride; a tombstone keeps sync from importing it again. */
const INSERT_TOMBSTONES = `
  INSERT OR REPLACE INTO tombstones (device_id, device_ride_id, was_shared)
  SELECT device_id, device_ride_id, was_shared FROM rides`;

export async function insertTombstone(database: SqlExecutor, rideId: string): Promise<void> {
  await database.run(`${INSERT_TOMBSTONES} WHERE id = ?`, [rideId]);
}

/** Also withdraws an earlier "Import deleted rides again". */
export async function insertTombstonesForAllRides(database: SqlExecutor): Promise<void> {
  await database.run(INSERT_TOMBSTONES);
  await database.run('UPDATE tombstones SET is_import_allowed = 0');
}

/** The `deviceRideId` of each ride that sync must skip. */
export async function listBlockedDeviceRideIds(
  database: SqlExecutor,
  deviceId: string,
): Promise<string[]> {
  const rows = await database.selectAll<{ deviceRideId: string }>(
    `SELECT device_ride_id AS deviceRideId FROM tombstones
     WHERE device_id = ? AND NOT is_import_allowed`,
    [deviceId],
  );
  return rows.map((row) => row.deviceRideId);
}

export async function allowImportOfDeletedRides(
  database: SqlExecutor,
  deviceId: string,
): Promise<void> {
  await database.run('UPDATE tombstones SET is_import_allowed = 1 WHERE device_id = ?', [deviceId]);
}

/** Deletes the tombstone of a ride that is imported again, and returns its `was_shared`. */
export async function consumeTombstone(
  database: SqlExecutor,
  deviceId: string,
  deviceRideId: string,
): Promise<{ wasShared: boolean }> {
  const row = await database.selectOne<{ wasShared: number }>(
    `DELETE FROM tombstones WHERE device_id = ? AND device_ride_id = ?
     RETURNING was_shared AS wasShared`,
    [deviceId, deviceRideId],
  );
  return { wasShared: row?.wasShared === 1 };
}
