import type { IncomingMessage, ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { consumeFault } from './httpFaults';
import { findJoinedUnit, type LoggedRequest, type SimulatorState } from './state';
import { createThrottle } from './throttle';
import { applyFault, createReply, type Reply } from './unitReplies';

export type RequestHandler = (request: IncomingMessage, response: ServerResponse) => Promise<void>;

function writeHead(response: ServerResponse, reply: Reply): void {
  response.writeHead(reply.status, {
    'Content-Type': reply.contentType,
    'Content-Length': reply.interruption?.declaredLength ?? reply.range.end - reply.range.start,
    ...(reply.contentRange && { 'Content-Range': reply.contentRange }),
  });
  response.flushHeaders();
}

/** Resolves when the socket has taken `bytes` or has closed. */
function writeBytes(response: ServerResponse, bytes: Uint8Array): Promise<void> {
  return new Promise((resolve) => {
    response.once('close', resolve);
    response.write(bytes, () => {
      response.off('close', resolve);
      resolve();
    });
  });
}

/** Serves `/v1`, but only while the simulated phone can reach the unit. */
export function createUnitApi(state: SimulatorState): RequestHandler {
  const throttle = createThrottle();

  async function sendReply(
    response: ServerResponse,
    reply: Reply,
    entry: LoggedRequest,
  ): Promise<void> {
    writeHead(response, reply);
    entry.status = reply.status;
    const body = reply.resource.subarray(reply.range.start, reply.range.end);
    for await (const slice of throttle(body, state.link.bytesPerSecond)) {
      if (response.destroyed || !findJoinedUnit(state)) {
        response.destroy();
        return;
      }
      entry.bytesSent += slice.length;
      await writeBytes(response, slice);
    }
    if (!reply.interruption) {
      response.end();
    } else if (reply.interruption.kind === 'drop') {
      response.destroy();
    }
  }

  return async (request, response) => {
    const path = request.url ?? '';
    const entry = { path, range: request.headers.range ?? null, status: null, bytesSent: 0 };
    state.requests.push(entry);
    const unit = findJoinedUnit(state);
    if (!unit || state.phone.radioFault === 'localNetworkDenied') {
      response.destroy();
      return;
    }
    const reply = createReply(state, unit, path, entry.range);
    const fault = consumeFault(state.faults, path, reply.range);
    if (state.link.latencyMs > 0) {
      await sleep(state.link.latencyMs);
    }
    await sendReply(response, fault ? applyFault(reply, fault) : reply, entry);
  };
}
