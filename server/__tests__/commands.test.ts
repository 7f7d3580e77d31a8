import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, it } from 'node:test';
import { promisify } from 'node:util';

import Papa from 'papaparse';

import { exportHazards } from '../commands/hazards';
import { writeFileAtomically } from '../commands/outputFiles';
import { createSurvey, eraseContact, exportAnswers, exportContacts } from '../commands/surveys';
import { withConnection } from '../database/database';
import { listContacts } from '../database/surveyContacts';
import { findSurvey } from '../database/surveys';
import { createCellId, createSegment, DAY_MS, SURVEY } from '../testing/fixtures';
import { setUpTestApp } from '../testing/testApp';

const testApp = setUpTestApp();
let directory;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'leeway-commands-'));
});
afterEach(() => rm(directory, { recursive: true }));

const getPath = (fileName) => path.join(directory, fileName);
const readText = (fileName) => readFile(getPath(fileName), 'utf8');
const readCsv = async (fileName) =>
  Papa.parse(await readText(fileName), { header: true, delimiter: ',', skipEmptyLines: true }).data;
const submit = (body) => testApp.postJson(`/surveys/${SURVEY.id}/answers`, body);

describe('create-survey', () => {
  async function createFromFile(overrides) {
    await writeFile(getPath('survey.json'), JSON.stringify({ ...SURVEY, id: 'new', ...overrides }));
    return createSurvey(testApp.database, getPath('survey.json'));
  }
  const [singleQuestion] = SURVEY.questions;

  it('stores the survey with its closing time in UTC', async () => {
    await createFromFile({ closesAt: '2099-01-01T01:00:00+01:00' });
    assert.deepEqual(await findSurvey(testApp.database, 'new'), { ...SURVEY, id: 'new' });
  });

  it('names a file that is not JSON', async () => {
    await writeFile(getPath('survey.json'), '{');
    await assert.rejects(
      createSurvey(testApp.database, getPath('survey.json')),
      /survey\.json: must be JSON/,
    );
  });

  it('reads a file with a byte order mark and CRLF', async () => {
    const text = JSON.stringify({ ...SURVEY, id: 'new' }, null, 2).replaceAll('\n', '\r\n');
    await writeFile(getPath('survey.json'), `\uFEFF${text}`);
    assert.equal((await createSurvey(testApp.database, getPath('survey.json'))).id, 'new');
  });

  it('rejects a file that is not UTF-8', async () => {
    const text = JSON.stringify({ ...SURVEY, id: 'new', title: 'Köln' });
    await writeFile(getPath('survey.json'), text, 'latin1');
    await assert.rejects(createSurvey(testApp.database, getPath('survey.json')), /in UTF-8/);
  });

  it('does not replace a survey with the same id', async () => {
    await assert.rejects(createFromFile({ id: SURVEY.id, title: 'Other' }), /already exists/);
    assert.deepEqual(await findSurvey(testApp.database, SURVEY.id), SURVEY);
  });

  for (const [description, overrides, field] of [
    ['a closing time in the past', { closesAt: '2020-01-01T00:00:00Z' }, 'survey.closesAt'],
    ['an id with a slash', { id: 'a/b' }, 'survey.id'],
    ['an unknown field', { closes: 'soon' }, 'survey.closes'],
    ['a repeated question id', { questions: [singleQuestion, singleQuestion] }, 'survey.questions'],
    [
      'one option',
      { questions: [{ ...singleQuestion, options: ['Yes'] }] },
      'survey.questions[0].options',
    ],
    [
      'options for a text question',
      { questions: [{ ...singleQuestion, kind: 'text' }] },
      'survey.questions[0].options',
    ],
  ]) {
    it(`rejects ${description} and names the field`, async () => {
      await assert.rejects(createFromFile(overrides), { field });
    });
  }
});

describe('export-answers', () => {
  async function exportSubmission(body) {
    await submit(body);
    await exportAnswers(testApp.database, SURVEY.id, getPath('answers.csv'));
    return readCsv('answers.csv');
  }

  it('writes one column a question, and no contact address', async () => {
    const rows = await exportSubmission({
      answers: { problems: ['Parking', 'Potholes'], comment: 'Straße, "eng"\nund dunkel' },
      contactEmail: 'rider@example.org',
    });
    assert.deepEqual(rows, [
      {
        'Do you feel safe?': '',
        'What is wrong?': 'Parking | Potholes',
        'Anything else?': 'Straße, "eng"\nund dunkel',
      },
    ]);
  });

  for (const comment of ['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1+1\nsecond line']) {
    it(`escapes the formula ${JSON.stringify(comment)}`, async () => {
      const [row] = await exportSubmission({ answers: { comment } });
      assert.equal(row['Anything else?'], `'${comment}`);
    });
  }

  it('rejects an unknown survey', async () => {
    await assert.rejects(exportAnswers(testApp.database, 'unknown', getPath('a.csv')), /no survey/);
  });
});

describe('contact addresses', () => {
  beforeEach(async () => {
    await submit({ answers: { safety: 'No' }, contactEmail: 'zoe@example.org' });
    await submit({ answers: { safety: 'No' }, contactEmail: 'anna@example.org' });
  });

  it('exports the addresses of a survey', async () => {
    await exportContacts(testApp.database, SURVEY.id, getPath('contacts.csv'));
    assert.deepEqual(await readCsv('contacts.csv'), [
      { email: 'anna@example.org' },
      { email: 'zoe@example.org' },
    ]);
  });

  it('erases one address, whatever its case', async () => {
    assert.equal(await eraseContact(testApp.database, 'Zoe@Example.org'), 1);
    assert.deepEqual(await listContacts(testApp.database, SURVEY.id), ['anna@example.org']);
  });

  it('reports that an unknown address was in no survey', async () => {
    assert.equal(await eraseContact(testApp.database, 'other@example.org'), 0);
  });
});

