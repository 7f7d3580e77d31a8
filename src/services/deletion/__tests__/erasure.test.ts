import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { registerCleanup } from '../../../../test/cleanup';
import { createTestPlatform } from '../../../../test/createTestPlatform';
import { createTestServices } from '../../../../test/createTestServices';
import { openFileDatabase } from '../../../../test/fileDatabase';
import { buildUnitRide, UNIT_ORIGIN } from '../../../../test/rideFixtures';
import { killAndRelaunch } from './deletionFixtures';

const LONGITUDE = 12.43219;

/** Routes and evidence hold coordinates as text, events as big-endian doubles. */
function encodeLongitude() {
  const double = Buffer.alloc(8);
  double.writeDoubleBE(LONGITUDE);
  return { text: Buffer.from(String(LONGITUDE)), double };
}

/** Stores one ride along `LONGITUDE` between other rides, in a database file with a WAL. */
async function createFileBackedApp() {
  const directory = mkdtempSync(path.join(tmpdir(), 'leeway-test-'));
  const filePath = path.join(directory, 'leeway.db');
  const connection = openFileDatabase(filePath);
  registerCleanup(() => rmSync(directory, { recursive: true }));
  registerCleanup(connection.closeAsync);
  const platform = { ...createTestPlatform(), openDatabase: async () => connection };
  const services = await createTestServices(platform);

  const rideIds = [];
  for (const id of ['before', 'target', 'after']) {
    const ride = buildUnitRide({ id, events: Array(20).fill({}) });
    if (id === 'target') {
      [...ride.route, ...ride.events].forEach((point) => (point.lon = LONGITUDE));
    }
    rideIds.push((await services.rideImporter.importRide(ride, UNIT_ORIGIN)).rideId);
  }

  function findLongitude() {
    return Object.entries({ database: filePath, wal: `${filePath}-wal` }).flatMap(
      ([file, location]) =>
        Object.entries(encodeLongitude())
          .filter(([, bytes]) => readFileSync(location).includes(bytes))
          .map(([encoding]) => `${encoding} in ${file}`),
    );
  }

  return { ...services, connection, rideId: rideIds[1], findLongitude };
}

/** The package then holds the only copy of `LONGITUDE`. */
async function createAppWithPackageOfDeletedRide() {
  const app = await createFileBackedApp();
  const { events } = await app.rides.getRideDetail(app.rideId);
  const { id: packageId } = await app.evidence.saveEvent(events[0].id);
  await app.deletion.deleteRide(app.rideId);
  return { ...app, packageId };
}

it('finds the coordinates of a stored ride in the WAL', async () => {
  const app = await createFileBackedApp();
  expect(app.findLongitude()).toEqual(expect.arrayContaining(['text in wal', 'double in wal']));
});

it('leaves no coordinate in the database file or its WAL after Delete ride', async () => {
  const app = await createFileBackedApp();
  await app.deletion.deleteRide(app.rideId);
  expect(app.findLongitude()).toEqual([]);
});

it('leaves no coordinate in the database file or its WAL after Delete all', async () => {
  const app = await createFileBackedApp();
  const { events } = await app.rides.getRideDetail(app.rideId);
  await app.evidence.saveEvent(events[0].id);
  await app.deletion.deleteAllData();
  expect(app.findLongitude()).toEqual([]);
});

describe('deleting a package', () => {
  it('leaves no coordinate in the database file or its WAL', async () => {
    const app = await createAppWithPackageOfDeletedRide();
    await app.deletion.deletePackage(app.packageId);
    expect(app.findLongitude()).toEqual([]);
  });

  it('erases the coordinates at the next launch after a kill', async () => {
    const app = await createAppWithPackageOfDeletedRide();
    const killPoint = { object: app.platform.files, method: 'clearCache' };
    await killAndRelaunch(app, killPoint, () => app.deletion.deletePackage(app.packageId));
    expect(app.findLongitude()).toEqual([]);
  });
});

describe('when the disk is too full for VACUUM', () => {
  async function deleteRideWithoutVacuum() {
    const app = await createFileBackedApp();
    const { execAsync } = app.connection;
    app.connection.execAsync = (sql) =>
      sql === 'VACUUM' ? Promise.reject(new Error('database or disk is full')) : execAsync(sql);
    await app.deletion.deleteRide(app.rideId);
    app.connection.execAsync = jest.fn(execAsync);
    return app;
  }

  it('deletes the ride and empties the WAL', async () => {
    expect((await deleteRideWithoutVacuum()).findLongitude()).toEqual([]);
  });

  it('runs VACUUM at the next launch', async () => {
    const app = await deleteRideWithoutVacuum();
    await createTestServices(app.platform);
    expect(app.connection.execAsync).toHaveBeenCalledWith('VACUUM');
  });
});
