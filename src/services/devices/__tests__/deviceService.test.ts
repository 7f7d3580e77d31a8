import { attachSimulatedUnit } from '../../../../test/simulatedUnit';
import { createTestPlatform } from '../../../../test/createTestPlatform';
import { createTestServices } from '../../../../test/createTestServices';
import { buildUnitRide, UNIT_ORIGIN } from '../../../../test/rideFixtures';
import { insertTombstonesForAllRides } from '../../../database/tombstones';

async function setUp() {
  const platform = createTestPlatform();
  const simulator = await attachSimulatedUnit(platform);
  const services = await createTestServices(platform);
  const pair = (controller = new AbortController()) =>
    services.devices.pairUnit(simulator.unit, controller.signal);
  return { ...services, simulator, pair };
}

async function setUpPaired() {
  const context = await setUp();
  const { id } = await context.pair();
  const importRide = () =>
    context.rideImporter.importRide(buildUnitRide(), { ...UNIT_ORIGIN, deviceId: id });
  return { ...context, id, importRide };
}

describe('pairUnit', () => {
  it('stores what the unit reports under its serial number', async () => {
    const { devices } = await setUpPaired();
    expect(await devices.listDevices()).toEqual([
      {
        id: 'BC-2026-4F2A',
        bleId: 'simulated-4F2A',
        name: 'BikeCam 4F2A',
        firmware: '2.4.1',
        wifiSsid: 'BikeCam-4F2A',
        thresholdCm: 150,
        pendingThresholdCm: null,
        lastSyncAt: null,
        batteryPct: 82,
      },
    ]);
  });

  it('keeps the password in the secret store and out of the database', async () => {
    const { platform, simulator } = await setUpPaired();
    const { wifiPassword } = simulator.unit;
    expect([...platform.secrets.entries.values()]).toEqual([wifiPassword]);
    expect(Buffer.from(platform.memoryDatabase.exportBytes()).includes(wifiPassword)).toBe(false);
  });

  it('updates a known unit and keeps the name that the rider gave it', async () => {
    const { devices, simulator, pair, id } = await setUpPaired();
    await devices.renameDevice(id, 'Commuter bike');
    Object.assign(simulator.unit, { bleId: 'new', firmware: '3.0', wifiPassword: 'new-password' });
    await pair();
    expect(await devices.listDevices()).toMatchObject([
      { name: 'Commuter bike', bleId: 'new', firmware: '3.0' },
    ]);
    expect(await devices.getWifiPassword(id)).toBe('new-password');
  });

  it('names a unit without an advertised name after its network', async () => {
    const { simulator, pair } = await setUp();
    simulator.unit.name = null;
    expect((await pair()).name).toBe('BikeCam-4F2A');
  });

  it('disconnects afterwards', async () => {
    const { simulator } = await setUpPaired();
    expect(simulator.unit.isBluetoothConnected).toBe(false);
  });

  it.each(['bluetoothOff', 'unitNotFound', 'bondingRefused', 'connectionLost'])(
    'rejects with %s, and leaves no record and no connection',
    async (kind) => {
      const { devices, simulator, pair } = await setUp();
      simulator.phone.radioFault = kind;
      await expect(pair()).rejects.toMatchObject({ kind });
      expect(await devices.listDevices()).toEqual([]);
      expect(simulator.unit.isBluetoothConnected).toBe(false);
    },
  );

  it('stores nothing when it is cancelled while connecting', async () => {
    const { devices, platform, pair } = await setUp();
    const controller = new AbortController();
    const { connect } = platform.bluetooth;
    platform.bluetooth.connect = (...parameters) =>
      connect(...parameters).finally(() => controller.abort());
    await expect(pair(controller)).rejects.toMatchObject({ kind: 'cancelled' });
    expect(await devices.listDevices()).toEqual([]);
  });
});

describe('renameDevice', () => {
  it('trims the name', async () => {
    const { devices, id } = await setUpPaired();
    await devices.renameDevice(id, "  Anna's <bike> ");
    expect((await devices.getDevice(id)).name).toBe("Anna's <bike>");
  });

  it.each(['  ', 'x'.repeat(41)])('refuses the name "%s"', async (name) => {
    const { devices, id } = await setUpPaired();
    await expect(devices.renameDevice(id, name)).rejects.toThrow(RangeError);
  });
});

