import {
  MAX_EVENT_COUNT,
  MAX_ROUTE_POINT_COUNT,
  unitRideSchema,
  type UnitEvent,
  type UnitRide,
} from '../../../protocol/unit';
import type { RoutePoint } from '../../domain/types';
import { LeewayError } from '../../lib/errors';
import { parseBody } from './openBikeSensor/body';
import { parseHeader } from './openBikeSensor/header';
import type { Sample } from './openBikeSensor/samples';
import { resolveTiming, type Timing } from './openBikeSensor/timing';

/** The protocol's way to say that the clock was not set. */
const UNKNOWN_INSTANT = 0;

export interface OpenBikeSensorRide extends UnitRide {
  /** Null when the file has no usable `TrackId`; `id` is then the start time. */
  trackId: string | null;
  deviceId: string | null;
  firmware: string | null;
  hasRebuiltTimes: boolean;
  hasCutOffLine: boolean;
}

function buildRoute(samples: Sample[], { getInstant }: Timing): RoutePoint[] {
  const route: RoutePoint[] = [];
  let previous: RoutePoint | undefined;
  for (const sample of samples) {
    const t = getInstant(sample);
    if (sample.position === null || t === null) {
      continue;
    }
    const { lat, lon } = sample.position;
    // Two overtakes in one second repeat the row.
    if (previous?.t !== t || previous.lat !== lat || previous.lon !== lon) {
      previous = { lat, lon, t };
      route.push(previous);
    }
  }
  return route;
}

function buildEvents(samples: Sample[], { getInstant }: Timing): UnitEvent[] {
  return samples
    .filter((sample) => sample.overtake !== null)
    .map((sample, index) => ({
      id: `e-${index + 1}`,
      type: 'overtake',
      at: getInstant(sample) ?? UNKNOWN_INSTANT,
      lat: sample.position?.lat ?? null,
      lon: sample.position?.lon ?? null,
      gapCm: sample.overtake?.gapCm ?? null,
      speedKmh: sample.overtake?.speedKmh ?? null,
      clip: null,
    }));
}

function findTimeSpan(
  samples: Sample[],
  { getInstant }: Timing,
): Pick<UnitRide, 'startedAt' | 'endedAt'> {
  let startedAt = Infinity;
  let endedAt = -Infinity;
  for (const sample of samples) {
    const instant = getInstant(sample);
    if (instant !== null) {
      startedAt = Math.min(startedAt, instant);
      endedAt = Math.max(endedAt, instant);
    }
  }
  return { startedAt, endedAt };
}

function assertRideSize(pointCount: number, eventCount: number): void {
  if (pointCount === 0 && eventCount === 0) {
    throw new LeewayError('fileHasNoRide', 'No row has a position or a confirmed overtake');
  }
  if (pointCount > MAX_ROUTE_POINT_COUNT || eventCount > MAX_EVENT_COUNT) {
    throw new LeewayError(
      'rideTooLarge',
      `pointCount ${pointCount} or eventCount ${eventCount} exceeds the protocol's limit`,
    );
  }
}

/** `parseOpenBikeSensorCsv` in short steps. Each yields the fraction of `text` that is done. */
export function* parseOpenBikeSensorCsvInSteps(
  text: string,
): Generator<number, OpenBikeSensorRide> {
  // papaparse expects one kind of line ending, and an editor can leave a mix.
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const header = parseHeader(normalizedText);
  const { samples, hasCutOffLine } = yield* parseBody(normalizedText, header);
  if (samples.length === 0) {
    throw new LeewayError('fileEmpty', 'No complete row follows the header');
  }
  if (header.columns.millis === -1) {
    // Without `Millis`, only the clock gives the order of rows that a spreadsheet has sorted.
    samples.sort((left, right) => (left.clock ?? 0) - (right.clock ?? 0));
  }

  const timing = resolveTiming(samples, header.usesGpsTime);
  const route = buildRoute(samples, timing);
  const events = buildEvents(samples, timing);
  assertRideSize(route.length, events.length);
  const timeSpan = findTimeSpan(samples, timing);
  const trackId = unitRideSchema.shape.id.safeParse(header.trackId).data ?? null;

  return {
    id: trackId ?? String(timeSpan.startedAt),
    ...timeSpan,
    route,
    events,
    trackId,
    deviceId: header.deviceId,
    firmware: header.firmware,
    hasRebuiltTimes: timing.hasRebuiltTimes,
    hasCutOffLine,
  };
}

/** Reads an OpenBikeSensor file in format 1 or 2. Throws a `LeewayError` that names the cause. */
export function parseOpenBikeSensorCsv(text: string): OpenBikeSensorRide {
  const steps = parseOpenBikeSensorCsvInSteps(text);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
