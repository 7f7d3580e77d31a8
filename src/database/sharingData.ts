import type { SqlExecutor } from './database';

/** Deletes every segment and batch. `rides.was_shared` and the sent cells stay. */
export async function deleteSegmentQueue(transaction: SqlExecutor): Promise<void> {
  await transaction.run('DELETE FROM queued_rides');
  await transaction.run('DELETE FROM batches');
}

/** Deletes all that sharing and surveys have stored. */
export async function deleteAllSharingData(transaction: SqlExecutor): Promise<void> {
  await deleteSegmentQueue(transaction);
  await transaction.run('DELETE FROM sent_cells');
  await transaction.run('DELETE FROM upload_history');
  await transaction.run('DELETE FROM surveys');
}
