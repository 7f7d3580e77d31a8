import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';

import { WPA2_PASSPHRASE_PATTERN } from '../../protocol/bluetooth';
import { LeewayError, type ErrorKind } from '../lib/errors';
import { sleep } from '../lib/timers';
import type { WifiClient } from '../platform';
import { getNativeErrorCode } from './nativeErrors';

/** Android only. It includes the time that the rider needs for the approval dialog. */
const JOIN_TIMEOUT_S = 60;
const BIND_TIMEOUT_MS = 3_000;

const ERROR_KIND_BY_CODE = new Map<unknown, ErrorKind>([
  ['locationPermissionMissing', 'locationPermissionDenied'],
  ['locationServicesOff', 'locationServicesOff'],
]);

function ignoreError(): void {}

async function connect(ssid: string, password: string): Promise<void> {
  // Android's native call does not catch the exception that an invalid passphrase raises.
  if (!WPA2_PASSPHRASE_PATTERN.test(password)) {
    throw new LeewayError('wifiJoinFailed', 'password must have 8 to 63 ASCII characters');
  }
  try {
    await WifiManager.connectToProtectedWifiSSID({ ssid, password, timeout: JOIN_TIMEOUT_S });
  } catch (cause) {
    const code = getNativeErrorCode(cause);
    const kind = ERROR_KIND_BY_CODE.get(code) ?? 'wifiJoinFailed';
    throw new LeewayError(kind, `Joining the network failed with code ${code}`, { cause });
  }
}

/** iOS needs no location permission, and routes local addresses over Wi-Fi by itself. */
function createIosWifiClient(): WifiClient {
  return {
    willPromptForLocation: async () => false,
    join: connect,
    bindToCurrentNetwork: async () => undefined,
    leave: (ssid) => WifiManager.disconnectFromSSID(ssid).catch(ignoreError),
  };
}

function unbindProcess(): Promise<void> {
  return WifiManager.forceWifiUsageWithOptions(false, { noInternet: false }).catch(ignoreError);
}

/** Android binds the whole process to the unit's network, so every path must undo that. */
function createAndroidWifiClient(): WifiClient {
  /** False after `leave`. A native call that completes late is then undone. */
  let isNetworkRequested = false;
  let hasJoinedAutomatically = false;
  let pendingBind: Promise<void> | null = null;

  async function releaseNetwork(ssid: string): Promise<void> {
    // Before Android 10, `disconnect` drops any Wi-Fi, also one that the rider chose.
    const shouldDisconnect = hasJoinedAutomatically;
    hasJoinedAutomatically = false;
    await unbindProcess();
    if (shouldDisconnect) {
      await WifiManager.disconnect().catch(ignoreError);
    }
    await WifiManager.isRemoveWifiNetwork(ssid).catch(ignoreError);
  }

  async function bindProcess(): Promise<void> {
    await WifiManager.forceWifiUsageWithOptions(true, { noInternet: true }).catch(ignoreError);
    pendingBind = null;
    if (!isNetworkRequested) {
      await unbindProcess();
    }
  }

  async function bindToCurrentNetwork(): Promise<void> {
    isNetworkRequested = true;
    // The native request stays pending until a Wi-Fi is available, so calls share one request.
    pendingBind ??= bindProcess();
    const timeout = new AbortController();
    await Promise.race([pendingBind, sleep(BIND_TIMEOUT_MS, timeout.signal).catch(ignoreError)]);
    timeout.abort();
  }

  return {
    bindToCurrentNetwork,

    async willPromptForLocation() {
      const { android, canAskAgain } = await getForegroundPermissionsAsync();
      return android?.accuracy !== 'fine' && canAskAgain;
    },

    async join(ssid, password) {
      isNetworkRequested = true;
      const accuracy = (await requestForegroundPermissionsAsync()).android?.accuracy;
      if (accuracy !== 'fine') {
        throw new LeewayError(
          'locationPermissionDenied',
          `Location accuracy must be fine, received ${accuracy}`,
        );
      }
      if (!isNetworkRequested) {
        throw new LeewayError('cancelled', 'leave was called during the location prompt');
      }
      try {
        await connect(ssid, password);
      } catch (error) {
        // `android10ImmediatelyDroppedConnection` leaves the process bound.
        await releaseNetwork(ssid);
        throw error;
      }
      hasJoinedAutomatically = true;
      // Before Android 10, joining does not bind the process.
      await (isNetworkRequested ? bindToCurrentNetwork() : releaseNetwork(ssid));
    },

    async leave(ssid) {
      isNetworkRequested = false;
      await releaseNetwork(ssid);
    },
  };
}

export function createWifiClient(): WifiClient {
  return Platform.OS === 'android' ? createAndroidWifiClient() : createIosWifiClient();
}
