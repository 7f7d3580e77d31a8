import {
  MAX_FALL_COUNT,
  MAX_OVERTAKE_COUNT,
  MAX_SEGMENT_COUNT,
  type Segment,
} from '../../protocol/backend';
import type { SqlExecutor } from './database';
import { HAS_EVENTS } from './segments';

export interface Batch {
  /** The idempotency key. */
  id: string;
  createdAt: number;
}

interface SegmentKey {
  cellId: string;
  hourBucket: string;
}

/** A batch that was attempted, and that the server has neither accepted nor refused. */
export function selectQueuedBatch(database: SqlExecutor): Promise<Batch | null> {
  return database.selectOne(
    `SELECT id, created_at AS createdAt FROM batches
     WHERE EXISTS (SELECT 1 FROM segments WHERE batch_id = batches.id AND status = 'queued')
     ORDER BY created_at`,
  );
}

/** A batch ends between two cells, unless one cell alone fills it. */
async function selectLastKeyOfBatch(transaction: SqlExecutor): Promise<SegmentKey | undefined> {
  const keys = await transaction.selectAll<SegmentKey>(
    `SELECT DISTINCT cell_id AS cellId, hour_bucket AS hourBucket FROM segments
     WHERE is_requested ORDER BY cell_id, hour_bucket LIMIT ?`,
    [MAX_SEGMENT_COUNT + 1],
  );
  const overflowingCellId = keys[MAX_SEGMENT_COUNT]?.cellId;
  return keys.findLast(({ cellId }) => cellId !== overflowingCellId) ?? keys[MAX_SEGMENT_COUNT - 1];
}

/**
 * Moves the first requested segments into `batch`, and marks their rides as shared, since the
 * first attempt follows. Returns false, and changes nothing, if no segment is requested.
 */
export async function insertBatch(transaction: SqlExecutor, batch: Batch): Promise<boolean> {
  const lastKey = await selectLastKeyOfBatch(transaction);
  if (lastKey === undefined) {
    return false;
  }
  await transaction.run('INSERT INTO batches (id, created_at) VALUES (?, ?)', [
    batch.id,
    batch.createdAt,
  ]);
  // Hours of the last cell that do not fit lose their request, and wait like any sent cell.
  await transaction.run(
    `UPDATE segments
     SET is_requested = 0, batch_id = iif((cell_id, hour_bucket) <= (?, ?), ?, NULL)
     WHERE is_requested AND cell_id <= ?`,
    [lastKey.cellId, lastKey.hourBucket, batch.id, lastKey.cellId],
  );
  await transaction.run(
    `UPDATE rides SET was_shared = 1
     WHERE NOT was_shared AND id IN (SELECT ride_id FROM segments WHERE batch_id = ?)`,
    [batch.id],
  );
  return true;
}

/** The request body: merged across rides, and sorted by cell so that no order of travel shows. */
export function selectBatchSegments(database: SqlExecutor, batchId: string): Promise<Segment[]> {
  return database.selectAll(
    `SELECT cell_id AS cellId, hour_bucket AS hourBucket,
       min(sum(close_count), ${MAX_OVERTAKE_COUNT}) AS closeCount,
       min(sum(overtake_count), ${MAX_OVERTAKE_COUNT}) AS overtakeCount,
       min(sum(fall_count), ${MAX_FALL_COUNT}) AS fallCount
     FROM segments WHERE batch_id = ? AND ${HAS_EVENTS}
     GROUP BY cell_id, hour_bucket ORDER BY cell_id, hour_bucket`,
    [batchId],
  );
}

export async function markBatchSent(transaction: SqlExecutor, batchId: string): Promise<void> {
  await transaction.run(`UPDATE segments SET status = 'sent' WHERE batch_id = ?`, [batchId]);
  await transaction.run('DELETE FROM batches WHERE id = ?', [batchId]);
}

export async function markBatchFailed(database: SqlExecutor, batchId: string): Promise<void> {
  await database.run(`UPDATE segments SET status = 'failed' WHERE batch_id = ?`, [batchId]);
}

/** Deletes the batches whose rides have all been deleted. */
export async function deleteEmptyBatches(database: SqlExecutor): Promise<void> {
  await database.run(
    'DELETE FROM batches WHERE NOT EXISTS (SELECT 1 FROM segments WHERE batch_id = batches.id)',
  );
}
