import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { after, before, describe, it } from 'node:test';

import { parseSurveyDefinition } from '../../../server/surveyDefinition';
import {
  createThrowawayDatabase,
  runAdminStatement,
} from '../../../server/testing/throwawayDatabase';
import { createSampleSurveys } from '../sampleSurveys';
import { startDevBackend } from '../startDevBackend';

describe('startDevBackend on a database that does not exist', () => {
  let database;
  let backend;
  const fetchSurveys = async ({ url }) => (await fetch(`${url}/surveys`)).json();

  before(async () => {
    database = await createThrowawayDatabase();
    await runAdminStatement(`DROP DATABASE ${database.name}`);
    backend = await startDevBackend({ port: 0, databaseUrl: database.url });
  });

  after(async () => {
    await backend.close();
    await database.drop();
  });

  it('serves two sample surveys', async () => {
    assert.equal((await fetchSurveys(backend)).length, 2);
  });

  it('leaves the surveys unchanged on a second start', async (test) => {
    const expected = await fetchSurveys(backend);
    const secondBackend = await startDevBackend({ port: 0, databaseUrl: database.url });
    test.after(() => secondBackend.close());
    assert.deepEqual(await fetchSurveys(secondBackend), expected);
  });

  it('allows the Idempotency-Key header in a preflight response', async () => {
    const { headers } = await fetch(`${backend.url}/segments`, { method: 'OPTIONS' });
    assert.equal(headers.get('Access-Control-Allow-Headers'), 'Content-Type, Idempotency-Key');
  });

  it('lets another origin read an error response', async () => {
    const { status, headers } = await fetch(`${backend.url}/segments`, { method: 'POST' });
    assert.deepEqual([status, headers.get('Access-Control-Allow-Origin')], [400, '*']);
  });
});

describe('startDevBackend without PostgreSQL', () => {
  it('rejects with one line that gives the fix', async (test) => {
    const resettingServer = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    await once(resettingServer, 'listening');
    test.after(() => resettingServer.close());
    const host = `127.0.0.1:${resettingServer.address().port}`;
    await assert.rejects(startDevBackend({ port: 0, databaseUrl: `postgres://user@${host}/db` }), {
      name: 'DatabaseSetupError',
      message: `PostgreSQL at ${host} is unreachable: start it, or set DATABASE_URL to a running server.`,
    });
  });
});

describe('sample surveys', () => {
  it('meet the rules of the create-survey command', () => {
    const surveys = createSampleSurveys(0);
    assert.deepEqual(
      surveys.map((survey) => parseSurveyDefinition(survey, 0)),
      surveys,
    );
  });
});
