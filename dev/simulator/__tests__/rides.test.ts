import { unitRideSchema } from '../../../protocol/unit';
import { buildHazardSegments } from '../../../src/domain/anonymization';
import { calculateDistanceM } from '../../../src/domain/distance';
import { WEEK_MS } from '../../../src/domain/instant';
import { isCloseOvertake } from '../../../src/domain/overtakes';
import { createCommuterRecordings } from '../rides/commuterRides';
import { createDefaultRecordings } from '../rides/defaultRides';

const NOW = Date.UTC(2027, 0, 10, 12);

describe('default rides', () => {
  const { rides, clips } = createDefaultRecordings(NOW);

  it('hold a fall, four overtakes and three clips', () => {
    const gaps = rides.map((ride) => ride.events.map((event) => event.gapCm ?? event.type));
    expect(gaps).toEqual([['fall'], [120, 149, 150, 180]]);
    expect(clips.size).toBe(3);
  });

  it('are the same on every run', () => {
    expect(createDefaultRecordings(NOW).rides).toEqual(rides);
  });

  describe.each(rides)('$id', (ride) => {
    it('lies within the last week', () => {
      expect(ride.startedAt).toBeGreaterThan(NOW - WEEK_MS);
      expect(ride.endedAt).toBeLessThan(NOW);
    });

    it('is between 5 and 15 km long', () => {
      expect(calculateDistanceM(ride.route)).toBeGreaterThan(5000);
      expect(calculateDistanceM(ride.route)).toBeLessThan(15_000);
    });

    it('keeps every event after anonymisation', () => {
      expect(buildHazardSegments(ride)).toHaveLength(ride.events.length);
    });
  });
});

describe('commuter rides', () => {
  const { rides, clips } = createCommuterRecordings(NOW);
  const events = rides.flatMap((ride) => ride.events);

  it('follow the unit protocol', () => {
    expect(rides.filter((ride) => !unitRideSchema.safeParse(ride).success)).toEqual([]);
  });

  it('span three months with three falls', () => {
    expect((NOW - rides[0].startedAt) / WEEK_MS).toBeGreaterThan(12);
    expect(events.filter((event) => event.type === 'fall')).toHaveLength(3);
  });

  it('have a clip exactly for each fall and close overtake', () => {
    const incidents = events.filter(
      (event) => event.type === 'fall' || isCloseOvertake(event.gapCm, 150),
    );
    expect(incidents.map((event) => event.clip?.id).sort()).toEqual([...clips.keys()].sort());
  });
});
