/** Instants are UTC epoch milliseconds. File paths are relative to the FileStore root. */

export interface Position {
  lat: number;
  lon: number;
}

export interface RoutePoint extends Position {
  t: number;
}

/** A polyline of the drawn route. A recording gap is a line of two points. */
export interface RouteLine {
  isGap: boolean;
  points: Position[];
}

export interface Device {
  /** The unit's serial number, which is the same on every phone. */
  id: string;
  bleId: string;
  name: string;
  firmware: string;
  wifiSsid: string;
  thresholdCm: number;
  /** A threshold that the rider chose and that has not been written to the unit yet. */
  pendingThresholdCm: number | null;
  lastSyncAt: number | null;
  batteryPct: number | null;
}

export type RideSource = 'unit' | 'openbikesensor';

/** The recorder as it was at import. A later rename, update or Forget does not change it. */
export interface RideOrigin {
  source: RideSource;
  /** The recorder's serial number; empty when an imported file names none. */
  deviceId: string;
  deviceName: string;
  firmware: string | null;
  thresholdCm: number;
  /** True when the times were computed from the recorder's uptime instead of its clock. */
  hasRebuiltTimes: boolean;
}

export interface Ride extends RideOrigin {
  id: string;
  deviceRideId: string;
  /** Null when the recorder's clock was not set. */
  startedAt: number | null;
  endedAt: number | null;
  /** The phone's offset from UTC at `startedAt`. Every time of the ride is shown with it. */
  utcOffsetMinutes: number;
  durationS: number;
  distanceM: number;
  overtakeCount: number;
  closeOvertakeCount: number;
  fallCount: number;
  minGapCm: number | null;
  /** A few dozen points of the route, so that lists load no route. */
  thumbnail: Position[];
  importedAt: number;
}

export type EventType = 'overtake' | 'close_overtake' | 'fall';

export interface RideEvent {
  id: string;
  rideId: string;
  type: EventType;
  /** Null when the recorder's clock was not set. */
  at: number | null;
  lat: number | null;
  lon: number | null;
  gapCm: number | null;
  speedKmh: number | null;
  /** True when the rider marked the event as "Not an overtake". */
  isExcluded: boolean;
  clip: Clip | null;
}

/**
 * `overwritten`: the unit no longer has the clip.
 * `removed`: the rider freed its space, so it is downloaded again only on request.
 */
export type ClipStatus = 'pending' | 'downloading' | 'ready' | 'failed' | 'overwritten' | 'removed';

export interface Clip {
  id: string;
  eventId: string;
  deviceClipId: string;
  localUri: string;
  sizeBytes: number;
  durationS: number;
  eventOffsetS: number;
  /** The hash that the unit reported. A clip is `ready` only after its bytes matched it. */
  sha256: string;
  status: ClipStatus;
}

export interface Consent {
  shareStats: boolean;
  surveys: boolean;
  email: string | null;
  updatedAt: number;
}

export type Language = 'en' | 'de';
