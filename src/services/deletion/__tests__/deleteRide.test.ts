import { createTestServices } from '../../../../test/createTestServices';
import { CLIP_BYTES } from '../../../../test/rideFixtures';
import { pairSimulatedUnit } from '../../../../test/simulatedUnit';
import { countPendingSegments } from '../../../database/segments';
import { setUpSync } from '../../sync/__tests__/syncHarness';
import {
  countRows,
  killAndRelaunch,
  listFiles,
  seedIncident,
  setClockAfterRide,
} from './deletionFixtures';

it.each(['rides', 'routes', 'events', 'clips'])("deletes only that ride's %s", async (table) => {
  const services = await createTestServices();
  const { rideId } = await seedIncident(services);
  await seedIncident(services, { id: 'other-ride' });
  await services.deletion.deleteRide(rideId);
  expect(await countRows(services, table)).toBe(1);
});

it("removes only that ride's clip files", async () => {
  const services = await createTestServices();
  const deleted = await seedIncident(services);
  const kept = await seedIncident(services, { id: 'other-ride' });
  await services.deletion.deleteRide(deleted.rideId);
  expect(listFiles(services, 'clips/')).toEqual([expect.stringContaining(kept.rideId)]);
});

it("removes the ride's queued segments", async () => {
  const services = await createTestServices();
  setClockAfterRide(services.platform);
  const { rideId } = await seedIncident(services);
  await services.settings.updateSettings({ consent: { shareStats: true } });
  await services.sharing.updateQueue();
  expect(await countPendingSegments(services.database)).toBe(1);

  await services.deletion.deleteRide(rideId);
  expect(await countPendingSegments(services.database)).toBe(0);
});

it('keeps the evidence of the ride exportable', async () => {
  const services = await createTestServices();
  const { rideId, eventId } = await seedIncident(services);
  const { id } = await services.evidence.saveEvent(eventId);
  await services.deletion.deleteRide(rideId);
  await services.evidence.exportPackage(id, 'photos');
  expect(services.platform.recorded.exportedFiles[0].bytes).toEqual(CLIP_BYTES);
});

it('removes the clip files at the next launch after a kill', async () => {
  const services = await createTestServices();
  const { rideId } = await seedIncident(services);
  const killPoint = { object: services.platform.files, method: 'remove' };
  const relaunched = await killAndRelaunch(services, killPoint, () =>
    services.deletion.deleteRide(rideId),
  );
  expect(listFiles(relaunched, 'clips/')).toEqual([]);
});

describe('with a unit that keeps its copy', () => {
  async function syncAndDeleteOneRide() {
    const app = await setUpSync();
    await app.runSync();
    await app.deletion.deleteRide((await app.getClip('c-15')).rideId);
    return app;
  }

  it('does not import the ride again', async () => {
    const app = await syncAndDeleteOneRide();
    await app.runSync();
    expect(await countRows(app, 'rides')).toBe(1);
  });

  it('does not import the ride again after Forget and a new pairing', async () => {
    const app = await syncAndDeleteOneRide();
    await app.devices.forgetDevice(app.deviceId);
    await pairSimulatedUnit(app, app.simulator);
    await app.runSync();
    expect(await countRows(app, 'rides')).toBe(1);
  });

  it('does not import the ride again after Delete all', async () => {
    const app = await syncAndDeleteOneRide();
    await app.deletion.deleteAllData();
    await app.runSync();
    expect(await countRows(app, 'rides')).toBe(0);
  });
});
