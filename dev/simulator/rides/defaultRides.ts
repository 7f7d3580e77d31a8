import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { readRenderedClip, storeClip, type RenderedClipName } from '../clipLibrary';
import type { Recordings } from '../state';
import { generateRide, type RidePlan } from './generateRide';
import { COMMUTE_PATH, FOREST_LOOP_PATH } from './leipzigPaths';
import { createRandom } from './random';

const SEED = 42;

export function getLocalInstant(day: Date, hours: number, minutes: number): number {
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 }).getTime();
}

/** Two rides and three clips from the week before `now`: a fall, and four overtakes. */
export function createDefaultRecordings(
  now: number,
  readClip: (name: RenderedClipName) => Uint8Array = readRenderedClip,
): Recordings {
  const clips = new Map<string, Uint8Array>();
  const fallClip = storeClip(clips, 'c-15', readClip('fall'));
  const carClip = storeClip(clips, 'c-16', readClip('car'));
  const vanClip = storeClip(clips, 'c-17', readClip('van'));
  const plans: RidePlan[] = [
    {
      id: 'r-0041',
      startedAt: getLocalInstant(subDays(now, 4), 14, 3),
      path: FOREST_LOOP_PATH,
      events: [{ progress: 0.52, type: 'fall', gapCm: null, clip: fallClip }],
    },
    {
      id: 'r-0042',
      startedAt: getLocalInstant(subDays(now, 2), 7, 42),
      path: COMMUTE_PATH,
      events: [
        { progress: 0.4, type: 'overtake', gapCm: 120, clip: carClip },
        { progress: 0.54, type: 'overtake', gapCm: 149, clip: vanClip },
        { progress: 0.62, type: 'overtake', gapCm: 150, clip: null },
        { progress: 0.7, type: 'overtake', gapCm: 180, clip: null },
      ],
    },
  ];
  const random = createRandom(SEED);
  return { rides: plans.map((plan) => generateRide(plan, random)), clips };
}