describe('export-hazards', () => {
  const exportTo = (fileName, options?) =>
    withConnection(testApp.database.url, (database) =>
      exportHazards(database, getPath(fileName), options),
    );

  async function uploadRepeatedly(uploadCount, overrides) {
    for (let index = 0; index < uploadCount; index += 1) {
      await testApp.postJson('/segments', [createSegment(overrides)]);
    }
  }

  it('writes a cell with 30 events and 5 uploads in one week as CSV', async () => {
    await uploadRepeatedly(5, { closeCount: 2, overtakeCount: 5, fallCount: 1 });
    await exportTo('spots.csv');
    assert.deepEqual(await readCsv('spots.csv'), [
      {
        cellId: 'CRS3035RES100mN3139200E4486300',
        lat: '51.339967',
        lon: '12.373346',
        closeCount: '10',
        overtakeCount: '25',
        fallCount: '5',
        closeShare: '0.4',
        sampleSize: '30',
      },
    ]);
  });

  it('writes a cell as a closed, anticlockwise GeoJSON polygon', async () => {
    await uploadRepeatedly(5, { overtakeCount: 6 });
    await exportTo('spots.geojson');
    const [feature] = JSON.parse(await readText('spots.geojson')).features;
    assert.deepEqual(feature.geometry.coordinates, [
      [
        [12.372605, 51.339532],
        [12.37404, 51.339503],
        [12.374086, 51.340401],
        [12.372652, 51.340431],
        [12.372605, 51.339532],
      ],
    ]);
  });

  it('gives a cell with only falls no close share', async () => {
    await uploadRepeatedly(5, { closeCount: 0, overtakeCount: 0, fallCount: 6 });
    await exportTo('spots.geojson');
    const [feature] = JSON.parse(await readText('spots.geojson')).features;
    assert.equal(feature.properties.closeShare, null);
  });

  it('omits a cell with 29 events', async () => {
    await uploadRepeatedly(4, { overtakeCount: 6 });
    await uploadRepeatedly(1, { overtakeCount: 5 });
    assert.equal(await exportTo('spots.csv'), 0);
  });

  it('omits a cell with 4 uploads in each of two weeks', async () => {
    await uploadRepeatedly(4, { overtakeCount: 50 });
    testApp.now += 7 * DAY_MS;
    await uploadRepeatedly(4, { overtakeCount: 50 });
    assert.equal(await exportTo('spots.csv'), 0);
  });

  for (const options of [{ quarter: '2026-Q1' }, { timeBand: 'night' }]) {
    it(`applies the event threshold after the filter ${JSON.stringify(options)}`, async () => {
      const hourBucket = '2026-01-10T01:00:00Z';
      await uploadRepeatedly(5, { overtakeCount: 50 });
      await uploadRepeatedly(1, { hourBucket, overtakeCount: 29 });
      assert.equal(await exportTo('spots.csv', options), 0);
      await uploadRepeatedly(1, { hourBucket, overtakeCount: 1 });
      assert.equal(await exportTo('spots.csv', options), 1);
    });
  }

  it('writes valid GeoJSON without a cell', async () => {
    await exportTo('spots.geojson');
    assert.deepEqual(JSON.parse(await readText('spots.geojson')).features, []);
  });

  it('writes more cells than one cursor page holds', async () => {
    const cellIds = Array.from({ length: 2_001 }, (_, index) => createCellId(index));
    await testApp.database.query(
      `WITH totals AS (INSERT INTO hazard_totals SELECT unnest($1::text[]), '2026-Q3', 'day', 0, 30, 0)
       INSERT INTO cell_uploads SELECT unnest($1::text[]), '2026-07-13', 5`,
      [cellIds],
    );
    await exportTo('spots.geojson');
    const { features } = JSON.parse(await readText('spots.geojson'));
    assert.deepEqual(
      features.map(({ properties }) => properties.cellId),
      cellIds,
    );
  });

  it('rejects an unknown file extension', async () => {
    await assert.rejects(exportTo('spots.xlsx'), /must end in \.csv or \.geojson/);
  });
});

describe('writeFileAtomically', () => {
  it('keeps the existing file, and leaves no other, when the content fails', async () => {
    await writeFile(getPath('spots.csv'), 'earlier export');
    async function* generateChunks() {
      yield 'partial';
      throw new Error('connection lost');
    }
    await assert.rejects(writeFileAtomically(getPath('spots.csv'), generateChunks()));
    assert.equal(await readText('spots.csv'), 'earlier export');
    assert.deepEqual(await readdir(directory), ['spots.csv']);
  });
});

describe('command line', () => {
  const runCli = (...args) =>
    promisify(execFile)(process.execPath, ['--import', 'tsx', 'cli.ts', ...args], {
      cwd: path.join(__dirname, '..'),
      env: { ...process.env, DATABASE_URL: testApp.database.url, INIT_CWD: directory },
    });

  it('resolves a path against the directory in which npm was called', async () => {
    await runCli('export-hazards', 'spots.csv', '--time-band', 'day');
    assert.deepEqual(await readdir(directory), ['spots.csv']);
  });

  it('exits with code 1 and the usage when an argument is missing', async () => {
    await assert.rejects(runCli('export-answers', SURVEY.id), {
      code: 1,
      stderr: /Usage: .* <survey-id> <output\.csv>/,
    });
  });
});
