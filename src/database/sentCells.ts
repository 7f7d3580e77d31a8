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

/** Returns the number of deleted cells. */
export function deleteSentCells(database: SqlExecutor, sentUntil: number): Promise<number> {
  return database.run('DELETE FROM sent_cells WHERE sent_at <= ?', [sentUntil]);
}
