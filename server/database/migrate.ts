import path from 'node:path';

import { runner } from 'node-pg-migrate';

import { connectClient } from './database';

/** Applies pending migrations. A replica that starts at the same time waits for the lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await runner({
      dbClient: client,
      dir: path.join(__dirname, '..', 'migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger: { info: () => undefined, warn: console.warn, error: console.error },
    });
  } finally {
    await client.end();
  }
}
