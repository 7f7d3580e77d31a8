import { TEST_SURVEY } from '../../../../test/fakeBackend';
import {
  advanceTime,
  changeConsent,
  createSharingFixture,
  relaunch,
} from '../../../../test/sharingFixtures';
import { DAY_MS, HOUR_MS, WEEK_MS } from '../../../domain/instant';
import { getSurveyState } from '../../../domain/surveys';
import { INITIAL_BACKOFF_MS } from '../../../lib/backgroundTask';

const SURVEY_ID = TEST_SURVEY.id;
const DRAFT = { answers: { safety: 'Unsafe' }, contactEmail: null };

async function createFixtureWithSurvey() {
  const fixture = await createSharingFixture({ surveys: true, email: 'rider@example.org' });
  fixture.backend.surveys = [TEST_SURVEY];
  await fixture.surveys.refreshSurveys();
  fixture.backend.calls.length = 0;
  return fixture;
}

async function getState({ surveys }) {
  return getSurveyState(await surveys.getSurvey(SURVEY_ID), Date.now());
}

async function submitWithFault({ surveys, backend }, fault) {
  backend.fault = fault;
  await surveys.submitAnswer(SURVEY_ID, DRAFT);
  backend.fault = null;
}

describe('the survey list', () => {
  it('is not fetched without survey consent', async () => {
    const { surveys, backend } = await createSharingFixture({ shareStats: true });
    await surveys.refreshSurveys();
    expect(backend.calls).toEqual([]);
  });

  it('is not fetched by a launch', async () => {
    const { backend } = await relaunch(await createFixtureWithSurvey());
    expect(backend.calls).toEqual([]);
  });

  it.each([503, 404, 'refuse', 200])('stays cached after the fault %s', async (fault) => {
    const { surveys, backend } = await relaunch(await createFixtureWithSurvey());
    backend.fault = fault;
    await surveys.refreshSurveys();
    expect(await surveys.listSurveys()).toMatchObject([{ title: TEST_SURVEY.title }]);
    expect(surveys.activity.getState().isServerUnreachable).toBe(true);
  });

  it('does not blame the server while the phone is offline', async () => {
    const { surveys, platform } = await createSharingFixture({ surveys: true });
    platform.network.setConnected(false);
    await surveys.refreshSurveys();
    expect(surveys.activity.getState()).toEqual({
      listStatus: 'failed',
      isServerUnreachable: false,
    });
  });

  it('is fetched on reconnect when it was requested offline', async () => {
    const { surveys, platform, backend } = await createSharingFixture({ surveys: true });
    backend.surveys = [TEST_SURVEY];
    platform.network.setConnected(false);
    await surveys.refreshSurveys();
    platform.network.setConnected(true);
    await advanceTime();
    expect(await surveys.listSurveys()).toHaveLength(1);
  });

  it('closes a survey that the server no longer lists', async () => {
    const fixture = await createFixtureWithSurvey();
    fixture.backend.surveys = [];
    await fixture.surveys.refreshSurveys();
    expect(await getState(fixture)).toBe('closed');
  });

  it('drops a survey two weeks after it has closed', async () => {
    const fixture = await createFixtureWithSurvey();
    fixture.backend.surveys = [];
    await fixture.surveys.refreshSurveys();
    const { surveys } = await relaunch(fixture, 2 * WEEK_MS);
    expect(await surveys.listSurveys()).toEqual([]);
  });
});

describe('a draft', () => {
  it('survives a refresh and a relaunch, and is not sent', async () => {
    const fixture = await createFixtureWithSurvey();
    await fixture.surveys.saveDraft(SURVEY_ID, DRAFT);
    await fixture.surveys.refreshSurveys();
    const { surveys, backend } = await relaunch(fixture, DAY_MS);
    expect((await surveys.getSurvey(SURVEY_ID)).answer).toMatchObject(DRAFT);
    expect(backend.submissions).toEqual([]);
  });

  it('does not replace a submitted answer', async () => {
    const { surveys } = await createFixtureWithSurvey();
    await surveys.submitAnswer(SURVEY_ID, DRAFT);
    await surveys.saveDraft(SURVEY_ID, { answers: {}, contactEmail: null });
    expect((await surveys.getSurvey(SURVEY_ID)).answer).toMatchObject({ ...DRAFT, status: 'sent' });
  });
});

