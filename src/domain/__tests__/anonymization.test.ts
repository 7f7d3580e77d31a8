import { createDefaultRecordings } from '../../../dev/simulator/rides/defaultRides';
import { buildRoutePoint, buildUnitRide, RIDE_START } from '../../../test/rideFixtures';
import { buildHazardSegments } from '../anonymization';

// The fixture's route runs north through 1 km tiles whose edges lie 202 m, 1,202 m, … along it.
const LONG_RIDE_M = 10_000;
const MIDDLE_M = 5000;

function countEvents(ride) {
  return buildHazardSegments(ride).reduce(
    (sum, { overtakeCount, fallCount }) => sum + overtakeCount + fallCount,
    0,
  );
}

/** The rider stands at `distanceM` for `durationS`. With `isRecorded: false` that is a gap. */
function insertPause(ride, { distanceM = MIDDLE_M, durationS, isRecorded = true }) {
  const pause = buildRoutePoint(distanceM);
  const delay = (instant) => (instant > pause.t ? instant + durationS * 1000 : instant);
  const standingPoints = Array.from({ length: isRecorded ? durationS : 0 }, (_, index) => ({
    ...pause,
    t: pause.t + (index + 1) * 1000,
  }));
  return {
    route: [
      ...ride.route.map((point) => ({ ...point, t: delay(point.t) })),
      ...standingPoints,
    ].sort((left, right) => left.t - right.t),
    events: ride.events.map((event) => ({ ...event, at: delay(event.at) })),
  };
}

function buildLongRide(...events) {
  return buildUnitRide({ lengthM: LONG_RIDE_M, events });
}

describe('a segment', () => {
  it('has the five upload fields, with the census cell and the floored UTC hour', () => {
    expect(buildHazardSegments(buildUnitRide({ events: [{ distanceM: 2550 }] }))).toEqual([
      {
        cellId: 'CRS3035RES100mN3137300E4486100',
        hourBucket: '2027-01-08T06:00:00.000Z',
        closeCount: 1,
        overtakeCount: 1,
        fallCount: 0,
      },
    ]);
  });

  it('counts gaps below 150 cm as close, and close overtakes as overtakes', () => {
    const events = [120, 149, 150, 180, null].map((gapCm) => ({ distanceM: 2550, gapCm }));
    expect(buildHazardSegments(buildUnitRide({ events }))).toMatchObject([
      { overtakeCount: 5, closeCount: 2 },
    ]);
  });

  it('ignores that the rider’s own threshold made an overtake close', () => {
    const ride = buildUnitRide({ events: [{ type: 'close_overtake', gapCm: 170 }] });
    expect(buildHazardSegments(ride)).toMatchObject([{ overtakeCount: 1, closeCount: 0 }]);
  });

  it('counts a fall as no overtake', () => {
    expect(buildHazardSegments(buildUnitRide({ events: [{ type: 'fall' }] }))).toMatchObject([
      { overtakeCount: 0, closeCount: 0, fallCount: 1 },
    ]);
  });

  it('holds the events of only one hour', () => {
    const sevenOClock = Date.UTC(2027, 0, 8, 7);
    const ride = buildLongRide(
      { distanceM: 5400, at: sevenOClock - 1 },
      { distanceM: 5400, at: sevenOClock },
    );
    expect(buildHazardSegments(ride).map(({ hourBucket }) => hourBucket)).toEqual([
      '2027-01-08T06:00:00.000Z',
      '2027-01-08T07:00:00.000Z',
    ]);
  });

  it('is sorted by cell, not by the order of travel', () => {
    const ride = buildUnitRide({ events: [{ distanceM: 3050 }, { distanceM: 2050 }] });
    expect(buildHazardSegments(ride).map(({ cellId }) => cellId)).toEqual([
      'CRS3035RES100mN3136800E4486100',
      'CRS3035RES100mN3137800E4486100',
    ]);
  });
});

describe('an event', () => {
  it.each([
    ['without a position', { lat: null, lon: null }],
    ['at 0,0', { lat: 0, lon: 0 }],
    ['outside the grid', { lat: 40.7, lon: -74 }],
    ['without a time', { at: null }],
  ])('is not shared %s', (_name, event) => {
    expect(countEvents(buildUnitRide({ events: [event] }))).toBe(0);
  });

  it('is not shared when the clock was never set', () => {
    expect(countEvents(buildUnitRide({ startedAt: 0, events: [{}] }))).toBe(0);
  });
});

