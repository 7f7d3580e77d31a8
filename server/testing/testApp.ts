import { after, afterEach, before, beforeEach } from 'node:test';

import type { FastifyInstance, LightMyRequestResponse } from 'fastify';

import { IDEMPOTENCY_KEY_HEADER } from '../../protocol/backend';
import { createApp } from '../app';
import { type Environment, readConfig } from '../config';
import { migrateDatabase } from '../database/migrate';
import { insertSurvey } from '../database/surveys';
import { NOW, SURVEY } from './fixtures';
import { createThrowawayDatabase, type ThrowawayDatabase } from './throwawayDatabase';

export interface TestApp {
  app: FastifyInstance;
  database: ThrowawayDatabase;
  /** The application's clock, in epoch milliseconds. */
  now: number;
  logLines: string[];
  /** Replaces `app` with one that has other settings. */
  restart(environment?: Environment): Promise<void>;
  postJson(url: string, body: unknown, key?: string): Promise<LightMyRequestResponse>;
  countRows(table: string): Promise<number>;
}

/** Registers hooks that give each test a new application, and tables that hold only `SURVEY`. */
export function setUpTestApp(): TestApp {
  const testApp = { restart, postJson, countRows } as TestApp;

  async function start(environment: Environment = {}): Promise<void> {
    const config = readConfig({ DATABASE_URL: testApp.database.url, ...environment });
    testApp.app = await createApp(config, {
      getNow: () => testApp.now,
      log: { level: 'info', stream: { write: (line) => testApp.logLines.push(line) } },
    });
  }

  async function restart(environment?: Environment): Promise<void> {
    await testApp.app.close();
    await start(environment);
  }

  function postJson(url: string, body: unknown, key?: string): Promise<LightMyRequestResponse> {
    const keyHeader = key === undefined ? {} : { [IDEMPOTENCY_KEY_HEADER]: key };
    const headers = { 'Content-Type': 'application/json', ...keyHeader };
    return testApp.app.inject({ method: 'POST', url, headers, body: JSON.stringify(body) });
  }

  async function countRows(table: string): Promise<number> {
    return (await testApp.database.query(`SELECT FROM ${table}`)).length;
  }

  before(async () => {
    testApp.database = await createThrowawayDatabase();
    await migrateDatabase(testApp.database.url);
  });
  beforeEach(async () => {
    await testApp.database.query(`
      DELETE FROM hazard_totals; DELETE FROM cell_uploads; DELETE FROM idempotency_keys;
      DELETE FROM surveys; UPDATE table_rewrite SET last_run_on = '-infinity'`);
    await insertSurvey(testApp.database, SURVEY);
    testApp.now = NOW;
    testApp.logLines = [];
    await start();
  });
  afterEach(() => testApp.app.close());
  after(() => testApp.database.drop());
  return testApp;
}
