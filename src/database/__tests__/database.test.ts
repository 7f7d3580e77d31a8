import { createMemoryDatabase } from '../../../test/memoryStorage';
import { openDatabase } from '../database';
import { MIGRATIONS } from '../migrations';

async function openNotesDatabase(memoryDatabase = createMemoryDatabase()) {
  const database = await openDatabase(memoryDatabase.connect);
  await database.run('CREATE TABLE notes (text TEXT)');
  return database;
}

async function insertAndFail(transaction) {
  await transaction.run(`INSERT INTO notes VALUES ('discarded')`);
  throw new Error('injected failure');
}

it('applies every migration to a new database', async () => {
  const database = await openDatabase(createMemoryDatabase().connect);
  expect(await database.selectOne('PRAGMA user_version')).toEqual({
    user_version: MIGRATIONS.length,
  });
});

it('keeps its rows when it is opened again', async () => {
  const memoryDatabase = createMemoryDatabase();
  await (await openNotesDatabase(memoryDatabase)).run(`INSERT INTO notes VALUES ('kept')`);
  const database = await openDatabase(memoryDatabase.connect);
  expect(await database.selectAll('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});

it('refuses a database of a later release', async () => {
  const memoryDatabase = createMemoryDatabase();
  await (await memoryDatabase.connect()).execAsync('PRAGMA user_version = 999');
  await expect(openDatabase(memoryDatabase.connect)).rejects.toMatchObject({
    kind: 'databaseUnavailable',
  });
});

it('rolls a failed transaction back', async () => {
  const database = await openNotesDatabase();
  await expect(database.runTransaction(insertAndFail)).rejects.toThrow('injected failure');
  expect(await database.selectAll('SELECT text FROM notes')).toEqual([]);
});

it('keeps a concurrent statement out of a transaction', async () => {
  const database = await openNotesDatabase();
  await Promise.allSettled([
    database.runTransaction(insertAndFail),
    database.run(`INSERT INTO notes VALUES ('kept')`),
  ]);
  expect(await database.selectAll('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});
