import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import fastify, { type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';

import { MAX_REQUEST_BYTES } from '../protocol/backend';
import type { ServerConfig } from './config';
import { createPool } from './database/database';
import { closeConnectionsOnShutdown } from './http/draining';
import { handleError, handleNotFound } from './http/errors';
import { createLoggerOptions, type LogOptions } from './http/logging';
import { healthRoutes } from './routes/health';
import { segmentRoutes } from './routes/segments';
import type { RouteOptions } from './routes/shared';
import { surveyRoutes } from './routes/surveys';
import { createInvalidInputError } from './validation';

const REQUEST_TIMEOUT_MS = 60_000;

export interface AppOptions {
  /** Nothing is logged if omitted. */
  log?: LogOptions;
  getNow?: () => number;
}

/** Builds the HTTP application. It neither migrates nor listens, and it connects on demand. */
export async function createApp(
  config: ServerConfig,
  { log, getNow = Date.now }: AppOptions = {},
): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: MAX_REQUEST_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    logger: log && createLoggerOptions(log),
    // Even a line without an address records when an upload arrived.
    logController: new LogController({ disableRequestLogging: true }),
  });
  const database = createPool(config.databaseUrl);
  app.addHook('onClose', () => database.close());
  closeConnectionsOnShutdown(app);

  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart = 'request' }) => (input) => {
    const result = schema.safeParse(input);
    return result.success
      ? { value: result.data }
      : { error: createInvalidInputError(result.error, httpPart) };
  });
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);

  await app.register(rateLimit, { max: config.rateLimitPerMinute, timeWindow: '1 minute' });
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Leeway backend', version: '1.0.0' } },
    transform: jsonSchemaTransform,
  });

  const routeOptions: RouteOptions = { database, timeZone: config.timeZone, getNow };
  await app.register(healthRoutes, routeOptions);
  await app.register(segmentRoutes, routeOptions);
  await app.register(surveyRoutes, routeOptions);
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}
