import { surveyListSchema, type AnswerSubmission, type Survey } from '../../../protocol/backend';
import type { QueuedAnswer } from '../../database/surveyAnswers';
import { LeewayError } from '../../lib/errors';
import type { BackendContext } from './availability';
import { sendRequest } from './sendRequest';

const NOT_FOUND = 404;
const GONE = 410;

export async function fetchOpenSurveys(
  context: BackendContext,
  signal: AbortSignal,
): Promise<Survey[]> {
  const text = await sendRequest(context, { method: 'GET', path: '/surveys', signal });
  try {
    return surveyListSchema.parse(JSON.parse(text));
  } catch (cause) {
    throw new LeewayError('serverUnreachable', 'GET /surveys returned no survey list', { cause });
  }
}

/** Rejects when a retry can help, and returns `closed` or `rejected` for a 4xx. */
export async function postAnswers(
  context: BackendContext,
  { surveyId, idempotencyKey, answers, contactEmail }: QueuedAnswer,
  signal: AbortSignal,
): Promise<'accepted' | 'closed' | 'rejected'> {
  const path = `/surveys/${encodeURIComponent(surveyId)}/answers`;
  const body: AnswerSubmission = { answers, contactEmail: contactEmail ?? undefined };
  try {
    await sendRequest(context, { method: 'POST', path, body, idempotencyKey, signal });
    return 'accepted';
  } catch (error) {
    if (!(error instanceof LeewayError) || error.kind !== 'serverRejected') {
      throw error;
    }
    const { status } = error.details;
    return status === NOT_FOUND || status === GONE ? 'closed' : 'rejected';
  }
}
