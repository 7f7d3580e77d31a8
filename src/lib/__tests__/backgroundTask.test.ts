import { createBackgroundTask, INITIAL_BACKOFF_MS } from '../backgroundTask';
import { sleep } from '../timers';

function startTask(work, intervalMs?) {
  const task = createBackgroundTask(work, intervalMs);
  task.start();
  return task;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('serves all calls during a run with one further run', async () => {
  const work = jest.fn(() => sleep(100));
  const task = startTask(work);
  task.trigger();
  await jest.advanceTimersByTimeAsync(50);
  task.trigger();
  task.trigger();
  await jest.runAllTimersAsync();
  expect(work).toHaveBeenCalledTimes(2);
});

it('doubles the delay after each failure, up to an hour', async () => {
  const startedAt = Date.now();
  const runTimesS = [];
  startTask(async () => {
    runTimesS.push((Date.now() - startedAt) / 1000);
    throw new Error('work failed');
  }).trigger();
  await jest.advanceTimersByTimeAsync(11_010_000);
  expect(runTimesS).toEqual([0, 30, 90, 210, 450, 930, 1890, 3810, 7410, 11_010]);
});

it('resets the backoff when a run is requested', async () => {
  const work = jest.fn(() => Promise.reject(new Error('work failed')));
  const task = startTask(work);
  task.trigger();
  await jest.advanceTimersByTimeAsync(20 * INITIAL_BACKOFF_MS);
  work.mockClear();
  task.trigger();
  await jest.advanceTimersByTimeAsync(INITIAL_BACKOFF_MS);
  expect(work).toHaveBeenCalledTimes(2);
});

it('repeats a successful run after intervalMs', async () => {
  const work = jest.fn(async () => undefined);
  startTask(work, 1000).trigger();
  await jest.advanceTimersByTimeAsync(2000);
  expect(work).toHaveBeenCalledTimes(3);
});

it('aborts the current run and leaves no timer when it stops', async () => {
  const task = startTask((signal) => sleep(1000, signal));
  const run = task.run();
  await jest.advanceTimersByTimeAsync(0);
  await task.stop();
  await expect(run).rejects.toMatchObject({ kind: 'cancelled' });
  expect(jest.getTimerCount()).toBe(0);
});

it('does not run while it is stopped', async () => {
  const work = jest.fn(async () => undefined);
  await expect(createBackgroundTask(work).run()).rejects.toMatchObject({ kind: 'cancelled' });
  expect(work).not.toHaveBeenCalled();
});
