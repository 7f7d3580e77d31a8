import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 5;

/** Waits for background work in tests without React. */
export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (performance.now() > deadline) {
      throw new Error(`condition was still false after ${TIMEOUT_MS} ms: ${condition}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
