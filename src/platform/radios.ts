import type { CharacteristicAddress } from '../../protocol/bluetooth';

export interface Advertisement {
  bleId: string;
  name: string | null;
  rssiDbm: number | null;
  /** The service data of the scanned service. */
  serviceData: Uint8Array | null;
}

export interface BluetoothConnection {
  /** Rejects with `bondingRefused`, `connectionLost` or `bluetoothOff`. */
  read(address: CharacteristicAddress): Promise<Uint8Array>;
  write(address: CharacteristicAddress, value: Uint8Array): Promise<void>;
  /** Never rejects. */
  disconnect(): Promise<void>;
}

export type BluetoothOperation = 'scan' | 'connect';

export interface BluetoothClient {
  /**
   * Requests the permissions for `operation` and waits for the radio. Rejects with `bluetoothOff`,
   * `bluetoothUnsupported` or `bluetoothPermissionDenied`.
   */
  prepare(operation: BluetoothOperation): Promise<void>;
  /**
   * Reports advertisements until `signal` aborts, and then resolves. Rejects with
   * `bluetoothOff`, `bluetoothPermissionDenied` or `locationServicesOff`.
   */
  scan(
    serviceUuid: string,
    onAdvertisement: (advertisement: Advertisement) => void,
    signal: AbortSignal,
  ): Promise<void>;
  /** Rejects with `unitNotFound`, `bluetoothOff` or `cancelled`. */
  connect(bleId: string, signal: AbortSignal): Promise<BluetoothConnection>;
}

export interface WifiClient {
  /** True when `join` would show the system's location prompt, which the app explains first. */
  willPromptForLocation(): Promise<boolean>;
  /** Rejects with `locationPermissionDenied`, `locationServicesOff` or `wifiJoinFailed`. */
  join(ssid: string, password: string): Promise<void>;
  /** Routes requests over the Wi-Fi that the rider joined by hand. Never rejects. */
  bindToCurrentNetwork(): Promise<void>;
  /** Restores normal networking. Safe to call at any time; never rejects. */
  leave(ssid: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Whether any network interface is up. It makes no request. */
  isConnected(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
