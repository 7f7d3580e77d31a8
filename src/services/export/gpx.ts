import type { TFunction } from 'i18next';

import { hasPosition } from '../../domain/distance';
import { isValidInstant } from '../../domain/instant';
import type { Position, Ride, RideEvent, RoutePoint } from '../../domain/types';
import type { Formatter } from '../../i18n/formatter';
import { markup, type Markup } from '../../lib/markup';

export const GPX_MIME_TYPE = 'application/gpx+xml';

export interface RideRecord {
  ride: Ride;
  route: RoutePoint[];
  events: RideEvent[];
}

/** GPX allows no exponent, which JavaScript prints below 1e-6. */
function formatDegrees(degrees: number): string {
  return Math.abs(degrees) < 1e-6 ? degrees.toFixed(12) : String(degrees);
}

function buildTime(instant: number | null): Markup | false {
  return instant !== null && markup`<time>${new Date(instant).toISOString()}</time>`;
}

function buildWaypoint(event: RideEvent & Position, t: TFunction, formatter: Formatter): Markup {
  const { lat, lon, at, type, gapCm, speedKmh, isExcluded } = event;
  const label = isExcluded ? t('rideFiles.export.excludedEvent') : t(`common.eventTypes.${type}`);
  const name = gapCm === null ? label : `${label} · ${formatter.formatGap(gapCm)}`;
  return markup`  <wpt lat="${formatDegrees(lat)}" lon="${formatDegrees(lon)}">${[
    buildTime(at),
    markup`<name>${name}</name>`,
    speedKmh !== null && markup`<desc>${formatter.formatSpeed(speedKmh)}</desc>`,
    markup`<type>${isExcluded ? 'excluded' : type}</type>`,
  ]}</wpt>\n`;
}

/** A plain string: points hold only numbers, and an export of all rides writes millions. */
function buildTrackPoint({ lat, lon, t }: RoutePoint): string {
  const time = isValidInstant(t) ? `<time>${new Date(t).toISOString()}</time>` : '';
  return `<trkpt lat="${formatDegrees(lat)}" lon="${formatDegrees(lon)}">${time}</trkpt>\n`;
}

/** A GPX 1.1 document with every recorded position, and a waypoint for each located event. */
export function buildGpx(
  { ride, route, events }: RideRecord,
  t: TFunction,
  formatter: Formatter,
): string {
  const date = formatter.formatInstant(ride.startedAt, 'fullDate', ride.utcOffsetMinutes);
  const name =
    ride.startedAt === null
      ? t('rideFiles.export.undatedRideName')
      : t('rideFiles.export.rideName', { date });
  const waypoints = events.filter(hasPosition).map((event) => buildWaypoint(event, t, formatter));
  const head = markup`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Leeway" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata><name>${name}</name>${buildTime(ride.startedAt)}</metadata>
${waypoints}  <trk><name>${name}</name><src>${ride.deviceName}</src><type>cycling</type><trkseg>
`;
  const trackPoints = route.filter(hasPosition).map(buildTrackPoint);
  return `${head}${trackPoints.join('')}  </trkseg></trk>\n</gpx>\n`;
}
