import type { FastifyInstance } from 'fastify';

import { createApp } from './app';
import type { ServerConfig } from './config';
import { withConnection } from './database/database';
import { migrateDatabase } from './database/migrate';
import { isKnownTimeZone } from './database/timeZones';
import type { LogOptions } from './http/logging';
import { runMaintenance, scheduleHourly } from './maintenance';
import { InvalidInputError } from './validation';

async function assertKnownTimeZone({ databaseUrl, timeZone }: ServerConfig): Promise<void> {
  if (!(await withConnection(databaseUrl, (database) => isKnownTimeZone(database, timeZone)))) {
    throw new InvalidInputError(
      'environment.TIME_ZONE',
      `must be an IANA time zone such as Europe/Berlin, received ${timeZone}`,
    );
  }
}

/** Migrates the database and returns the application, which runs maintenance while it listens. */
export async function createServer(
  config: ServerConfig,
  log: LogOptions,
): Promise<FastifyInstance> {
  await assertKnownTimeZone(config);
  await migrateDatabase(config.databaseUrl);
  const app = await createApp(config, { log });

  let stopMaintenance: (() => Promise<void>) | undefined;
  app.addHook('onListen', async () => {
    stopMaintenance = scheduleHourly(() =>
      runMaintenance(config.databaseUrl, Date.now()).catch((error: unknown) =>
        app.log.error({ err: error }, 'maintenance failed'),
      ),
    );
  });
  app.addHook('onClose', async () => stopMaintenance?.());
  return app;
}
