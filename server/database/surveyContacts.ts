import type { Database } from './database';

const CONTACT_RETENTION_DAYS = 90;

export async function listContacts(database: Database, surveyId: string): Promise<string[]> {
  const [row] = await database.query<{ emails: string[] }>(
    'SELECT emails FROM survey_contacts WHERE survey_id = $1',
    [surveyId],
  );
  return row?.emails ?? [];
}

/** Returns the number of surveys from which `email` was removed. */
export async function deleteContact(database: Database, email: string): Promise<number> {
  const rows = await database.query(
    `UPDATE survey_contacts SET emails = array_remove(emails, lower($1))
     WHERE lower($1) = ANY (emails) RETURNING survey_id`,
    [email],
  );
  return rows.length;
}

export async function deleteExpiredContacts(database: Database, now: number): Promise<void> {
  await database.query(
    `DELETE FROM survey_contacts USING surveys
     WHERE surveys.id = survey_id AND closes_at + make_interval(days => $1) <= $2`,
    [CONTACT_RETENTION_DAYS, new Date(now)],
  );
}
