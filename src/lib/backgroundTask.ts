import { LeewayError } from './errors';

export const INITIAL_BACKOFF_MS = 30_000;
const MAX_BACKOFF_MS = 60 * 60_000;

/** Runs one function, never concurrently, and repeats a failed run with exponential backoff. */
export interface BackgroundTask<Result> {
  /** Allows runs. A new task is stopped. */
  start(): void;
  /** Aborts the current run, cancels the timer and resolves when nothing runs. */
  stop(): Promise<void>;
  /**
   * Resets the backoff, and settles like the first run that begins after this call. Callers share
   * that run. Rejects with `cancelled` while the task is stopped.
   */
  run(): Promise<Result>;
  /** `run` for a caller that needs no result. */
  trigger(): void;
  /** Aborts the current run. Later runs are not affected. */
  abort(): void;
}

/** With `intervalMs`, a successful run is also repeated, after that interval. */
export function createBackgroundTask<Result>(
  work: (signal: AbortSignal) => Promise<Result>,
  intervalMs?: number,
): BackgroundTask<Result> {
  let isStarted = false;
  let backoffMs = INITIAL_BACKOFF_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let controller: AbortController | undefined;
  let nextRun: Promise<Result> | undefined;
  let idle: Promise<unknown> = Promise.resolve();

  function scheduleRun(delayMs: number | undefined): void {
    if (isStarted && delayMs !== undefined) {
      timer = setTimeout(enqueueRun, delayMs);
    }
  }

  async function executeRun(): Promise<Result> {
    nextRun = undefined;
    clearTimeout(timer);
    if (!isStarted) {
      throw new LeewayError('cancelled', 'The background task is stopped');
    }
    controller = new AbortController();
    try {
      const result = await work(controller.signal);
      backoffMs = INITIAL_BACKOFF_MS;
      scheduleRun(intervalMs);
      return result;
    } catch (error) {
      scheduleRun(backoffMs);
      backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
      throw error;
    }
  }

  function enqueueRun(): Promise<Result> {
    if (nextRun === undefined) {
      nextRun = idle.then(executeRun);
      idle = nextRun.catch(() => undefined);
    }
    return nextRun;
  }

  function run(): Promise<Result> {
    backoffMs = INITIAL_BACKOFF_MS;
    return enqueueRun();
  }

  function abort(): void {
    controller?.abort();
  }

  return {
    start() {
      isStarted = true;
    },
    async stop() {
      isStarted = false;
      clearTimeout(timer);
      abort();
      await idle;
    },
    run,
    trigger: () => void run(),
    abort,
  };
}
