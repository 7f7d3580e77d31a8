import { format } from 'date-fns/format';
import { isSunday } from 'date-fns/isSunday';
import { isWeekend } from 'date-fns/isWeekend';
import { subDays } from 'date-fns/subDays';

import type { UnitRide } from '../../../protocol/unit';
import { DEFAULT_THRESHOLD_CM, isCloseOvertake } from '../../../src/domain/overtakes';
import { readRenderedClip, storeClip } from '../clipLibrary';
import type { Recordings } from '../state';
import { getLocalInstant } from './defaultRides';
import { generateRide, type PlannedEvent, type RidePlan } from './generateRide';
import { COMMUTE_PATH, FOREST_LOOP_PATH, PARK_COMMUTE_PATH, type Path } from './leipzigPaths';
import { createRandom, type Random } from './random';

const DAY_COUNT = 91;
/** The rider falls on the first ride on or after each of these days, counted back from today. */
const FALL_DAY_OFFSETS = [67, 38, 9];

interface DangerSpot {
  progress: number;
  probability: number;
  minGapCm: number;
}

interface Course {
  path: Path;
  dangerSpots: DangerSpot[];
}

type EventOutline = Omit<PlannedEvent, 'clip'>;
type RideOutline = Omit<RidePlan, 'events'> & { events: EventOutline[] };

const MAIN_COMMUTE: Course = {
  path: COMMUTE_PATH,
  dangerSpots: [
    { progress: 0.4, probability: 0.3, minGapCm: 58 },
    { progress: 0.54, probability: 0.16, minGapCm: 85 },
    { progress: 0.68, probability: 0.1, minGapCm: 95 },
    { progress: 0.14, probability: 0.06, minGapCm: 110 },
  ],
};
const PARK_COMMUTE: Course = {
  path: PARK_COMMUTE_PATH,
  dangerSpots: [{ progress: 0.69, probability: 0.3, minGapCm: 75 }],
};
const SUNDAY_LOOP: Course = {
  path: FOREST_LOOP_PATH,
  dangerSpots: [{ progress: 0.58, probability: 0.4, minGapCm: 100 }],
};

function reverseCourse({ path, dangerSpots }: Course): Course {
  return {
    path: [...path].reverse(),
    dangerSpots: dangerSpots.map((spot) => ({ ...spot, progress: 1 - spot.progress })),
  };
}

function outlineOvertakes({ dangerSpots }: Course, random: Random): EventOutline[] {
  const closeOvertakes = dangerSpots
    .filter((spot) => random(0, 1) < spot.probability)
    .map((spot) => ({
      progress: spot.progress + random(-0.002, 0.002),
      // The larger of two draws makes the smallest gaps rare.
      gapCm: Math.max(random(spot.minGapCm, 149), random(spot.minGapCm, 149)),
    }));
  const otherOvertakes = Array.from({ length: Math.floor(random(3, 11)) }, () => ({
    progress: random(0.04, 0.96),
    gapCm: 138 + random(0, 45) + random(0, 70),
  }));
  return [...closeOvertakes, ...otherOvertakes].map(({ progress, gapCm }) => ({
    type: 'overtake',
    progress,
    gapCm: Math.round(gapCm),
  }));
}

function outlineDay(day: Date, random: Random): RideOutline[] {
  const outlineRide = (course: Course, hour: number): RideOutline => ({
    id: `r-${format(day, 'yyyyMMdd')}-${hour}`,
    startedAt: getLocalInstant(day, hour, Math.floor(random(15, 58))),
    path: course.path,
    events: outlineOvertakes(course, random),
  });
  const pickCommute = (): Course => (random(0, 1) < 0.7 ? MAIN_COMMUTE : PARK_COMMUTE);

  if (isWeekend(day)) {
    return isSunday(day) && random(0, 1) < 0.6 ? [outlineRide(SUNDAY_LOOP, 13)] : [];
  }
  const isDayOff = random(0, 1) < 0.2;
  return isDayOff
    ? []
    : [outlineRide(pickCommute(), 7), outlineRide(reverseCourse(pickCommute()), 17)];
}

/** Three months of weekday commutes and Sunday loops that end the day before `now`. */
export function createCommuterRecordings(now: number): Recordings {
  const clips = new Map<string, Uint8Array>();
  const clipBytes = {
    car: readRenderedClip('car'),
    van: readRenderedClip('van'),
    fall: readRenderedClip('fall'),
  };

  function attachClip(event: EventOutline, clipId: string): PlannedEvent {
    if (event.type === 'fall') {
      return { ...event, clip: storeClip(clips, clipId, clipBytes.fall) };
    }
    if (isCloseOvertake(event.gapCm, DEFAULT_THRESHOLD_CM)) {
      const bytes = Number(event.gapCm) < 130 ? clipBytes.car : clipBytes.van;
      return { ...event, clip: storeClip(clips, clipId, bytes) };
    }
    return { ...event, clip: null };
  }

  const rides: UnitRide[] = [];
  let isFallDue = false;
  for (let dayOffset = DAY_COUNT; dayOffset >= 1; dayOffset -= 1) {
    const day = subDays(now, dayOffset);
    const random = createRandom(Number(format(day, 'yyyyMMdd')));
    isFallDue ||= FALL_DAY_OFFSETS.includes(dayOffset);
    for (const outline of outlineDay(day, random)) {
      if (isFallDue) {
        outline.events.push({ type: 'fall', progress: random(0.4, 0.6), gapCm: null });
        isFallDue = false;
      }
      const events = outline.events.map((event, index) =>
        attachClip(event, `${outline.id}-c${index}`),
      );
      rides.push(generateRide({ ...outline, events }, random));
    }
  }
  return { rides, clips };
}
