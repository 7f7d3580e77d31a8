import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { createSegmentListSchema, MAX_SEGMENT_COUNT } from '../../protocol/backend';
import { addUpload } from '../database/hazardTotals';
import { hashIdempotencyKey } from '../database/idempotencyKeys';
import { InvalidInputError } from '../validation';
import { idempotencyHeadersSchema, type RouteOptions, WRITE_RESPONSES } from './shared';

/** zod validates every item before the length, which blocks the process for 1 MB of them. */
async function rejectOversizedList({ body }: FastifyRequest): Promise<void> {
  if (Array.isArray(body) && body.length > MAX_SEGMENT_COUNT) {
    throw new InvalidInputError(
      'body',
      `must have at most ${MAX_SEGMENT_COUNT} segments, received ${body.length}`,
    );
  }
}

export const segmentRoutes: FastifyPluginAsyncZod<RouteOptions> = async (
  app,
  { database, timeZone, getNow },
) => {
  app.post(
    '/segments',
    {
      preValidation: rejectOversizedList,
      schema: {
        operationId: 'uploadSegments',
        summary: 'Add anonymised hazard segments to the totals',
        headers: idempotencyHeadersSchema,
        // Compiling more than halves the validation time.
        body: z.compile(createSegmentListSchema(getNow)),
        response: WRITE_RESPONSES,
      },
    },
    async ({ body: segments, headers }, reply) => {
      const keyHash = hashIdempotencyKey('segments', headers['idempotency-key']);
      await addUpload(database, { segments, keyHash, receivedAt: getNow() }, timeZone);
      return reply.code(204).send();
    },
  );
};
