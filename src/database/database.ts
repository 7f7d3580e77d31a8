import { LeewayError } from '../lib/errors';
import { createSerialQueue } from '../lib/serialQueue';
import type { SqlDatabase, SqlValue } from '../platform';
import { MIGRATIONS } from './migrations';

export interface SqlExecutor {
  /** Returns the number of changed rows. */
  run(sql: string, parameters?: SqlValue[]): Promise<number>;
  selectAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  selectOne<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
}

/** One connection behind a queue, so that no statement joins another caller's transaction. */
export interface Database extends SqlExecutor {
  /** `work` must use the executor that it receives; a call on the database would deadlock. */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Removes the remains of deleted rows from the database file and its write-ahead log. */
  eraseDeletedData(): Promise<void>;
}

function createExecutor(connection: SqlDatabase): SqlExecutor {
  return {
    run: async (sql, parameters = []) => (await connection.runAsync(sql, parameters)).changes,
    selectAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    selectOne: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      (await connection.getAllAsync<Row>(sql, parameters))[0] ?? null,
  };
}

async function runInTransaction<Result>(
  connection: SqlDatabase,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and ROLLBACK then fails as well.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqlDatabase): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new RangeError(`user_version must be at most ${MIGRATIONS.length}, received ${version}`);
  }
  for (const [index, sql] of MIGRATIONS.slice(version).entries()) {
    await runInTransaction(connection, () =>
      connection.execAsync(`${sql}; PRAGMA user_version = ${version + index + 1}`),
    );
  }
}

/** `secure_delete` alone misses the copies of a row that page rebalancing leaves behind. */
async function eraseDeletedData(connection: SqlDatabase): Promise<void> {
  try {
    await connection.execAsync('VACUUM');
  } finally {
    // A VACUUM that runs out of space leaves a log that fills the disk and still holds the rows.
    await connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
  }
}

function createDatabase(connection: SqlDatabase): Database {
  const enqueue = createSerialQueue();
  const executor = createExecutor(connection);
  return {
    run: (sql, parameters) => enqueue(() => executor.run(sql, parameters)),
    selectAll: (sql, parameters) => enqueue(() => executor.selectAll(sql, parameters)),
    selectOne: (sql, parameters) => enqueue(() => executor.selectOne(sql, parameters)),
    runTransaction: (work) => enqueue(() => runInTransaction(connection, () => work(executor))),
    eraseDeletedData: () => enqueue(() => eraseDeletedData(connection)),
  };
}

/** Opens and migrates the database. A failure leaves the file as it is. */
export async function openDatabase(connect: () => Promise<SqlDatabase>): Promise<Database> {
  let connection: SqlDatabase | undefined;
  try {
    connection = await connect();
    await connection.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
    );
    await applyMigrations(connection);
    return createDatabase(connection);
  } catch (cause) {
    await connection?.closeAsync().catch(() => undefined);
    throw new LeewayError('databaseUnavailable', 'Opening the SQLite database failed', { cause });
  }
}
