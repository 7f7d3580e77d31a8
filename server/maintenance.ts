import { withConnection } from './database/database';
import { deleteExpiredKeys } from './database/idempotencyKeys';
import { deleteExpiredContacts } from './database/surveyContacts';
import { claimTableRewrite, rewriteTables } from './database/tableRewrite';

const MAINTENANCE_INTERVAL_MS = 60 * 60 * 1000;

/** Deletes expired rows, and rewrites the tables if no replica has done so today. */
export async function runMaintenance(databaseUrl: string, now: number): Promise<void> {
  await withConnection(databaseUrl, async (database) => {
    await deleteExpiredKeys(database, now);
    await deleteExpiredContacts(database, now);
    if (await claimTableRewrite(database, now)) {
      await rewriteTables(database);
    }
  });
}

/** Runs `task` now and every hour. The returned function stops it and awaits a running task. */
export function scheduleHourly(task: () => Promise<void>): () => Promise<void> {
  let lastRun = task();
  const timer = setInterval(() => {
    lastRun = lastRun.then(task);
  }, MAINTENANCE_INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    await lastRun;
  };
}
