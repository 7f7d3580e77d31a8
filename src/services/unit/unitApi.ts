import type { z } from 'zod';

import {
  exceedsRideLimits,
  MAX_JSON_RESPONSE_BYTES,
  unitIdentitySchema,
  unitRideListSchema,
  unitRideSchema,
} from '../../../protocol/unit';
import { MEGABYTE } from '../../lib/bytes';
import { LeewayError, type ErrorKind } from '../../lib/errors';
import type { Platform } from '../../platform';
import type { LinkTimeouts } from './timeouts';
import type { UnitLink } from './types';
import { sendUnitRequest } from './unitRequest';

/** The most that a dropped connection or a killed app can lose. */
export const CLIP_RANGE_BYTES = 2 * MEGABYTE;

const CONTENT_RANGE_PATTERN = /^bytes (\d+)-(\d+)\/(\d+)$/;

/** The error kinds for a response with status 404, past the size limit, or with invalid content. */
type ResourceErrorKinds = Record<'missing' | 'tooLarge' | 'invalid', ErrorKind>;

const RIDE_ERROR_KINDS: ResourceErrorKinds = {
  missing: 'overwrittenOnUnit',
  tooLarge: 'rideTooLarge',
  invalid: 'rideMalformed',
};

const UNIT_ERROR_KINDS: ResourceErrorKinds = {
  missing: 'unitResponseInvalid',
  tooLarge: 'unitResponseInvalid',
  invalid: 'unitResponseInvalid',
};

/** The HTTP half of a `UnitLink`. */
export interface UnitApi extends Pick<UnitLink, 'listRides' | 'fetchRide' | 'fetchClip'> {
  fetchSerialNumber(): Promise<string>;
}

function assertStatus({ status }: Response, expectedStatus: number, missingKind: ErrorKind): void {
  if (status !== expectedStatus) {
    const kind = status === 404 ? missingKind : 'unitResponseInvalid';
    throw new LeewayError(kind, `status must be ${expectedStatus}, received ${status}`);
  }
}

function assertAtMost(byteCount: number, maxBytes: number, kind: ErrorKind): void {
  if (byteCount > maxBytes) {
    throw new LeewayError(kind, `A body must have at most ${maxBytes} bytes, has ${byteCount}`);
  }
}

function parseValue<Value>(schema: z.ZodType<Value>, json: unknown, kind: ErrorKind): Value {
  const { success, data, error } = schema.safeParse(json);
  if (!success) {
    throw new LeewayError(kind, 'The response does not match its schema', { cause: error });
  }
  return data;
}

/** Rejects a `Content-Range` other than the requested range, cut off at the end of the clip. */
function parseContentRange(
  headers: Headers,
  fromByte: number,
): { rangeBytes: number; totalBytes: number } {
  const contentRange = headers.get('Content-Range');
  const [, first, last, total] = contentRange?.match(CONTENT_RANGE_PATTERN) ?? [];
  const totalBytes = Number(total);
  const rangeBytes = Math.min(CLIP_RANGE_BYTES, totalBytes - fromByte);
  if (Number(first) !== fromByte || Number(last) !== fromByte + rangeBytes - 1) {
    throw new LeewayError(
      'unitResponseInvalid',
      `Content-Range must match the range from byte ${fromByte}, received ${contentRange}`,
    );
  }
  return { rangeBytes, totalBytes };
}

export function createUnitApi(
  platform: Pick<Platform, 'config' | 'fetch'>,
  timeouts: LinkTimeouts,
  signal: AbortSignal,
): UnitApi {
  const baseUrl = `${platform.config.unitBaseUrl}/v1`;

  async function fetchJson(
    path: string,
    errorKinds: ResourceErrorKinds,
    stallTimeoutMs = timeouts.stallMs,
  ): Promise<unknown> {
    const assertJsonSize = (byteCount: number): void =>
      assertAtMost(byteCount, MAX_JSON_RESPONSE_BYTES, errorKinds.tooLarge);
    const { body } = await sendUnitRequest(
      platform.fetch,
      {
        url: `${baseUrl}/${path}`,
        stallTimeoutMs,
        checkHead(response) {
          assertStatus(response, 200, errorKinds.missing);
          assertJsonSize(Number(response.headers.get('Content-Length')));
        },
        onPart: (_partBytes, receivedBytes) => assertJsonSize(receivedBytes),
      },
      signal,
    );
    try {
      return JSON.parse(new TextDecoder().decode(body));
    } catch (cause) {
      throw new LeewayError(errorKinds.invalid, `The body of ${path} is not JSON`, { cause });
    }
  }

  return {
    async fetchSerialNumber() {
      const json = await fetchJson('info', UNIT_ERROR_KINDS, timeouts.probeMs);
      return parseValue(unitIdentitySchema, json, 'unitResponseInvalid').serialNumber;
    },

    async listRides() {
      const json = await fetchJson('rides', UNIT_ERROR_KINDS);
      return parseValue(unitRideListSchema, json, 'unitResponseInvalid');
    },

    async fetchRide(deviceRideId) {
      const json = await fetchJson(`rides/${encodeURIComponent(deviceRideId)}`, RIDE_ERROR_KINDS);
      if (exceedsRideLimits(json)) {
        throw new LeewayError('rideTooLarge', `Ride ${deviceRideId} exceeds a protocol limit`);
      }
      const ride = parseValue(unitRideSchema, json, 'rideMalformed');
      if (ride.id !== deviceRideId) {
        throw new LeewayError('rideMalformed', `id must be ${deviceRideId}, received ${ride.id}`);
      }
      return ride;
    },

    async fetchClip(deviceClipId, fromByte, onBytes) {
      const { headers, body } = await sendUnitRequest(
        platform.fetch,
        {
          url: `${baseUrl}/clips/${encodeURIComponent(deviceClipId)}`,
          headers: { Range: `bytes=${fromByte}-${fromByte + CLIP_RANGE_BYTES - 1}` },
          stallTimeoutMs: timeouts.stallMs,
          checkHead: (response) => assertStatus(response, 206, 'overwrittenOnUnit'),
          onPart(partBytes, receivedBytes) {
            assertAtMost(receivedBytes, CLIP_RANGE_BYTES, 'unitResponseInvalid');
            onBytes?.(partBytes);
          },
        },
        signal,
      );
      const { rangeBytes, totalBytes } = parseContentRange(headers, fromByte);
      if (body.length !== rangeBytes) {
        throw new LeewayError(
          'transferInterrupted',
          `The range must have ${rangeBytes} bytes, received ${body.length}`,
        );
      }
      return { bytes: body, totalBytes };
    },
  };
}
