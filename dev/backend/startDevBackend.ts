import type { FastifyInstance } from 'fastify';

import { IDEMPOTENCY_KEY_HEADER } from '../../protocol/backend';
import { readConfig } from '../../server/config';
import { withConnection } from '../../server/database/database';
import { insertSurvey } from '../../server/database/surveys';
import { createServer } from '../../server/server';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './devDatabase';
import { createSampleSurveys } from './sampleSurveys';

export { DatabaseSetupError } from './devDatabase';

export interface DevBackendOptions {
  host?: string;
  /** 0 selects a free port. */
  port?: number;
  databaseUrl?: string;
}

export interface DevBackend {
  url: string;
  close(): Promise<void>;
}

/** The browser preview has another origin. A phone needs no CORS, so production sends none. */
function allowCrossOriginRequests(server: FastifyInstance): void {
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('Access-Control-Allow-Origin', '*');
  });
  server.options('*', { schema: { hide: true }, config: { rateLimit: false } }, (_request, reply) =>
    reply
      .code(204)
      .header('Access-Control-Allow-Headers', `Content-Type, ${IDEMPOTENCY_KEY_HEADER}`)
      .send(),
  );
}

/** A survey that already exists keeps its answers and its closing time. */
async function seedSampleSurveys(databaseUrl: string): Promise<void> {
  await withConnection(databaseUrl, async (database) => {
    for (const survey of createSampleSurveys(Date.now())) {
      await insertSurvey(database, survey);
    }
  });
}

/** Starts the production server with sample surveys and CORS, creating its database if missing. */
export async function startDevBackend({
  host,
  port,
  databaseUrl = process.env.DATABASE_URL || DEV_DATABASE_URL,
}: DevBackendOptions = {}): Promise<DevBackend> {
  const config = readConfig({ DATABASE_URL: databaseUrl, HOST: host, PORT: port?.toString() });
  await createDatabaseIfMissing(databaseUrl);
  const server = await createServer(config, { level: 'warn', stream: process.stderr });
  await seedSampleSurveys(databaseUrl);
  allowCrossOriginRequests(server);
  const url = await server.listen({ host: config.host, port: config.port });
  return { url, close: () => server.close() };
}
