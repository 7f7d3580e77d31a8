import { getGroundScale, projectToPlane } from './mercator';
import { isDiscontinuity } from './route';
import type { Position, RoutePoint } from './types';

/** A report shows this much route on each side of the incident, and so not the whole ride. */
const SIDE_LENGTH_M = 150;
/** A step of the route further from the incident than this is somewhere else. */
const MAX_OFFSET_M = 50;
/** A step further from the incident's time than this is another pass along the same street. */
const MAX_TIME_OFFSET_MS = 10_000;
/** Shorter steps are merged, so that GPS drift at a stop does not count as route. */
const MIN_STEP_M = 5;

/** Relative to the incident. */
export interface SketchPoint {
  eastM: number;
  northM: number;
}

export interface RouteSketch {
  /** In riding order. */
  points: SketchPoint[];
  lengthM: number;
}

type TrackPoint = RoutePoint & SketchPoint;

/** Where the rider passed the incident: on the step that ends at `endIndex`. */
interface Anchor {
  endIndex: number;
  point: SketchPoint;
  offsetM: number;
}

function measureStepM(from: SketchPoint, to: SketchPoint): number {
  return Math.hypot(to.eastM - from.eastM, to.northM - from.northM);
}

function interpolate(from: SketchPoint, to: SketchPoint, fraction: number): SketchPoint {
  return {
    eastM: from.eastM + (to.eastM - from.eastM) * fraction,
    northM: from.northM + (to.northM - from.northM) * fraction,
  };
}

function findPointNearestOrigin(from: SketchPoint, to: SketchPoint): SketchPoint {
  const dotProduct = from.eastM * (from.eastM - to.eastM) + from.northM * (from.northM - to.northM);
  const squaredLength = measureStepM(from, to) ** 2;
  const fraction = squaredLength === 0 ? 0 : dotProduct / squaredLength;
  return interpolate(from, to, Math.min(1, Math.max(0, fraction)));
}

function findAnchor(track: readonly TrackPoint[], at: number | null): Anchor | null {
  let anchor: Anchor | null = null;
  for (const [endIndex, to] of track.entries()) {
    const from = track[endIndex - 1];
    if (!from || (at !== null && Math.max(from.t - at, at - to.t) > MAX_TIME_OFFSET_MS)) {
      continue;
    }
    const point = findPointNearestOrigin(from, to);
    const offsetM = Math.hypot(point.eastM, point.northM);
    if (offsetM < (anchor?.offsetM ?? MAX_OFFSET_M) && !isDiscontinuity(from, to)) {
      anchor = { endIndex, point, offsetM };
    }
  }
  return anchor;
}

/** Follows the track from `anchor` until `SIDE_LENGTH_M`, a recording gap or the track's end. */
function traceSide(track: readonly TrackPoint[], anchor: Anchor, direction: 1 | -1): RouteSketch {
  const side: RouteSketch = { points: [], lengthM: 0 };
  const firstIndex = direction === 1 ? anchor.endIndex : anchor.endIndex - 1;
  for (let index = firstIndex; side.lengthM < SIDE_LENGTH_M; index += direction) {
    const point = track[index];
    const previous = track[index - direction];
    if (!point || !previous) {
      break;
    }
    if (direction === 1 ? isDiscontinuity(previous, point) : isDiscontinuity(point, previous)) {
      break;
    }
    const lastKept = side.points.at(-1) ?? anchor.point;
    const stepM = measureStepM(lastKept, point);
    if (stepM >= MIN_STEP_M) {
      const keptM = Math.min(stepM, SIDE_LENGTH_M - side.lengthM);
      side.points.push(interpolate(lastKept, point, keptM / stepM));
      side.lengthM += keptM;
    }
  }
  return side;
}

function roundToDecimeters({ eastM, northM }: SketchPoint): SketchPoint {
  return { eastM: Math.round(eastM * 10) / 10, northM: Math.round(northM * 10) / 10 };
}

/** Cuts about 300 m from the result of `cleanRoute`. Null when none was recorded at the incident. */
export function buildRouteSketch(
  cleanedRoute: readonly RoutePoint[],
  position: Position,
  at: number | null,
): RouteSketch | null {
  const origin = projectToPlane(position);
  const scale = getGroundScale(origin);
  const track = cleanedRoute.map(({ lat, lon, t }) => {
    const { x, y } = projectToPlane({ lat, lon });
    return { lat, lon, t, eastM: (x - origin.x) * scale, northM: (origin.y - y) * scale };
  });
  const anchor = findAnchor(track, at);
  if (!anchor) {
    return null;
  }
  const before = traceSide(track, anchor, -1);
  const after = traceSide(track, anchor, 1);
  const points = [...before.points.reverse(), anchor.point, ...after.points];
  const lengthM = Math.round(before.lengthM + after.lengthM);
  return lengthM === 0 ? null : { points: points.map(roundToDecimeters), lengthM };
}
