import { sleep, throwIfAborted } from '../../src/lib/timers';
import type { BluetoothClient, BluetoothConnection, Fetch, WifiClient } from '../../src/platform';
import { createRadioCaller, type RadioCaller } from './controlClient';

const ADVERTISING_INTERVAL_MS = 500;

export interface SimulatedRadios {
  bluetooth: BluetoothClient;
  wifi: WifiClient;
}

function createConnection(callRadio: RadioCaller, bleId: string): BluetoothConnection {
  return {
    read: async ({ characteristicUuid }) =>
      Uint8Array.from(await callRadio('read', bleId, characteristicUuid)),
    write: ({ characteristicUuid }, value) =>
      callRadio('write', bleId, characteristicUuid, Array.from(value)),
    disconnect: () => callRadio('disconnect', bleId).catch(() => undefined),
  };
}

function createBluetoothClient(callRadio: RadioCaller): BluetoothClient {
  return {
    prepare: () => callRadio('prepare'),

    async scan(serviceUuid, onAdvertisement, signal) {
      while (!signal.aborted) {
        for (const { batteryPct, ...advertisement } of await callRadio('scan', serviceUuid)) {
          if (!signal.aborted) {
            onAdvertisement({ ...advertisement, serviceData: Uint8Array.of(batteryPct) });
          }
        }
        await sleep(ADVERTISING_INTERVAL_MS, signal).catch(() => undefined);
      }
    },

    async connect(bleId, signal) {
      throwIfAborted(signal);
      await callRadio('connect', bleId);
      const connection = createConnection(callRadio, bleId);
      if (signal.aborted) {
        await connection.disconnect();
      }
      throwIfAborted(signal);
      return connection;
    },
  };
}

function createWifiClient(callRadio: RadioCaller): WifiClient {
  return {
    willPromptForLocation: () => callRadio('willPromptForLocation'),
    join: (ssid, password) => callRadio('join', ssid, password),
    bindToCurrentNetwork: () => callRadio('bind').catch(() => undefined),
    leave: (ssid) => callRadio('leave', ssid).catch(() => undefined),
  };
}

/** Radios whose state lives in the simulator at `baseUrl`. They use no Node or native API. */
export function createSimulatedRadios(baseUrl: string, fetch: Fetch): SimulatedRadios {
  const callRadio = createRadioCaller(baseUrl, fetch);
  return { bluetooth: createBluetoothClient(callRadio), wifi: createWifiClient(callRadio) };
}
