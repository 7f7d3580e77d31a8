import { WEEK_MS } from '../domain/instant';
import type { SqlExecutor } from './database';

/** Records the cells of a batch as sent. Any attempt can be the one that arrives. */
export async function upsertSentCells(
  database: SqlExecutor,
  batchId: string,
  sentAt: number,
): Promise<void> {
  await database.run(
    `INSERT OR REPLACE INTO sent_cells (cell_id, sent_at)
     SELECT DISTINCT cell_id, ? FROM segments WHERE batch_id = ?`,
    [sentAt, batchId],
  );
}

/** Returns the number of deleted cells. `sent_at` lies after `now` if the clock was ahead. */
export function deleteExpiredSentCells(database: SqlExecutor, now: number): Promise<number> {
  return database.run('DELETE FROM sent_cells WHERE abs(? - sent_at) >= ?', [now, WEEK_MS]);
}
