import { LeewayError, type ErrorKind } from '../../lib/errors';
import { throwIfAborted } from '../../lib/timers';

export const DEFAULT_LINK_TIMEOUTS = {
  /** Until the first advertisement. */
  scanMs: 20_000,
  bluetoothTransferMs: 10_000,
  /** The first encrypted read waits for the system's bonding dialog, and Android repeats it. */
  bondingMs: 60_000,
  /** The longest time in which an HTTP response may deliver no byte. */
  stallMs: 15_000,
  probeMs: 4_000,
  probeIntervalMs: 500,
  /** iOS fails requests until the rider has answered the local network prompt. */
  automaticJoinMs: 30_000,
  /** The unit stops an access point that has been idle for this long. */
  manualJoinMs: 5 * 60_000,
};

export type LinkTimeouts = typeof DEFAULT_LINK_TIMEOUTS;

/** Rejects with `cancelled` as soon as `signal` aborts, also when `task` cannot be aborted. */
export async function runUntilAborted<Result>(
  task: () => Promise<Result>,
  signal: AbortSignal,
): Promise<Result> {
  throwIfAborted(signal);
  return new Promise((resolve, reject) => {
    const handleAbort = (): void =>
      reject(new LeewayError('cancelled', 'The operation was aborted by its signal'));
    signal.addEventListener('abort', handleAbort);
    task()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

/** Rejects with `errorKind` when `task` neither ends nor calls `restartTimer` in `timeoutMs`. */
export async function runWithTimeout<Result>(
  task: (restartTimer: () => void) => Promise<Result>,
  timeoutMs: number,
  errorKind: ErrorKind,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise<Result>((resolve, reject) => {
      function restartTimer(): void {
        clearTimeout(timer);
        timer = setTimeout(
          () => reject(new LeewayError(errorKind, `No progress within ${timeoutMs} ms`)),
          timeoutMs,
        );
      }
      restartTimer();
      task(restartTimer).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
  }
}
