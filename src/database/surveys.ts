import type { Survey as ServerSurvey } from '../../protocol/backend';
import type { AnswerStatus, Survey } from '../domain/surveys';
import type { SqlExecutor } from './database';

interface SurveyRow {
  id: string;
  title: string;
  questions: string;
  closesAt: number;
  answers: string | null;
  contactEmail: string | null;
  status: AnswerStatus;
  submittedAt: number | null;
}

const SELECT_SURVEYS = `
  SELECT id, title, questions, closes_at AS closesAt, answers, contact_email AS contactEmail,
    status, submitted_at AS submittedAt
  FROM surveys LEFT JOIN survey_answers ON survey_id = id`;

function toSurvey({ id, title, questions, closesAt, answers, ...answer }: SurveyRow): Survey {
  return {
    id,
    title,
    questions: JSON.parse(questions),
    closesAt,
    answer: answers === null ? null : { ...answer, answers: JSON.parse(answers) },
  };
}

export async function selectSurveys(database: SqlExecutor): Promise<Survey[]> {
  const rows = await database.selectAll<SurveyRow>(`${SELECT_SURVEYS} ORDER BY closes_at, id`);
  return rows.map(toSurvey);
}

export async function selectSurvey(database: SqlExecutor, id: string): Promise<Survey | null> {
  const row = await database.selectOne<SurveyRow>(`${SELECT_SURVEYS} WHERE id = ?`, [id]);
  return row && toSurvey(row);
}

/** Stores the server's list. A cached survey that the list lacks is closed as of `now`. */
export async function replaceOpenSurveys(
  transaction: SqlExecutor,
  surveys: readonly ServerSurvey[],
  now: number,
): Promise<void> {
  await transaction.run('UPDATE surveys SET closes_at = min(closes_at, ?)', [now]);
  for (const { id, title, questions, closesAt } of surveys) {
    await transaction.run(
      `INSERT INTO surveys (id, title, questions, closes_at) VALUES (?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET title = excluded.title, questions = excluded.questions,
         closes_at = excluded.closes_at`,
      [id, title, JSON.stringify(questions), Date.parse(closesAt)],
    );
  }
}

export async function closeSurvey(database: SqlExecutor, id: string, now: number): Promise<void> {
  await database.run('UPDATE surveys SET closes_at = min(closes_at, ?) WHERE id = ?', [now, id]);
}

/** Also deletes their answers. */
export async function deleteClosedSurveys(
  database: SqlExecutor,
  closedUntil: number,
): Promise<void> {
  await database.run('DELETE FROM surveys WHERE closes_at <= ?', [closedUntil]);
}
