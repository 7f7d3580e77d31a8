import { withConnection } from './database/database';
import { deleteExpiredKeys } from './database/idempotencyKeys';
import { deleteExpiredContacts } from './database/surveyContacts';
import { rewriteTablesIfDue } from './database/tableRewrite';

const MAINTENANCE_INTERVAL_MS = 60 * 60 * 1000;

/** Deletes expired rows, and rewrites the tables if no replica has done so today. */
export async function runMaintenance(databaseUrl: string, now: number): Promise<void> {
  await withConnection(databaseUrl, async (database) => {
    await deleteExpiredKeys(database, now);
    await deleteExpiredContacts(database, now);
    await rewriteTablesIfDue(database, now);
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
