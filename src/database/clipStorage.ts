import type { SqlExecutor } from './database';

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

export async function markClipsRemoved(
  database: SqlExecutor,
  recordedBefore: number,
): Promise<void> {
  await database.run(
    `UPDATE clips SET status = 'removed' WHERE id IN (SELECT clips.id ${REMOVABLE_CLIPS})`,
    [recordedBefore],
  );
}

export async function listRemovedClipPaths(database: SqlExecutor): Promise<string[]> {
  const rows = await database.selectAll<{ path: string }>(
    `SELECT local_uri AS path FROM clips WHERE status = 'removed'`,
  );
  return rows.map((row) => row.path);
}
