import { randomBytes } from 'node:crypto';

import { buildUnitRide } from '../../../../test/rideFixtures';
import { waitUntil } from '../../../../test/waitUntil';
import { updateClipStatus } from '../../../database/clips';
import { isCleanSync, MIN_FREE_BYTES, summarizeSync } from '../../../domain/syncProgress';
import { MEGABYTE } from '../../../lib/bytes';
import { LeewayError } from '../../../lib/errors';
import { hasSameBytes, launchApp, setUpSync, type SyncHarness } from './syncHarness';

const LARGE_CLIP = randomBytes(5 * MEGABYTE);
const LARGE_CLIP_PATH = '/v1/clips/large';
const IN_SECOND_RANGE = { path: LARGE_CLIP_PATH, atByte: 3 * MEGABYTE };

/** One ride with a clip of three ranges, followed by a clip of one range. */
async function setUpLargeClip(options?: Parameters<typeof setUpSync>[0]) {
  const app = await setUpSync(options);
  const { simulator } = app;
  const events = [
    { gapCm: 80, clip: simulator.addClip('large', LARGE_CLIP) },
    { gapCm: 90, clip: simulator.addClip('small', randomBytes(1000)) },
  ];
  simulator.setRides([buildUnitRide({ events })]);
  return app;
}

async function startStalledSync(app: SyncHarness) {
  app.simulator.injectFault({ kind: 'stall', ...IN_SECOND_RANGE });
  const session = app.startSync();
  await waitUntil(() => session.store.getState().transfer.itemAmount === 3 * MEGABYTE);
  return session;
}

async function hasLargeClip(app: SyncHarness): Promise<boolean> {
  const { localUri, status } = await app.getClip('large');
  return status === 'ready' && hasSameBytes(app.platform.files.contents.get(localUri), LARGE_CLIP);
}

function listRanges(app: SyncHarness) {
  return app.listRequests(LARGE_CLIP_PATH).map(({ range }) => range);
}

function listFileSizes({ platform }: SyncHarness) {
  return [...platform.files.contents.values()].map((bytes) => bytes.length);
}

it('copies a clip in ranges of 2 MB', async () => {
  const app = await setUpLargeClip();
  await app.runSync();
  expect(listRanges(app)).toEqual([
    'bytes=0-1999999',
    'bytes=2000000-3999999',
    'bytes=4000000-5999999',
  ]);
  expect(await hasLargeClip(app)).toBe(true);
});

it('copies falls first, then the smallest gap first, across rides', async () => {
  const app = await setUpSync();
  const addClip = (id: string) => app.simulator.addClip(id, randomBytes(10));
  app.simulator.setRides([
    buildUnitRide({
      id: 'a',
      events: [
        { gapCm: null, clip: addClip('unknown') },
        { gapCm: 90, clip: addClip('90') },
        { type: 'fall', clip: addClip('fall') },
      ],
    }),
    buildUnitRide({ id: 'b', events: [{ gapCm: 70, clip: addClip('70') }] }),
  ]);
  await app.runSync();
  expect(app.listRequests('/v1/clips/').map(({ path }) => path.split('/').pop())).toEqual([
    'fall',
    '70',
    '90',
    'unknown',
  ]);
});

it('notifies of a clip that has become ready', async () => {
  const app = await setUpLargeClip();
  const snapshots: ReturnType<SyncHarness['getClipStatuses']>[] = [];
  app.changes.subscribe((topic) => topic === 'clips' && snapshots.push(app.getClipStatuses()));
  await app.runSync();
  expect(await snapshots.pop()).toEqual({ large: 'ready', small: 'ready' });
});

describe.each([
  ['drop', 'transferInterrupted'],
  ['truncate', 'transferInterrupted'],
  ['ignoreRange', 'unitResponseInvalid'],
  ['wrongContentRange', 'unitResponseInvalid'],
  ['serverError', 'unitResponseInvalid'],
] as const)('the fault %s', (kind, errorKind) => {
  it(`fails the clip with ${errorKind}, and the sync goes on`, async () => {
    const app = await setUpLargeClip();
    app.simulator.injectFault({ kind, ...IN_SECOND_RANGE });
    const { rides } = await app.runSync();
    expect(rides[0]?.clips[0]?.errorKind).toBe(errorKind);
    expect(await app.getClipStatuses()).toEqual({ large: 'failed', small: 'ready' });
  });

  it('is repaired by a retry that resumes from the stored bytes', async () => {
    const app = await setUpLargeClip();
    app.simulator.injectFault({ kind, ...IN_SECOND_RANGE });
    await app.runSync();
    app.simulator.requests.length = 0;
    await app.runSync();
    expect(listRanges(app)).toEqual(['bytes=2000000-3999999', 'bytes=4000000-5999999']);
    expect(await hasLargeClip(app)).toBe(true);
  });
});

it('fails a stalled clip with a timeout', async () => {
  const app = await setUpLargeClip({ timeouts: { stallMs: 2000 } });
  app.simulator.injectFault({ kind: 'stall', ...IN_SECOND_RANGE });
  expect((await app.runSync()).rides[0]?.clips).toMatchObject([
    { status: 'failed', errorKind: 'timeout' },
    { status: 'ready' },
  ]);
});

it('fails a clip whose size differs from the ride’s description', async () => {
  const app = await setUpLargeClip();
  app.simulator.clips.set('large', LARGE_CLIP.subarray(1));
  await app.runSync();
  expect((await app.getClip('large')).status).toBe('failed');
});