describe('the start and the end', () => {
  it('hide the whole of a tile that comes within 300 m', () => {
    expect(countEvents(buildUnitRide({ events: [{ distanceM: 1150 }, { distanceM: 4250 }] }))).toBe(
      0,
    );
  });

  it('do not hide the next tile', () => {
    expect(countEvents(buildUnitRide({ events: [{ distanceM: 1250 }, { distanceM: 4150 }] }))).toBe(
      2,
    );
  });

  it('hide their tiles in the middle of the ride too', () => {
    const ride = buildUnitRide({ events: [{ distanceM: 800, at: buildRoutePoint(2500).t }] });
    expect(countEvents(ride)).toBe(0);
  });

  it.each([
    ['first', 250],
    ['last', 4750],
  ])('hide an event of the %s 300 m whose own position is far away', (_name, distanceM) => {
    const ride = buildUnitRide({ events: [{ at: buildRoutePoint(distanceM).t }] });
    expect(countEvents(ride)).toBe(0);
  });

  it('are those of the cleaned route', () => {
    const { route, events } = buildUnitRide({ events: [{ distanceM: 800 }, { distanceM: 2500 }] });
    const outliers = [
      { lat: 0, lon: 0, t: RIDE_START - 2000 },
      { lat: 48.1, lon: 11.6, t: RIDE_START - 1000 },
    ];
    expect(countEvents({ route: [...outliers, ...route], events })).toBe(1);
  });
});

describe('points that `cleanRoute` drops', () => {
  // The dropped points lie where the ride has its only event.
  const { route, events } = buildLongRide({ distanceM: MIDDLE_M });
  const standAt = (startedAt, durationS) =>
    Array.from({ length: durationS }, (_, index) => ({
      ...buildRoutePoint(MIDDLE_M),
      t: startedAt + index * 1000,
    }));

  it('protect the start when a train took the rider away from it', () => {
    expect(countEvents({ route: [...standAt(RIDE_START - 170_000, 20), ...route], events })).toBe(
      0,
    );
  });

  it('protect the end when a train took the rider to it', () => {
    const arrivedAt = route.at(-1).t + 150_000;
    expect(countEvents({ route: [...route, ...standAt(arrivedAt, 20)], events })).toBe(0);
  });

  it('protect the end when the clock had stopped before it', () => {
    const { t } = route.at(-1);
    const wayBack = route.filter((point) => point.lat >= events[0].lat).reverse();
    const frozenPoints = wayBack.map((point) => ({ ...point, t }));
    expect(countEvents({ route: [...route, ...frozenPoints], events })).toBe(0);
  });

  it('protect a stop between two train journeys', () => {
    const left = buildRoutePoint(1000);
    const before = route.filter(({ t }) => t <= left.t);
    const after = route.slice(before.length).map((point) => ({ ...point, t: point.t + 540_000 }));
    const stop = standAt(left.t + 120_000, 300);
    const laterEvents = events.map((event) => ({ ...event, at: event.at + 540_000 }));
    expect(countEvents({ route: [...before, ...stop, ...after], events: laterEvents })).toBe(0);
  });

  it('hide nothing when they are a GPS spike', () => {
    const spike = { ...buildRoutePoint(MIDDLE_M), t: route[40].t + 1000 };
    expect(countEvents({ route: route.toSpliced(41, 0, spike), events })).toBe(1);
  });

  it.each([
    ['a pole', { lat: 90, lon: 0 }],
    ['the antipode of the grid’s centre', { lat: -52, lon: -170 }],
  ])('hide nothing when they lie at %s', (_name, position) => {
    expect(countEvents({ route: [{ ...position, t: RIDE_START - 1000 }, ...route], events })).toBe(
      1,
    );
  });
});

