import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import {
  answerSubmissionSchema,
  type Survey,
  type SurveyAnswers,
  surveyListSchema,
  validateAnswers,
} from '../../protocol/backend';
import { hashIdempotencyKey, hasIdempotencyKey } from '../database/idempotencyKeys';
import { addSubmission } from '../database/surveyAnswers';
import { findSurvey, listOpenSurveys } from '../database/surveys';
import { describeError } from '../http/errors';
import { identifierSchema, MAX_OPTION_COUNT, MAX_QUESTION_COUNT } from '../surveyDefinition';
import { InvalidInputError } from '../validation';
import {
  idempotencyHeadersSchema,
  READ_ERROR_RESPONSES,
  type RouteOptions,
  WRITE_RESPONSES,
} from './shared';

const MAX_ANSWER_VALUE_COUNT = MAX_QUESTION_COUNT * MAX_OPTION_COUNT;

const uncheckedAnswersSchema = z.object({ answers: z.record(z.string(), z.unknown()) });

/** zod creates an issue for every invalid value, which blocks the process for 1 MB of them. */
async function rejectOversizedAnswers({ body }: FastifyRequest): Promise<void> {
  const answers = uncheckedAnswersSchema.safeParse(body).data?.answers ?? {};
  if (Object.values(answers).flat().length > MAX_ANSWER_VALUE_COUNT) {
    throw new InvalidInputError(
      'body.answers',
      `must have at most ${MAX_ANSWER_VALUE_COUNT} values`,
    );
  }
}

function assertAnswersFit(survey: Survey, answers: SurveyAnswers): void {
  const [issue] = validateAnswers(survey.questions, answers);
  if (issue !== undefined) {
    const field = issue.questionId === null ? 'body.answers' : `body.answers.${issue.questionId}`;
    throw new InvalidInputError(field, issue.message);
  }
}

export const surveyRoutes: FastifyPluginAsyncZod<RouteOptions> = async (
  app,
  { database, getNow },
) => {
  app.get(
    '/surveys',
    {
      schema: {
        operationId: 'listSurveys',
        summary: 'List the open surveys',
        response: {
          200: surveyListSchema.describe('The open surveys, ordered by `closesAt`.'),
          ...READ_ERROR_RESPONSES,
        },
      },
    },
    () => listOpenSurveys(database, getNow()),
  );

  app.post(
    '/surveys/:id/answers',
    {
      preValidation: rejectOversizedAnswers,
      schema: {
        operationId: 'submitAnswers',
        summary: 'Answer a survey',
        params: z.object({ id: identifierSchema }),
        headers: idempotencyHeadersSchema,
        body: answerSubmissionSchema,
        response: {
          ...WRITE_RESPONSES,
          404: describeError('No survey has this id.'),
          410: describeError('The survey has closed.'),
        },
      },
    },
    async ({ params: { id: surveyId }, body, headers }, reply) => {
      const receivedAt = getNow();
      const keyHash = hashIdempotencyKey(`surveys/${surveyId}`, headers['idempotency-key']);
      const survey = await findSurvey(database, surveyId);
      if (survey === null) {
        return reply.code(404).send({ message: `no survey has the id ${surveyId}` });
      }
      // A retry after a lost response succeeds even if the survey has closed in the meantime.
      const isClosed = Date.parse(survey.closesAt) <= receivedAt;
      if (isClosed && !(await hasIdempotencyKey(database, keyHash))) {
        return reply.code(410).send({ message: `survey ${surveyId} closed at ${survey.closesAt}` });
      }
      assertAnswersFit(survey, body.answers);
      await addSubmission(database, { ...body, surveyId, keyHash, receivedAt });
      return reply.code(204).send(undefined);
    },
  );
};
