import type { Database } from './database';

export async function isKnownTimeZone(database: Database, timeZone: string): Promise<boolean> {
  const rows = await database.query('SELECT FROM pg_timezone_names WHERE name = $1', [timeZone]);
  return rows.length > 0;
}
