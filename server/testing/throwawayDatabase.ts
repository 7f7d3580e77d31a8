import { randomBytes } from 'node:crypto';

import {
  createPool,
  type Database,
  replaceDatabaseName,
  withConnection,
} from '../database/database';

export interface ThrowawayDatabase extends Database {
  name: string;
  url: string;
  /** Closes the pool and drops the database. */
  drop(): Promise<void>;
}

function getDatabaseUrl(name: string): string {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new Error('DATABASE_URL is not set');
  }
  return replaceDatabaseName(databaseUrl, name);
}

/** Uses the `postgres` database, so the one that DATABASE_URL names need not exist. */
export async function runAdminStatement(statement: string): Promise<void> {
  await withConnection(getDatabaseUrl('postgres'), (database) => database.query(statement));
}

/** Creates an empty database with a random name on the PostgreSQL server at DATABASE_URL. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `leeway_test_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(`CREATE DATABASE ${name}`).catch((cause: Error) => {
    throw new Error(
      `Cannot create a test database (${cause.message}). Start PostgreSQL and set DATABASE_URL ` +
        'to a role with CREATEDB, such as postgres://user:password@127.0.0.1:5432/leeway_dev',
      { cause },
    );
  });
  const url = getDatabaseUrl(name);
  const pool = createPool(url);
  return {
    ...pool,
    name,
    url,
    async drop() {
      await pool.close();
      await runAdminStatement(`DROP DATABASE ${name}`);
    },
  };
}
