import { sleep } from '../../../lib/timers';
import { createRadioScheduler } from '../radioScheduler';

it('aborts a background task before it starts a foreground task', async () => {
  const { runTask, runBackgroundTask } = createRadioScheduler();
  const log = [];
  const background = runBackgroundTask((signal) =>
    sleep(60_000, signal).catch(() => void log.push('background aborted')),
  );
  await runTask(async () => log.push('foreground started'));
  await background;
  expect(log).toEqual(['background aborted', 'foreground started']);
});

it('refuses a background task while a foreground task runs', async () => {
  const { runTask, runBackgroundTask } = createRadioScheduler();
  const result = runTask(() => runBackgroundTask(async () => undefined));
  await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
});

it('accepts a background task after a foreground task has failed', async () => {
  const { runTask, runBackgroundTask } = createRadioScheduler();
  await runTask(() => Promise.reject(new Error('failed'))).catch(() => undefined);
  await expect(runBackgroundTask(async () => undefined)).resolves.toBeUndefined();
});
