import type { ArmedFault, ByteRange } from './httpFaults';
import type { SimulatedUnit, SimulatorState } from './state';

const OTHER_SERIAL_NUMBER = 'BC-2025-0000';

export interface Reply {
  status: number;
  contentType: string;
  /** The whole resource, of which `range` is sent. */
  resource: Uint8Array;
  range: ByteRange;
  contentRange?: string;
  /** What follows the last byte of `range` when the body is cut off. */
  interruption?: { kind: 'drop' | 'stall'; declaredLength: number };
}

function createFullReply(status: number, contentType: string, resource: Uint8Array): Reply {
  return { status, contentType, resource, range: { start: 0, end: resource.length } };
}

function createJsonReply(value: unknown, status = 200): Reply {
  return createFullReply(status, 'application/json', Buffer.from(JSON.stringify(value)));
}

function createNotFoundReply(): Reply {
  return createJsonReply({ error: 'not found' }, 404);
}

function formatContentRange({ start, end }: ByteRange, totalBytes: number): string {
  return `bytes ${start}-${end - 1}/${totalBytes}`;
}

function createClipReply(clip: Uint8Array, rangeHeader: string | null): Reply {
  const fullReply = createFullReply(200, 'video/mp4', clip);
  const [, first, last] = rangeHeader?.match(/^bytes=(\d+)-(\d*)$/) ?? [];
  if (first === undefined) {
    return fullReply;
  }
  const range = {
    start: Number(first),
    end: last ? Math.min(Number(last) + 1, clip.length) : clip.length,
  };
  if (range.start >= range.end) {
    const reply = createJsonReply({ error: 'range not satisfiable' }, 416);
    return { ...reply, contentRange: `bytes */${clip.length}` };
  }
  return { ...fullReply, status: 206, range, contentRange: formatContentRange(range, clip.length) };
}

/** The reply of a unit that works as docs/unit-protocol.md describes. */
export function createReply(
  state: SimulatorState,
  unit: SimulatedUnit,
  path: string,
  rangeHeader: string | null,
): Reply {
  const rides = unit === state.unit ? state.rides : [];
  if (path === '/v1/info') {
    const isWrongUnit = state.phone.radioFault === 'wrongUnit';
    return createJsonReply({ serialNumber: isWrongUnit ? OTHER_SERIAL_NUMBER : unit.serialNumber });
  }
  if (path === '/v1/rides') {
    return createJsonReply(rides.map(({ id, startedAt }) => ({ id, startedAt })));
  }
  const [, collection, encodedId = ''] = path.match(/^\/v1\/(rides|clips)\/([^/]+)$/) ?? [];
  const id = decodeURIComponent(encodedId);
  if (collection === 'rides') {
    const ride = rides.find((candidate) => candidate.id === id);
    return ride ? createJsonReply(ride) : createNotFoundReply();
  }
  const clip = state.clips.get(id);
  return clip ? createClipReply(clip, rangeHeader) : createNotFoundReply();
}

export function applyFault(reply: Reply, { kind, atByte }: ArmedFault): Reply {
  const { resource, range } = reply;
  const faultOffset = atByte ?? Math.floor((range.start + range.end) / 2);
  const shortenedRange = { start: range.start, end: faultOffset };
  switch (kind) {
    case 'drop':
    case 'stall':
      return {
        ...reply,
        range: shortenedRange,
        interruption: { kind, declaredLength: range.end - range.start },
      };
    case 'truncate':
      return { ...reply, range: shortenedRange };
    case 'corrupt': {
      const corrupted = Buffer.from(resource);
      corrupted.writeUInt8(corrupted.readUInt8(faultOffset) ^ 0xff, faultOffset);
      return { ...reply, resource: corrupted };
    }
    case 'ignoreRange':
      return createFullReply(200, reply.contentType, resource);
    case 'wrongContentRange': {
      const shiftedRange = { start: range.start + 1, end: range.end + 1 };
      return { ...reply, contentRange: formatContentRange(shiftedRange, resource.length) };
    }
    case 'notFound':
      return createNotFoundReply();
    case 'serverError':
      return createJsonReply({ error: 'internal error' }, 500);
  }
}
