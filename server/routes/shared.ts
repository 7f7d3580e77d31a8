import { z } from 'zod';

import { idempotencyKeySchema } from '../../protocol/backend';
import type { Database } from '../database/database';
import { describeError } from '../http/errors';

export interface RouteOptions {
  database: Database;
  timeZone: string;
  /** Returns epoch milliseconds. */
  getNow: () => number;
}

export const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': idempotencyKeySchema
    .optional()
    .describe('A random token. A request that repeats a stored key changes nothing.'),
});

export const DATABASE_UNAVAILABLE_RESPONSE = { 503: describeError('The database is unavailable.') };

export const READ_ERROR_RESPONSES = {
  429: describeError('The rate limit is exceeded.'),
  ...DATABASE_UNAVAILABLE_RESPONSE,
};

export const WRITE_RESPONSES = {
  204: z.undefined().describe('Stored, by this request or by an earlier one with the same key.'),
  400: describeError('The request is invalid; `field` names the value.'),
  413: describeError('The body exceeds 1 MB.'),
  ...READ_ERROR_RESPONSES,
};
