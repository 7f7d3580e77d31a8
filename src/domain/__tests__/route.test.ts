import fc from 'fast-check';

import { buildRoutePoint } from '../../../test/rideFixtures';
import { cleanRoute } from '../route';

/** One point a second, 5 m apart. */
function buildSection(fromM: number, toM: number) {
  return Array.from({ length: (toM - fromM) / 5 }, (_, index) =>
    buildRoutePoint(fromM + index * 5),
  );
}

function shiftEast(points, distanceM: number) {
  return points.map((point) => ({ ...point, lon: point.lon + distanceM / 69_500 }));
}

it('returns nothing for a route without positions', () => {
  expect(cleanRoute([{ lat: 0, lon: 0, t: 1 }])).toEqual([]);
});

it('keeps a clean route as it is', () => {
  const route = buildSection(0, 1000);
  expect(cleanRoute(route)).toEqual(route);
});

it('drops points at 0,0', () => {
  const [first, second, third] = buildSection(0, 15);
  expect(cleanRoute([first, { ...second, lat: 0, lon: 0 }, third])).toEqual([first, third]);
});

it('drops a repeated timestamp', () => {
  const [first, second, third] = buildSection(0, 15);
  expect(cleanRoute([first, { ...second, t: first.t }, third])).toEqual([first, third]);
});

it.each([1, 20])('drops a run of %d outliers in the middle', (count) => {
  const [before, after] = [buildSection(0, 1000), buildSection(1000 + count * 5, 2000)];
  const outliers = shiftEast(buildSection(1000, 1000 + count * 5), 3000);
  expect(cleanRoute([...before, ...outliers, ...after])).toEqual([...before, ...after]);
});

it('drops a run of outliers at the start', () => {
  const ride = buildSection(100, 2000);
  expect(cleanRoute([...shiftEast(buildSection(0, 100), 3000), ...ride])).toEqual(ride);
});

it('drops a run of outliers at the end', () => {
  const ride = buildSection(0, 2000);
  expect(cleanRoute([...ride, ...shiftEast(buildSection(2000, 2100), 3000)])).toEqual(ride);
});

it('drops a stale position that outlasts the ride after it', () => {
  const stale = buildSection(0, 3000).map(({ t }) => ({ lat: 48, lon: 9, t }));
  const ride = buildSection(3000, 4000);
  expect(cleanRoute([...stale, ...ride])).toEqual(ride);
});

it('drops a stale first position that only a car could have left in time', () => {
  const ride = buildSection(300, 2000);
  expect(cleanRoute([...shiftEast([buildRoutePoint(0)], 2000), ...ride])).toEqual(ride);
});

it('drops outliers after a recording gap, although the step to them is slow', () => {
  const [before, after] = [buildSection(0, 1000), buildSection(4050, 5000)];
  const outliers = shiftEast(buildSection(4000, 4050), 2000);
  expect(cleanRoute([...before, ...outliers, ...after])).toEqual([...before, ...after]);
});

it('drops an outlier from a route with one point a minute', () => {
  const [first, second, third, ...rest] = [0, 300, 600, 900, 1200].map((m) => buildRoutePoint(m));
  const route = [first, second, ...shiftEast([third], 50_000), ...rest];
  expect(cleanRoute(route)).toEqual([first, second, ...rest]);
});

it('keeps both sides of a recording gap', () => {
  const route = [...buildSection(0, 20), ...buildSection(2000, 2020)];
  expect(cleanRoute(route)).toEqual(route);
});

it('keeps both sides of a permanent correction', () => {
  const route = [...buildSection(0, 1000), ...shiftEast(buildSection(1000, 2000), 3000)];
  expect(cleanRoute(route)).toEqual(route);
});

it('keeps the last metres after a small correction', () => {
  const route = [...buildSection(0, 1000), ...shiftEast(buildSection(1000, 1100), 60)];
  expect(cleanRoute(route)).toEqual(route);
});

it('keeps the ride after the clock was set back', () => {
  const after = buildSection(1000, 2000).map((point) => ({ ...point, t: point.t - 3_600_000 }));
  const route = [...buildSection(0, 1000), ...after];
  expect(cleanRoute(route)).toEqual(route);
});

it('removes exactly the isolated outliers, wherever they are', () => {
  const ride = buildSection(0, 5000);
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.nat(99), { maxLength: 20 }),
      fc.integer({ min: 200, max: 100_000 }),
      (slots, offsetM) => {
        const isOutlier = (index: number) => slots.includes(index / 10);
        const route = ride.flatMap((point, index) =>
          shiftEast([point], isOutlier(index) ? offsetM : 0),
        );
        expect(cleanRoute(route)).toEqual(ride.filter((_, index) => !isOutlier(index)));
      },
    ),
    { seed: 7, numRuns: 50 },
  );
});
