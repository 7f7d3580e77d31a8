import type { Reporter } from '../domain/reportDetails';
import type { SqlExecutor } from './database';

export function findReporter(database: SqlExecutor): Promise<Reporter | null> {
  return database.selectOne(
    'SELECT name AS reporterName, address AS reporterAddress FROM reporter',
  );
}

export async function replaceReporter(database: SqlExecutor, reporter: Reporter): Promise<void> {
  await database.run('INSERT OR REPLACE INTO reporter (id, name, address) VALUES (1, ?, ?)', [
    reporter.reporterName,
    reporter.reporterAddress,
  ]);
}

export async function deleteReporter(database: SqlExecutor): Promise<void> {
  await database.run('DELETE FROM reporter');
}