describe('a ride', () => {
  it('shares nothing when it is short', () => {
    expect(countEvents(buildUnitRide({ lengthM: 1500, events: [{}] }))).toBe(0);
  });

  it.each([
    ['empty', []],
    ['a single point', [buildRoutePoint(0)]],
    ['all 0,0', [0, 1, 2].map((index) => ({ lat: 0, lon: 0, t: RIDE_START + index * 600_000 }))],
  ])('shares nothing when its route is %s', (_name, route) => {
    expect(countEvents({ route, events: buildUnitRide({ events: [{}] }).events })).toBe(0);
  });

  it('of the simulator shares all of its events', () => {
    const { rides } = createDefaultRecordings(RIDE_START);
    expect(rides.map(countEvents)).toEqual([1, 4]);
  });
});

describe('a pause', () => {
  const nearbyOvertake = { distanceM: MIDDLE_M - 500 };
  const fall = { distanceM: MIDDLE_M, type: 'fall' };

  it('of 3 minutes hides the tiles around it', () => {
    expect(countEvents(insertPause(buildLongRide(nearbyOvertake), { durationS: 180 }))).toBe(0);
  });

  it('of 2 minutes hides nothing', () => {
    expect(countEvents(insertPause(buildLongRide(nearbyOvertake), { durationS: 120 }))).toBe(1);
  });

  it('does not hide the rest of the ride', () => {
    const ride = buildLongRide({ distanceM: 3000 }, { distanceM: 7000 });
    expect(countEvents(insertPause(ride, { durationS: 7200 }))).toBe(2);
  });

  it('hides the tiles at both ends of a recording gap of 3 minutes', () => {
    const { route, events } = buildLongRide({ distanceM: 3400 }, { distanceM: 6900 });
    const isInGap = ({ t }) => t > buildRoutePoint(3800).t && t < buildRoutePoint(6600).t;
    expect(countEvents({ route: route.filter((point) => !isInGap(point)), events })).toBe(0);
  });

  it('is protected when the fix is lost during it and returns on the road', () => {
    const ride = insertPause(buildLongRide(nearbyOvertake), { durationS: 240 });
    const lostAt = buildRoutePoint(MIDDLE_M).t + 100_000;
    const route = ride.route.filter(({ t }) => t <= lostAt || t >= lostAt + 170_000);
    expect(countEvents({ ...ride, route })).toBe(0);
  });

  it('is protected when the fix is lost on the road and returns during it', () => {
    const ride = insertPause(buildLongRide(nearbyOvertake), { durationS: 240 });
    const lostAt = buildRoutePoint(MIDDLE_M - 150).t;
    const route = ride.route.filter(({ t }) => t <= lostAt || t >= lostAt + 170_000);
    expect(countEvents({ ...ride, route })).toBe(0);
  });

  it('is protected when the clock is set back during it, which hides its duration', () => {
    const ride = insertPause(buildLongRide(nearbyOvertake), { durationS: -60, isRecorded: false });
    const route = [...ride.route].sort((left, right) => left.lat - right.lat);
    expect(countEvents({ ...ride, route })).toBe(0);
  });

  it('that begins with a fall hides nothing', () => {
    const ride = buildLongRide(nearbyOvertake, fall);
    expect(countEvents(insertPause(ride, { durationS: 900 }))).toBe(2);
  });

  it('stays protected when a parked bicycle tips over later', () => {
    const { route, events } = insertPause(buildLongRide(fall), { durationS: 900 });
    const laterFall = { ...events[0], at: events[0].at + 90_000 };
    expect(countEvents({ route, events: [laterFall] })).toBe(0);
  });

  it('stays protected when the rider fell and rode on to it', () => {
    const ride = buildLongRide({ ...fall, distanceM: MIDDLE_M - 200 });
    expect(countEvents(insertPause(ride, { durationS: 900 }))).toBe(0);
  });

  it('stays protected after a fall when nothing was recorded during it', () => {
    const ride = insertPause(buildLongRide(fall), { durationS: 900, isRecorded: false });
    expect(countEvents(ride)).toBe(0);
  });

  it('stays protected after a fall when it ends the ride', () => {
    const ride = buildLongRide({ ...fall, distanceM: LONG_RIDE_M });
    expect(countEvents(insertPause(ride, { distanceM: LONG_RIDE_M, durationS: 900 }))).toBe(0);
  });
});
