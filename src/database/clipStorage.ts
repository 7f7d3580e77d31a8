import type { Clip } from '../domain/types';
import type { SqlExecutor } from './database';

export type ClipFile = Pick<Clip, 'id' | 'localUri'>;

export interface ClipTotals {
  count: number;
  sizeBytes: number;
}

/**
 * Ready clips from before the parameter. A ride without a date counts from its import. A clip
 * stays while an evidence package still waits for its own copy.
 */
const REMOVABLE_CLIPS = `
  FROM clips
  JOIN events ON events.id = clips.event_id
  JOIN rides ON rides.id = events.ride_id
  WHERE clips.status = 'ready'
    AND coalesce(events.at, rides.imported_at) < ?
    AND events.id NOT IN (SELECT event_id FROM evidence_packages WHERE clip_uri IS NULL)`;

export async function sumRemovableClips(
  database: SqlExecutor,
  recordedBefore: number,
): Promise<ClipTotals> {
  const totals = await database.selectOne<ClipTotals>(
    `SELECT count(*) AS count, total(size_bytes) AS sizeBytes ${REMOVABLE_CLIPS}`,
    [recordedBefore],
  );
  return totals ?? { count: 0, sizeBytes: 0 };
}

/** The oldest clip comes first. */
export function listRemovableClips(
  database: SqlExecutor,
  recordedBefore: number,
): Promise<ClipFile[]> {
  return database.selectAll(
    `SELECT clips.id, local_uri AS localUri ${REMOVABLE_CLIPS}
     ORDER BY coalesce(events.at, rides.imported_at), clips.id`,
    [recordedBefore],
  );
}

export async function markClipsRemoved(database: SqlExecutor, clipIds: string[]): Promise<void> {
  await database.run(
    `UPDATE clips SET status = 'removed' WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(clipIds)],
  );
}
