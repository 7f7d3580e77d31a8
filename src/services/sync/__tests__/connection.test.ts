import { createTestServices } from '../../../../test/createTestServices';
import { waitUntil } from '../../../../test/waitUntil';
import { countRides } from '../../../database/rides';
import { isCleanSync } from '../../../domain/syncProgress';
import { setUpSync, waitForStage, type SyncHarness } from './syncHarness';

const NORMAL_STATE = {
  joinedSsid: null,
  savedSsidCount: 0,
  isAccessPointOn: false,
  isBluetoothConnected: false,
  isOnUnitWifi: false,
  isKeptAwake: false,
};

function getPhoneState({ simulator, unitNetwork, platform }: SyncHarness) {
  return {
    joinedSsid: simulator.phone.joinedSsid,
    savedSsidCount: simulator.phone.savedSsids.size,
    isAccessPointOn: simulator.unit.isAccessPointOn,
    isBluetoothConnected: simulator.unit.isBluetoothConnected,
    isOnUnitWifi: unitNetwork.getState().isOnUnitWifi,
    isKeptAwake: platform.recorded.isKeptAwake,
  };
}

describe('link faults', () => {
  it.each([
    ['bluetoothOff', 'bluetoothOff'],
    ['bluetoothUnsupported', 'bluetoothUnsupported'],
    ['bluetoothPermissionDenied', 'bluetoothPermissionDenied'],
    ['noUnit', 'unitNotFound'],
    ['bondingRefused', 'bondingRefused'],
    ['connectionLost', 'connectionLost'],
    ['localNetworkDenied', 'localNetworkDenied'],
    ['wrongUnit', 'wrongUnit'],
  ] as const)('ends the scenario %s with %s and normal networking', async (scenario, errorKind) => {
    const app = await setUpSync({ scenario, timeouts: { automaticJoinMs: 20 } });
    expect(await app.runSync()).toMatchObject({ stage: 'ended', errorKind, rides: [] });
    expect(getPhoneState(app)).toEqual(NORMAL_STATE);
  });

  it('does not join a unit that reports another serial number over Bluetooth', async () => {
    const app = await setUpSync();
    app.simulator.unit.serialNumber = 'BC-OTHER';
    expect((await app.runSync()).errorKind).toBe('wrongUnit');
    expect(app.simulator.radioCalls).not.toContain('join');
  });

  it('continues when the rider allows the local network after the first requests', async () => {
    const app = await setUpSync({ scenario: 'localNetworkDenied' });
    const session = app.startSync();
    await waitUntil(() => app.simulator.requests.length >= 2);
    app.simulator.clearFaults();
    expect(isCleanSync(await session.run())).toBe(true);
  });

  it('ends with notFound for a forgotten unit', async () => {
    const app = await setUpSync();
    await app.devices.forgetDevice(app.deviceId);
    expect((await app.runSync()).errorKind).toBe('notFound');
  });
});

describe('joining by hand', () => {
  it.each([
    ['wifiJoinFails', 'wifiJoinFailed'],
    ['locationRefused', 'locationPermissionDenied'],
    ['locationServicesOff', 'locationServicesOff'],
  ] as const)('waits in the scenario %s until the unit answers', async (scenario, kind) => {
    const app = await setUpSync({ scenario });
    const session = app.startSync();
    await waitForStage(session, 'joiningManually');
    expect(session.store.getState().joinErrorKind).toBe(kind);

    app.simulator.phone.joinedSsid = app.simulator.unit.wifiSsid;
    expect(isCleanSync(await session.run())).toBe(true);
  });

  it('binds to the current network before each probe', async () => {
    const app = await setUpSync({ scenario: 'wifiJoinFails', timeouts: { manualJoinMs: 50 } });
    await app.runSync();
    const manualProbeCount = app.simulator.requests.length - 1;
    expect(app.simulator.radioCalls.filter((call) => call === 'bind')).toHaveLength(
      manualProbeCount,
    );
  });

  it('gives up when the access point would have stopped', async () => {
    const app = await setUpSync({ scenario: 'wifiJoinFails', timeouts: { manualJoinMs: 20 } });
    expect((await app.runSync()).errorKind).toBe('wifiJoinFailed');
  });

  it('is not needed when the join fails because the phone has already joined', async () => {
    const app = await setUpSync({ scenario: 'wifiJoinFails' });
    app.simulator.joinWifiByHand();
    expect(await app.runSync()).toMatchObject({ errorKind: null, joinErrorKind: null });
  });
});

describe('the location explanation', () => {
  it('comes before the join that shows the prompt', async () => {
    const app = await setUpSync({ scenario: 'locationPrompt' });
    const session = app.startSync();
    await waitForStage(session, 'explainingLocation');
    expect(app.simulator.radioCalls).not.toContain('join');

    session.chooseJoinMethod('automatic');
    expect(isCleanSync(await session.run())).toBe(true);
  });

  it('starts the access point without the prompt for a rider who joins by hand', async () => {
    const app = await setUpSync({ scenario: 'locationPrompt' });
    const session = app.startSync();
    session.chooseJoinMethod('manual');
    await waitForStage(session, 'joiningManually');
    expect(app.simulator.unit.isAccessPointOn).toBe(true);
    expect(app.simulator.phone.isLocationPromptPending).toBe(true);
  });
});

