import type { Survey } from '../../protocol/backend';
import type { Database } from './database';

type SurveyRow = Omit<Survey, 'closesAt'> & { closesAt: Date };

const SELECT_SURVEYS_SQL = 'SELECT id, title, questions, closes_at AS "closesAt" FROM surveys';

function convertRowToSurvey(row: SurveyRow): Survey {
  return { ...row, closesAt: row.closesAt.toISOString() };
}

/** Returns false, and changes nothing, if a survey with the same id exists. */
export async function insertSurvey(database: Database, survey: Survey): Promise<boolean> {
  const rows = await database.query(
    `INSERT INTO surveys (id, title, questions, closes_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING RETURNING id`,
    [survey.id, survey.title, JSON.stringify(survey.questions), survey.closesAt],
  );
  return rows.length > 0;
}

export async function findSurvey(database: Database, id: string): Promise<Survey | null> {
  const [row] = await database.query<SurveyRow>(`${SELECT_SURVEYS_SQL} WHERE id = $1`, [id]);
  return row === undefined ? null : convertRowToSurvey(row);
}

export async function listOpenSurveys(database: Database, now: number): Promise<Survey[]> {
  const rows = await database.query<SurveyRow>(
    `${SELECT_SURVEYS_SQL} WHERE closes_at > $1 ORDER BY closes_at, id`,
    [new Date(now)],
  );
  return rows.map(convertRowToSurvey);
}
