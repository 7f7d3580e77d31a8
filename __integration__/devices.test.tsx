import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { insertTombstonesForAllRides } from '../src/database/tombstones';
import { registerCleanup } from '../test/cleanup';
import { createTestPlatform } from '../test/createTestPlatform';
import { openTab, press, renderTestApp, typeText } from '../test/renderTestApp';
import { buildUnitRide, UNIT_ORIGIN } from '../test/rideFixtures';
import { attachSimulatedUnit, pairSimulatedUnit } from '../test/simulatedUnit';
import { waitUntil } from '../test/waitUntil';

const UNIT_LABEL = /^BikeCam 4F2A,/;

async function openPairing(scenario = 'default') {
  const platform = createTestPlatform();
  const simulator = await attachSimulatedUnit(platform, { scenario });
  await renderTestApp({ platform });
  await openTab('Devices');
  await press('Pair my unit');
  return { platform, simulator };
}

async function startScan(scenario?) {
  const context = await openPairing(scenario);
  await press('Search for units');
  return context;
}

async function openDeviceDetail(seedDevice?) {
  const platform = createTestPlatform();
  const simulator = await attachSimulatedUnit(platform);
  await renderTestApp({
    platform,
    seed: async (services) => {
      const device = await pairSimulatedUnit(services, simulator);
      await seedDevice?.(services, device);
    },
  });
  await openTab('Devices');
  await press(UNIT_LABEL);
  return { platform, simulator, password: simulator.unit.wifiPassword };
}

const appStateListeners = new Set();

beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

function emitAppState(status) {
  return act(async () => [...appStateListeners].forEach((listener) => listener(status)));
}

describe('Pairing', () => {
  it('acceptance check 2: a tapped unit appears in Devices with its firmware', async () => {
    await startScan();
    await press('BikeCam 4F2A, Strong signal, Battery 82%');
    expect(await screen.findByText('Firmware 2.4.1')).toBeOnTheScreen();
  });

  it('can be skipped without a system prompt', async () => {
    const { simulator } = await openPairing();
    await press('Not now');
    expect(await screen.findByText('No unit paired yet')).toBeOnTheScreen();
    expect(simulator.radioCalls).not.toContain('prepare');
  });

  it('pairs the chosen one of several units', async () => {
    await startScan('severalUnits');
    await press(/^BikeCam 91C7,/);
    expect(await screen.findByText('Firmware 2.3.0')).toBeOnTheScreen();
  });

  it.each([
    ['bluetoothOff', 'Bluetooth is off', 'bluetooth'],
    ['bluetoothPermissionDenied', 'Bluetooth isn’t allowed', 'app'],
    ['locationServicesOff', 'Location is off', 'location'],
  ])('explains %s and links to its settings', async (scenario, title, settingsTarget) => {
    const { platform } = await startScan(scenario);
    await screen.findByRole('heading', { name: title });
    await press('Open settings');
    expect(platform.recorded.openedSettings).toEqual([settingsTarget]);
  });

  it('scans again when the rider returns with Bluetooth on', async () => {
    const { simulator } = await startScan('bluetoothOff');
    await screen.findByText('Bluetooth is off');
    simulator.clearFaults();
    await emitAppState('active');
    expect(await screen.findByRole('button', { name: UNIT_LABEL })).toBeOnTheScreen();
  });

  it('offers the file import on a phone without Bluetooth LE', async () => {
    await startScan('bluetoothUnsupported');
    await screen.findByText('This phone can’t pair');
    expect(screen.getByRole('button', { name: 'Import from file' })).toBeOnTheScreen();
  });

  it('offers a retry when no unit is found within 20 s', async () => {
    const { simulator } = await openPairing('noUnit');
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
    registerCleanup(() => jest.useRealTimers());
    await press('Search for units');
    await act(() => waitUntil(() => simulator.radioCalls.includes('scan')));
    await act(async () => jest.advanceTimersByTime(20_000));
    jest.useRealTimers();
    await screen.findByText('No unit found');
    simulator.clearFaults();
    await press('Try again');
    expect(await screen.findByRole('button', { name: UNIT_LABEL })).toBeOnTheScreen();
  });

  it.each([
    ['bondingRefused', 'Pairing wasn’t confirmed'],
    ['connectionLost', 'Connection lost'],
  ])('explains %s and pairs on a retry', async (scenario, title) => {
    const { simulator } = await startScan(scenario);
    await press(UNIT_LABEL);
    await screen.findByRole('heading', { name: title });
    simulator.clearFaults();
    await press('Try again');
    await press(UNIT_LABEL);
    expect(await screen.findByText('1 unit paired')).toBeOnTheScreen();
  });

  it('stops the scan when the rider leaves', async () => {
    const { platform } = await openPairing();
    const scan = jest.spyOn(platform.bluetooth, 'scan');
    await press('Search for units');
    await screen.findByText('1 unit found');
    await press('Not now');
    const [, , signal] = scan.mock.calls[0];
    expect(signal.aborted).toBe(true);
  });
});

