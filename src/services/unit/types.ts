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
  listRides(): Promise<UnitRideListEntry[]>;
  fetchRide(deviceRideId: string): Promise<UnitRide>;
  /** Fetches one bounded range that starts at `fromByte`. */
  fetchClip(deviceClipId: string, fromByte: number): Promise<ClipChunk>;
  /** Stops the access point and restores normal networking. Never rejects. */
  rejoinNormal(): Promise<void>;
  /** Never rejects. */
  disconnect(): Promise<void>;
}

export type UnitLinkFactory = (signal: AbortSignal) => UnitLink;
