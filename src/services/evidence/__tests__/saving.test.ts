import { createTestServices } from '../../../../test/createTestServices';
import {
  createServicesWithEvent,
  createServicesWithPackage,
  listFilePaths,
  readReportHtml,
  seedEvent,
} from '../../../../test/evidenceFixtures';
import { buildClip, CLIP_BYTES, completeClips } from '../../../../test/rideFixtures';
import { waitUntil } from '../../../../test/waitUntil';
import { getClipState } from '../../../domain/evidence';
import { encodeUtf8 } from '../../../lib/bytes';
import { LeewayError } from '../../../lib/errors';

const CLIP_SHA256 = buildClip('clip-1').sha256;

type Setup = Awaited<ReturnType<typeof createServicesWithEvent>>;

const FAILURE = new LeewayError('storageFull', 'Injected by the test');
const FAILING_STEPS: Record<string, (setup: Setup) => unknown> = {
  'copying the clip': ({ platform: { files } }) =>
    jest.spyOn(files, 'copy').mockImplementation(async (_source, destination) => {
      await files.append(destination, CLIP_BYTES.slice(0, 3));
      throw FAILURE;
    }),
  'hashing the clip': ({ hasher }) => jest.spyOn(hasher, 'hashFile').mockRejectedValue(FAILURE),
  'storing the still': ({ platform: { files } }) => {
    const { append } = files;
    jest
      .spyOn(files, 'append')
      .mockImplementation((path, bytes) =>
        path.endsWith('.jpg') ? Promise.reject(FAILURE) : append(path, bytes),
      );
  },
  'printing the PDF': ({ platform }) =>
    jest.spyOn(platform.printer, 'print').mockRejectedValue(FAILURE),
  'writing the row': ({ database }) => {
    const { run } = database;
    jest
      .spyOn(database, 'run')
      .mockImplementation((sql, parameters) =>
        sql.includes('evidence_packages') ? Promise.reject(FAILURE) : run(sql, parameters),
      );
  },
};

