/**
 * The oracle shares no code with the implementation. It knows the true path in metres, finds stops
 * by brute force, and reads cell ids with its own projection.
 */
import fc from 'fast-check';
import proj4 from 'proj4';

import { buildHazardSegments } from '../anonymization';

const SEED = 20270108;
const RUN_COUNT = 150;
const STARTED_AT = Date.UTC(2027, 0, 8, 6);
const SAMPLE_INTERVAL_S = 2;
const EVENT_INTERVAL = 12;
const EPSG_3035 = '+proj=laea +lat_0=52 +lon_0=10 +x_0=4321000 +y_0=3210000 +ellps=GRS80';

const integer = (min, max) => fc.integer({ min, max });
const legArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('ride'),
      eastM: integer(-2500, 2500),
      northM: integer(-2500, 2500),
      speedMps: integer(2, 9),
    }),
  },
  fc.record({ kind: fc.constant('passStart'), offsetM: integer(-400, 400) }),
  fc.record({
    kind: fc.constant('stand'),
    durationS: integer(60, 600),
    driftM: integer(0, 49),
    driftPeriodS: integer(20, 400),
  }),
  fc.record({ kind: fc.constant('gap'), durationS: integer(120, 900), eastM: integer(-900, 900) }),
);
const tripArbitrary = fc.record({
  // From the Canary Islands to Lapland, where grid metres differ most from ground metres.
  origin: fc.record({
    lat: integer(28_000, 69_000).map((value) => value / 1000),
    lon: integer(-17_000, 33_000).map((value) => value / 1000),
  }),
  legs: fc.array(legArbitrary, { minLength: 2, maxLength: 8 }),
});

const measureDistanceM = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);

/** Returns points in metres from the start, with the time `s` in seconds. */
function simulateTrip(legs) {
  const points = [{ x: 0, y: 0, s: 0 }];
  const appendSamples = (durationS, getPosition) => {
    const startS = points.at(-1).s;
    for (let s = SAMPLE_INTERVAL_S; s <= durationS; s += SAMPLE_INTERVAL_S) {
      points.push({ ...getPosition(s), s: startS + s });
    }
  };
  for (const leg of legs) {
    const from = points.at(-1);
    if (leg.kind === 'gap') {
      points.push({ x: from.x + leg.eastM, y: from.y, s: from.s + leg.durationS });
    } else if (leg.kind === 'stand') {
      appendSamples(leg.durationS, (s) => {
        const angle = (2 * Math.PI * s) / leg.driftPeriodS;
        const radiusM = leg.driftM * Math.sin(angle);
        return {
          x: from.x + radiusM * Math.cos(angle / 3),
          y: from.y + radiusM * Math.sin(angle / 3),
        };
      });
    } else {
      const to =
        leg.kind === 'ride'
          ? { x: from.x + leg.eastM, y: from.y + leg.northM }
          : { x: leg.offsetM, y: 0 };
      const durationS = measureDistanceM(from, to) / (leg.speedMps ?? 5);
      appendSamples(durationS, (s) => ({
        x: from.x + ((to.x - from.x) * s) / durationS,
        y: from.y + ((to.y - from.y) * s) / durationS,
      }));
    }
  }
  return points;
}

/** The start, the end, both ends of each gap, and every point of each stop. */
function findProtectedPoints(points) {
  const protectedPoints = new Set([points[0], points.at(-1)]);
  points.forEach((center, index) => {
    const next = points[index + 1];
    if (next && next.s - center.s >= 180) {
      protectedPoints.add(center).add(next);
    }
    const isNear = (point) => point !== undefined && measureDistanceM(center, point) <= 49.5;
    let first = index;
    let last = index;
    while (isNear(points[first - 1])) first -= 1;
    while (isNear(points[last + 1])) last += 1;
    if (points[last].s - points[first].s >= 180) {
      points.slice(first, last + 1).forEach((point) => protectedPoints.add(point));
    }
  });
  return [...protectedPoints];
}

