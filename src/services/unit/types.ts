import type { UnitRide, UnitRideListEntry } from '../../../protocol/unit';

export interface DiscoveredUnit {
  bleId: string;
  name: string | null;
  rssiDbm: number | null;
  batteryPct: number | null;
}

export interface UnitInfo {
  serialNumber: string;
  firmware: string;
  batteryPct: number;
  wifiSsid: string;
  wifiPassword: string;
  thresholdCm: number;
}

export interface ClipChunk {
  bytes: Uint8Array;
  totalBytes: number;
}

export type JoinMethod = 'automatic' | 'manual';

/** One session with one unit. Aborting the session's signal rejects calls with `cancelled`. */
export interface UnitLink {
  /**
   * Reports advertisements until `connect` or `disconnect` is called or the session is aborted,
   * and then resolves. Rejects with `unitNotFound` when no unit advertised within 20 s.
   */
  scan(onUnit: (unit: DiscoveredUnit) => void): Promise<void>;
  connect(bleId: string): Promise<void>;
  readInfo(): Promise<UnitInfo>;
  writeThreshold(thresholdCm: number): Promise<void>;
  /** Starts the unit's access point and joins it. */
  joinWifi(ssid: string, password: string): Promise<void>;
  /** Starts the unit's access point for a rider who joins it in the system settings. */
  startAccessPoint(ssid: string): Promise<void>;
  /** One request for the unit's identity. Rejects with `wrongUnit` when another unit answers. */
  isReachable(serialNumber: string): Promise<boolean>;
  /**
   * Repeats `isReachable` until it is true. Rejects with `localNetworkDenied` when the unit stays
   * silent after an automatic join, and with `wifiJoinFailed` when no manual join happens.
   */
  waitUntilReachable(serialNumber: string, joinMethod: JoinMethod): Promise<void>;
  listRides(): Promise<UnitRideListEntry[]>;
  /** Rejects with `overwrittenOnUnit`, `rideMalformed` or `rideTooLarge` for an unusable ride. */
  fetchRide(deviceRideId: string): Promise<UnitRide>;
  /** Fetches one bounded range that starts at `fromByte`. `onBytes` reports each received part. */
  fetchClip(
    deviceClipId: string,
    fromByte: number,
    onBytes?: (byteCount: number) => void,
  ): Promise<ClipChunk>;
  /** Stops the access point and restores normal networking. Never rejects. */
  rejoinNormal(): Promise<void>;
  /** Never rejects. */
  disconnect(): Promise<void>;
}

export type UnitLinkFactory = (signal: AbortSignal) => UnitLink;
