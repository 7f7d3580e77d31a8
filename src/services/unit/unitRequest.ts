import { LeewayError } from '../../lib/errors';
import type { Fetch } from '../../platform';
import { runUntilAborted, runWithTimeout } from './timeouts';

/** Android would otherwise request compression and cache responses on disk. */
const COMMON_HEADERS = { 'Accept-Encoding': 'identity', 'Cache-Control': 'no-store' };

export interface UnitRequest {
  url: string;
  headers?: Record<string, string>;
  /** The request fails with `timeout` after this time without a byte. */
  stallTimeoutMs: number;
  /** Throws to refuse a response before its body is transferred. */
  checkHead(response: Response): void;
  /** Receives the size of each part of the body and the sum so far. Throws to stop reading. */
  onPart(partBytes: number, receivedBytes: number): void;
}

export interface UnitResponse {
  headers: Headers;
  body: Uint8Array;
}

async function readBody(response: Response, onPart: UnitRequest['onPart']): Promise<Uint8Array> {
  const reader = response.body?.getReader();
  const parts: Uint8Array[] = [];
  let receivedBytes = 0;
  for (let part = await reader?.read(); part?.value; part = await reader?.read()) {
    parts.push(part.value);
    receivedBytes += part.value.length;
    onPart(part.value.length, receivedBytes);
  }

  const body = new Uint8Array(receivedBytes);
  let offset = 0;
  for (const part of parts) {
    body.set(part, offset);
    offset += part.length;
  }
  return body;
}

/** Android can report a dropped connection as a complete, shorter body. */
function assertCompleteBody({ headers, body }: UnitResponse): void {
  const contentLength = headers.get('Content-Length');
  if (contentLength !== null && Number(contentLength) !== body.length) {
    throw new LeewayError(
      'transferInterrupted',
      `Content-Length is ${contentLength}, received ${body.length} bytes`,
    );
  }
}

/** Sends a GET request and reads its whole body. A slow response has no time limit. */
export async function sendUnitRequest(
  fetch: Fetch,
  { url, headers, stallTimeoutMs, checkHead, onPart }: UnitRequest,
  signal: AbortSignal,
): Promise<UnitResponse> {
  const requestController = new AbortController();

  async function fetchResponse(restartTimer: () => void): Promise<UnitResponse> {
    const response = await fetch(url, {
      headers: { ...COMMON_HEADERS, ...headers },
      redirect: 'error',
      signal: requestController.signal,
    });
    checkHead(response);
    const body = await readBody(response, (partBytes, receivedBytes) => {
      if (!requestController.signal.aborted) {
        restartTimer();
        onPart(partBytes, receivedBytes);
      }
    });
    return { headers: response.headers, body };
  }

  try {
    const response = await runWithTimeout(
      (restartTimer) => runUntilAborted(() => fetchResponse(restartTimer), signal),
      stallTimeoutMs,
      'timeout',
    );
    assertCompleteBody(response);
    return response;
  } catch (cause) {
    requestController.abort();
    throw cause instanceof LeewayError
      ? cause
      : new LeewayError('transferInterrupted', `The request for ${url} failed`, { cause });
  }
}
