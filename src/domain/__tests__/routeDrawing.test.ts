import { buildRoutePoint, RIDE_START } from '../../../test/rideFixtures';
import { measureSeparationM } from '../distance';
import {
  buildRouteLines,
  buildThumbnail,
  MAX_DRAWN_POINT_COUNT,
  MAX_THUMBNAIL_POINT_COUNT,
} from '../routeDrawing';

/** Every point is a corner of about 20 m. */
function buildZigzag(pointCount: number, intervalMs = 1000) {
  return Array.from({ length: pointCount }, (_, index) => ({
    lat: 51.3 + index * 0.0001,
    lon: 12.37 + (index % 2) * (intervalMs / 1000) * 0.0003,
    t: RIDE_START + index * intervalMs,
  }));
}

function buildRoute(...distancesM: number[]) {
  return distancesM.map((distanceM) => buildRoutePoint(distanceM));
}

function countPoints(lines) {
  return lines.flatMap((line) => line.points).length;
}

it('draws nothing for an empty route', () => {
  expect(buildRouteLines([])).toEqual([]);
});

it('reduces a straight street to its ends', () => {
  const route = buildRoute(0, 25, 50, 75, 100);
  const [{ points }] = buildRouteLines(route);
  expect(points).toHaveLength(2);
  expect(measureSeparationM(points[1], route[4])).toBeLessThan(0.2);
});

it('keeps the corners of a short route', () => {
  expect(countPoints(buildRouteLines(buildZigzag(50)))).toBe(50);
});

it('joins the sections around a recording gap with a gap line', () => {
  const [before, gap, after] = buildRouteLines(buildRoute(0, 25, 2000, 2025));
  expect(gap).toEqual({ isGap: true, points: [before.points[1], after.points[0]] });
});

it('draws no gap for a pause at one place', () => {
  const [first, second] = buildRoute(0, 10);
  const lines = buildRouteLines([first, { ...second, t: first.t + 600_000 }]);
  expect(lines.map((line) => line.isGap)).toEqual([false]);
});

it('bounds the point count of a long route', () => {
  const pointCount = countPoints(buildRouteLines(buildZigzag(25_000)));
  expect(pointCount).toBeLessThanOrEqual(MAX_DRAWN_POINT_COUNT);
});

it('bounds the point count when every step is a gap', () => {
  const pointCount = countPoints(buildRouteLines(buildZigzag(5000, 60_000)));
  expect(pointCount).toBeLessThanOrEqual(MAX_DRAWN_POINT_COUNT);
});

it('bounds the point count of the thumbnail', () => {
  const thumbnail = buildThumbnail(buildRouteLines(buildZigzag(500)));
  expect(thumbnail.length).toBeLessThanOrEqual(MAX_THUMBNAIL_POINT_COUNT);
});
