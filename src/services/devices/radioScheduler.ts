import { LeewayError } from '../../lib/errors';
import { createSerialQueue, type SerialQueue } from '../../lib/serialQueue';

/** A unit accepts one Bluetooth connection, so sessions with it run one at a time. */
export interface RadioScheduler {
  /** Aborts a running background task, and waits for the earlier tasks. */
  runTask: SerialQueue;
  /**
   * Runs a task that every later task aborts. Rejects with `cancelled` at once while a task of
   * `runTask` is running or waiting.
   */
  runBackgroundTask(task: (signal: AbortSignal) => Promise<unknown>): Promise<void>;
}

export function createRadioScheduler(): RadioScheduler {
  const enqueue = createSerialQueue();
  let foregroundTaskCount = 0;
  let backgroundController: AbortController | undefined;

  return {
    async runTask(task) {
      backgroundController?.abort();
      foregroundTaskCount += 1;
      try {
        return await enqueue(task);
      } finally {
        foregroundTaskCount -= 1;
      }
    },

    async runBackgroundTask(task) {
      if (foregroundTaskCount > 0) {
        throw new LeewayError('cancelled', 'The radio is in use by a foreground task');
      }
      backgroundController?.abort();
      backgroundController = new AbortController();
      const { signal } = backgroundController;
      await enqueue(() => task(signal));
    },
  };
}
