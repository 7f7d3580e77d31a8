import { EARTH_RADIUS_M } from '../distance';
import { buildRouteSketch } from '../routeSketch';
import type { RoutePoint } from '../types';

const METERS_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;
const ORIGIN = { lat: 51.3, lon: 12.37 };

function buildPoint(eastM: number, northM: number, elapsedS: number): RoutePoint {
  return {
    lat: ORIGIN.lat + northM / METERS_PER_DEGREE,
    lon: ORIGIN.lon + eastM / METERS_PER_DEGREE / Math.cos((ORIGIN.lat * Math.PI) / 180),
    t: elapsedS * 1000,
  };
}

/** Due north at 10 m/s, passing `ORIGIN` at t = 0. */
function buildNorthboundRoute(fromM: number, toM: number, stepM = 10): RoutePoint[] {
  return Array.from({ length: (toM - fromM) / stepM + 1 }, (_, index) =>
    buildPoint(0, fromM + index * stepM, (fromM + index * stepM) / 10),
  );
}

function getEndsNorthM(route: RoutePoint[], at: number | null = 0) {
  const { points } = buildRouteSketch(route, ORIGIN, at)!;
  return [points[0]!, points.at(-1)!].map((point) => Math.round(point.northM) || 0);
}

describe('buildRouteSketch', () => {
  it('keeps 150 m on each side of the incident', () => {
    expect(getEndsNorthM(buildNorthboundRoute(-2000, 2000))).toEqual([-150, 150]);
  });

  it('cuts the steps of a sparse route at 150 m', () => {
    expect(getEndsNorthM(buildNorthboundRoute(-1060, 940, 250))).toEqual([-150, 150]);
  });

  it('ends where the ride ends', () => {
    expect(buildRouteSketch(buildNorthboundRoute(-1000, 40), ORIGIN, 0)?.lengthM).toBe(190);
  });

  it('does not cross a recording gap', () => {
    const route = [...buildNorthboundRoute(-1000, -500), ...buildNorthboundRoute(-60, 1000)];
    expect(getEndsNorthM(route)).toEqual([-60, 150]);
  });

  it('is null for an incident inside a recording gap', () => {
    const route = [...buildNorthboundRoute(-1000, -300), ...buildNorthboundRoute(300, 1000)];
    expect(buildRouteSketch(route, ORIGIN, 0)).toBeNull();
  });

  it('is null when the route is somewhere else at the time of the incident', () => {
    expect(buildRouteSketch(buildNorthboundRoute(-2000, 2000), ORIGIN, 100_000)).toBeNull();
  });

  it('is null without a route', () => {
    expect(buildRouteSketch([], ORIGIN, 0)).toBeNull();
  });

  it('takes the pass at the time of the incident when the street is ridden both ways', () => {
    const outward = buildNorthboundRoute(-1000, 1000);
    const back = outward.map((point) => ({ ...point, t: 201_000 - point.t })).reverse();
    expect(getEndsNorthM([...outward, ...back], 201_000)).toEqual([150, -150]);
  });

  it('finds the incident by its position when the date is unknown', () => {
    expect(getEndsNorthM(buildNorthboundRoute(-3000, 500), null)).toEqual([-150, 150]);
  });

  it('does not draw the drift of a stop after a fall', () => {
    const drift = Array.from({ length: 600 }, (_, index) => buildPoint(index % 3, 0, index + 1));
    const route = [...buildNorthboundRoute(-1000, 0), ...drift];
    expect(buildRouteSketch(route, ORIGIN, 0)?.lengthM).toBe(150);
  });

  it('measures eastward steps in metres on the ground', () => {
    const route = [buildPoint(-100, 0, -10), buildPoint(100, 0, 10)];
    expect(buildRouteSketch(route, ORIGIN, 0)?.points.at(-1)?.eastM).toBeCloseTo(100, 0);
  });
});
