import { createHash } from 'node:crypto';

import type { Database } from './database';

const KEY_RETENTION_DAYS = 90;

/**
 * Starts a statement whose parameters are the key hash or null ($1) and the current time ($2).
 * `new_request` has one row unless the key is already stored. A concurrent statement with the
 * same key waits on the primary key until the first one commits or rolls back.
 */
export const WITH_NEW_REQUEST_SQL = `
  WITH inserted_key AS (
    INSERT INTO idempotency_keys (key_hash, expires_on)
    SELECT $1::bytea, ($2::timestamptz AT TIME ZONE 'UTC')::date + ${KEY_RETENTION_DAYS}
    WHERE $1 IS NOT NULL
    ON CONFLICT DO NOTHING
    RETURNING key_hash
  ), new_request AS (
    SELECT WHERE $1 IS NULL OR EXISTS (SELECT FROM inserted_key)
  )`;

/** Scopes `key` to `resource`, without storing which resource it was sent to. */
export function hashIdempotencyKey(resource: string, key: string | undefined): Buffer | null {
  return key === undefined ? null : createHash('sha256').update(`${resource} ${key}`).digest();
}

export async function hasIdempotencyKey(
  database: Database,
  keyHash: Buffer | null,
): Promise<boolean> {
  const rows = await database.query('SELECT FROM idempotency_keys WHERE key_hash = $1', [keyHash]);
  return rows.length > 0;
}

export async function deleteExpiredKeys(database: Database, now: number): Promise<void> {
  await database.query(
    `DELETE FROM idempotency_keys WHERE expires_on <= ($1::timestamptz AT TIME ZONE 'UTC')::date`,
    [new Date(now)],
  );
}
