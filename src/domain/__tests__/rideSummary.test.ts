import { buildUnitRide, RIDE_START } from '../../../test/rideFixtures';
import { calculateAverageSpeedKmh, summarizeEvents, summarizeRecording } from '../rideSummary';

function buildEvent(type, gapCm, overrides = {}) {
  return { type, gapCm, lat: 51, lon: 12, isExcluded: false, ...overrides };
}

describe('summarizeEvents', () => {
  it('counts an unknown gap as an overtake, but not in the minimum', () => {
    const events = [buildEvent('overtake', null), buildEvent('overtake', 255)];
    expect(summarizeEvents(events)).toMatchObject({
      overtakeCount: 2,
      closeOvertakeCount: 0,
      minGapCm: 255,
    });
  });

  it('does not count a fall as an overtake', () => {
    expect(summarizeEvents([buildEvent('fall', null)])).toMatchObject({
      overtakeCount: 0,
      fallCount: 1,
      minGapCm: null,
    });
  });

  it('leaves out an excluded event', () => {
    const events = [buildEvent('close_overtake', 20, { isExcluded: true })];
    expect(summarizeEvents(events)).toEqual(summarizeEvents([]));
  });

  it('ranks a fall above any close overtake', () => {
    const events = [buildEvent('close_overtake', 20), buildEvent('fall', null, { lat: 52 })];
    expect(summarizeEvents(events).worstIncident).toEqual({ type: 'fall', lat: 52, lon: 12 });
  });

  it('has no worst incident when every gap was wide enough', () => {
    expect(summarizeEvents([buildEvent('overtake', 180)]).worstIncident).toBeNull();
  });
});

describe('summarizeRecording', () => {
  it('takes the duration from the start and the end', () => {
    expect(summarizeRecording(buildUnitRide()).durationS).toBe(1000);
  });

  it('has a duration but no instants when the clock was never set', () => {
    expect(summarizeRecording(buildUnitRide({ startedAt: 0 }))).toMatchObject({
      startedAt: null,
      endedAt: null,
      durationS: 1000,
    });
  });

  it.each([1970, 2080])('leaves out the step where a clock from %d was set', (year) => {
    const ride = buildUnitRide();
    const errorMs = Date.UTC(year, 0, 6) - RIDE_START;
    const route = ride.route.map((point, index) => ({
      ...point,
      t: point.t + (index < 10 ? errorMs : 0),
    }));
    expect(summarizeRecording({ ...ride, startedAt: route[0].t, route })).toMatchObject({
      startedAt: null,
      endedAt: ride.endedAt,
      durationS: 995,
    });
  });

  it('has no negative duration when the ride ends before it starts', () => {
    const recording = { startedAt: RIDE_START, endedAt: RIDE_START - 1000, route: [] };
    expect(summarizeRecording(recording).durationS).toBe(0);
  });

  it('keeps an outlier out of the drawn route and the thumbnail', () => {
    const ride = buildUnitRide();
    ride.route[50].lon = 20;
    const { lines, thumbnail } = summarizeRecording(ride);
    const positions = [...lines.flatMap((line) => line.points), ...thumbnail];
    expect(Math.max(...positions.map((position) => position.lon))).toBe(12.37);
  });
});

describe('calculateAverageSpeedKmh', () => {
  it('divides the distance by the duration', () => {
    expect(calculateAverageSpeedKmh({ distanceM: 5000, durationS: 1000 })).toBe(18);
  });

  it('is null without a duration', () => {
    expect(calculateAverageSpeedKmh({ distanceM: 5000, durationS: 0 })).toBeNull();
  });
});
