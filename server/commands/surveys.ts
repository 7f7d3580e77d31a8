import { readFile } from 'node:fs/promises';

import { emailSchema, type Survey } from '../../protocol/backend';
import type { Database } from '../database/database';
import { listAnswers } from '../database/surveyAnswers';
import { deleteContact, listContacts } from '../database/surveyContacts';
import { findSurvey, insertSurvey } from '../database/surveys';
import { parseSurveyDefinition } from '../surveyDefinition';
import { InvalidInputError, parseInput } from '../validation';
import { formatCsvFile, writeFileAtomically } from './outputFiles';

const CHOICE_SEPARATOR = ' | ';

async function getSurvey(database: Database, surveyId: string): Promise<Survey> {
  const survey = await findSurvey(database, surveyId);
  if (survey === null) {
    throw new InvalidInputError('survey-id', `no survey has the id ${surveyId}`);
  }
  return survey;
}

async function readJsonFile(filePath: string): Promise<unknown> {
  const bytes = await readFile(filePath);
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new InvalidInputError(filePath, `must be JSON in UTF-8 (${String(error)})`);
  }
}

export async function createSurvey(database: Database, filePath: string): Promise<Survey> {
  const survey = parseSurveyDefinition(await readJsonFile(filePath), Date.now());
  if (!(await insertSurvey(database, survey))) {
    throw new InvalidInputError('survey.id', `a survey with the id ${survey.id} already exists`);
  }
  return survey;
}

/** Writes one column a question and one row a submission. Returns the row count. */
export async function exportAnswers(
  database: Database,
  surveyId: string,
  outputPath: string,
): Promise<number> {
  const { questions } = await getSurvey(database, surveyId);
  const rows = (await listAnswers(database, surveyId)).map((answers) => {
    const answersById = new Map(Object.entries(answers));
    return questions.map(({ id }) => [answersById.get(id) ?? []].flat().join(CHOICE_SEPARATOR));
  });
  const header = questions.map(({ text }) => text);
  await writeFileAtomically(outputPath, formatCsvFile(header, rows));
  return rows.length;
}

/** Returns the row count. */
export async function exportContacts(
  database: Database,
  surveyId: string,
  outputPath: string,
): Promise<number> {
  const survey = await getSurvey(database, surveyId);
  const rows = (await listContacts(database, survey.id)).map((email) => [email]);
  await writeFileAtomically(outputPath, formatCsvFile(['email'], rows));
  return rows.length;
}

/** Returns the number of surveys from which `email` was removed. */
export async function eraseContact(database: Database, email: string): Promise<number> {
  return deleteContact(database, parseInput(emailSchema, email, 'email'));
}
