import type { AnswerSubmission, SurveyAnswers } from '../../protocol/backend';
import type { Database } from './database';
import { WITH_NEW_REQUEST_SQL } from './idempotencyKeys';

export interface ReceivedSubmission extends AnswerSubmission {
  surveyId: string;
  keyHash: Buffer | null;
  receivedAt: number;
}

/** The addresses are sorted on every insert, so that their order is not the order of arrival. */
const ADD_SUBMISSION_SQL = `${WITH_NEW_REQUEST_SQL}, inserted_answers AS (
    INSERT INTO survey_answers (survey_id, answers) SELECT $3, $4 FROM new_request
  )
  INSERT INTO survey_contacts AS stored (survey_id, emails)
  SELECT $3, ARRAY[lower($5)] FROM new_request WHERE $5 IS NOT NULL
  ON CONFLICT (survey_id) DO UPDATE SET emails = ARRAY(
    SELECT DISTINCT email FROM unnest(stored.emails || excluded.emails) AS email ORDER BY email
  )`;

/** Stores the answers and the contact address, unless the key is already stored. */
export async function addSubmission(
  database: Database,
  { surveyId, answers, contactEmail, keyHash, receivedAt }: ReceivedSubmission,
): Promise<void> {
  await database.query(ADD_SUBMISSION_SQL, [
    keyHash,
    new Date(receivedAt),
    surveyId,
    JSON.stringify(answers),
    contactEmail,
  ]);
}

/** Ordered by the random id, so that the order is not the order of arrival. */
export async function listAnswers(database: Database, surveyId: string): Promise<SurveyAnswers[]> {
  const rows = await database.query<{ answers: SurveyAnswers }>(
    'SELECT answers FROM survey_answers WHERE survey_id = $1 ORDER BY id',
    [surveyId],
  );
  return rows.map(({ answers }) => answers);
}
