import { IDEMPOTENCY_KEY_HEADER } from '../../../protocol/backend';
import { LeewayError } from '../../lib/errors';
import { throwIfAborted } from '../../lib/timers';
import { assertBackendAvailable, type BackendContext } from './availability';

export const REQUEST_TIMEOUT_MS = 15_000;

type BackendRequest = { path: string; signal: AbortSignal } & (
  { method: 'GET' } | { method: 'POST'; body: unknown; idempotencyKey: string }
);

function createRequestInit(request: BackendRequest): RequestInit {
  if (request.method === 'GET') {
    return { method: 'GET' };
  }
  return {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      [IDEMPOTENCY_KEY_HEADER]: request.idempotencyKey,
    },
    body: JSON.stringify(request.body),
  };
}

async function fetchWithTimeout(
  { platform }: BackendContext,
  request: BackendRequest,
): Promise<{ status: number; text: string }> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abort);
  try {
    const response = await platform.fetch(`${platform.config.backendUrl}${request.path}`, {
      ...createRequestInit(request),
      // A cookie that a proxy sets would link the uploads of one phone.
      credentials: 'omit',
      signal: controller.signal,
    });
    return { status: response.status, text: await response.text() };
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abort);
  }
}

/**
 * Returns the body of a 2xx response. Rejects with `offline`, `cancelled`, `serverRejected` for
 * a 4xx (with `details.status`), or `serverUnreachable` for a timeout and any other failure.
 */
export async function sendRequest(
  context: BackendContext,
  request: BackendRequest,
): Promise<string> {
  const description = `${request.method} ${request.path}`;
  await assertBackendAvailable(context);
  throwIfAborted(request.signal);

  const { status, text } = await fetchWithTimeout(context, request).catch(async (cause) => {
    throwIfAborted(request.signal);
    await assertBackendAvailable(context);
    throw new LeewayError('serverUnreachable', `${description} received no response`, { cause });
  });
  if (status >= 200 && status < 300) {
    return text;
  }
  const kind = status >= 400 && status < 500 ? 'serverRejected' : 'serverUnreachable';
  throw new LeewayError(kind, `${description} received status ${status}`, { details: { status } });
}
