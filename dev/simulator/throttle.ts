import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

const MAX_SLICE_BYTES = 64 * 1024;
const MIN_SLICES_PER_SECOND = 50;

/** Yields `body` in slices, each at the time when a link of that speed would deliver it. */
export type Throttle = (
  body: Uint8Array,
  bytesPerSecond: number | null,
) => AsyncIterable<Uint8Array>;

/** Concurrent bodies share the bandwidth of one throttle. */
export function createThrottle(): Throttle {
  let busyUntil = 0;

  return async function* (body, bytesPerSecond) {
    const rate = bytesPerSecond ?? Infinity;
    const sliceBytes = Math.min(MAX_SLICE_BYTES, Math.ceil(rate / MIN_SLICES_PER_SECOND));
    const startedAt = performance.now();
    for (let offset = 0; offset < body.length; offset += sliceBytes) {
      const slice = body.subarray(offset, offset + sliceBytes);
      // Deadlines follow from each other, not from the current time, so late timers do not add up.
      busyUntil = Math.max(busyUntil, startedAt) + (slice.length / rate) * 1000;
      const delayMs = busyUntil - performance.now();
      if (delayMs > 0) {
        await sleep(delayMs);
      }
      yield slice;
    }
  };
}
