import { EARTH_RADIUS_M, measureSeparationM } from './distance';
import { MINUTE_MS } from './instant';
import type { Position, RoutePoint } from './types';

export const MIN_STOP_DURATION_MS = 3 * MINUTE_MS;
export const STOP_RADIUS_M = 50;

const METERS_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

/** The points `startIndex` to `endIndex`, inclusive, with the last metres of the approach. */
export interface Stop {
  startIndex: number;
  endIndex: number;
  /** Where the rider stood. */
  position: Position;
}

/** The maximum of a window that only moves forwards, in amortised constant time. */
function createSlidingMaximum() {
  // A monotonic deque: the values from `head` on are in descending order.
  const indexes: number[] = [];
  const values: number[] = [];
  let head = 0;
  return {
    append(index: number, value: number): void {
      while (values.length > head && (values.at(-1) ?? Infinity) <= value) {
        values.pop();
        indexes.pop();
      }
      values.push(value);
      indexes.push(index);
    },
    getMaximumFrom(startIndex: number): number {
      while ((indexes[head] ?? Infinity) < startIndex) {
        head += 1;
      }
      return values[head] ?? -Infinity;
    },
  };
}

/** The difference between the largest and the smallest value of such a window. */
function createSlidingRange() {
  const maximum = createSlidingMaximum();
  const negatedMinimum = createSlidingMaximum();
  return {
    append(index: number, value: number): void {
      maximum.append(index, value);
      negatedMinimum.append(index, -value);
    },
    getRangeFrom: (startIndex: number): number =>
      maximum.getMaximumFrom(startIndex) + negatedMinimum.getMaximumFrom(startIndex),
  };
}

/** A window joins the previous stop, unless the rider has moved on to another position. */
function appendWindow(stops: Stop[], window: Stop): void {
  const previous = stops.at(-1);
  if (
    previous &&
    window.startIndex <= previous.endIndex &&
    measureSeparationM(previous.position, window.position) <= 2 * STOP_RADIUS_M
  ) {
    previous.endIndex = window.endIndex;
  } else {
    stops.push(window);
  }
}

/** Unlike `t`, the elapsed time does not decrease where the recorder's clock was corrected. */
function calculateElapsedTimesMs(route: readonly RoutePoint[]): number[] {
  let elapsedMs = 0;
  return route.map((point, index) => {
    elapsedMs += Math.max(0, point.t - (route[index - 1] ?? point).t);
    return elapsedMs;
  });
}

/**
 * Finds, in linear time, where the route stays within `STOP_RADIUS_M` of some position for
 * `MIN_STOP_DURATION_MS`. It tests the square around that circle, so it misses no stop.
 */
export function findStops(route: readonly RoutePoint[]): Stop[] {
  const stops: Stop[] = [];
  const latitudes = createSlidingRange();
  const longitudes = createSlidingRange();
  const maxLatitudeRange = (2 * STOP_RADIUS_M) / METERS_PER_DEGREE;
  const elapsedTimesMs = calculateElapsedTimesMs(route);
  let startIndex = 0;

  route.forEach((point, endIndex) => {
    latitudes.append(endIndex, point.lat);
    longitudes.append(endIndex, point.lon);

    const maxLongitudeRange = maxLatitudeRange / Math.cos((point.lat * Math.PI) / 180);
    while (
      latitudes.getRangeFrom(startIndex) > maxLatitudeRange ||
      longitudes.getRangeFrom(startIndex) > maxLongitudeRange
    ) {
      startIndex += 1;
    }
    // The steps into and out of the window count, since the rider may have stood without a fix.
    const arrivalMs = elapsedTimesMs[startIndex - 1] ?? 0;
    const departureMs = elapsedTimesMs[Math.min(endIndex + 1, route.length - 1)] ?? 0;
    if (departureMs - arrivalMs >= MIN_STOP_DURATION_MS) {
      const position = route[Math.floor((startIndex + endIndex) / 2)] ?? point;
      appendWindow(stops, { startIndex, endIndex, position });
    }
  });
  return stops;
}