describe('setThreshold', () => {
  it('writes to a unit in reach', async () => {
    const { devices, simulator, id } = await setUpPaired();
    expect(await devices.setThreshold(id, 200)).toBe('written');
    expect(simulator.unit.thresholdCm).toBe(200);
    expect(await devices.getDevice(id)).toMatchObject({
      thresholdCm: 200,
      pendingThresholdCm: null,
    });
  });

  it('stays pending when the unit is out of reach', async () => {
    const { devices, simulator, id } = await setUpPaired();
    simulator.phone.radioFault = 'unitNotFound';
    expect(await devices.setThreshold(id, 100)).toBe('pending');
    expect(await devices.getDevice(id)).toMatchObject({
      thresholdCm: 150,
      pendingThresholdCm: 100,
    });
  });

  it('writes nothing to a different unit with the same Bluetooth id', async () => {
    const { devices, simulator, id } = await setUpPaired();
    simulator.unit.serialNumber = 'OTHER';
    expect(await devices.setThreshold(id, 120)).toBe('pending');
    expect(simulator.unit.thresholdCm).toBe(150);
  });

  it('leaves the radio alone while another session uses it', async () => {
    const { devices, simulator, id } = await setUpPaired();
    simulator.radioCalls = [];
    expect(await devices.runWithRadio(() => devices.setThreshold(id, 120))).toBe('pending');
    expect(simulator.radioCalls).toEqual([]);
  });

  it('ends with the last of two overlapping values', async () => {
    const { devices, simulator, id } = await setUpPaired();
    await Promise.all([devices.setThreshold(id, 120), devices.setThreshold(id, 180)]);
    expect(simulator.unit.thresholdCm).toBe(180);
  });

  it.each([99, 201, 150.5, NaN])('refuses %d cm', async (thresholdCm) => {
    const { devices, id } = await setUpPaired();
    await expect(devices.setThreshold(id, thresholdCm)).rejects.toThrow(RangeError);
  });

  it('keeps a value pending that the rider chose during a write', async () => {
    const { devices, simulator, id } = await setUpPaired();
    await devices.runWithRadio(async () => {
      await devices.setThreshold(id, 120);
      await devices.connectToUnit(id, {
        connect: async () => undefined,
        readInfo: async () => simulator.unit,
        writeThreshold: () => devices.setThreshold(id, 180),
      });
    });
    expect(await devices.getDevice(id)).toMatchObject({
      thresholdCm: 120,
      pendingThresholdCm: 180,
    });
  });
});

describe('forgetDevice', () => {
  it('deletes the record and the password', async () => {
    const { devices, platform, id } = await setUpPaired();
    await devices.forgetDevice(id);
    expect(await devices.listDevices()).toEqual([]);
    expect(platform.secrets.entries.size).toBe(0);
  });

  it('keeps the record when the password cannot be deleted', async () => {
    const { devices, platform, id } = await setUpPaired();
    platform.secrets.remove = () => Promise.reject(new Error('keychain locked'));
    await expect(devices.forgetDevice(id)).rejects.toThrow('keychain locked');
    expect(await devices.listDevices()).toHaveLength(1);
  });

  it('removes the Wi-Fi configuration', async () => {
    const { devices, simulator, id } = await setUpPaired();
    simulator.phone.savedSsids.add(simulator.unit.wifiSsid);
    await devices.forgetDevice(id);
    expect(simulator.phone.savedSsids.size).toBe(0);
  });

  it('keeps the rides and the tombstones', async () => {
    const { devices, database, importRide, id } = await setUpPaired();
    await importRide();
    await insertTombstonesForAllRides(database);
    await devices.forgetDevice(id);
    expect(await devices.getRideCounts(id)).toEqual({ rideCount: 1, deletedRideCount: 1 });
  });

  it('is not undone by a later connection', async () => {
    const { devices, platform, id } = await setUpPaired();
    await devices.forgetDevice(id);
    await devices.setThreshold(id, 120);
    expect(platform.secrets.entries.size).toBe(0);
  });
});

it('unblocks deleted rides on request', async () => {
  const { devices, database, importRide, id } = await setUpPaired();
  await importRide();
  await insertTombstonesForAllRides(database);
  await devices.allowImportOfDeletedRides(id);
  expect((await devices.getRideCounts(id)).deletedRideCount).toBe(0);
});

it('lists the most recently synced device first', async () => {
  const { devices, simulator, pair, id } = await setUpPaired();
  simulator.unit.serialNumber = 'SECOND';
  await pair();
  await devices.recordSync('SECOND');
  expect((await devices.listDevices()).map((device) => device.id)).toEqual(['SECOND', id]);
});

it('rejects with wifiPasswordMissing when the secret store lost the password', async () => {
  const { devices, platform, id } = await setUpPaired();
  platform.secrets.entries.clear();
  await expect(devices.getWifiPassword(id)).rejects.toMatchObject({ kind: 'wifiPasswordMissing' });
});
