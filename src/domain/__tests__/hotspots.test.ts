import { buildRoutePoint } from '../../../test/rideFixtures';
import { findHotspots, isHotspotOnLines, selectHotspot } from '../hotspots';

function buildOvertake(distanceM: number, gapCm = 120) {
  const { lat, lon } = buildRoutePoint(distanceM);
  return { id: `${distanceM} m`, rideId: 'ride', lat, lon, gapCm };
}

it('finds no hotspot where each place has one close overtake', () => {
  expect(findHotspots([buildOvertake(0), buildOvertake(500)])).toEqual([]);
});

it('joins two overtakes 30 m apart, wherever the cell border is', () => {
  for (let offsetM = 0; offsetM < 100; offsetM += 5) {
    expect(findHotspots([buildOvertake(offsetM), buildOvertake(offsetM + 30)])).toHaveLength(1);
  }
});

it('describes a hotspot by its mean position, count and smallest gap', () => {
  const [hotspot] = findHotspots([buildOvertake(0, 130), buildOvertake(20, 90)]);
  expect(hotspot).toMatchObject({
    lat: expect.closeTo(buildRoutePoint(10).lat, 8),
    closeCount: 2,
    minGapCm: 90,
  });
});

it('ranks by count, then by smallest gap', () => {
  const overtakes = [
    ...[0, 1].map((distanceM) => buildOvertake(distanceM, 110)),
    ...[1000, 1001].map((distanceM) => buildOvertake(distanceM, 70)),
    ...[2000, 2001, 2002].map((distanceM) => buildOvertake(distanceM, 140)),
  ];
  expect(findHotspots(overtakes).map((hotspot) => hotspot.minGapCm)).toEqual([140, 70, 110]);
});

it('splits a long street into places that share no event', () => {
  const overtakes = Array.from({ length: 100 }, (_, index) => buildOvertake(index * 10));
  const hotspots = findHotspots(overtakes);
  const eventIds = hotspots.flatMap((hotspot) => hotspot.eventIds);
  expect(hotspots.length).toBeGreaterThanOrEqual(7);
  expect(new Set(eventIds).size).toBe(eventIds.length);
});

it.each([
  [500, true],
  [1200, false],
])('for a hotspot %d m along a line of 1,000 m, isHotspotOnLines is %s', (distanceM, expected) => {
  const lines = [{ isGap: false, points: [buildRoutePoint(0), buildRoutePoint(1000)] }];
  expect(isHotspotOnLines(buildRoutePoint(distanceM), lines)).toBe(expected);
});

it('finds a hotspot again after its centre moved to the next cell', () => {
  const remaining = [buildOvertake(50), buildOvertake(50.1)];
  const [before] = findHotspots([...[0, 0.1, 0.2].map((m) => buildOvertake(m)), ...remaining]);
  const after = findHotspots(remaining);
  expect(after[0].id).not.toBe(before.id);
  expect(selectHotspot(after, before.id)).toBe(after[0]);
});
