import { projectToGrid, unprojectFromGrid, type GridPoint } from '../../protocol/grid';
import { hasPosition, measureSeparationM } from './distance';
import {
  calculatePlaneBounds,
  projectToPlane,
  unprojectFromPlane,
  type PlaneBounds,
} from './mercator';
import { findStops, MIN_STOP_DURATION_MS, STOP_RADIUS_M, type Stop } from './stops';
import type { Position, RoutePoint } from './types';

const TILE_SIZE_M = 1000;
/** 300 m, plus 1 m for the approximation in `measureTileDistanceM`. */
const PROTECTED_RADIUS_M = 301;
/** Grid metres differ from ground metres by up to 8% at the edge of the grid's area. */
const SEARCH_RADIUS_M = 1.1 * PROTECTED_RADIUS_M;
/** The time to cover the last `STOP_RADIUS_M` before a fall, even at walking pace. */
const MAX_FALL_DELAY_MS = 45_000;

/** An axis-aligned rectangle in grid metres. */
interface GridBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

function floorToTile(valueM: number): number {
  return Math.floor(valueM / TILE_SIZE_M) * TILE_SIZE_M;
}

/** The id of the 1 km grid tile that contains `point`. */
export function getTileId({ eastingM, northingM }: GridPoint): string {
  return `N${floorToTile(northingM)}E${floorToTile(eastingM)}`;
}

/** Only four corners go through the grid's costly projection, however long a stop is. */
function toGridBox({ min, max }: PlaneBounds): GridBox {
  const corners = [min, max, { x: min.x, y: max.y }, { x: max.x, y: min.y }]
    .map(unprojectFromPlane)
    .map(projectToGrid);
  const eastingsM = corners.map(({ eastingM }) => eastingM);
  const northingsM = corners.map(({ northingM }) => northingM);
  return {
    west: Math.min(...eastingsM),
    south: Math.min(...northingsM),
    east: Math.max(...eastingsM),
    north: Math.max(...northingsM),
  };
}

function findNearestPoint(box: GridBox, { eastingM, northingM }: GridPoint): GridPoint {
  return {
    eastingM: Math.max(box.west, Math.min(box.east, eastingM)),
    northingM: Math.max(box.south, Math.min(box.north, northingM)),
  };
}

/** The ground distance between the two points that are nearest to each other in the grid. */
function measureTileDistanceM(box: GridBox, tileCorner: GridPoint): number {
  const { eastingM: west, northingM: south } = tileCorner;
  const tile = { west, south, east: west + TILE_SIZE_M, north: south + TILE_SIZE_M };
  const boxPoint = findNearestPoint(box, tileCorner);
  const tilePoint = findNearestPoint(tile, boxPoint);
  return measureSeparationM(unprojectFromGrid(boxPoint), unprojectFromGrid(tilePoint));
}

function listTileEdges(fromM: number, toM: number): number[] {
  const firstEdgeM = floorToTile(fromM - SEARCH_RADIUS_M);
  const length = (floorToTile(toM + SEARCH_RADIUS_M) - firstEdgeM) / TILE_SIZE_M + 1;
  return Array.from({ length }, (_, index) => firstEdgeM + index * TILE_SIZE_M);
}

function findNearbyTileIds(box: GridBox): string[] {
  return listTileEdges(box.west, box.east)
    .flatMap((eastingM) =>
      listTileEdges(box.south, box.north).map((northingM) => ({ eastingM, northingM })),
    )
    .filter((tileCorner) => measureTileDistanceM(box, tileCorner) <= PROTECTED_RADIUS_M)
    .map(getTileId);
}

/** A step in which the clock was set back has an unknown duration, so it counts as a gap. */
function isRecordingGap(from: RoutePoint | undefined, to: RoutePoint | undefined): boolean {
  return !from || !to || to.t < from.t || to.t - from.t >= MIN_STOP_DURATION_MS;
}

/** The first and last point, and the points on both sides of each recording gap. */
function findRecordingEnds(route: readonly RoutePoint[]): RoutePoint[] {
  return route.filter(
    (point, index) =>
      isRecordingGap(route[index - 1], point) || isRecordingGap(point, route[index + 1]),
  );
}

/** A fall later in a stop is a parked bicycle that tipped over, and lifts no protection. */
function isMidRideStopAfterFall(
  { startIndex, endIndex, position }: Stop,
  route: readonly RoutePoint[],
  fallTimes: readonly number[],
): boolean {
  if (startIndex === 0 || endIndex === route.length - 1) {
    return false;
  }
  const arrivalOffset = route
    .slice(startIndex, endIndex + 1)
    .findIndex((point) => measureSeparationM(point, position) <= STOP_RADIUS_M);
  const approach = route[startIndex + arrivalOffset - 1];
  const arrival = route[startIndex + arrivalOffset];
  return (
    approach !== undefined &&
    arrival !== undefined &&
    fallTimes.some((at) => at >= approach.t && at <= arrival.t + MAX_FALL_DELAY_MS)
  );
}

/** Each group is one end of the recording, or the points of one protected stop. */
function findProtectedPointGroups(
  route: readonly RoutePoint[],
  isStopProtected: (stop: Stop) => boolean,
): RoutePoint[][] {
  return [
    ...findRecordingEnds(route).map((point) => [point]),
    ...findStops(route)
      .filter(isStopProtected)
      .map(({ startIndex, endIndex }) => route.slice(startIndex, endIndex + 1)),
  ];
}

/**
 * What `cleanRoute` drops can be real, such as the way from home to a train. So the ends of the
 * recorded route are protected as well, and so are its stops at dropped points.
 */
function findDroppedPointGroups(
  route: readonly RoutePoint[],
  cleanedRoute: readonly RoutePoint[],
): RoutePoint[][] {
  const recordedRoute = route.filter(hasPosition);
  if (recordedRoute.length === cleanedRoute.length) {
    return [];
  }
  const keptPoints = new Set<Position>(cleanedRoute);
  return findProtectedPointGroups(recordedRoute, ({ position }) => !keptPoints.has(position));
}

/**
 * The 1 km tiles that come within 300 m of the start, the end, a stop or a recording gap. Whole
 * tiles are hidden, because the centre of a hidden circle can be located from its edge.
 */
export function findProtectedTileIds(
  route: readonly RoutePoint[],
  cleanedRoute: readonly RoutePoint[],
  fallTimes: readonly number[],
): Set<string> {
  const protectedPointGroups = [
    ...findProtectedPointGroups(
      cleanedRoute,
      (stop) => !isMidRideStopAfterFall(stop, cleanedRoute, fallTimes),
    ),
    ...findDroppedPointGroups(route, cleanedRoute),
  ];
  const protectedBoxes = protectedPointGroups
    .flatMap((points) => calculatePlaneBounds(points.map(projectToPlane)) ?? [])
    .map(toGridBox);
  return new Set(protectedBoxes.flatMap(findNearbyTileIds));
}