describe('saving an event', () => {
  it('gives the package its own copy of the clip', async () => {
    const { platform, saved } = await createServicesWithPackage();

    expect(saved.clip?.localUri).toMatch(/^evidence\//);
    expect(platform.files.contents.get(saved.clip!.localUri)).toEqual(CLIP_BYTES);
  });

  it('stores the frame of the event as a JPEG file', async () => {
    const { platform, evidence, eventId } = await createServicesWithEvent();
    const extract = jest.spyOn(platform.stills, 'extractJpegBase64');

    const { clip, stillUri } = await evidence.saveEvent(eventId);

    expect(extract).toHaveBeenCalledWith(clip?.localUri, 8);
    expect([...platform.files.contents.get(stillUri!)!]).toEqual([0xff, 0xd8, 0xff, 0xd9]);
  });

  it('keeps a clip from which no still can be decoded', async () => {
    const { platform, evidence, eventId } = await createServicesWithEvent();
    platform.stills.extractJpegBase64 = async () => null;

    expect(await evidence.saveEvent(eventId)).toMatchObject({
      stillUri: null,
      clip: { sha256: CLIP_SHA256 },
    });
  });

  it('creates one package for two simultaneous saves', async () => {
    const { evidence, eventId } = await createServicesWithEvent();

    const [first, second] = await Promise.all([
      evidence.saveEvent(eventId),
      evidence.saveEvent(eventId),
    ]);

    expect(second.id).toBe(first.id);
    expect(await evidence.listPackages()).toHaveLength(1);
  });

  it('saves an event that has no clip', async () => {
    const { saved } = await createServicesWithPackage({ event: { clip: null } });

    expect(getClipState(saved)).toBe('none');
  });

  it('rejects an unknown event', async () => {
    const { evidence } = await createTestServices();

    await expect(evidence.saveEvent('unknown')).rejects.toMatchObject({ kind: 'notFound' });
  });

  it.each(Object.entries(FAILING_STEPS))('leaves nothing when %s fails', async (_, fail) => {
    const setup = await createServicesWithEvent();
    fail(setup);

    await expect(setup.evidence.saveEvent(setup.eventId)).rejects.toBe(FAILURE);

    expect(await setup.evidence.listPackages()).toEqual([]);
    expect(listFilePaths(setup.platform, 'evidence')).toEqual([]);
  });

  it('leaves nothing when the service stops midway', async () => {
    const { platform, evidence, eventId } = await createServicesWithEvent();
    platform.stills.extractJpegBase64 = async () => {
      void evidence.stop();
      return null;
    };

    await expect(evidence.saveEvent(eventId)).rejects.toMatchObject({ kind: 'cancelled' });

    expect(listFilePaths(platform, 'evidence')).toEqual([]);
  });

  it('refuses a damaged clip, and marks it for another download', async () => {
    const { platform, evidence, rides, eventId } = await createServicesWithEvent();
    platform.files.contents.set(listFilePaths(platform, 'clips')[0]!, encodeUtf8('damaged'));

    await expect(evidence.saveEvent(eventId)).rejects.toMatchObject({ kind: 'clipDamaged' });

    expect((await rides.getEventDetail(eventId)).event.clip?.status).toBe('failed');
  });
});

describe('a launch', () => {
  it('removes the files of interrupted work, and no others', async () => {
    const { platform, packageId } = await createServicesWithPackage();
    const expectedPaths = [...platform.files.contents.keys()];
    for (const path of ['evidence/no-row/clip.mp4', `evidence/${packageId}/x.pdf`, 'exports/a']) {
      await platform.files.append(path, CLIP_BYTES);
    }

    await createTestServices(platform);

    expect([...platform.files.contents.keys()]).toEqual(expectedPaths);
  });

  it('attaches a clip that arrived just before the app was killed', async () => {
    const { services, platform, packageId } = await createServicesWithPackage({
      isClipReady: false,
    });
    await services.stop();
    await completeClips(services);

    const { evidence } = await createTestServices(platform);

    await waitUntil(async () => (await evidence.getPackage(packageId)).clip !== null);
    expect((await evidence.getPackage(packageId)).clip?.sha256).toBe(CLIP_SHA256);
  });
});

describe('a package saved before its clip has arrived', () => {
  const createWaitingPackage = () => createServicesWithPackage({ isClipReady: false });

  it('is waiting, and prints no hash', async () => {
    const { platform, saved } = await createWaitingPackage();

    expect(getClipState(saved)).toBe('waiting');
    expect(readReportHtml(platform, saved)).not.toContain(CLIP_SHA256);
  });

  it('gains the clip and its hash when the clip becomes ready', async () => {
    const { services, platform, evidence, packageId } = await createWaitingPackage();

    await completeClips(services);

    await waitUntil(async () => (await evidence.getPackage(packageId)).clip !== null);
    expect(readReportHtml(platform, await evidence.getPackage(packageId))).toContain(CLIP_SHA256);
  });

  it.each(Object.entries(FAILING_STEPS))('is unchanged when %s fails', async (_, fail) => {
    const setup = await createWaitingPackage();
    const { services, platform, evidence, saved } = setup;
    await evidence.stop();
    await completeClips(services);
    fail(setup);

    await expect(evidence.attachReadyClips()).rejects.toBe(FAILURE);

    expect(await evidence.getPackage(saved.id)).toMatchObject({ clip: null, pdfUri: saved.pdfUri });
    expect(listFilePaths(platform, 'evidence')).toEqual([saved.pdfUri]);
  });

  it('counts as waiting for its ride', async () => {
    const { evidence, rideId } = await createWaitingPackage();

    expect(await evidence.countWaitingPackages(rideId)).toBe(1);
    expect(await evidence.countWaitingPackages('another-ride')).toBe(0);
  });

  it('stops waiting when the unit has overwritten the clip', async () => {
    const { evidence, database, packageId, rideId } = await createWaitingPackage();

    await database.run(`UPDATE clips SET status = 'overwritten'`);

    expect(getClipState(await evidence.getPackage(packageId))).toBe('lost');
    expect(await evidence.countWaitingPackages(rideId)).toBe(0);
  });

  it('stops waiting when its ride is deleted', async () => {
    const { evidence, deletion, packageId, rideId } = await createWaitingPackage();

    await deletion.deleteRide(rideId);

    expect(getClipState(await evidence.getPackage(packageId))).toBe('lost');
  });

  it('gains the clip when its deleted ride is imported again', async () => {
    const { services, evidence, deletion, packageId, rideId } = await createWaitingPackage();
    await deletion.deleteRide(rideId);

    await seedEvent(services);
    await evidence.attachReadyClips();

    expect(getClipState(await evidence.getPackage(packageId))).toBe('attached');
  });

  it('does not take another clip that has the same event id', async () => {
    const { services, evidence, deletion, packageId, rideId } = await createWaitingPackage();
    await deletion.deleteRide(rideId);

    await seedEvent(services, { event: { clip: buildClip('clip-1', encodeUtf8('another')) } });
    await evidence.attachReadyClips();

    expect(getClipState(await evidence.getPackage(packageId))).toBe('lost');
  });
});