describe('an answer', () => {
  it('is sent without skipped questions, and without the e-mail address', async () => {
    const { surveys, backend } = await createFixtureWithSurvey();
    const answers = { safety: ['Safe'], problems: ['Potholes', 'Close passes'], comment: ' \n' };
    await surveys.submitAnswer(SURVEY_ID, { answers, contactEmail: null });
    expect(backend.calls[0].body).toEqual({
      answers: { safety: 'Safe', problems: ['Close passes', 'Potholes'] },
    });
  });

  it('carries the e-mail address when the city may contact the rider', async () => {
    const { surveys, backend } = await createFixtureWithSurvey();
    await surveys.submitAnswer(SURVEY_ID, { ...DRAFT, contactEmail: ' rider@example.org ' });
    expect(backend.submissions).toMatchObject([{ contactEmail: 'rider@example.org' }]);
  });

  it.each([
    ['no answered question', { answers: { comment: '' }, contactEmail: null }],
    ['an invalid address', { ...DRAFT, contactEmail: 'rider' }],
  ])('is not queued with %s', async (_name, draft) => {
    const fixture = await createFixtureWithSurvey();
    await expect(fixture.surveys.submitAnswer(SURVEY_ID, draft)).rejects.toThrow();
    expect(await getState(fixture)).toBe('open');
  });

  it('stays queued offline, and is sent on reconnect', async () => {
    const fixture = await createFixtureWithSurvey();
    fixture.platform.network.setConnected(false);
    await fixture.surveys.submitAnswer(SURVEY_ID, DRAFT);
    expect(await getState(fixture)).toBe('queued');
    fixture.platform.network.setConnected(true);
    await advanceTime();
    expect(await getState(fixture)).toBe('sent');
  });

  it('is retried with backoff after a 5xx', async () => {
    const fixture = await createFixtureWithSurvey();
    await submitWithFault(fixture, 503);
    await advanceTime(INITIAL_BACKOFF_MS);
    expect(await getState(fixture)).toBe('sent');
  });

  it('is stored once when it is retried at launch after a lost response', async () => {
    const fixture = await createFixtureWithSurvey();
    await submitWithFault(fixture, 'loseResponse');
    expect(await getState(await relaunch(fixture))).toBe('sent');
    expect(fixture.backend.submissions).toHaveLength(1);
  });

  it('fails after a 4xx, until the rider submits it again', async () => {
    const fixture = await createFixtureWithSurvey();
    await submitWithFault(fixture, 400);
    await advanceTime(HOUR_MS);
    expect(await getState(fixture)).toBe('failed');
    await fixture.surveys.submitAnswer(SURVEY_ID, DRAFT);
    expect(await getState(fixture)).toBe('sent');
  });

  it.each([404, 410])('closes its survey after a %d', async (status) => {
    const fixture = await createFixtureWithSurvey();
    await submitWithFault(fixture, status);
    expect(await getState(fixture)).toBe('closed');
  });

  it('becomes a draft again when survey consent is withdrawn', async () => {
    const fixture = await createFixtureWithSurvey();
    await submitWithFault(fixture, 503);
    await changeConsent(fixture, { surveys: false });
    await changeConsent(fixture, { surveys: true });
    await advanceTime(HOUR_MS);
    expect(await getState(fixture)).toBe('draft');
    expect(fixture.backend.submissions).toEqual([]);
  });

  it('is deleted unsent by Delete all', async () => {
    const fixture = await createFixtureWithSurvey();
    await submitWithFault(fixture, 503);
    await fixture.deletion.deleteAllData();
    await advanceTime(HOUR_MS);
    expect(await fixture.database.selectAll('SELECT * FROM survey_answers')).toEqual([]);
    expect(fixture.backend.calls).toHaveLength(1);
  });
});
