/**
 * PostgreSQL marks each row with the transaction that wrote it (xmin) and stores rows in order of
 * arrival (ctid). Either groups the cells of one upload and links them to its key. A daily rewrite
 * removes both traces.
 */
import type { Database } from './database';

/** `column` is any column of the table: assigning it to itself creates a new row version. */
const TABLES = [
  { table: 'hazard_totals', column: 'fall_count' },
  { table: 'cell_uploads', column: 'upload_count' },
  { table: 'idempotency_keys', column: 'expires_on' },
  { table: 'survey_answers', column: 'answers' },
  { table: 'survey_contacts', column: 'emails' },
];

/** Requests queue behind a lock that waits, so the rewrite must not wait for a running backup. */
const LOCK_TIMEOUT_MS = 1_000;

/**
 * Gives all rows of a table one transaction id, then stores them in primary key order. It locks
 * one table at a time, so it cannot deadlock with a request. TRUNCATE and INSERT would be faster,
 * but a concurrent backup would see empty tables.
 */
async function rewriteTables(database: Database): Promise<void> {
  await database.query(`SET lock_timeout = ${LOCK_TIMEOUT_MS}`);
  for (const { table, column } of TABLES) {
    await database.query('BEGIN');
    await database.query(`LOCK TABLE ${table}`);
    await database.query(`UPDATE ${table} SET ${column} = ${column}`);
    await database.query('COMMIT');
    await database.query(`CLUSTER ${table} USING ${table}_pkey`);
  }
}

/**
 * Rewrites the tables and returns true, unless another replica is doing so or has done so on the
 * UTC day of `now`. `database` must be a single connection, and closing it releases the lock.
 */
export async function rewriteTablesIfDue(database: Database, now: number): Promise<boolean> {
  const today = new Date(now).toISOString().slice(0, 10);
  const lockRows = await database.query(
    `SELECT WHERE pg_try_advisory_lock('table_rewrite'::regclass::bigint)`,
  );
  const dueRows = await database.query('SELECT FROM table_rewrite WHERE last_run_on < $1', [today]);
  if (lockRows.length === 0 || dueRows.length === 0) {
    return false;
  }
  await rewriteTables(database);
  await database.query('UPDATE table_rewrite SET last_run_on = $1', [today]);
  return true;
}