/** The four corners of a cell's 1 km tile, in metres from the start. */
function getTileCorners(cellId, gridToLocal) {
  const [south, west] = /N(\d+)E(\d+)$/
    .exec(cellId)
    .slice(1)
    .map((value) => value - (value % 1000));
  return [
    { x: west, y: south },
    { x: west + 1000, y: south },
    { x: west + 1000, y: south + 1000 },
    { x: west, y: south + 1000 },
  ].map((corner) => gridToLocal.forward(corner));
}

/** Zero inside the polygon, whose corners run anticlockwise. */
function measurePolygonDistanceM(point, corners) {
  const edges = corners.map((from, index) => {
    const to = corners[(index + 1) % corners.length];
    const [dx, dy, px, py] = [to.x - from.x, to.y - from.y, point.x - from.x, point.y - from.y];
    const fraction = Math.max(0, Math.min(1, (px * dx + py * dy) / (dx * dx + dy * dy)));
    return {
      isLeft: dx * py - dy * px >= 0,
      distanceM: Math.hypot(px - fraction * dx, py - fraction * dy),
    };
  });
  return edges.every(({ isLeft }) => isLeft) ? 0 : Math.min(...edges.map((edge) => edge.distanceM));
}

function anonymizeTrip({ origin, legs }) {
  const localProjection = `+proj=aeqd +lat_0=${origin.lat} +lon_0=${origin.lon} +ellps=GRS80`;
  const localToDegrees = proj4(localProjection, 'WGS84');
  const points = simulateTrip(legs);
  const route = points.map(({ x, y, s }) => {
    const [lon, lat] = localToDegrees.forward([x, y]);
    return { lat, lon, t: STARTED_AT + s * 1000 };
  });
  const isEventIndex = (_, index) => index % EVENT_INTERVAL === 0;
  const events = route
    .filter(isEventIndex)
    .map(({ lat, lon, t }) => ({ type: 'overtake', at: t, lat, lon, gapCm: 120 }));
  return {
    segments: buildHazardSegments({ route, events }),
    eventPoints: points.filter(isEventIndex),
    protectedPoints: findProtectedPoints(points),
    gridToLocal: proj4(EPSG_3035, localProjection),
  };
}

it('shares no cell whose tile comes within 300 m of a protected point', () => {
  let sharedTripCount = 0;
  fc.assert(
    fc.property(tripArbitrary, (trip) => {
      const { segments, protectedPoints, gridToLocal } = anonymizeTrip(trip);
      sharedTripCount += Math.sign(segments.length);
      for (const { cellId } of segments) {
        const corners = getTileCorners(cellId, gridToLocal);
        const distancesM = protectedPoints.map((point) => measurePolygonDistanceM(point, corners));
        expect(Math.min(...distancesM)).toBeGreaterThan(300);
      }
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );
  expect(sharedTripCount).toBeGreaterThan(RUN_COUNT / 2);
});

it('shares every event that is far from all protected points', () => {
  // A tile's diagonal, the 300 m, and the approach to a stop.
  const farM = 1414 + 300 + 300;
  fc.assert(
    fc.property(tripArbitrary, (trip) => {
      // A pause just under the limit may count as a stop, together with its approach.
      const legs = trip.legs.filter(({ durationS = Infinity }) => durationS >= 200);
      const { segments, eventPoints, protectedPoints } = anonymizeTrip({ ...trip, legs });
      const farEvents = eventPoints.filter((event) =>
        protectedPoints.every((point) => measureDistanceM(event, point) > farM),
      );
      const sharedCount = segments.reduce((sum, { overtakeCount }) => sum + overtakeCount, 0);
      expect(sharedCount).toBeGreaterThanOrEqual(farEvents.length);
    }),
    { seed: SEED, numRuns: RUN_COUNT / 3 },
  );
});
