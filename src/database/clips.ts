import type { Clip, ClipStatus, RideEvent } from '../domain/types';
import type { SqlExecutor } from './database';

/** A clip that is not on the phone yet, with the facts of its event. */
export interface MissingClip
  extends
    Pick<Clip, 'id' | 'deviceClipId' | 'localUri' | 'sizeBytes' | 'sha256'>,
    Pick<RideEvent, 'rideId' | 'at' | 'gapCm'> {
  eventType: RideEvent['type'];
  deviceRideId: string;
}

/** CROSS JOIN makes SQLite start from the few missing clips instead of from all rides. */
const SELECT_DEVICE_CLIPS = `
  SELECT clips.id, device_clip_id AS deviceClipId, local_uri AS localUri, size_bytes AS sizeBytes,
    sha256, ride_id AS rideId, at, gap_cm AS gapCm, type AS eventType,
    device_ride_id AS deviceRideId
  FROM clips
  CROSS JOIN events ON events.id = event_id
  CROSS JOIN rides ON rides.id = ride_id
  WHERE device_id = ?`;

/** Falls come first, then the smallest gap, because a sync can end at any time. */
export function listClipsToDownload(
  database: SqlExecutor,
  deviceId: string,
): Promise<MissingClip[]> {
  return database.selectAll(
    `${SELECT_DEVICE_CLIPS} AND status IN ('pending', 'failed')
     ORDER BY type = 'fall' DESC, gap_cm NULLS LAST, at DESC`,
    [deviceId],
  );
}

/** Null when the clip is ready or does not exist. */
export function selectMissingClip(
  database: SqlExecutor,
  deviceId: string,
  clipId: string,
): Promise<MissingClip | null> {
  return database.selectOne(`${SELECT_DEVICE_CLIPS} AND clips.id = ? AND status <> 'ready'`, [
    deviceId,
    clipId,
  ]);
}

export async function hasClip(database: SqlExecutor, clipId: string): Promise<boolean> {
  return (await database.selectOne('SELECT 1 FROM clips WHERE id = ?', [clipId])) !== null;
}

/** Returns false when the clip no longer exists. */
export async function updateClipStatus(
  database: SqlExecutor,
  clipId: string,
  status: ClipStatus,
): Promise<boolean> {
  return (await database.run('UPDATE clips SET status = ? WHERE id = ?', [status, clipId])) > 0;
}

/** Returns the number of clips whose download a killed app left behind. */
export function failInterruptedClips(database: SqlExecutor): Promise<number> {
  return database.run(`UPDATE clips SET status = 'failed' WHERE status = 'downloading'`);
}
