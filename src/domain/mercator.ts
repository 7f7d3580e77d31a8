import { EARTH_RADIUS_M } from './distance';
import type { Position } from './types';

/** Web Mercator metres. `y` grows southwards, as it does on a screen. */
export interface PlanePoint {
  x: number;
  y: number;
}

export interface PlaneBounds {
  min: PlanePoint;
  max: PlanePoint;
}

/** The projection is infinite at the poles. */
const MAX_LATITUDE = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectToPlane({ lat, lon }: Position): PlanePoint {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return {
    x: EARTH_RADIUS_M * lon * RADIANS_PER_DEGREE,
    y: -EARTH_RADIUS_M * Math.asinh(Math.tan(latitude)),
  };
}

export function unprojectFromPlane({ x, y }: PlanePoint): Position {
  return {
    lat: Math.atan(Math.sinh(-y / EARTH_RADIUS_M)) / RADIANS_PER_DEGREE,
    lon: x / EARTH_RADIUS_M / RADIANS_PER_DEGREE,
  };
}

/** The metres on the ground that one plane unit covers at `point`. */
export function getGroundScale(point: PlanePoint): number {
  return 1 / Math.cosh(point.y / EARTH_RADIUS_M);
}

/** Null when `points` is empty. */
export function calculatePlaneBounds(points: readonly PlanePoint[]): PlaneBounds | null {
  if (points.length === 0) {
    return null;
  }
  const min = { x: Infinity, y: Infinity };
  const max = { x: -Infinity, y: -Infinity };
  for (const { x, y } of points) {
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  return { min, max };
}

/** In plane units. */
export function measureDistanceToSegment(
  point: PlanePoint,
  start: PlanePoint,
  end: PlanePoint,
): number {
  const width = end.x - start.x;
  const height = end.y - start.y;
  const dotProduct = (point.x - start.x) * width + (point.y - start.y) * height;
  const fraction = dotProduct <= 0 ? 0 : Math.min(1, dotProduct / (width ** 2 + height ** 2));
  return Math.hypot(start.x + fraction * width - point.x, start.y + fraction * height - point.y);
}
