import { createHash } from 'node:crypto';

import type { UnitClip, UnitEvent, UnitRide } from '../protocol/unit';
import { EARTH_RADIUS_M } from '../src/domain/distance';
import type { Position, RideOrigin, RoutePoint } from '../src/domain/types';
import { encodeUtf8 } from '../src/lib/bytes';
import type { Services } from '../src/services/createServices';

/** Friday 8 January 2027, 07:42 in Berlin. */
export const RIDE_START = Date.UTC(2027, 0, 8, 6, 42);
export const CLIP_BYTES = encodeUtf8('The bytes of a video clip.');

const START_POSITION: Position = { lat: 51.3, lon: 12.37 };
const SPEED_MPS = 5;

export const UNIT_ORIGIN: RideOrigin = {
  source: 'unit',
  deviceId: 'LW-TEST-1',
  deviceName: 'Commuter bike',
  firmware: '2.4.1',
  thresholdCm: 150,
  hasRebuiltTimes: false,
};

/** The point `distanceM` along a route that runs due north at 18 km/h. */
export function buildRoutePoint(distanceM: number, startedAt = RIDE_START): RoutePoint {
  return {
    lat: START_POSITION.lat + (distanceM / EARTH_RADIUS_M) * (180 / Math.PI),
    lon: START_POSITION.lon,
    t: startedAt + (distanceM / SPEED_MPS) * 1000,
  };
}

export function buildClip(id: string, bytes: Uint8Array = CLIP_BYTES): UnitClip {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return { id, sizeBytes: bytes.length, durationS: 15, eventOffsetS: 8, sha256 };
}

export interface RideOptions {
  id?: string;
  startedAt?: number;
  lengthM?: number;
  /** Overtakes at 120 cm, 100 m apart from the middle of the route, unless stated otherwise. */
  events?: (Partial<UnitEvent> & { distanceM?: number })[];
}

export function buildUnitRide({
  id = 'ride-1',
  startedAt = RIDE_START,
  lengthM = 5000,
  events = [],
}: RideOptions = {}): UnitRide {
  return {
    id,
    startedAt,
    endedAt: buildRoutePoint(lengthM, startedAt).t,
    route: Array.from({ length: lengthM / 25 + 1 }, (_, index) =>
      buildRoutePoint(index * 25, startedAt),
    ),
    events: events.map(({ distanceM, ...overrides }, index) => {
      const { lat, lon, t } = buildRoutePoint(distanceM ?? lengthM / 2 + index * 100, startedAt);
      const type = overrides.type ?? 'overtake';
      const gapCm = type === 'fall' ? null : 120;
      return {
        id: `event-${index}`,
        type,
        at: t,
        lat,
        lon,
        gapCm,
        speedKmh: 18,
        clip: null,
        ...overrides,
      };
    }),
  };
}

/** Stores `CLIP_BYTES` for every pending clip and marks it ready, as a finished sync would. */
export async function completeClips({ database, platform, changes }: Services): Promise<void> {
  const clips = await database.selectAll<{ path: string }>(
    `SELECT local_uri AS path FROM clips WHERE status = 'pending'`,
  );
  for (const { path } of clips) {
    await platform.files.append(path, CLIP_BYTES);
  }
  await database.run(`UPDATE clips SET status = 'ready' WHERE status = 'pending'`);
  changes.notify('clips');
}

/** Imports a ride through the production importer and returns its id. Its clips stay pending. */
export async function seedRide(services: Services, options?: RideOptions): Promise<string> {
  const { rideId } = await services.rideImporter.importRide(buildUnitRide(options), UNIT_ORIGIN);
  return rideId;
}
