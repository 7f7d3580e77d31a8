import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { DATABASE_UNAVAILABLE_RESPONSE, type RouteOptions } from './shared';

export const healthRoutes: FastifyPluginAsyncZod<RouteOptions> = async (app, { database }) => {
  app.get(
    '/health',
    {
      // A load balancer must not take a replica out of service because of its own probes.
      config: { rateLimit: false },
      schema: {
        operationId: 'getHealth',
        summary: 'Check the server and its database connection',
        response: {
          200: z.object({ status: z.literal('ok') }).describe('The database responds.'),
          ...DATABASE_UNAVAILABLE_RESPONSE,
        },
      },
    },
    async () => {
      await database.query('SELECT 1');
      return { status: 'ok' as const };
    },
  );
};
