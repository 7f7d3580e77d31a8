import { createTestServices } from '../../../../test/createTestServices';
import { CLIP_BYTES, completeClips, RIDE_START } from '../../../../test/rideFixtures';
import { DAY_MS } from '../../../domain/instant';
import { setUpSync } from '../../sync/__tests__/syncHarness';
import {
  killAndRelaunch,
  listFiles,
  rejectWhileClipsExist,
  seedIncident,
} from './deletionFixtures';

async function createAppWithOldAndNewClip() {
  const services = await createTestServices();
  services.platform.clock.now = () => RIDE_START + DAY_MS;
  const old = await seedIncident(services, { id: 'old', startedAt: RIDE_START - 40 * DAY_MS });
  const recent = await seedIncident(services, { id: 'recent' });
  return { ...services, old, recent };
}

async function listClipStatuses({ database }) {
  const clips = await database.selectAll('SELECT status FROM clips ORDER BY rowid');
  return clips.map((clip) => clip.status);
}

it('counts the clips of each age', async () => {
  const { storage } = await createAppWithOldAndNewClip();
  expect((await storage.getUsage()).removableClips).toEqual([
    { minAgeDays: 90, count: 0, sizeBytes: 0 },
    { minAgeDays: 30, count: 1, sizeBytes: CLIP_BYTES.length },
    { minAgeDays: null, count: 2, sizeBytes: 2 * CLIP_BYTES.length },
  ]);
});

it('removes only the files of older clips', async () => {
  const app = await createAppWithOldAndNewClip();
  await app.storage.removeClips(30);
  expect(listFiles(app, 'clips/')).toEqual([expect.stringContaining(app.recent.rideId)]);
});

it('keeps the clip of an evidence package', async () => {
  const app = await createAppWithOldAndNewClip();
  const { id } = await app.evidence.saveEvent(app.old.eventId);
  await app.storage.removeClips(null);
  await app.evidence.exportPackage(id, 'photos');
  expect(app.platform.recorded.exportedFiles[0].bytes).toEqual(CLIP_BYTES);
});

it('keeps a clip that a package has not copied yet', async () => {
  const services = await createTestServices();
  const { eventId } = await seedIncident(services, { isClipReady: false });
  await services.evidence.saveEvent(eventId);
  await services.evidence.stop();
  await completeClips(services);
  await services.storage.removeClips(null);
  expect(listFiles(services, 'clips/')).toHaveLength(1);
});

it('marks the clips whose files are gone at the next launch after a kill', async () => {
  const app = await createAppWithOldAndNewClip();
  const killPoint = { object: app.database, method: 'run' };
  const relaunched = await killAndRelaunch(app, killPoint, () => app.storage.removeClips(30));
  expect(await listClipStatuses(relaunched)).toEqual(['removed', 'ready']);
});

it('works on a disk that is too full for any write', async () => {
  const app = await createAppWithOldAndNewClip();
  rejectWhileClipsExist(app, app.database, 'run');
  rejectWhileClipsExist(app, app.platform.preferences, 'set');
  await app.storage.removeClips(null);
  expect(await listClipStatuses(app)).toEqual(['removed', 'removed']);
});

it('does not download removed clips at the next sync', async () => {
  const app = await setUpSync();
  await app.runSync();
  await app.storage.removeClips(null);
  await app.runSync();
  expect(listFiles(app, 'clips/')).toEqual([]);
});
