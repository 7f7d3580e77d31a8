import { createTestServices } from '../../../../test/createTestServices';
import { buildClip, seedRide } from '../../../../test/rideFixtures';
import type { SqlExecutor } from '../../database';
import { countOvertakesByGap, listCloseOvertakes } from '../../events';
import { listDayTotals, listRides } from '../../rides';

const DAY_RANGE = { firstDay: 20_000, lastDay: 20_010 };

/** SQLite's plan for the statement that `query` sends. */
async function explainQuery(query: (database: SqlExecutor) => Promise<unknown>) {
  const { database } = await createTestServices();
  let plan = '';
  await query({
    ...database,
    async selectAll(sql, parameters) {
      const steps = await database.selectAll(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      plan = steps.map((step) => step.detail).join('\n');
      return [];
    },
  });
  return plan;
}

it.each(['routes', 'events', 'clips'])('deletes the %s of a deleted ride', async (table) => {
  const services = await createTestServices();
  await seedRide(services, { events: [{ clip: buildClip('clip') }] });
  const selectRows = () => services.database.selectAll(`SELECT 1 FROM ${table}`);
  expect(await selectRows()).toHaveLength(1);
  await services.database.run('DELETE FROM rides');
  expect(await selectRows()).toEqual([]);
});

it('reads a later page from the index, without sorting', async () => {
  const cursor = { sortAt: 1, id: 'ride' };
  expect(await explainQuery((database) => listRides(database, { limit: 30, cursor }))).toMatch(
    /^SEARCH rides USING INDEX rides_by_time [^\n]*$/,
  );
});

it('reads a filtered page from the partial index, without sorting', async () => {
  const filter = { dayRange: DAY_RANGE, hasIncidents: true };
  expect(await explainQuery((database) => listRides(database, { limit: 30, filter }))).toMatch(
    /^SEARCH rides USING INDEX rides_with_incidents_by_time [^\n]*$/,
  );
});

it('reads only the charted weeks', async () => {
  expect(await explainQuery((database) => listDayTotals(database, DAY_RANGE))).toContain(
    'SEARCH rides USING INDEX rides_by_time',
  );
});

it('reads close overtakes from their partial index', async () => {
  expect(await explainQuery((database) => listCloseOvertakes(database, null))).toContain(
    'INDEX counted_close_overtakes',
  );
});

it('groups overtakes by gap along their partial index', async () => {
  expect(await explainQuery((database) => countOvertakesByGap(database, null))).toMatch(
    /INDEX counted_overtakes_by_gap$/,
  );
});
