import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openTab, waitForText } from './support/actions';
import { completeWelcome, pairUnit } from './support/flows';
import { runSession } from './support/session';

test('the preview keeps its data over a reload', () =>
  runSession({ language: 'de' }, async (session) => {
    await completeWelcome(session);
    await pairUnit(session);

    await session.page.reload();

    await openTab(session, 'Devices');
    await waitForText(session, session.simulator.unit.name);
    assert.deepEqual(session.consoleProblems, []);
  }));
