import { createTestPlatform } from '../../../../test/createTestPlatform';
import { createTestServices } from '../../../../test/createTestServices';
import { attachFakeBackend, TEST_SURVEY } from '../../../../test/fakeBackend';
import { attachSimulatedUnit, pairSimulatedUnit } from '../../../../test/simulatedUnit';
import { waitUntil } from '../../../../test/waitUntil';
import { EMPTY_REPORT_DETAILS } from '../../../domain/reportDetails';
import {
  countRows,
  killAndRelaunch,
  listFiles,
  rejectWhileClipsExist,
  seedIncident,
  setClockAfterRide,
} from './deletionFixtures';

/** A phone with a ride, exported evidence, a survey draft and an upload that awaits its retry. */
async function createFilledApp() {
  const platform = createTestPlatform();
  setClockAfterRide(platform);
  const backend = attachFakeBackend(platform);
  backend.surveys = [TEST_SURVEY];
  const services = await createTestServices(platform);
  const { evidence, settings, sharing, surveys } = services;
  await settings.updateSettings({ consent: { shareStats: true, surveys: true } });

  const { id: packageId } = await evidence.saveEvent((await seedIncident(services)).eventId);
  await evidence.updateDetails(packageId, { ...EMPTY_REPORT_DETAILS, reporterName: 'Kim Roth' });
  await evidence.exportPackage(packageId, 'share');
  await surveys.refreshSurveys();
  await surveys.saveDraft(TEST_SURVEY.id, { answers: { comment: 'Lanes' }, contactEmail: null });
  backend.fault = 503;
  await expect(sharing.uploadNow()).rejects.toMatchObject({ kind: 'serverUnreachable' });
  backend.fault = null;
  return { ...services, backend, packageId };
}

async function listFilledTables(services) {
  const tables = await services.database.selectAll(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
  );
  const rowCounts = await Promise.all(tables.map(({ name }) => countRows(services, name)));
  return tables.filter((_, index) => rowCounts[index] > 0).map(({ name }) => name);
}

it('leaves only tombstones in the database', async () => {
  const app = await createFilledApp();
  await app.deletion.deleteAllData();
  expect(await listFilledTables(app)).toEqual(['tombstones']);
});

it('leaves no file', async () => {
  const app = await createFilledApp();
  await app.deletion.deleteAllData();
  expect(listFiles(app, '')).toEqual([]);
});

it('sends nothing, also at the next launch', async () => {
  const app = await createFilledApp();
  await app.deletion.deleteAllData();
  await (await createTestServices(app.platform)).sharing.updateQueue();
  expect(app.backend.segments).toEqual([]);
});

it('keeps consent', async () => {
  const app = await createFilledApp();
  await app.deletion.deleteAllData();
  expect(app.settings.store.getState().consent).toMatchObject({ shareStats: true, surveys: true });
});

it('keeps a held package exportable', async () => {
  const app = await createFilledApp();
  await app.evidence.setHeld(app.packageId, true);
  await app.deletion.deleteAllData();
  expect(await app.evidence.exportPackage(app.packageId, 'files')).toBe(true);
});

it('deletes a held package that the rider released', async () => {
  const app = await createFilledApp();
  await app.evidence.setHeld(app.packageId, true);
  await app.deletion.deleteAllData([app.packageId]);
  expect(await app.evidence.listPackages()).toEqual([]);
});

it('reports progress that rises to 1', async () => {
  const app = await createFilledApp();
  await seedIncident(app, { id: 'second-ride' });
  const onProgress = jest.fn();
  await app.deletion.deleteAllData([], onProgress);
  expect(onProgress.mock.calls.flat()).toEqual([0.3, 0.6, 0.9, 1]);
});

it('deletes the rides on a disk that the clips have filled', async () => {
  const app = await createFilledApp();
  rejectWhileClipsExist(app, app.database, 'runTransaction');
  await app.deletion.deleteAllData();
  expect(await countRows(app, 'rides')).toBe(0);
});

it('aborts a running upload', async () => {
  const app = await createFilledApp();
  app.backend.fault = 'stall';
  const callCount = app.backend.calls.length;
  const upload = app.sharing.uploadNow().catch((error) => error);
  await waitUntil(() => app.backend.calls.length > callCount);
  await app.deletion.deleteAllData();
  expect(await upload).toMatchObject({ kind: 'cancelled' });
});

describe('during a sync', () => {
  async function deleteDuringSync() {
    const platform = createTestPlatform();
    const simulator = await attachSimulatedUnit(platform);
    const services = await createTestServices(platform);
    const { id: deviceId } = await pairSimulatedUnit(services, simulator);
    simulator.injectFault({ kind: 'stall', skipCount: 1 });
    const sync = services.sync.prepareSession({ deviceId }).run();
    await waitUntil(() => listFiles(services, 'clips/').length > 0);
    await services.deletion.deleteAllData();
    await sync;
    return services;
  }

  it('leaves no clip file', async () => {
    expect(listFiles(await deleteDuringSync(), '')).toEqual([]);
  });

  it('keeps the pairing', async () => {
    expect(await listFilledTables(await deleteDuringSync())).toEqual(['devices', 'tombstones']);
  });
});

describe.each([
  ['before the rides are deleted', (app) => ({ object: app.database, method: 'runTransaction' })],
  [
    'before evidence is deleted',
    (app) => ({ object: app.evidence, method: 'removeUnheldPackages' }),
  ],
  ['before the cache is cleared', (app) => ({ object: app.platform.files, method: 'clearCache' })],
])('after a kill %s', (_name, getKillPoint) => {
  it('finishes at the next launch', async () => {
    const app = await createFilledApp();
    const relaunched = await killAndRelaunch(app, getKillPoint(app), app.deletion.deleteAllData);
    expect([await listFilledTables(relaunched), listFiles(relaunched, '')]).toEqual([
      ['tombstones'],
      [],
    ]);
  });
});

it('does not delete later rides at the next launch after a failure', async () => {
  const app = await createFilledApp();
  app.platform.files.clearCache = jest.fn().mockRejectedValueOnce(new Error('injected failure'));
  await expect(app.deletion.deleteAllData()).rejects.toThrow('injected failure');
  await seedIncident(app, { id: 'later-ride' });
  expect(await countRows(await createTestServices(app.platform), 'rides')).toBe(1);
});
