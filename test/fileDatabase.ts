import { Database } from 'node-sqlite3-wasm';

import type { SqlDatabase, SqlValue } from '../src/platform';

/** SQLite on a real file with a write-ahead log, for tests and benchmarks that sql.js can't serve. */
export function openFileDatabase(filePath: string): SqlDatabase {
  const database = new Database(filePath);
  // WebAssembly has no shared memory file, and only an exclusive lock allows WAL without one.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      database.all(sql, parameters) as Row[],
    closeAsync: async () => database.close(),
  };
}
