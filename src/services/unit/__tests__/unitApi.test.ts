import {
  MAX_CLIP_BYTES,
  MAX_EVENT_COUNT,
  MAX_JSON_RESPONSE_BYTES,
} from '../../../../protocol/unit';
import { createTestPlatform } from '../../../../test/createTestPlatform';
import { buildClip, buildUnitRide } from '../../../../test/rideFixtures';
import { DEFAULT_LINK_TIMEOUTS } from '../timeouts';
import { CLIP_RANGE_BYTES, createUnitApi } from '../unitApi';

const { stallMs } = DEFAULT_LINK_TIMEOUTS;

function setUpApi(response: Response | Promise<Response>) {
  const controller = new AbortController();
  const fetch = jest.fn(async (_url: string, _init: RequestInit) => response);
  const { config } = createTestPlatform();
  const api = createUnitApi({ config, fetch }, DEFAULT_LINK_TIMEOUTS, controller.signal);
  return { api, fetch, controller };
}

function createRangeResponse(body: BodyInit, contentRange: string) {
  return new Response(body, { status: 206, headers: { 'Content-Range': contentRange } });
}

/** A body that ignores the request's signal, as a native response can. */
function createSlowBody(byteCount: number, intervalMs: number) {
  let sentBytes = 0;
  return new ReadableStream({
    async pull(stream) {
      await new Promise((resolve) => setTimeout(resolve, intervalMs));
      stream.enqueue(Uint8Array.of(sentBytes));
      sentBytes += 1;
      if (sentBytes === byteCount) {
        stream.close();
      }
    },
  });
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe('timeouts', () => {
  it('lets a slow response finish while bytes keep arriving', async () => {
    const { api } = setUpApi(createRangeResponse(createSlowBody(4, stallMs - 1), 'bytes 0-3/4'));
    const chunk = api.fetchClip('clip', 0);
    await jest.advanceTimersByTimeAsync(4 * stallMs);
    expect((await chunk).bytes).toEqual(Uint8Array.of(0, 1, 2, 3));
  });

  it('fails a body that stalls', async () => {
    const { api } = setUpApi(createRangeResponse(createSlowBody(4, stallMs + 1), 'bytes 0-3/4'));
    const failure = api.fetchClip('clip', 0).catch((error) => error);
    await jest.advanceTimersByTimeAsync(stallMs);
    expect(await failure).toMatchObject({ kind: 'timeout' });
  });

  it('aborts a request that gets no response', async () => {
    const { api, fetch } = setUpApi(new Promise(() => undefined));
    const failure = api.listRides().catch((error) => error);
    await jest.advanceTimersByTimeAsync(stallMs);
    expect(await failure).toMatchObject({ kind: 'timeout' });
    expect(fetch.mock.calls[0]?.[1].signal?.aborted).toBe(true);
  });

  it('rejects at once when the session is aborted', async () => {
    const { api, controller } = setUpApi(new Promise(() => undefined));
    const rides = api.listRides();
    controller.abort();
    await expect(rides).rejects.toMatchObject({ kind: 'cancelled' });
  });
});

describe('fetchClip', () => {
  it('requests 2 MB, uncompressed and uncached, with the id escaped', async () => {
    const { api, fetch } = setUpApi(createRangeResponse('ab', 'bytes 10-11/12'));
    await api.fetchClip('a/b?c', 10);
    expect(fetch).toHaveBeenCalledWith(
      'http://unit.invalid/v1/clips/a%2Fb%3Fc',
      expect.objectContaining({
        headers: {
          Range: 'bytes=10-2000009',
          'Accept-Encoding': 'identity',
          'Cache-Control': 'no-store',
        },
      }),
    );
  });

  it.each(['bytes 0-1/12', 'bytes 10-10/12', 'bytes 10-11/*', ''])(
    'rejects the Content-Range %j for bytes 10 and 11',
    async (contentRange) => {
      const { api } = setUpApi(createRangeResponse('ab', contentRange));
      await expect(api.fetchClip('clip', 10)).rejects.toMatchObject({
        kind: 'unitResponseInvalid',
      });
    },
  );

  it('rejects a body that is shorter than its Content-Range', async () => {
    const { api } = setUpApi(createRangeResponse('a', 'bytes 10-11/12'));
    await expect(api.fetchClip('clip', 10)).rejects.toMatchObject({ kind: 'transferInterrupted' });
  });

  it('stops reading an endless body after one range', async () => {
    const body = new ReadableStream({
      pull: (stream) => stream.enqueue(new Uint8Array(CLIP_RANGE_BYTES / 2)),
    });
    const { api } = setUpApi(createRangeResponse(body, 'bytes 0-1999999/9000000'));
    await expect(api.fetchClip('clip', 0)).rejects.toMatchObject({ kind: 'unitResponseInvalid' });
  });
});

describe('fetchRide', () => {
  const ride = buildUnitRide({ lengthM: 100, events: [{}] });
  const oversizedClip = { ...buildClip('clip'), sizeBytes: MAX_CLIP_BYTES + 1 };

  it('ignores unknown fields', async () => {
    const { api } = setUpApi(Response.json({ ...ride, weather: 'rain' }));
    expect(await api.fetchRide(ride.id)).toEqual(ride);
  });

  it('refuses an oversized response from its Content-Length alone', async () => {
    const headers = { 'Content-Length': `${MAX_JSON_RESPONSE_BYTES + 1}` };
    const { api } = setUpApi(new Response(new ReadableStream(), { headers }));
    await expect(api.fetchRide(ride.id)).rejects.toMatchObject({ kind: 'rideTooLarge' });
  });

  it.each([
    ['too many events', 'rideTooLarge', { events: Array(MAX_EVENT_COUNT + 1).fill({}) }],
    ['an oversized clip', 'rideTooLarge', { events: [{ ...ride.events[0], clip: oversizedClip }] }],
    ['no route', 'rideMalformed', { route: undefined }],
    ['another id', 'rideMalformed', { id: 'other' }],
  ])('rejects a ride with %s as %s', async (_name, kind, change) => {
    const { api } = setUpApi(Response.json({ ...ride, ...change }));
    await expect(api.fetchRide(ride.id)).rejects.toMatchObject({ kind });
  });

  it('rejects a complete body that is not JSON as malformed', async () => {
    const { api } = setUpApi(new Response('{"id":'));
    await expect(api.fetchRide(ride.id)).rejects.toMatchObject({ kind: 'rideMalformed' });
  });

  it('rejects a body that is shorter than its Content-Length as interrupted', async () => {
    const { api } = setUpApi(new Response('{"id":', { headers: { 'Content-Length': '500' } }));
    await expect(api.fetchRide(ride.id)).rejects.toMatchObject({ kind: 'transferInterrupted' });
  });
});

it('lists every ride although one has an invalid start', async () => {
  const { api } = setUpApi(
    Response.json([
      { id: 'a', startedAt: 'noon' },
      { id: 'b', startedAt: 5 },
    ]),
  );
  expect((await api.listRides()).map(({ id }) => id)).toEqual(['a', 'b']);
});
