import { DeviceEventEmitter, NativeModules } from 'react-native';

import { sleep } from '../../lib/timers';
import { createNetworkMonitor } from '../network';

// The library's own JavaScript runs on a mock of its native module.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

/** iOS sends no `isInternetReachable`, which makes the library probe a Google address itself. */
function changeConnection(isConnected) {
  const state = { type: isConnected ? 'wifi' : 'none', isConnected, details: {} };
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

beforeEach(() => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  changeConnection(true);
});

it('makes no reachability request', async () => {
  await createNetworkMonitor().isConnected();
  await sleep(0);

  expect(fetch).not.toHaveBeenCalled();
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', async (nativeValue, expected) => {
  changeConnection(nativeValue);

  expect(await createNetworkMonitor().isConnected()).toBe(expected);
});

it('reports changes until it is unsubscribed', async () => {
  const listener = jest.fn();
  const unsubscribe = createNetworkMonitor().subscribe(listener);
  await sleep(0);

  changeConnection(false);
  unsubscribe();
  changeConnection(true);

  expect(listener).toHaveBeenLastCalledWith(false);
});
