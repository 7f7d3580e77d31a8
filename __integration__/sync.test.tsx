import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform, type AppStateStatus } from 'react-native';

import type { ScenarioName } from '../dev/simulator/scenarios';
import { createTestPlatform, type TestPlatform } from '../test/createTestPlatform';
import { press, renderTestApp } from '../test/renderTestApp';
import { attachSimulatedUnit, pairSimulatedUnit } from '../test/simulatedUnit';

const RIDE_CARD = /km · .*close overtakes/;
const CLEAN_SYNC_TOAST = '2 rides and 3 videos synced';

/** Opens the app with a paired unit, and taps Sync on Rides. */
async function startSync(scenario: ScenarioName = 'default') {
  const platform = createTestPlatform();
  const simulator = await attachSimulatedUnit(platform);
  jest.spyOn(platform.system, 'playSuccessHaptic');
  await renderTestApp({ platform, seed: (services) => pairSimulatedUnit(services, simulator) });
  simulator.setScenario(scenario);
  await press('Sync');
  return { platform, simulator };
}

async function startStalledSync() {
  const app = await startSync('stalledTransfer');
  await screen.findByText('Copying video 2 of 3');
  return app;
}

/** Android's back button, or the iOS swipe as react-native-screens reports it. */
async function triggerSystemBack() {
  if (Platform.OS === 'android') {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    fireEvent(
      screen.UNSAFE_getAllByProps({ preventNativeDismiss: true })[0],
      'nativeDismissCancelled',
      {
        nativeEvent: { dismissCount: 1 },
      },
    );
  }
}

async function selectColumn(platform: TestPlatform, table: string, column: string) {
  const connection = await platform.openDatabase();
  const rows = await connection.getAllAsync<{ value: string }>(
    `SELECT ${column} AS value FROM ${table}`,
    [],
  );
  return rows.map(({ value }) => value);
}

describe('a clean sync', () => {
  it('acceptance check 4: brings 2 rides and 3 ready clips, and ends on Rides', async () => {
    const { platform } = await startSync();
    await screen.findByText(CLEAN_SYNC_TOAST);
    expect(await screen.findAllByRole('button', { name: RIDE_CARD })).toHaveLength(2);
    expect(await selectColumn(platform, 'clips', 'status')).toEqual(['ready', 'ready', 'ready']);
    expect(platform.system.playSuccessHaptic).toHaveBeenCalledTimes(1);
  });

  it('acceptance check 5: brings no new ride the second time', async () => {
    const { platform } = await startSync();
    await screen.findByText(CLEAN_SYNC_TOAST);
    await press('Sync');
    await screen.findByText('Everything is up to date');
    expect(await selectColumn(platform, 'rides', 'id')).toHaveLength(2);
  });
});

describe('before the phone has joined', () => {
  it('explains the location prompt, and continues', async () => {
    await startSync('locationPrompt');
    await screen.findByText('Your phone asks for location next');
    await press('Continue');
    expect(await screen.findByText(CLEAN_SYNC_TOAST)).toBeOnTheScreen();
  });

  it('shows the network name, and the password on request', async () => {
    const { simulator } = await startSync('locationPrompt');
    await screen.findByText(simulator.unit.wifiSsid);
    await press('Show');
    expect(await screen.findByText(simulator.unit.wifiPassword)).toBeOnTheScreen();
  });

  it('leads through the manual steps when joining fails', async () => {
    const { platform, simulator } = await startSync('wifiJoinFails');
    await press('Copy password');
    await press('Open Wi-Fi settings');
    simulator.joinWifiByHand();
    await screen.findByText(CLEAN_SYNC_TOAST);
    expect(platform.recorded).toMatchObject({
      copiedTexts: [simulator.unit.wifiPassword],
      openedSettings: ['wifi'],
    });
  });

  it('retries by itself when the rider returns from turning Bluetooth on', async () => {
    const listeners = new Set<(status: AppStateStatus) => void>();
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    const { simulator } = await startSync('bluetoothOff');
    await screen.findByText('Bluetooth is off');
    simulator.clearFaults();
    act(() => listeners.forEach((listener) => listener('active')));
    expect(await screen.findByText(CLEAN_SYNC_TOAST)).toBeOnTheScreen();
  });
});

describe('during the transfer', () => {
  it('stays on a result after Cancel', async () => {
    await startStalledSync();
    await press('Cancel');
    expect(await screen.findByText('Sync cancelled')).toBeOnTheScreen();
    expect(screen.getByText('2 videos still waiting')).toBeOnTheScreen();
  });

  it('asks before the back button stops the sync', async () => {
    const { simulator } = await startStalledSync();
    await press('Back');
    await screen.findByText('Stop the sync?');
    expect(simulator.phone.joinedSsid).not.toBeNull();

    await press('Stop sync');
    await screen.findAllByRole('button', { name: RIDE_CARD });
    await waitFor(() => expect(simulator.phone.joinedSsid).toBeNull());
  });

  it('asks before the system’s back action stops the sync', async () => {
    await startStalledSync();
    await triggerSystemBack();
    expect(await screen.findByText('Stop the sync?')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  it('names a failed clip, which a retry completes', async () => {
    await startSync('droppedTransfer');
    await screen.findByText('1 video failed');
    await screen.findByText(/^The transfer was interrupted/);
    await press('Try again');
    expect(await screen.findByText('1 video synced')).toBeOnTheScreen();
  });

  it('leaves a failed clip to Event detail, whose retry returns to the video', async () => {
    await startSync('droppedTransfer');
    await press('Show rides');
    await press(/2 close overtakes/);
    await press(/^Close overtake · 120\scm/);
    await press('Retry');
    await screen.findByText('1 video synced');
    expect(await screen.findByRole('button', { name: 'Next frame' })).toBeOnTheScreen();
  });

  it('gives the reason for a skipped ride, and offers no retry', async () => {
    await startSync('malformedRide');
    await screen.findByText('1 ride skipped');
    expect(await screen.findByText(/^The ride’s data is damaged/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  it('warns of low storage, and continues once there is space', async () => {
    const { simulator } = await startSync('lowStorage');
    await screen.findByText('Your phone is almost full');
    simulator.clearFaults();
    await press('Continue sync');
    expect(await screen.findByText(CLEAN_SYNC_TOAST)).toBeOnTheScreen();
  });
});
