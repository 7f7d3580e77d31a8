import simplify from 'simplify-js';

import { measureSeparationM } from './distance';
import { projectToPlane, unprojectFromPlane, type PlanePoint } from './mercator';
import { isDiscontinuity } from './route';
import type { Position, RouteLine, RoutePoint } from './types';

export const MAX_DRAWN_POINT_COUNT = 1000;
export const MAX_THUMBNAIL_POINT_COUNT = 40;
/** Beyond this count, the shortest gaps are drawn as part of the route. */
const MAX_DRAWN_GAP_COUNT = 100;

/** Douglas-Peucker is quadratic at worst, as on the drift of a long stop, so it runs on chunks. */
const CHUNK_POINT_COUNT = 200;
const MIN_TOLERANCE_M = 1.5;
const TOLERANCE_GROWTH = 1.5;
/** Six decimals resolve 11 cm. */
const COORDINATE_PRECISION = 1e6;

function simplifyPolyline(points: PlanePoint[], toleranceM: number): PlanePoint[] {
  const simplified = points.slice(0, 1);
  for (let start = 0; start < points.length - 1; start += CHUNK_POINT_COUNT) {
    const chunk = points.slice(start, start + CHUNK_POINT_COUNT + 1);
    simplified.push(...simplify(chunk, toleranceM).slice(1));
  }
  return simplified;
}

function countPoints(polylines: readonly (readonly unknown[])[]): number {
  return polylines.reduce((count, points) => count + points.length, 0);
}

function toRoundedPosition(point: PlanePoint): Position {
  const { lat, lon } = unprojectFromPlane(point);
  const round = (degrees: number): number =>
    Math.round(degrees * COORDINATE_PRECISION) / COORDINATE_PRECISION;
  return { lat: round(lat), lon: round(lon) };
}

/** Raises the tolerance until at most `maxPointCount` points remain. End points always remain. */
function simplifyToCount(polylines: readonly Position[][], maxPointCount: number): Position[][] {
  let simplified = polylines.map((points) => points.map(projectToPlane));
  // A long route needs a greater tolerance anyway, and starting there saves passes.
  let toleranceM = Math.max(MIN_TOLERANCE_M, countPoints(polylines) / maxPointCount / 2);
  do {
    simplified = simplified.map((points) => simplifyPolyline(points, toleranceM));
    toleranceM *= TOLERANCE_GROWTH;
  } while (countPoints(simplified) > maxPointCount);
  return simplified.map((points) => points.map(toRoundedPosition));
}

/** The index of the point after each gap, in ascending order. */
function findGapEndIndexes(route: readonly RoutePoint[]): number[] {
  const gaps: { endIndex: number; lengthM: number }[] = [];
  route.forEach((point, endIndex) => {
    const previous = route[endIndex - 1];
    if (previous && isDiscontinuity(previous, point)) {
      gaps.push({ endIndex, lengthM: measureSeparationM(previous, point) });
    }
  });
  return gaps
    .sort((left, right) => right.lengthM - left.lengthM)
    .slice(0, MAX_DRAWN_GAP_COUNT)
    .map((gap) => gap.endIndex)
    .sort((left, right) => left - right);
}

/** The lines that a map draws for the result of `cleanRoute`, in riding order. */
export function buildRouteLines(cleanedRoute: readonly RoutePoint[]): RouteLine[] {
  if (cleanedRoute.length === 0) {
    return [];
  }
  const startIndexes = [0, ...findGapEndIndexes(cleanedRoute)];
  const sections = simplifyToCount(
    startIndexes.map((start, index) => cleanedRoute.slice(start, startIndexes[index + 1])),
    MAX_DRAWN_POINT_COUNT - 2 * (startIndexes.length - 1),
  );
  return sections.flatMap((points, index) => {
    const section = { isGap: false, points };
    const previous = sections[index - 1];
    return previous
      ? [{ isGap: true, points: [...previous.slice(-1), ...points.slice(0, 1)] }, section]
      : [section];
  });
}

export function buildThumbnail(lines: readonly RouteLine[]): Position[] {
  const positions = lines.filter((line) => !line.isGap).flatMap((line) => line.points);
  return simplifyToCount([positions], MAX_THUMBNAIL_POINT_COUNT).flat();
}
