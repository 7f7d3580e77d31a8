import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildOpenBikeSensorCsv, buildRideRows } from '../test/openBikeSensorFixtures';
import { openTab, press, waitForText } from './support/actions';
import { importFiles } from './support/fileFlows';
import { runSession } from './support/session';

test('imports an OpenBikeSensor file beside a refused one, and opens its ride', async () => {
  await runSession({ settings: { hasCompletedWelcome: true } }, async (session) => {
    await openTab(session, 'Devices');
    await importFiles(session, {
      'notes.csv': 'Shopping list',
      'commute.csv': buildOpenBikeSensorCsv(buildRideRows(600, [82, 162])),
    });
    await waitForText(session, '1 ride imported');
    await waitForText(session, 'Not an OpenBikeSensor file');

    await press(session, /^commute\.csv, Imported/);
    await waitForText(session, /Close overtake · 82\scm/);
    await waitForText(session, /Overtake · 162\scm/);

    assert.deepEqual(session.consoleProblems, []);
  });
});
