import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openTab, press, typeText, waitForText } from './support/actions';
import { pairUnit, syncRides } from './support/flows';
import { runSession } from './support/session';

const OPTIONS = { hasBackend: true, settings: { hasCompletedWelcome: true } };

test('uploads the segments of synced rides to PostgreSQL', () =>
  runSession(OPTIONS, async (session) => {
    await pairUnit(session);
    await syncRides(session);
    await openTab(session, 'Share');
    await press(session, 'Turn on sharing');
    await press(session, 'Start sharing');
    await press(session, 'Upload now');
    await waitForText(session, 'Last upload');

    const totals = await session.backend?.query(
      `SELECT count(DISTINCT cell_id)::int AS cells, sum(overtake_count)::int AS overtakes,
         sum(close_count)::int AS close, sum(fall_count)::int AS falls
       FROM hazard_totals`,
    );
    assert.deepEqual(totals, [{ cells: 5, overtakes: 4, close: 2, falls: 1 }]);
    assert.deepEqual(session.consoleProblems, []);
  }));

test('stores a survey answer in PostgreSQL, without a contact address', () =>
  runSession(OPTIONS, async (session) => {
    await openTab(session, 'Share');
    await press(session, 'Turn on survey invitations');
    await press(session, /^New cycle lanes/);
    await press(session, 'Fairly unsafe', 'radio');
    await press(session, 'Cars passing too close', 'checkbox');
    await typeText(session, 'What should the city change first?', 'Add a kerb.');
    await press(session, 'Submit answers');
    await waitForText(session, 'Thank you for answering');

    const answers = {
      safety: 'Fairly unsafe',
      problems: ['Cars passing too close'],
      'first-change': 'Add a kerb.',
    };
    assert.deepEqual(await session.backend?.query('SELECT answers FROM survey_answers'), [
      { answers },
    ]);
    assert.deepEqual(
      await session.backend?.query('SELECT unnest(emails) FROM survey_contacts'),
      [],
    );
    assert.deepEqual(session.consoleProblems, []);
  }));
