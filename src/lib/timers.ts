import { LeewayError } from './errors';

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new LeewayError('cancelled', 'The operation was aborted by its signal');
  }
}

/** Resolves after `durationMs`, or rejects with `cancelled` as soon as `signal` aborts. */
export async function sleep(durationMs: number, signal?: AbortSignal): Promise<void> {
  throwIfAborted(signal);
  await new Promise<void>((resolve) => {
    const finish = (): void => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finish);
      resolve();
    };
    const timer = setTimeout(finish, durationMs);
    signal?.addEventListener('abort', finish);
  });
  throwIfAborted(signal);
}

const TIME_SLICE_MS = 50;

/**
 * Returns a function that long loops await after each item. It yields to the event loop once
 * per time slice, because on a phone every timer costs a frame.
 */
export function createEventLoopYielder(): () => Promise<void> {
  let sliceStartedAt = performance.now();
  return async () => {
    if (performance.now() - sliceStartedAt >= TIME_SLICE_MS) {
      await sleep(0);
      sliceStartedAt = performance.now();
    }
  };
}
