import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from '../platform';

const DATABASE_NAME = 'leeway.db';

export function openSqliteDatabase(): Promise<SqlDatabase> {
  return openDatabaseAsync(DATABASE_NAME);
}
