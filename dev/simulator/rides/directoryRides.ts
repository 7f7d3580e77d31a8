import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { UnitRide } from '../../../protocol/unit';
import type { Recordings } from '../state';

/** Rides are served unvalidated, so that the app's handling of a malformed one can be tried. */
function readRide(path: string): UnitRide {
  try {
    return JSON.parse(readFileSync(path, 'utf8'));
  } catch (cause) {
    throw new Error(`The ride file ${path} cannot be read as JSON`, { cause });
  }
}

/** Each `*.json` file is a ride, and `<clip id>.mp4` holds the bytes of a clip. */
export function readRecordings(directory: string): Recordings {
  const recordings: Recordings = { rides: [], clips: new Map() };
  for (const fileName of readdirSync(directory).sort()) {
    const path = join(directory, fileName);
    if (fileName.endsWith('.json')) {
      recordings.rides.push(readRide(path));
    } else if (fileName.endsWith('.mp4')) {
      recordings.clips.set(fileName.slice(0, -'.mp4'.length), readFileSync(path));
    }
  }
  return recordings;
}
