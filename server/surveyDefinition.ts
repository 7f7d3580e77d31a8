/** The rules for a new survey, which are stricter than what the app accepts in a response. */
import { z } from 'zod';

import { hasUniqueValues, type Survey, surveyQuestionSchema } from '../protocol/backend';
import { InvalidInputError, parseInput } from './validation';

export const MAX_QUESTION_COUNT = 50;
export const MAX_OPTION_COUNT = 30;

/** The id of a survey or a question. */
export const identifierSchema = z
  .string()
  .regex(
    /^[A-Za-z0-9][\w-]{0,63}$/,
    'must be 1 to 64 letters, digits, hyphens or underscores, starting with a letter or digit',
  );

const labelSchema = z.string().trim().min(1).max(500);

const questionDefinitionSchema = z
  .strictObject({
    id: identifierSchema,
    text: labelSchema,
    kind: surveyQuestionSchema.shape.kind,
    options: z
      .array(labelSchema)
      .max(MAX_OPTION_COUNT)
      .refine(hasUniqueValues, 'must not repeat an option')
      .default([]),
  })
  .refine(({ kind, options }) => (kind === 'text' ? options.length === 0 : options.length >= 2), {
    path: ['options'],
    error: 'must be empty for kind "text", and have at least 2 entries otherwise',
  });

const surveyDefinitionSchema = z.strictObject({
  id: identifierSchema,
  title: labelSchema,
  questions: z
    .array(questionDefinitionSchema)
    .min(1)
    .max(MAX_QUESTION_COUNT)
    .refine(
      (questions) => hasUniqueValues(questions.map(({ id }) => id)),
      'must not repeat a question id',
    ),
  closesAt: z.iso.datetime({
    offset: true,
    error: 'must be an ISO 8601 time with a UTC offset, such as 2030-06-30T23:59:00+02:00',
  }),
});

export function parseSurveyDefinition(definition: unknown, now: number): Survey {
  const survey = parseInput(surveyDefinitionSchema, definition, 'survey');
  if (Date.parse(survey.closesAt) <= now) {
    throw new InvalidInputError(
      'survey.closesAt',
      `must lie in the future, received ${survey.closesAt}`,
    );
  }
  return { ...survey, closesAt: new Date(survey.closesAt).toISOString() };
}
