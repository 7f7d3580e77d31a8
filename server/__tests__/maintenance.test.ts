import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { withConnection } from '../database/database';
import { rewriteTablesIfDue } from '../database/tableRewrite';
import { runMaintenance, scheduleHourly } from '../maintenance';
import {
  createCellId,
  createSegment,
  createSegments,
  DAY_MS,
  NOW,
  SURVEY,
} from '../testing/fixtures';
import { setUpTestApp } from '../testing/testApp';

const testApp = setUpTestApp();
const runMaintenanceAt = (now) => runMaintenance(testApp.database.url, now);
const rewriteTablesAt = (now) =>
  withConnection(testApp.database.url, (database) => rewriteTablesIfDue(database, now));
const uploadCell = (index) =>
  testApp.postJson('/segments', [createSegment({ cellId: createCellId(index) })], `key-${index}`);
const submitWithContact = () =>
  testApp.postJson(`/surveys/${SURVEY.id}/answers`, {
    answers: { safety: 'No' },
    contactEmail: 'rider@example.org',
  });

describe('retention', () => {
  for (const [dayCount, expectedCount, verb] of [
    [89, 1, 'keeps'],
    [90, 0, 'deletes'],
  ]) {
    it(`${verb} a key after ${dayCount} days`, async () => {
      await uploadCell(0);
      await runMaintenanceAt(NOW + dayCount * DAY_MS);
      assert.equal(await testApp.countRows('idempotency_keys'), expectedCount);
    });

    it(`${verb} contact addresses ${dayCount} days after the survey closes`, async () => {
      await submitWithContact();
      await runMaintenanceAt(Date.parse(SURVEY.closesAt) + dayCount * DAY_MS);
      assert.equal(await testApp.countRows('survey_contacts'), expectedCount);
    });
  }

  it('keeps totals and answers', async () => {
    await uploadCell(0);
    await submitWithContact();
    await runMaintenanceAt(Date.parse(SURVEY.closesAt) + 1_000 * DAY_MS);
    assert.equal(await testApp.countRows('hazard_totals'), 1);
    assert.equal(await testApp.countRows('survey_answers'), 1);
  });
});

describe('table rewrite', () => {
  for (const [table, otherTable] of [
    ['idempotency_keys', 'hazard_totals'],
    ['idempotency_keys', 'cell_uploads'],
    ['survey_contacts', 'survey_answers'],
  ]) {
    it(`removes the transaction id that links ${table} to ${otherTable}`, async () => {
      const join = `${table} JOIN ${otherTable} ON ${table}.xmin = ${otherTable}.xmin`;
      await uploadCell(0);
      await submitWithContact();
      assert.equal(await testApp.countRows(join), 1);
      await runMaintenanceAt(NOW);
      assert.equal(await testApp.countRows(join), 0);
    });
  }

  it('removes the system columns that group the cells of one upload', async () => {
    await uploadCell(0);
    await uploadCell(1);
    await runMaintenanceAt(NOW);
    const groups = await testApp.database.query(
      'SELECT DISTINCT xmin::text, xmax::text, cmin::text FROM hazard_totals',
    );
    assert.equal(groups.length, 1);
  });

  it('replaces the order of arrival with primary key order', async () => {
    for (const index of [2, 0, 1]) {
      await uploadCell(index);
    }
    await runMaintenanceAt(NOW);
    const rows = await testApp.database.query('SELECT cell_id FROM hazard_totals ORDER BY ctid');
    assert.deepEqual(
      rows.map((row) => row.cell_id),
      [0, 1, 2].map(createCellId),
    );
  });

  it('loses no upload that arrives during the rewrite', async () => {
    const uploadSequentially = async () => {
      for (let index = 0; index < 10; index += 1) {
        await testApp.postJson('/segments', createSegments(50));
      }
    };
    await Promise.all([runMaintenanceAt(NOW), uploadSequentially(), uploadSequentially()]);
    const rows = await testApp.database.query('SELECT close_count::int FROM hazard_totals');
    assert.deepEqual(rows, Array(50).fill({ close_count: 20 }));
  });

  it('runs on one of several replicas', async () => {
    const results = await Promise.all([1, 2, 3].map(() => rewriteTablesAt(NOW)));
    assert.deepEqual(results.sort(), [false, false, true]);
  });

  it('does not run twice on one day', async () => {
    await rewriteTablesAt(NOW);
    assert.equal(await rewriteTablesAt(NOW), false);
  });

  it('runs again on the next day', async () => {
    await rewriteTablesAt(NOW);
    assert.equal(await rewriteTablesAt(NOW + DAY_MS), true);
  });

  it('gives way to a running backup, and is repeated on the same day', async () => {
    await withConnection(testApp.database.url, async (backup) => {
      await backup.query('BEGIN');
      await backup.query('LOCK TABLE hazard_totals IN ACCESS SHARE MODE');
      await assert.rejects(rewriteTablesAt(NOW), /lock timeout/);
    });
    assert.equal(await rewriteTablesAt(NOW), true);
  });
});

describe('scheduleHourly', () => {
  it('runs the task at once and again after an hour', async (test) => {
    test.mock.timers.enable({ apis: ['setInterval'] });
    const task = test.mock.fn(async () => {});
    const stop = scheduleHourly(task);
    test.mock.timers.tick(60 * 60 * 1000);
    await stop();
    assert.equal(task.mock.callCount(), 2);
  });
});
