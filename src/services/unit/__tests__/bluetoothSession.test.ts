import { CHARACTERISTICS, type CharacteristicAddress } from '../../../../protocol/bluetooth';
import type { BluetoothClient } from '../../../platform';
import { createBluetoothSession } from '../bluetoothSession';
import { DEFAULT_LINK_TIMEOUTS } from '../timeouts';

const ADVERTISEMENT = { bleId: 'AA:BB', name: 'BikeCam', rssiDbm: -60, serviceData: null };

/** A radio that advertises once if `isAdvertising`, and never answers a read of `silentAddress`. */
function setUpSession(options: { isAdvertising?: boolean; silentAddress?: CharacteristicAddress }) {
  const controller = new AbortController();
  const bluetooth: BluetoothClient = {
    prepare: async () => undefined,
    async scan(_serviceUuid, onAdvertisement, signal) {
      if (options.isAdvertising) {
        onAdvertisement(ADVERTISEMENT);
      }
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
    },
    connect: async () => ({
      read: async (address) =>
        address === options.silentAddress ? new Promise(() => undefined) : Uint8Array.of(100),
      write: async () => undefined,
      disconnect: async () => undefined,
    }),
  };
  const session = createBluetoothSession(bluetooth, DEFAULT_LINK_TIMEOUTS, controller.signal);
  return { session, controller };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports that no unit was found after 20 s', async () => {
  const onFailure = jest.fn();
  setUpSession({}).session.scan(jest.fn()).catch(onFailure);

  await jest.advanceTimersByTimeAsync(19_999);
  expect(onFailure).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ kind: 'unitNotFound' }));
});

it('scans until the session is aborted once a unit has advertised', async () => {
  const { session, controller } = setUpSession({ isAdvertising: true });
  const scan = session.scan(jest.fn());
  await jest.advanceTimersByTimeAsync(60_000);
  controller.abort();
  await expect(scan).resolves.toBeUndefined();
});

it('ends the scan when it connects', async () => {
  const { session } = setUpSession({ isAdvertising: true });
  const scan = session.scan(jest.fn());
  await jest.advanceTimersByTimeAsync(0);
  await session.connect(ADVERTISEMENT.bleId);
  await expect(scan).resolves.toBeUndefined();
});

it.each([
  ['firmware', 'connectionLost'],
  ['wifiSsid', 'bondingRefused'],
] as const)('fails an unanswered read of %s with %s', async (name, kind) => {
  const { session } = setUpSession({ silentAddress: CHARACTERISTICS[name] });
  await session.connect(ADVERTISEMENT.bleId);
  const failure = session.readInfo().catch((error) => error);
  await jest.advanceTimersByTimeAsync(DEFAULT_LINK_TIMEOUTS.bondingMs);
  expect(await failure).toMatchObject({ kind });
});
