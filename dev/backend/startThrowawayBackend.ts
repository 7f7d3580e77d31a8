import {
  createThrowawayDatabase,
  type ThrowawayDatabase,
} from '../../server/testing/throwawayDatabase';
import { type DevBackend, startDevBackend } from './startDevBackend';

export interface ThrowawayBackend extends DevBackend {
  database: ThrowawayDatabase;
}

/** The dev backend on a free loopback port, with a database that `close` drops. */
export async function startThrowawayBackend(): Promise<ThrowawayBackend> {
  const database = await createThrowawayDatabase();
  const backend = await startDevBackend({ port: 0, databaseUrl: database.url });
  return {
    url: backend.url,
    database,
    async close() {
      await backend.close();
      await database.drop();
    },
  };
}
