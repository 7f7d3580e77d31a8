import type { Device } from '../domain/types';
import type { SqlExecutor } from './database';

const SELECT_DEVICES = `
  SELECT id, ble_id AS bleId, name, firmware, wifi_ssid AS wifiSsid, threshold_cm AS thresholdCm,
    pending_threshold_cm AS pendingThresholdCm, last_sync_at AS lastSyncAt,
    battery_pct AS batteryPct
  FROM devices`;

/** The fields of a device that are read from its unit. */
export type DeviceReadings = Pick<
  Device,
  'id' | 'firmware' | 'wifiSsid' | 'thresholdCm' | 'batteryPct'
>;

/** The most recently synced device comes first. */
export function selectDevices(database: SqlExecutor): Promise<Device[]> {
  return database.selectAll(`${SELECT_DEVICES} ORDER BY last_sync_at DESC NULLS LAST, rowid`);
}

export function selectDevice(database: SqlExecutor, id: string): Promise<Device | null> {
  return database.selectOne(`${SELECT_DEVICES} WHERE id = ?`, [id]);
}

/** An existing device keeps its name, its pending threshold and its sync time. */
export async function upsertDevice(
  database: SqlExecutor,
  device: DeviceReadings & Pick<Device, 'bleId' | 'name'>,
): Promise<void> {
  const { id, bleId, name, firmware, wifiSsid, thresholdCm, batteryPct } = device;
  await database.run(
    `INSERT INTO devices (id, ble_id, name, firmware, wifi_ssid, threshold_cm, battery_pct)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET ble_id = excluded.ble_id, firmware = excluded.firmware,
       wifi_ssid = excluded.wifi_ssid, threshold_cm = excluded.threshold_cm,
       battery_pct = excluded.battery_pct`,
    [id, bleId, name, firmware, wifiSsid, thresholdCm, batteryPct],
  );
}

export async function updateDeviceName(
  database: SqlExecutor,
  id: string,
  name: string,
): Promise<void> {
  await database.run('UPDATE devices SET name = ? WHERE id = ?', [name, id]);
}

export async function updatePendingThreshold(
  database: SqlExecutor,
  id: string,
  thresholdCm: number,
): Promise<void> {
  await database.run('UPDATE devices SET pending_threshold_cm = ? WHERE id = ?', [thresholdCm, id]);
}

/** A different value that the rider chose during the write stays pending. */
export async function updateWrittenThreshold(
  database: SqlExecutor,
  id: string,
  thresholdCm: number,
): Promise<void> {
  await database.run(
    `UPDATE devices SET threshold_cm = ?, pending_threshold_cm = NULLIF(pending_threshold_cm, ?)
     WHERE id = ?`,
    [thresholdCm, thresholdCm, id],
  );
}

export async function updateLastSyncAt(
  database: SqlExecutor,
  id: string,
  instant: number,
): Promise<void> {
  await database.run('UPDATE devices SET last_sync_at = ? WHERE id = ?', [instant, id]);
}

export async function deleteDevice(database: SqlExecutor, id: string): Promise<void> {
  await database.run('DELETE FROM devices WHERE id = ?', [id]);
}

export interface DeviceRideCounts {
  rideCount: number;
  /** Deleted rides that sync skips. */
  deletedRideCount: number;
}

export async function countDeviceRides(
  database: SqlExecutor,
  id: string,
): Promise<DeviceRideCounts> {
  const counts = await database.selectOne<DeviceRideCounts>(
    `SELECT (SELECT count(*) FROM rides WHERE device_id = ?) AS rideCount,
       (SELECT count(*) FROM tombstones WHERE device_id = ? AND NOT is_import_allowed)
         AS deletedRideCount`,
    [id, id],
  );
  return counts ?? { rideCount: 0, deletedRideCount: 0 };
}
