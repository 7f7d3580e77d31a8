import { Client, DatabaseError, Pool, type QueryConfig, type QueryResultRow } from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 8_000;
/** Enforced by the client, for a PostgreSQL server that has stopped responding. */
const QUERY_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 1_000;

/**
 * SQLSTATE classes: connection exception, invalid authorization, unknown database, insufficient
 * resources, not accepting connections, and operator intervention (shutdown or statement timeout).
 */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|28|3D|53|55|57)/;

export interface Database {
  query<Row extends QueryResultRow>(
    statement: string | QueryConfig,
    values?: unknown[],
  ): Promise<Row[]>;
  close(): Promise<void>;
}

export class DatabaseUnavailableError extends Error {
  /** A SQLSTATE, or a system error code such as ECONNREFUSED. */
  readonly code: string | undefined;

  constructor(cause: NodeJS.ErrnoException) {
    super(`PostgreSQL is unavailable: ${cause.message || cause.code}`, { cause });
    this.name = 'DatabaseUnavailableError';
    this.code = cause.code;
  }
}

/** pg reports socket errors and timeouts as plain errors, and SQL errors as DatabaseError. */
function throwClassifiedError(error: Error): never {
  const isStatementError =
    error instanceof DatabaseError && !UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  throw isStatementError ? error : new DatabaseUnavailableError(error);
}

/**
 * pg emits `error` when an idle connection breaks, which would end the process without a listener.
 * The next query reconnects or rejects, so the event itself needs no handling.
 */
function ignoreIdleConnectionError(): void {}

function createDatabase(connection: Pool | Client): Database {
  return {
    async query<Row extends QueryResultRow>(statement: string | QueryConfig, values?: unknown[]) {
      const { rows } = await connection.query<Row>(statement, values).catch(throwClassifiedError);
      return rows;
    },
    close: () => connection.end(),
  };
}

/** A connection pool with short timeouts, for requests. It connects on the first query. */
export function createPool(databaseUrl: string): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  return createDatabase(pool.on('error', ignoreIdleConnectionError));
}

export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  client.on('error', ignoreIdleConnectionError);
  await client.connect().catch(throwClassifiedError);
  return client;
}

/** Runs `work` on one connection without a statement timeout, for commands and maintenance. */
export async function withConnection<Result>(
  databaseUrl: string,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = createDatabase(await connectClient(databaseUrl));
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}
