import { openDatabaseAsync } from 'expo-sqlite';

import { openSqliteDatabase } from '../database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('opens the database in the default directory, which is excluded from backups', async () => {
  await openSqliteDatabase();

  expect(openDatabaseAsync.mock.calls).toEqual([['leeway.db']]);
});
