import {
  CHARACTERISTICS,
  UNIT_SERVICE_UUID,
  type CharacteristicAddress,
} from '../../../protocol/bluetooth';
import { LeewayError } from '../../lib/errors';
import type { BluetoothClient, BluetoothConnection } from '../../platform';
import {
  decodeAdvertisement,
  decodeBatteryPct,
  decodeText,
  decodeThresholdCm,
  decodeWifiPassword,
} from './bluetoothValues';
import { runUntilAborted, runWithTimeout, type LinkTimeouts } from './timeouts';
import type { UnitLink } from './types';

/** The Bluetooth half of a `UnitLink`. */
export interface BluetoothSession extends Pick<
  UnitLink,
  'scan' | 'connect' | 'readInfo' | 'writeThreshold' | 'disconnect'
> {
  startAccessPoint(): Promise<void>;
  /** Also works after the session is aborted. Never rejects. */
  stopAccessPoint(): Promise<void>;
}

export function createBluetoothSession(
  bluetooth: BluetoothClient,
  timeouts: LinkTimeouts,
  signal: AbortSignal,
): BluetoothSession {
  const scanController = new AbortController();
  const stopScan = (): void => scanController.abort();
  let connection: BluetoothConnection | undefined;

  function getConnection(): BluetoothConnection {
    if (!connection) {
      throw new LeewayError('connectionLost', 'connect must succeed before a transfer');
    }
    return connection;
  }

  function runTransfer<Result>(transfer: () => Promise<Result>): Promise<Result> {
    return runWithTimeout(
      () => runUntilAborted(transfer, signal),
      timeouts.bluetoothTransferMs,
      'connectionLost',
    );
  }

  function readValue(address: CharacteristicAddress): Promise<Uint8Array> {
    return runTransfer(() => getConnection().read(address));
  }

  function readValueWithBonding(address: CharacteristicAddress): Promise<Uint8Array> {
    return runWithTimeout(
      () => runUntilAborted(() => getConnection().read(address), signal),
      timeouts.bondingMs,
      'bondingRefused',
    );
  }

  async function writeUint8(address: CharacteristicAddress, value: number): Promise<void> {
    await getConnection().write(address, Uint8Array.of(value));
  }

  return {
    async scan(onUnit) {
      await runUntilAborted(() => bluetooth.prepare('scan'), signal);
      let hasTimedOut = false;
      const timer = setTimeout(() => {
        hasTimedOut = true;
        stopScan();
      }, timeouts.scanMs);
      signal.addEventListener('abort', stopScan);
      try {
        await bluetooth.scan(
          UNIT_SERVICE_UUID,
          (advertisement) => {
            clearTimeout(timer);
            onUnit(decodeAdvertisement(advertisement));
          },
          scanController.signal,
        );
      } finally {
        clearTimeout(timer);
        signal.removeEventListener('abort', stopScan);
      }
      if (hasTimedOut) {
        throw new LeewayError('unitNotFound', `No advertisement within ${timeouts.scanMs} ms`);
      }
    },

    async connect(bleId) {
      stopScan();
      await runUntilAborted(() => bluetooth.prepare('connect'), signal);
      connection = await bluetooth.connect(bleId, signal);
    },

    readInfo: async () => ({
      serialNumber: decodeText(await readValue(CHARACTERISTICS.serialNumber)),
      firmware: decodeText(await readValue(CHARACTERISTICS.firmware)),
      batteryPct: decodeBatteryPct(await readValue(CHARACTERISTICS.battery)),
      wifiSsid: decodeText(await readValueWithBonding(CHARACTERISTICS.wifiSsid)),
      wifiPassword: decodeWifiPassword(await readValue(CHARACTERISTICS.wifiPassword)),
      thresholdCm: decodeThresholdCm(await readValue(CHARACTERISTICS.threshold)),
    }),

    writeThreshold: (thresholdCm) =>
      runTransfer(() => writeUint8(CHARACTERISTICS.threshold, thresholdCm)),

    startAccessPoint: () => runTransfer(() => writeUint8(CHARACTERISTICS.accessPoint, 1)),

    // The unit stops an idle access point by itself, so a failure here costs only battery.
    stopAccessPoint: () =>
      runWithTimeout(
        () => writeUint8(CHARACTERISTICS.accessPoint, 0),
        timeouts.bluetoothTransferMs,
        'connectionLost',
      ).catch(() => undefined),

    async disconnect() {
      stopScan();
      await connection?.disconnect();
      connection = undefined;
    },
  };
}
