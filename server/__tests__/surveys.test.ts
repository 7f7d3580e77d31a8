import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { listAnswers } from '../database/surveyAnswers';
import { listContacts } from '../database/surveyContacts';
import { insertSurvey } from '../database/surveys';
import { SURVEY } from '../testing/fixtures';
import { setUpTestApp } from '../testing/testApp';

const testApp = setUpTestApp();
const submit = (body, key?) => testApp.postJson(`/surveys/${SURVEY.id}/answers`, body, key);
const readAnswers = () => listAnswers(testApp.database, SURVEY.id);
const readContacts = () => listContacts(testApp.database, SURVEY.id);

const answers = { safety: 'No', problems: ['Parking', 'Potholes'], comment: 'Zu schmal 🚲' };

describe('GET /surveys', () => {
  it('lists an open survey', async () => {
    assert.deepEqual((await testApp.app.inject('/surveys')).json(), [SURVEY]);
  });

  it('omits a survey from its closing time on', async () => {
    testApp.now = Date.parse(SURVEY.closesAt);
    assert.deepEqual((await testApp.app.inject('/surveys')).json(), []);
  });
});

describe('POST /surveys/{id}/answers', () => {
  it('stores single, multi and text answers', async () => {
    assert.equal((await submit({ answers })).statusCode, 204);
    assert.deepEqual(await readAnswers(), [answers]);
  });

  it('accepts skipped questions', async () => {
    await submit({ answers: { safety: 'Yes' } });
    assert.deepEqual(await readAnswers(), [{ safety: 'Yes' }]);
  });

  it('stores text with SQL, U+0000 and an unpaired surrogate unchanged', async () => {
    const comment = "'); DROP TABLE surveys; -- \u0000 \ud83d";
    await submit({ answers: { comment } });
    assert.deepEqual(await readAnswers(), [{ comment }]);
  });

  it('stores concurrent retries of one key once', async () => {
    await Promise.all(Array.from({ length: 10 }, () => submit({ answers }, 'key')));
    assert.deepEqual(await readAnswers(), [answers]);
  });

  it('scopes a key to its survey', async () => {
    await insertSurvey(testApp.database, { ...SURVEY, id: 'other' });
    await testApp.postJson('/surveys/other/answers', { answers }, 'key');
    await submit({ answers }, 'key');
    assert.deepEqual(await readAnswers(), [answers]);
  });

  it('responds with 404 for an unknown survey', async () => {
    assert.equal((await testApp.postJson('/surveys/unknown/answers', { answers })).statusCode, 404);
  });

  it('responds with 410 for a closed survey', async () => {
    testApp.now = Date.parse(SURVEY.closesAt);
    assert.equal((await submit({ answers }, 'key')).statusCode, 410);
  });

  it('acknowledges the retry of a stored submission after the survey has closed', async () => {
    await submit({ answers }, 'key');
    testApp.now = Date.parse(SURVEY.closesAt);
    assert.equal((await submit({ answers }, 'key')).statusCode, 204);
  });

  for (const [description, body, expectedField] of [
    ['no answer', { answers: {} }, 'body.answers'],
    ['an unknown question', { answers: { age: '30' } }, 'body.answers.age'],
    ['an unknown single option', { answers: { safety: 'Maybe' } }, 'body.answers.safety'],
    ['a list for a single question', { answers: { safety: ['No'] } }, 'body.answers.safety'],
    [
      'a string for a multi question',
      { answers: { problems: 'Parking' } },
      'body.answers.problems',
    ],
    ['an unknown multi option', { answers: { problems: ['Snow'] } }, 'body.answers.problems'],
    [
      'a repeated option',
      { answers: { problems: ['Parking', 'Parking'] } },
      'body.answers.problems',
    ],
    ['an empty list', { answers: { problems: [] } }, 'body.answers.problems'],
    ['blank text', { answers: { comment: ' ' } }, 'body.answers.comment'],
    ['2,001 characters', { answers: { comment: 'x'.repeat(2_001) } }, 'body.answers.comment'],
    ['1,501 values', { answers: { problems: Array(1_501).fill(0) } }, 'body.answers'],
    ['a number', { answers: { comment: 5 } }, 'body.answers.comment'],
    ['a malformed address', { answers, contactEmail: 'rider' }, 'body.contactEmail'],
    ['an extra field', { answers, deviceId: 'unit-1' }, 'body.deviceId'],
  ]) {
    it(`rejects ${description} and names the field`, async () => {
      const response = await submit(body);
      assert.equal(response.statusCode, 400);
      assert.equal(response.json().field, expectedField);
    });
  }
});

describe('contact addresses', () => {
  it('stores none unless the request has one', async () => {
    await submit({ answers });
    assert.equal(await testApp.countRows('survey_contacts'), 0);
  });

  it('keeps the address out of the answer row', async () => {
    await submit({ answers, contactEmail: 'rider@example.org' });
    const rows = await testApp.database.query('SELECT * FROM survey_answers');
    assert.deepEqual(Object.keys(rows[0]), ['id', 'survey_id', 'answers']);
    assert.deepEqual(rows[0].answers, answers);
  });

  it('stores addresses in alphabetical order, not in order of arrival', async () => {
    await submit({ answers, contactEmail: 'zoe@example.org' });
    await submit({ answers, contactEmail: 'anna@example.org' });
    assert.deepEqual(await readContacts(), ['anna@example.org', 'zoe@example.org']);
  });

  it('stores an address once, whatever its case', async () => {
    await submit({ answers, contactEmail: 'Rider@Example.org' });
    await submit({ answers, contactEmail: 'rider@example.org' });
    assert.deepEqual(await readContacts(), ['rider@example.org']);
  });

  it('loses no address in concurrent submissions', async () => {
    const emails = Array.from({ length: 20 }, (_, index) => `rider${index + 10}@example.org`);
    await Promise.all(emails.map((contactEmail) => submit({ answers, contactEmail })));
    assert.deepEqual(await readContacts(), emails);
  });
});