describe('Device detail', () => {
  it('acceptance check 3: Show reveals the password until the rider leaves', async () => {
    const { password } = await openDeviceDetail();
    await press('Show');
    expect(await screen.findByText(password)).toBeOnTheScreen();
    await press('Back');
    await press(UNIT_LABEL);
    await screen.findByRole('button', { name: 'Show' });
    expect(screen.queryByText(password)).not.toBeOnTheScreen();
  });

  it('hides the password when the app leaves the foreground', async () => {
    const { password } = await openDeviceDetail();
    await press('Show');
    await screen.findByText(password);
    await emitAppState('inactive');
    await waitFor(() => expect(screen.queryByText(password)).not.toBeOnTheScreen());
  });

  it('hides the password when another screen covers it', async () => {
    const { simulator, password } = await openDeviceDetail();
    await press('Show');
    await screen.findByText(password);
    simulator.phone.radioFault = 'bluetoothOff';
    await press('Sync rides');
    await waitFor(() =>
      expect(screen.queryByText(password, { includeHiddenElements: true })).not.toBeOnTheScreen(),
    );
  });

  it('offers to pair again when the password is missing', async () => {
    const { platform } = await openDeviceDetail();
    platform.secrets.entries.clear();
    await press('Show');
    await press('Pair again');
    expect(await screen.findByText('Connect your unit')).toBeOnTheScreen();
  });

  it('renames the unit', async () => {
    await openDeviceDetail();
    await press('Rename');
    await typeText('Name', 'Commuter bike');
    await press('Save');
    expect(await screen.findByRole('heading', { name: 'Commuter bike' })).toBeOnTheScreen();
  });

  it('writes the threshold to the unit', async () => {
    const { simulator } = await openDeviceDetail();
    await press(/^Set threshold/);
    await press('Decrease threshold');
    await press('Save');
    await screen.findByText('Threshold set to 145 cm');
    expect(simulator.unit.thresholdCm).toBe(145);
  });

  it('shows the threshold as pending while the unit is out of reach', async () => {
    const { simulator } = await openDeviceDetail();
    simulator.phone.radioFault = 'unitNotFound';
    await press(/^Set threshold/);
    await press('Out of town', 'radio');
    await press('Save');
    expect(
      await screen.findByRole('button', { name: /Pending until next sync, 200.cm$/ }),
    ).toBeOnTheScreen();
  });

  it('allows the import of deleted rides again', async () => {
    await openDeviceDetail(async ({ rideImporter, database }, device) => {
      await rideImporter.importRide(buildUnitRide(), { ...UNIT_ORIGIN, deviceId: device.id });
      await insertTombstonesForAllRides(database);
    });
    await press('Import deleted rides again, 1 deleted ride');
    await press('Import at next sync');
    await waitFor(() => expect(screen.queryByText('1 deleted ride')).not.toBeOnTheScreen());
  });

  it('forgets the unit after a confirmation', async () => {
    await openDeviceDetail();
    await press('Forget');
    await press('Forget unit');
    expect(await screen.findByText('No unit paired yet')).toBeOnTheScreen();
  });
});
