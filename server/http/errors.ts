import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { DatabaseUnavailableError } from '../database/database';
import { InvalidInputError } from '../validation';

const RETRY_AFTER_S = 30;

const errorResponseSchema = z.object({ message: z.string(), field: z.string().optional() });

/** A response schema for the OpenAPI document. */
export function describeError(description: string): typeof errorResponseSchema {
  return errorResponseSchema.describe(description);
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof InvalidInputError) {
    return reply.code(400).send({ message: error.message, field: error.field });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ message: error.message });
  }
  request.log.error({ err: error, req: request }, 'request failed');
  if (error instanceof DatabaseUnavailableError) {
    return reply
      .code(503)
      .header('Retry-After', RETRY_AFTER_S)
      .send({ message: 'the database is unavailable' });
  }
  return reply.code(500).send({ message: 'internal server error' });
}

export function handleNotFound(_request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return reply.code(404).send({ message: 'no route matches the method and path' });
}
