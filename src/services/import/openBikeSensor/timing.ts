import { HOUR_MS, isValidInstant } from '../../../domain/instant';
import type { Sample } from './samples';

/** GPS time ignores the leap seconds since 1980. */
const GPS_TIME_LEAD_MS = 18_000;
const MAX_CLOCK_DEVIATION_MS = HOUR_MS;

export interface Timing {
  /** The sample's UTC instant, or null when the file does not tell. */
  getInstant(sample: Sample): number | null;
  hasRebuiltTimes: boolean;
}

function hasValidClock(sample: Sample): sample is Sample & { clock: number } {
  return sample.clock !== null && isValidInstant(sample.clock);
}

/** The instant at which `Millis` was 0, by the last valid clock reading. */
function findBootInstant(samples: Sample[]): number | null {
  let bootInstant: number | null = null;
  for (const sample of samples) {
    if (hasValidClock(sample) && sample.millis !== null) {
      bootInstant = sample.clock - sample.millis;
    }
  }
  return bootInstant;
}

/** Decides whether the file's times come from the recorder's clock or from `Millis`. */
export function resolveTiming(samples: Sample[], usesGpsTime: boolean): Timing {
  if (!samples.some(hasValidClock)) {
    // These are not valid instants, so the ride keeps its duration and its date is unknown.
    return { getInstant: ({ millis, clock }) => millis ?? clock ?? 0, hasRebuiltTimes: false };
  }

  const leadMs = usesGpsTime ? GPS_TIME_LEAD_MS : 0;
  const readClock = (sample: Sample): number | null =>
    hasValidClock(sample) ? sample.clock - leadMs : null;
  const bootInstant = findBootInstant(samples);
  const isClockWrong =
    bootInstant !== null &&
    samples.some(
      ({ clock, millis }) =>
        millis !== null &&
        (clock === null || Math.abs(clock - (bootInstant + millis)) > MAX_CLOCK_DEVIATION_MS),
    );
  if (!isClockWrong) {
    return { getInstant: readClock, hasRebuiltTimes: false };
  }
  return {
    getInstant: (sample) =>
      sample.millis === null ? readClock(sample) : bootInstant + sample.millis - leadMs,
    hasRebuiltTimes: true,
  };
}
