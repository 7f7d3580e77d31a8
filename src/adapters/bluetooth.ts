import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleManager, ScanMode, State, type Device } from 'react-native-ble-plx';

import { LeewayError, type ErrorKind } from '../lib/errors';
import { throwIfAborted } from '../lib/timers';
import type {
  Advertisement,
  BluetoothClient,
  BluetoothConnection,
  BluetoothOperation,
} from '../platform';
import {
  ERROR_KIND_BY_STATE,
  getRadioErrorKind,
  getTransferErrorKind,
  isAuthenticationError,
} from './bluetoothErrors';

const CONNECT_TIMEOUT_MS = 15_000;
/** Android starts at 23 bytes, which is less than the longest Wi-Fi password. */
const REQUESTED_MTU_BYTES = 185;
const ANDROID_12_API_LEVEL = 31;

function decodeBase64(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

function encodeBase64(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes));
}

function listAndroidPermissions(apiLevel: number, operation: BluetoothOperation): Permission[] {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  if (apiLevel >= ANDROID_12_API_LEVEL) {
    return [BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
  }
  // A rider who refuses location can still sync a paired unit, by joining its Wi-Fi manually.
  return operation === 'scan' ? [ACCESS_FINE_LOCATION] : [];
}

/** iOS prompts when the manager is constructed, and reports the answer as a state. */
async function requestAndroidPermissions(operation: BluetoothOperation): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  const results = await PermissionsAndroid.requestMultiple(
    listAndroidPermissions(Platform.Version, operation),
  );
  if (Object.values(results).some((result) => result !== PermissionsAndroid.RESULTS.GRANTED)) {
    throw new LeewayError(
      'bluetoothPermissionDenied',
      `The permission results are ${JSON.stringify(results)}`,
    );
  }
}

function waitForSettledState(manager: BleManager): Promise<State> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state !== State.Unknown && state !== State.Resetting) {
        subscription.remove();
        resolve(state);
      }
    }, true);
  });
}

/** Android reports a radio that was switched off as a plain disconnect, so the state decides. */
async function convertError(
  manager: BleManager,
  cause: unknown,
  defaultKind: ErrorKind,
): Promise<LeewayError> {
  const state = await manager.state();
  const kind = getRadioErrorKind(cause) ?? ERROR_KIND_BY_STATE[state] ?? defaultKind;
  return new LeewayError(kind, `A Bluetooth operation failed in state ${state}`, { cause });
}

function toAdvertisement(device: Device, serviceUuid: string): Advertisement {
  const serviceData = device.serviceData?.[serviceUuid];
  return {
    bleId: device.id,
    // `name` is the system's cached name; `localName` is the advertised one.
    name: device.localName ?? device.name,
    rssiDbm: device.rssi,
    serviceData: serviceData === undefined ? null : decodeBase64(serviceData),
  };
}

function createConnection(manager: BleManager, bleId: string): BluetoothConnection {
  async function runTransfer<Result>(transfer: () => Promise<Result>): Promise<Result> {
    try {
      return await transfer().catch((error: unknown) => {
        // Android can fail the request that starts bonding. iOS repeats that request itself.
        if (Platform.OS === 'android' && isAuthenticationError(error)) {
          return transfer();
        }
        throw error;
      });
    } catch (error) {
      throw await convertError(manager, error, getTransferErrorKind(error));
    }
  }

  return {
    async read({ serviceUuid, characteristicUuid }) {
      const { value } = await runTransfer(() =>
        manager.readCharacteristicForDevice(bleId, serviceUuid, characteristicUuid),
      );
      return decodeBase64(value ?? '');
    },
    async write({ serviceUuid, characteristicUuid }, value) {
      await runTransfer(() =>
        manager.writeCharacteristicWithResponseForDevice(
          bleId,
          serviceUuid,
          characteristicUuid,
          encodeBase64(value),
        ),
      );
    },
    async disconnect() {
      // This rejects when the link is already down.
      await manager.cancelDeviceConnection(bleId).catch(() => undefined);
    },
  };
}

export function createBluetoothClient(): BluetoothClient {
  let sharedManager: BleManager | undefined;
  let latestScanId = 0;

  /** Constructing the manager shows the iOS permission prompt, so it waits for the first use. */
  function getManager(): BleManager {
    sharedManager ??= new BleManager();
    return sharedManager;
  }

  async function stopScan(): Promise<void> {
    await getManager()
      .stopDeviceScan()
      .catch(() => undefined);
  }

  return {
    async prepare(operation) {
      await requestAndroidPermissions(operation);
      const state = await waitForSettledState(getManager());
      const kind = ERROR_KIND_BY_STATE[state];
      if (kind) {
        throw new LeewayError(kind, `The Bluetooth state is ${state}`);
      }
    },

    async scan(serviceUuid, onAdvertisement, signal) {
      const manager = getManager();
      latestScanId += 1;
      const scanId = latestScanId;
      // The library has one scan at a time, and leaks the listener of a scan that is replaced.
      await stopScan();
      if (signal.aborted) {
        return;
      }
      try {
        await new Promise<void>((resolve, reject) => {
          signal.addEventListener('abort', () => resolve(), { once: true });
          const options = { scanMode: ScanMode.LowLatency, allowDuplicates: true };
          manager
            .startDeviceScan([serviceUuid], options, (error, device) => {
              if (error) {
                reject(error);
              } else if (device) {
                onAdvertisement(toAdvertisement(device, serviceUuid));
              }
            })
            .catch(reject);
        });
      } catch (error) {
        throw await convertError(manager, error, 'unitNotFound');
      } finally {
        if (scanId === latestScanId) {
          await stopScan();
        }
      }
    },

    async connect(bleId, signal) {
      throwIfAborted(signal);
      const manager = getManager();
      const connection = createConnection(manager, bleId);
      signal.addEventListener('abort', connection.disconnect);
      try {
        await manager.connectToDevice(bleId, {
          timeout: CONNECT_TIMEOUT_MS,
          requestMTU: REQUESTED_MTU_BYTES,
        });
        await manager.discoverAllServicesAndCharacteristicsForDevice(bleId);
        throwIfAborted(signal);
        return connection;
      } catch (error) {
        await connection.disconnect();
        throwIfAborted(signal);
        throw await convertError(manager, error, 'unitNotFound');
      } finally {
        signal.removeEventListener('abort', connection.disconnect);
      }
    },
  };
}
