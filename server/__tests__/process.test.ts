import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, it } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { connectClient, withConnection } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { rewriteTablesIfDue } from '../database/tableRewrite';
import { createSegment } from '../testing/fixtures';
import { startServerProcess } from '../testing/serverProcess';
import { createThrowawayDatabase } from '../testing/throwawayDatabase';

let database;
let servers;

beforeEach(async () => {
  database = await createThrowawayDatabase();
  servers = [];
});

afterEach(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await database.drop();
});

async function startServer(environment = {}) {
  const server = await startServerProcess({ DATABASE_URL: database.url, ...environment });
  servers.push(server);
  return server;
}

function uploadSegments(server, key) {
  return fetch(`${server.url}/segments`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Idempotency-Key': key },
    body: JSON.stringify([createSegment({ hourBucket: '2024-07-14T10:00:00Z' })]),
  });
}

async function waitUntil(condition) {
  while (!(await condition())) {
    await setTimeout(20);
  }
}

describe('server process', { timeout: 120_000 }, () => {
  it('exits with a message that names a missing DATABASE_URL', async () => {
    await assert.rejects(
      startServer({ DATABASE_URL: undefined }),
      /code 1: environment\.DATABASE_URL: must be set/,
    );
  });

  it('exits with a message that names an unknown TIME_ZONE', async () => {
    await assert.rejects(startServer({ TIME_ZONE: 'Leipzig' }), /code 1: environment\.TIME_ZONE/);
  });

  it('applies each migration once when several connections migrate at once', async () => {
    await Promise.all([1, 2, 3].map(() => migrateDatabase(database.url)));
    assert.deepEqual(await database.query('SELECT name FROM migrations'), [
      { name: '001_create-tables' },
    ]);
  });

  it('shares idempotency keys between two replicas that start on an empty database', async () => {
    const replicas = await Promise.all([startServer(), startServer()]);
    const responses = await Promise.all(replicas.map((replica) => uploadSegments(replica, 'key')));
    assert.deepEqual(
      responses.map(({ status }) => status),
      [204, 204],
    );
    assert.deepEqual(await database.query('SELECT upload_count FROM cell_uploads'), [
      { upload_count: 1 },
    ]);
  });

  it('deletes expired keys on start', async () => {
    await migrateDatabase(database.url);
    await database.query(`INSERT INTO idempotency_keys VALUES ('expired', '2020-01-01')`);
    await (await startServer()).stop();
    assert.deepEqual(await database.query('SELECT FROM idempotency_keys'), []);
  });

  it('finishes a request in progress after SIGTERM, then exits with code 0', async () => {
    await migrateDatabase(database.url);
    // Otherwise the table rewrite could be the statement that waits for the lock.
    await withConnection(database.url, (connection) => rewriteTablesIfDue(connection, Date.now()));
    const server = await startServer();
    const lockHolder = await connectClient(database.url);
    await lockHolder.query('BEGIN; LOCK TABLE hazard_totals');
    const pendingResponse = uploadSegments(server, 'key');
    await waitUntil(async () => {
      const waitingLocks = await database.query(
        `SELECT FROM pg_locks WHERE NOT granted AND relation = 'hazard_totals'::regclass`,
      );
      return waitingLocks.length > 0;
    });

    const pendingExitCode = server.stop();
    await waitUntil(() => server.getOutput().includes('shutting down'));
    await lockHolder.end();

    const response = await pendingResponse;
    assert.equal(response.status, 204);
    assert.equal(response.headers.get('Connection'), 'close');
    assert.equal(await pendingExitCode, 0);
  });
});
