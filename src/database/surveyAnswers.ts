import type { SurveyDraft } from '../domain/surveys';
import type { SqlExecutor } from './database';

export interface QueuedAnswer extends SurveyDraft {
  surveyId: string;
  idempotencyKey: string;
}

const IS_EDITABLE = `status IN ('draft', 'failed')`;

/** Does nothing if the survey is gone, or if its answer is queued or sent. */
export async function upsertDraft(
  database: SqlExecutor,
  surveyId: string,
  { answers, contactEmail }: SurveyDraft,
): Promise<void> {
  await database.run(
    `INSERT INTO survey_answers (survey_id, answers, contact_email)
     SELECT id, ?, ? FROM surveys WHERE id = ?
     ON CONFLICT DO UPDATE SET answers = excluded.answers, contact_email = excluded.contact_email
     WHERE ${IS_EDITABLE}`,
    [JSON.stringify(answers), contactEmail, surveyId],
  );
}

/** An answer that was queued before keeps its key, so that the server stores it at most once. */
export async function queueDraft(
  database: SqlExecutor,
  surveyId: string,
  submission: { idempotencyKey: string; submittedAt: number },
): Promise<void> {
  await database.run(
    `UPDATE survey_answers
     SET status = 'queued', idempotency_key = coalesce(idempotency_key, ?), submitted_at = ?
     WHERE survey_id = ? AND ${IS_EDITABLE}`,
    [submission.idempotencyKey, submission.submittedAt, surveyId],
  );
}

export async function selectQueuedAnswer(database: SqlExecutor): Promise<QueuedAnswer | null> {
  const row = await database.selectOne<Omit<QueuedAnswer, 'answers'> & { answers: string }>(
    `SELECT survey_id AS surveyId, idempotency_key AS idempotencyKey, answers,
       contact_email AS contactEmail
     FROM survey_answers WHERE status = 'queued' ORDER BY submitted_at`,
  );
  return row && { ...row, answers: JSON.parse(row.answers) };
}

export async function updateAnswerStatus(
  database: SqlExecutor,
  surveyId: string,
  status: 'sent' | 'failed',
): Promise<void> {
  await database.run('UPDATE survey_answers SET status = ? WHERE survey_id = ?', [
    status,
    surveyId,
  ]);
}

export async function revertQueuedAnswersToDrafts(database: SqlExecutor): Promise<void> {
  await database.run(
    `UPDATE survey_answers SET status = 'draft', submitted_at = NULL WHERE status = 'queued'`,
  );
}
