import { TEST_SURVEY } from '../../../test/fakeBackend';
import { getSurveyState, normalizeAnswers, toggleOption } from '../surveys';

const [singleQuestion, multiQuestion] = TEST_SURVEY.questions;

describe('toggleOption', () => {
  it('replaces the choice of a single-choice question', () => {
    expect(toggleOption({ safety: 'Safe' }, singleQuestion, 'Unsafe')).toEqual(['Unsafe']);
  });

  it('adds to the choices of a multiple-choice question', () => {
    expect(toggleOption({ problems: ['Potholes'] }, multiQuestion, 'Parked cars')).toEqual([
      'Potholes',
      'Parked cars',
    ]);
  });

  it('clears a chosen option', () => {
    expect(toggleOption({ safety: 'Safe' }, singleQuestion, 'Safe')).toEqual([]);
  });
});

it('drops answers that no longer fit the survey', () => {
  const answers = { safety: 'Removed option', removedQuestion: 'Yes', comment: ' More lanes ' };
  expect(normalizeAnswers(answers, TEST_SURVEY.questions)).toEqual({ comment: 'More lanes' });
});

it.each([
  [undefined, 'closed'],
  ['draft', 'closed'],
  ['failed', 'closed'],
  ['queued', 'queued'],
  ['sent', 'sent'],
])('gives a closed survey whose answer is %s the state %s', (status, expectedState) => {
  expect(getSurveyState({ closesAt: 1000, answer: status && { status } }, 1000)).toBe(
    expectedState,
  );
});
