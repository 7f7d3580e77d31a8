import type { Segment } from '../../../protocol/backend';
import { getErrorKind } from '../../lib/errors';
import type { BackendContext } from './availability';
import { sendRequest } from './sendRequest';

/** Rejects when a retry can help, and returns `rejected` for a 4xx. */
export async function postSegments(
  context: BackendContext,
  { segments, idempotencyKey }: { segments: Segment[]; idempotencyKey: string },
  signal: AbortSignal,
): Promise<'accepted' | 'rejected'> {
  try {
    await sendRequest(context, {
      method: 'POST',
      path: '/segments',
      body: segments,
      idempotencyKey,
      signal,
    });
    return 'accepted';
  } catch (error) {
    if (getErrorKind(error) === 'serverRejected') {
      return 'rejected';
    }
    throw error;
  }
}
