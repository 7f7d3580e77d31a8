/** Runs before the tests, so that a missing database gives one message, not one for each test. */
import { runMain } from '../runMain';
import { createThrowawayDatabase } from './throwawayDatabase';

runMain(async () => {
  const database = await createThrowawayDatabase();
  await database.drop();
});
