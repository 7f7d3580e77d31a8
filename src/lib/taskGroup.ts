/** The running work of a service, which "Delete all" must be able to end. */
export interface TaskGroup {
  run<Result>(task: (signal: AbortSignal) => Promise<Result>): Promise<Result>;
  /** Aborts the tasks that have started, and resolves when they have ended. */
  abortAll(): Promise<void>;
}

export function createTaskGroup(): TaskGroup {
  const runningTasks = new Map<AbortController, Promise<unknown>>();
  return {
    async run(task) {
      const controller = new AbortController();
      const result = task(controller.signal);
      runningTasks.set(controller, result);
      try {
        return await result;
      } finally {
        runningTasks.delete(controller);
      }
    },
    async abortAll() {
      runningTasks.forEach((_result, controller) => controller.abort());
      await Promise.allSettled(runningTasks.values());
    },
  };
}
