import type { SqlValue } from '../platform';
import type { SqlExecutor } from './database';

/** Keeps a statement well below SQLite's limit of 32,766 parameters. */
const BATCH_ROW_COUNT = 500;

/** Inserts many rows a statement, since each statement costs three native calls on a phone. */
export async function insertRows(
  database: SqlExecutor,
  table: string,
  rows: readonly Record<string, SqlValue>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    const batch = rows.slice(start, start + BATCH_ROW_COUNT);
    await database.run(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}
