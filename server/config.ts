import { z } from 'zod';

import { parseInput } from './validation';

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  /** The IANA time zone that defines quarters, weeks and time bands. */
  timeZone: string;
  rateLimitPerMinute: number;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string | undefined;
}

export type Environment = Record<string, string | undefined>;

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be set to a PostgreSQL URL, such as postgres://user:password@host:5432/leeway',
  }),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TIME_ZONE: z.string().min(1).default('Europe/Berlin'),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(120),
  TRUSTED_PROXIES: z.string().min(1).optional(),
});

/** Throws an InvalidInputError that names the variable. */
export function readConfig(environment: Environment): ServerConfig {
  const variables = parseInput(environmentSchema, environment, 'environment');
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    timeZone: variables.TIME_ZONE,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxies: variables.TRUSTED_PROXIES,
  };
}
