import { DatabaseError, escapeIdentifier } from 'pg';

import {
  DatabaseUnavailableError,
  replaceDatabaseName,
  withConnection,
} from '../../server/database/database';

const DEV_USER = 'leeway';
const DEV_PASSWORD = 'leeway';

export const DEV_DATABASE_URL = `postgres://${DEV_USER}:${DEV_PASSWORD}@127.0.0.1:5432/leeway_dev`;

const SQLSTATE_UNKNOWN_DATABASE = '3D000';
const SQLSTATE_CLASS_INVALID_AUTHORIZATION = '28';

/** `message` is one line that says how to fix the problem. */
export class DatabaseSetupError extends Error {
  constructor(message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'DatabaseSetupError';
  }
}

function describeFix(databaseUrl: string, error: DatabaseError | DatabaseUnavailableError): string {
  const { host } = new URL(databaseUrl);
  if (error instanceof DatabaseError) {
    return `PostgreSQL at ${host} cannot create the database (${error.message}): create it, or give the role CREATEDB.`;
  }
  if (error.code?.startsWith(SQLSTATE_CLASS_INVALID_AUTHORIZATION)) {
    return `PostgreSQL at ${host} refused the login: set DATABASE_URL, or run psql as a superuser with "CREATE ROLE ${DEV_USER} LOGIN CREATEDB PASSWORD '${DEV_PASSWORD}'".`;
  }
  return `PostgreSQL at ${host} is unreachable: start it, or set DATABASE_URL to a running server.`;
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    return await withConnection(databaseUrl, async () => true);
  } catch (error) {
    if (error instanceof DatabaseUnavailableError && error.code === SQLSTATE_UNKNOWN_DATABASE) {
      return false;
    }
    throw error;
  }
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await withConnection(replaceDatabaseName(databaseUrl, 'postgres'), (database) =>
    database.query(`CREATE DATABASE ${escapeIdentifier(name)}`),
  );
}

async function assertCanCreateTables(databaseUrl: string): Promise<void> {
  const rows = await withConnection(databaseUrl, (database) =>
    database.query(`SELECT WHERE has_schema_privilege('public', 'CREATE')`),
  );
  if (rows.length === 0) {
    throw new DatabaseSetupError(
      'The role may not create tables in this database: end DATABASE_URL with /leeway_dev.',
    );
  }
}

/** Rejects with a DatabaseSetupError if PostgreSQL is unreachable or refuses. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    if (!(await hasDatabase(databaseUrl))) {
      await createDatabase(databaseUrl);
    }
    await assertCanCreateTables(databaseUrl);
  } catch (error) {
    if (error instanceof DatabaseError || error instanceof DatabaseUnavailableError) {
      throw new DatabaseSetupError(describeFix(databaseUrl, error), error);
    }
    throw error;
  }
}