it('ends with connectionLost, without trying the other clips, when the unit is gone', async () => {
  const app = await setUpLargeClip();
  app.changes.subscribe((topic) => {
    if (topic === 'clips') {
      app.simulator.unit.isAccessPointOn = false;
    }
  });
  expect((await app.runSync()).errorKind).toBe('connectionLost');
  expect(await app.getClipStatuses()).toEqual({ large: 'failed', small: 'pending' });
});

describe('a hash mismatch', () => {
  async function setUpCorruptClip() {
    const app = await setUpLargeClip();
    app.simulator.injectFault({ kind: 'corrupt', ...IN_SECOND_RANGE });
    return { app, result: await app.runSync() };
  }

  it('fails the clip and discards its file', async () => {
    const { app, result } = await setUpCorruptClip();
    expect(result.rides[0]?.clips[0]).toMatchObject({
      status: 'failed',
      errorKind: 'hashMismatch',
    });
    expect(listFileSizes(app)).toEqual([1000]);
  });

  it('is repaired by a retry', async () => {
    const { app } = await setUpCorruptClip();
    await app.runSync();
    expect(await hasLargeClip(app)).toBe(true);
  });
});

describe('an overwritten clip', () => {
  async function setUpOverwrittenClip() {
    const app = await setUpLargeClip();
    app.simulator.injectFault({ kind: 'notFound', ...IN_SECOND_RANGE });
    return { app, result: await app.runSync() };
  }

  it('is reported as skipped, and leaves no partial file', async () => {
    const { app, result } = await setUpOverwrittenClip();
    expect(summarizeSync(result.rides).clips).toMatchObject({ skipped: 1, failed: 0 });
    expect(listFileSizes(app)).toEqual([1000]);
  });

  it('is not requested by later syncs', async () => {
    const { app } = await setUpOverwrittenClip();
    expect(isCleanSync(await app.runSync())).toBe(true);
    expect((await app.getClip('large')).status).toBe('overwritten');
  });
});

describe('storage', () => {
  it('pauses before a clip that would leave less than 200 MB', async () => {
    const app = await setUpLargeClip();
    app.simulator.phone.freeBytes = MIN_FREE_BYTES + LARGE_CLIP.length - 1;
    expect((await app.runSync()).errorKind).toBe('storageFull');
    expect(app.listRequests('/v1/clips/')).toEqual([]);
  });

  it('copies a clip that leaves exactly 200 MB', async () => {
    const app = await setUpLargeClip();
    app.simulator.phone.freeBytes = MIN_FREE_BYTES + LARGE_CLIP.length;
    expect(isCleanSync(await app.runSync())).toBe(true);
  });

  it.each(['append', 'move'] as const)('pauses when %s fails, and continues', async (method) => {
    const app = await setUpLargeClip();
    jest
      .spyOn(app.platform.files, method)
      .mockRejectedValueOnce(new LeewayError('storageFull', 'The write failed'));
    expect((await app.runSync()).errorKind).toBe('storageFull');
    expect((await app.getClip('large')).status).toBe('pending');

    await app.runSync();
    expect(await hasLargeClip(app)).toBe(true);
  });
});

it('keeps the stored ranges of a cancelled clip, which becomes pending', async () => {
  const app = await setUpLargeClip();
  await (await startStalledSync(app)).cancel();
  expect(await app.getClipStatuses()).toEqual({ large: 'pending', small: 'pending' });
  expect(listFileSizes(app)).toEqual([2 * MEGABYTE]);
});

describe('after a kill', () => {
  it('no clip stays downloading', async () => {
    const app = await setUpLargeClip();
    await startStalledSync(app);
    await launchApp(app.platform);
    expect(await app.getClipStatuses()).toEqual({ large: 'failed', small: 'pending' });
  });

  it('a clip that was already renamed is not downloaded again', async () => {
    const app = await setUpLargeClip();
    await app.runSync();
    await updateClipStatus(app.database, (await app.getClip('large')).id, 'downloading');
    app.simulator.requests.length = 0;
    await app.sync.start();
    await app.runSync();
    expect(listRanges(app)).toEqual([]);
    expect(await hasLargeClip(app)).toBe(true);
  });
});

describe('a removed clip', () => {
  async function setUpRemovedClips() {
    const app = await setUpLargeClip();
    await app.runSync();
    for (const { id, localUri } of await app.listClips()) {
      await updateClipStatus(app.database, id, 'removed');
      await app.platform.files.remove(localUri);
    }
    return app;
  }

  it('is not downloaded unasked', async () => {
    const app = await setUpRemovedClips();
    await app.runSync();
    expect(await app.getClipStatuses()).toEqual({ large: 'removed', small: 'removed' });
  });

  it('is downloaded, alone, by a sync that names it', async () => {
    const app = await setUpRemovedClips();
    await app.runSync((await app.getClip('large')).id);
    expect(await app.getClipStatuses()).toEqual({ large: 'ready', small: 'removed' });
  });
});

describe.each([
  ['first', 1],
  ['last', 3],
])('a ride that is deleted before the %s write of its clip', (_name, writeNumber) => {
  async function syncWithDeletion() {
    const app = await setUpLargeClip();
    const { append } = app.platform.files;
    let writeCount = 0;
    app.platform.files.append = async (path, bytes) => {
      writeCount += 1;
      if (writeCount === writeNumber) {
        await app.deletion.deleteRide((await app.getClip('large')).rideId);
      }
      await append(path, bytes);
    };
    return { app, result: await app.runSync() };
  }

  it('leaves no file', async () => {
    const { app } = await syncWithDeletion();
    expect(listFileSizes(app)).toEqual([]);
  });

  it('leaves the sync clean', async () => {
    const { result } = await syncWithDeletion();
    expect(isCleanSync(result)).toBe(true);
  });
});
