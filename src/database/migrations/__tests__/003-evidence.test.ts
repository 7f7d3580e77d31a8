import { createMemoryDatabase } from '../../../../test/memoryStorage';
import { CREATE_EVIDENCE } from '../003-evidence';

async function createMigratedDatabase() {
  const database = await createMemoryDatabase().connect();
  await database.execAsync(`PRAGMA foreign_keys = ON; ${CREATE_EVIDENCE}`);
  return database;
}

const INSERT_PACKAGE = `
  INSERT INTO evidence_packages (id, event_id, created_at, facts, report_language, pdf_uri)
  VALUES (?, 'event', 0, '{}', 'en', 'report.pdf')`;

it('stores a package whose event does not exist, neither held nor exported', async () => {
  const database = await createMigratedDatabase();
  await database.runAsync(INSERT_PACKAGE, ['first']);
  expect(await database.getAllAsync('SELECT held, exported_at FROM evidence_packages', [])).toEqual(
    [{ held: 0, exported_at: null }],
  );
});

it('refuses a second package for one event', async () => {
  const database = await createMigratedDatabase();
  await database.runAsync(INSERT_PACKAGE, ['first']);
  await expect(database.runAsync(INSERT_PACKAGE, ['second'])).rejects.toThrow('UNIQUE');
});
