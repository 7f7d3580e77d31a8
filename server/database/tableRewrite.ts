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

/** Returns true for exactly one caller on each UTC day. */
export async function claimTableRewrite(database: Database, now: number): Promise<boolean> {
  const rows = await database.query(
    `UPDATE table_rewrite SET last_run_on = today
     FROM (SELECT ($1::timestamptz AT TIME ZONE 'UTC')::date AS today) AS calendar
     WHERE last_run_on < today RETURNING today`,
    [new Date(now)],
  );
  return rows.length > 0;
}

/**
 * Gives all rows of a table one transaction id, then stores them in primary key order. It locks
 * one table at a time, so it cannot deadlock with a request. `database` must be a single
 * connection. TRUNCATE and INSERT would be faster, but a concurrent backup would see empty tables.
 */
export async function rewriteTables(database: Database): Promise<void> {
  for (const { table, column } of TABLES) {
    await database.query('BEGIN');
    await database.query(`LOCK TABLE ${table} IN EXCLUSIVE MODE`);
    await database.query(`UPDATE ${table} SET ${column} = ${column}`);
    await database.query('COMMIT');
    await database.query(`CLUSTER ${table} USING ${table}_pkey`);
  }
}
