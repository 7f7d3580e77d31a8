import { emailSchema, type SurveyAnswers, type SurveyQuestion } from '../../protocol/backend';

export interface SurveyDraft {
  answers: SurveyAnswers;
  /** Null unless the rider ticked "The city may contact me". */
  contactEmail: string | null;
}

export type AnswerStatus = 'draft' | 'queued' | 'sent' | 'failed';

export interface SurveyAnswer extends SurveyDraft {
  status: AnswerStatus;
  submittedAt: number | null;
}

export interface Survey {
  id: string;
  title: string;
  questions: SurveyQuestion[];
  closesAt: number;
  answer: SurveyAnswer | null;
}

export type SurveyState = 'open' | 'closed' | AnswerStatus;

export function isSurveyClosed(survey: Survey, now: number): boolean {
  return survey.closesAt <= now;
}

/** A queued answer outlasts the closing time, because an earlier attempt may have arrived. */
export function getSurveyState(survey: Survey, now: number): SurveyState {
  const status = survey.answer?.status;
  if (status === 'sent' || status === 'queued') {
    return status;
  }
  return isSurveyClosed(survey, now) ? 'closed' : (status ?? 'open');
}

export function getTextAnswer(answers: SurveyAnswers, question: SurveyQuestion): string {
  const answer = answers[question.id];
  return typeof answer === 'string' ? answer : '';
}

/** In the order of the question's options, so that the order of tapping is not sent. */
export function getChosenOptions(answers: SurveyAnswers, question: SurveyQuestion): string[] {
  const chosenOptions = [answers[question.id]].flat();
  return question.options.filter((option) => chosenOptions.includes(option));
}

/** The answer after `option` is tapped. Tapping a chosen option clears it. */
export function toggleOption(
  answers: SurveyAnswers,
  question: SurveyQuestion,
  option: string,
): string[] {
  const chosenOptions = getChosenOptions(answers, question);
  if (chosenOptions.includes(option)) {
    return chosenOptions.filter((chosenOption) => chosenOption !== option);
  }
  return question.kind === 'multi' ? [...chosenOptions, option] : [option];
}

function normalizeAnswer(answers: SurveyAnswers, question: SurveyQuestion): string | string[] {
  switch (question.kind) {
    case 'single':
      return getChosenOptions(answers, question)[0] ?? '';
    case 'multi':
      return getChosenOptions(answers, question);
    case 'text':
      return getTextAnswer(answers, question).trim();
  }
}

/** The answers in the server's format: trimmed, and without an entry for a skipped question. */
export function normalizeAnswers(
  answers: SurveyAnswers,
  questions: readonly SurveyQuestion[],
): SurveyAnswers {
  return Object.fromEntries(
    questions
      .map((question) => [question.id, normalizeAnswer(answers, question)] as const)
      .filter(([, answer]) => answer.length > 0),
  );
}

export function countAnsweredQuestions(
  answers: SurveyAnswers,
  questions: readonly SurveyQuestion[],
): number {
  return Object.keys(normalizeAnswers(answers, questions)).length;
}

/** Null when the draft can be submitted. */
export function findDraftProblem(
  { answers, contactEmail }: SurveyDraft,
  questions: readonly SurveyQuestion[],
): 'noAnswer' | 'invalidEmail' | null {
  if (countAnsweredQuestions(answers, questions) === 0) {
    return 'noAnswer';
  }
  const isEmailValid = contactEmail === null || emailSchema.safeParse(contactEmail.trim()).success;
  return isEmailValid ? null : 'invalidEmail';
}
