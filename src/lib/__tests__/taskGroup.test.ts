import { createTaskGroup } from '../taskGroup';
import { sleep } from '../timers';

it('resolves abortAll only after an aborted task has ended', async () => {
  const tasks = createTaskGroup();
  let hasEnded = false;
  void tasks.run(async (signal) => {
    await sleep(60_000, signal).catch(() => sleep(1));
    hasEnded = true;
  });
  await tasks.abortAll();
  expect(hasEnded).toBe(true);
});

it('does not abort a task that starts after abortAll', async () => {
  const tasks = createTaskGroup();
  await tasks.abortAll();
  expect(await tasks.run(async (signal) => signal.aborted)).toBe(false);
});
