import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, it } from 'node:test';

import { OPENAPI_FILE_PATH } from '../openApi';
import { createSegment, SURVEY } from '../testing/fixtures';
import { setUpTestApp } from '../testing/testApp';
import { runAdminStatement } from '../testing/throwawayDatabase';

const testApp = setUpTestApp();
const getStatusCode = async (request) => (await testApp.app.inject(request)).statusCode;

/** Ends every connection to the test database, and refuses new ones while `work` runs. */
async function withDatabaseDown(work) {
  const { name } = testApp.database;
  await runAdminStatement(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await runAdminStatement(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = '${name}' AND usename = current_user`,
  );
  try {
    return await work();
  } finally {
    await runAdminStatement(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  }
}

describe('database outage', () => {
  it('reports health while the database responds', async () => {
    assert.deepEqual((await testApp.app.inject('/health')).json(), { status: 'ok' });
  });

  it('responds with 503 on every route while the database is down', async () => {
    const responses = await withDatabaseDown(() =>
      Promise.all([
        testApp.app.inject('/health'),
        testApp.app.inject('/surveys'),
        testApp.postJson('/segments', [createSegment()]),
        testApp.postJson(`/surveys/${SURVEY.id}/answers`, { answers: { safety: 'No' } }),
      ]),
    );
    assert.deepEqual(
      responses.map(({ statusCode }) => statusCode),
      [503, 503, 503, 503],
    );
  });

  it('counts the retry of an upload once the database is back', async () => {
    const upload = () => testApp.postJson('/segments', [createSegment()], 'key');
    await testApp.app.inject('/health');
    await withDatabaseDown(upload);
    assert.equal((await upload()).statusCode, 204);
    assert.equal(await testApp.countRows('hazard_totals'), 1);
  });
});

describe('rate limit', () => {
  const PROXY_ADDRESS = '10.0.0.1';
  const requestViaProxy = (forwardedFor) =>
    getStatusCode({
      url: '/surveys',
      remoteAddress: PROXY_ADDRESS,
      headers: { 'X-Forwarded-For': forwardedFor },
    });

  it('responds with 429 to the 121st request in a minute by default', async () => {
    const statusCodes = [];
    for (let index = 0; index < 121; index += 1) {
      statusCodes.push(await getStatusCode('/surveys'));
    }
    assert.deepEqual(statusCodes, [...Array(120).fill(200), 429]);
  });

  it('says when to retry', async () => {
    await testApp.restart({ RATE_LIMIT_PER_MINUTE: '1' });
    await testApp.app.inject('/surveys');
    assert.match((await testApp.app.inject('/surveys')).headers['retry-after'], /^\d+$/);
  });

  it('exempts the health check', async () => {
    await testApp.restart({ RATE_LIMIT_PER_MINUTE: '1' });
    await testApp.app.inject('/health');
    assert.equal(await getStatusCode('/health'), 200);
  });

  it('limits each client behind a trusted proxy separately', async () => {
    await testApp.restart({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: PROXY_ADDRESS });
    await requestViaProxy('192.0.2.1');
    assert.equal(await requestViaProxy('192.0.2.2'), 200);
    assert.equal(await requestViaProxy('192.0.2.1'), 429);
  });

  it('uses the address that the trusted proxy appended, not one from the client', async () => {
    await testApp.restart({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: PROXY_ADDRESS });
    await requestViaProxy('192.0.2.1');
    assert.equal(await requestViaProxy('192.0.2.99, 192.0.2.1'), 429);
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    await testApp.restart({ RATE_LIMIT_PER_MINUTE: '1' });
    await requestViaProxy('192.0.2.1');
    assert.equal(await requestViaProxy('192.0.2.2'), 429);
  });
});

describe('logging', () => {
  it('writes nothing for accepted, invalid, unmatched or rate-limited requests', async () => {
    await testApp.restart({ RATE_LIMIT_PER_MINUTE: '2' });
    const responses = [
      await testApp.postJson('/segments', [createSegment()]),
      await testApp.postJson('/segments', [{}]),
      await testApp.postJson('/unknown', []),
      await testApp.postJson('/segments', [createSegment()]),
    ];
    assert.deepEqual(
      responses.map(({ statusCode }) => statusCode),
      [204, 400, 404, 429],
    );
    assert.deepEqual(testApp.logLines, []);
  });

  it('logs a database error by route and code, without any value of the request', async (test) => {
    // PostgreSQL quotes the rejected row in this error.
    await testApp.database.query('ALTER TABLE survey_answers ADD CONSTRAINT reject CHECK (false)');
    test.after(() => testApp.database.query('ALTER TABLE survey_answers DROP CONSTRAINT reject'));
    const response = await testApp.app.inject({
      method: 'POST',
      url: `/surveys/${SURVEY.id}/answers?query=SECRET`,
      remoteAddress: '192.0.2.1',
      headers: { 'User-Agent': 'SECRET', 'Idempotency-Key': 'SECRET' },
      body: { answers: { comment: 'SECRET' }, contactEmail: 'SECRET@example.org' },
    });
    const { req, err } = JSON.parse(testApp.logLines[0]);
    assert.deepEqual([req.url, err.code], ['/surveys/:id/answers', '23514']);
    assert.doesNotMatch(testApp.logLines.join() + response.body, /secret|192\.0\.2\.1/i);
  });
});

describe('OpenAPI document', () => {
  it('equals docs/openapi.json, which `npm run openapi --workspace server` regenerates', async () => {
    const expected = JSON.parse(await readFile(OPENAPI_FILE_PATH, 'utf8'));
    assert.deepEqual((await testApp.app.inject('/openapi.json')).json(), expected);
  });
});

describe('CORS', () => {
  it('allows no other origin', async () => {
    const headers = { Origin: 'http://localhost:8081' };
    const response = await testApp.app.inject({ url: '/surveys', headers });
    assert.equal(response.headers['access-control-allow-origin'], undefined);
  });
});
