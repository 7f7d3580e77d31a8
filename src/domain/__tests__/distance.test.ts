import { buildRoutePoint } from '../../../test/rideFixtures';
import { calculateDistanceM, hasPosition, isJump, measureSeparationM } from '../distance';

describe('measureSeparationM', () => {
  it('measures a degree of latitude on a sphere of 6,371 km', () => {
    expect(measureSeparationM({ lat: 51, lon: 12 }, { lat: 52, lon: 12 })).toBeCloseTo(111_195, 0);
  });

  it('takes the short way across the antimeridian', () => {
    const separationM = measureSeparationM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 });
    expect(separationM).toBeCloseTo(111_195, 0);
  });
});

describe('hasPosition', () => {
  it.each([
    [{ lat: 0, lon: 0 }, false],
    [{ lat: null, lon: 12 }, false],
    [{ lat: 51, lon: 0 }, true],
  ])('for %j is %s', (located, expected) => {
    expect(hasPosition(located)).toBe(expected);
  });
});

describe('isJump', () => {
  it.each([
    [50, 1000, false],
    [50.1, 1000, true],
    [1, 0, true],
    [1, -1000, true],
  ])('for %d m in %d ms is %s', (lengthM, elapsedMs, expected) => {
    expect(isJump(lengthM, elapsedMs)).toBe(expected);
  });
});

describe('calculateDistanceM', () => {
  const [start, middle, end] = [0, 100, 200].map((distanceM) => buildRoutePoint(distanceM));

  it('is 0 without a route', () => {
    expect(calculateDistanceM([])).toBe(0);
  });

  it('sums the steps', () => {
    expect(calculateDistanceM([start, middle, end])).toBeCloseTo(200);
  });

  it('bridges a point at 0,0', () => {
    expect(calculateDistanceM([start, { ...middle, lat: 0, lon: 0 }, end])).toBeCloseTo(200);
  });

  it('ignores the steps to and from an outlier', () => {
    const route = [start, { ...middle, lon: 13 }, end, buildRoutePoint(300)];
    expect(calculateDistanceM(route)).toBeCloseTo(100);
  });

  it('ignores a step with a repeated timestamp', () => {
    expect(calculateDistanceM([start, { ...middle, t: start.t }, end])).toBeCloseTo(100);
  });
});