describe('normal networking', () => {
  it('is restored after a clean sync', async () => {
    const app = await setUpSync();
    await app.runSync();
    expect(getPhoneState(app)).toEqual(NORMAL_STATE);
  });

  it('is suspended, with the screen awake, during a transfer', async () => {
    const app = await setUpSync({ scenario: 'stalledTransfer' });
    await waitForStage(app.startSync(), 'copyingClips');
    expect(getPhoneState(app)).toMatchObject({ isOnUnitWifi: true, isKeptAwake: true });
  });

  it.each([
    ['locationPrompt', 'explainingLocation'],
    ['wifiJoinFails', 'joiningManually'],
    ['stalledTransfer', 'copyingClips'],
  ] as const)('is restored after a cancel in the scenario %s', async (scenario, stage) => {
    const app = await setUpSync({ scenario });
    const session = app.startSync();
    await waitForStage(session, stage);
    await session.cancel();
    expect(session.store.getState().errorKind).toBe('cancelled');
    expect(getPhoneState(app)).toEqual(NORMAL_STATE);
  });

  it('is restored when stop resolves', async () => {
    const app = await setUpSync({ scenario: 'stalledTransfer' });
    await waitForStage(app.startSync(), 'copyingClips');
    await app.sync.stop();
    expect(getPhoneState(app)).toEqual(NORMAL_STATE);
  });

  it('is restored when a join completes after the cancel', async () => {
    const app = await setUpSync();
    const { phone, unit } = app.simulator;
    let completeJoin: (() => void) | undefined;
    app.platform.wifi.join = () => new Promise((resolve) => (completeJoin = resolve));
    const session = app.startSync();
    await waitUntil(() => completeJoin !== undefined);
    await session.cancel();

    phone.savedSsids.add(unit.wifiSsid);
    completeJoin?.();
    await waitUntil(() => phone.savedSsids.size === 0);
    expect(getPhoneState(app)).toEqual(NORMAL_STATE);
  });

  it('is restored at the launch after a crash', async () => {
    const app = await setUpSync();
    app.simulator.joinWifiByHand();
    app.simulator.phone.savedSsids.add(app.simulator.unit.wifiSsid);
    await createTestServices(app.platform);
    expect(getPhoneState(app)).toMatchObject({ joinedSsid: null, savedSsidCount: 0 });
  });
});

describe('the device record', () => {
  it('takes the unit’s current info and the time of the sync', async () => {
    const app = await setUpSync();
    Object.assign(app.simulator.unit, { firmware: '3.0.0', batteryPct: 40 });
    await app.runSync();
    expect(await app.devices.getDevice(app.deviceId)).toMatchObject({
      firmware: '3.0.0',
      batteryPct: 40,
      lastSyncAt: expect.any(Number),
    });
  });
});

describe('a pending threshold', () => {
  async function setUpPendingThreshold() {
    const app = await setUpSync({ scenario: 'noUnit' });
    await app.devices.setThreshold(app.deviceId, 110);
    app.simulator.clearFaults();
    return app;
  }

  function listThresholds({ database }: SyncHarness) {
    return database.selectAll('SELECT threshold_cm AS thresholdCm FROM rides');
  }

  it('is written to the unit', async () => {
    const app = await setUpPendingThreshold();
    await app.runSync();
    expect(app.simulator.unit.thresholdCm).toBe(110);
  });

  it('does not apply to the rides of the sync that writes it', async () => {
    const app = await setUpPendingThreshold();
    await app.runSync();
    expect(await listThresholds(app)).toEqual([{ thresholdCm: 150 }, { thresholdCm: 150 }]);
  });

  it('is written although the transfer of a ride fails', async () => {
    const app = await setUpPendingThreshold();
    app.simulator.injectFault({ kind: 'serverError', path: '/v1/rides/r-0041' });
    await app.runSync();
    expect(app.simulator.unit.thresholdCm).toBe(110);
  });

  it('is written although the phone never joins the Wi-Fi', async () => {
    const app = await setUpPendingThreshold();
    app.simulator.setScenario('wifiJoinFails');
    await waitForStage(app.startSync(), 'joiningManually');
    expect(app.simulator.unit.thresholdCm).toBe(110);
  });
});

it('starts one sync for two requests', async () => {
  const app = await setUpSync();
  await Promise.all([app.runSync(), app.runSync()]);
  expect(app.simulator.radioCalls.filter((call) => call === 'connect')).toHaveLength(1);
  expect(await countRides(app.database)).toBe(2);
});
