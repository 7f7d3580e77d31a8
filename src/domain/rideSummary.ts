import { calculateDistanceM, hasPosition } from './distance';
import { DAY_MS, isValidInstant, WEEK_MS } from './instant';
import { cleanRoute } from './route';
import { buildRouteLines, buildThumbnail } from './routeDrawing';
import type { Position, Ride, RideEvent, RouteLine, RoutePoint } from './types';

export interface IncidentPosition extends Position {
  type: 'close_overtake' | 'fall';
}

/** The part of a ride that changes when an event is excluded or restored. */
export interface EventSummary extends Pick<
  Ride,
  'overtakeCount' | 'closeOvertakeCount' | 'fallCount' | 'minGapCm'
> {
  /** The first fall, or else the closest close overtake. The thumbnail marks it. */
  worstIncident: IncidentPosition | null;
}

export type SummarizedRide = Ride & EventSummary;

export interface Recording {
  startedAt: number;
  endedAt: number;
  route: readonly RoutePoint[];
}

export interface RecordingSummary extends Pick<
  Ride,
  'startedAt' | 'endedAt' | 'durationS' | 'distanceM' | 'thumbnail'
> {
  lines: RouteLine[];
}

type SummarizedEvent = Pick<RideEvent, 'type' | 'lat' | 'lon' | 'gapCm' | 'isExcluded'>;

export function toValidInstant(instant: number): number | null {
  return isValidInstant(instant) ? Math.round(instant) : null;
}

/** The first counted overtake with the smallest known gap. */
export function findClosestOvertake<Event extends SummarizedEvent>(
  events: readonly Event[],
): Event | null {
  let closest: Event | null = null;
  for (const event of events) {
    if (!event.isExcluded && event.gapCm !== null && event.gapCm < (closest?.gapCm ?? Infinity)) {
      closest = event;
    }
  }
  return closest;
}

function findWorstIncident(events: readonly SummarizedEvent[]): IncidentPosition | null {
  const located = events.filter(hasPosition);
  const worst = located.find((event) => event.type === 'fall') ?? findClosestOvertake(located);
  if (!worst || worst.type === 'overtake') {
    return null;
  }
  return { type: worst.type, lat: worst.lat, lon: worst.lon };
}

export function summarizeEvents(events: readonly SummarizedEvent[]): EventSummary {
  const counted = events.filter((event) => !event.isExcluded);
  const fallCount = counted.filter((event) => event.type === 'fall').length;
  return {
    overtakeCount: counted.length - fallCount,
    closeOvertakeCount: counted.filter((event) => event.type === 'close_overtake').length,
    fallCount,
    minGapCm: findClosestOvertake(counted)?.gapCm ?? null,
    worstIncident: findWorstIncident(counted),
  };
}

function calculateDurationMs({ startedAt, endedAt, route }: Recording): number {
  if (endedAt >= startedAt && endedAt - startedAt <= WEEK_MS) {
    return endedAt - startedAt;
  }
  // The clock was set during the ride: add up the steps, except the one where it changed.
  let durationMs = 0;
  let previous = startedAt;
  for (const instant of [...route.map((point) => point.t), endedAt]) {
    const elapsedMs = instant - previous;
    durationMs += elapsedMs > 0 && elapsedMs < DAY_MS ? elapsedMs : 0;
    previous = instant;
  }
  return durationMs;
}

export function summarizeRecording(recording: Recording): RecordingSummary {
  const lines = buildRouteLines(cleanRoute(recording.route));
  return {
    startedAt: toValidInstant(recording.startedAt),
    endedAt: toValidInstant(recording.endedAt),
    durationS: calculateDurationMs(recording) / 1000,
    distanceM: calculateDistanceM(recording.route),
    thumbnail: buildThumbnail(lines),
    lines,
  };
}

/** Null when the ride has no duration or no distance to compute it from. */
export function calculateAverageSpeedKmh({
  distanceM,
  durationS,
}: Pick<Ride, 'distanceM' | 'durationS'>): number | null {
  return distanceM > 0 && durationS > 0 ? (distanceM / durationS) * 3.6 : null;
}
