/** The wire format of the backend, shared by the app and the server; see docs/api.md. */
import { z } from 'zod';

import { CELL_ID_PATTERN, isValidCellId } from './grid';

export const MAX_SEGMENT_COUNT = 1_000;
export const MAX_REQUEST_BYTES = 1024 * 1024;
/** The limits for one cell in one hour. */
export const MAX_OVERTAKE_COUNT = 500;
export const MAX_FALL_COUNT = 20;
export const MAX_TEXT_ANSWER_LENGTH = 2_000;

export const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key';

/** A UUID fits, and so does any other random token of letters, digits, `-` and `_`. */
export const idempotencyKeySchema = z
  .string()
  .regex(/^[\w-]{1,128}$/, 'must be 1 to 128 letters, digits, hyphens or underscores');

export const emailSchema = z.email().max(254);

/** An earlier hour comes from a recorder whose clock was never set. ISO times sort as strings. */
const EARLIEST_DATE = '2010-01-01';
const HOUR_MS = 60 * 60 * 1000;

const hourBucketSchema = z.iso
  .datetime({ abort: true, error: 'must be an ISO 8601 time in UTC' })
  .regex(/T\d\d:00:00(\.0{1,9})?Z$/, 'must be a whole hour')
  .refine((hourBucket) => hourBucket >= EARLIEST_DATE, `must not lie before ${EARLIEST_DATE}`);

/** Every rule of a segment except the one that needs a clock; see `createSegmentListSchema`. */
const segmentSchema = z
  .strictObject({
    cellId: z
      .string()
      .regex(CELL_ID_PATTERN, 'must have the form CRS3035RES100mN3139200E4486300')
      .refine(isValidCellId, 'must lie in the area of the EPSG:3035 grid'),
    hourBucket: hourBucketSchema,
    closeCount: z.int().min(0).max(MAX_OVERTAKE_COUNT),
    overtakeCount: z.int().min(0).max(MAX_OVERTAKE_COUNT),
    fallCount: z.int().min(0).max(MAX_FALL_COUNT),
  })
  .refine(({ closeCount, overtakeCount }) => closeCount <= overtakeCount, {
    path: ['closeCount'],
    error: 'must not exceed overtakeCount',
  })
  .refine(({ overtakeCount, fallCount }) => overtakeCount !== 0 || fallCount !== 0, {
    path: ['overtakeCount'],
    error: 'must be at least 1 when fallCount is 0',
  });

export type Segment = z.infer<typeof segmentSchema>;

/** The body of `POST /segments`. `getNow` returns epoch milliseconds. */
export function createSegmentListSchema(getNow: () => number): z.ZodType<Segment[], Segment[]> {
  return z
    .array(segmentSchema)
    .min(1)
    .max(MAX_SEGMENT_COUNT)
    .superRefine((segments, context) => {
      // Comparing ISO times as strings saves parsing each of them.
      const nextHour = new Date(getNow() + HOUR_MS).toISOString().slice(0, 'YYYY-MM-DDThh'.length);
      const index = segments.findIndex(({ hourBucket }) => hourBucket >= nextHour);
      if (index !== -1) {
        const path = [index, 'hourBucket'];
        context.addIssue({ code: 'custom', path, message: 'must not lie in the future' });
      }
    });
}

export const surveyQuestionSchema = z.object({
  id: z.string().min(1),
  text: z.string().min(1),
  kind: z.enum(['single', 'multi', 'text']),
  /** Empty for a text question. An answer repeats the text of an option. */
  options: z.array(z.string()),
});

const surveySchema = z.object({
  id: z.string().min(1),
  title: z.string().min(1),
  questions: z.array(surveyQuestionSchema).min(1),
  closesAt: z.iso.datetime(),
});

/** The response of `GET /surveys`. */
export const surveyListSchema = z.array(surveySchema);

/** Keyed by question id. A skipped question has no entry. */
const surveyAnswersSchema = z.record(z.string(), z.union([z.string(), z.array(z.string())]));

/** The body of `POST /surveys/{id}/answers`. */
export const answerSubmissionSchema = z.strictObject({
  answers: surveyAnswersSchema,
  contactEmail: emailSchema.optional(),
});

export type SurveyQuestion = z.infer<typeof surveyQuestionSchema>;
export type Survey = z.infer<typeof surveySchema>;
export type SurveyAnswers = z.infer<typeof surveyAnswersSchema>;
export type AnswerSubmission = z.infer<typeof answerSubmissionSchema>;

export interface AnswerIssue {
  /** Null when the issue concerns the answers as a whole. */
  questionId: string | null;
  /** For developers, not for screens. */
  message: string;
}

export function hasUniqueValues(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

function createAnswerSchema({ kind, options }: SurveyQuestion): z.ZodType {
  switch (kind) {
    case 'single':
      return z.enum(options);
    case 'multi':
      return z
        .array(z.string())
        .min(1)
        .refine(hasUniqueValues, 'must not repeat an option')
        .refine(
          (choices) => choices.every((choice) => options.includes(choice)),
          'must contain only options of the question',
        );
    case 'text':
      return z.string().max(MAX_TEXT_ANSWER_LENGTH).regex(/\S/, 'must not be blank');
  }
}

/** Returns the issues of `answers`, or an empty list. Any question may be skipped, but not all. */
export function validateAnswers(
  questions: SurveyQuestion[],
  answers: SurveyAnswers,
): AnswerIssue[] {
  const entries = Object.entries(answers);
  if (entries.length === 0) {
    return [{ questionId: null, message: 'must answer at least one question' }];
  }
  return entries.flatMap(([questionId, answer]) => {
    const question = questions.find(({ id }) => id === questionId);
    if (question === undefined) {
      return [{ questionId, message: 'is not a question of this survey' }];
    }
    const issue = createAnswerSchema(question).safeParse(answer).error?.issues[0];
    return issue === undefined ? [] : [{ questionId, message: issue.message }];
  });
}
