import { createEventLoopYielder } from '../../lib/timers';
import type { FileStore } from '../../platform';

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Removes files or directories in order. Each removal blocks JavaScript on a phone. */
export async function removePaths(
  files: FileStore,
  paths: string[],
  onProgress?: ProgressListener,
): Promise<void> {
  const yieldToEventLoop = createEventLoopYielder();
  for (const [index, path] of paths.entries()) {
    await files.remove(path);
    onProgress?.((index + 1) / paths.length);
    await yieldToEventLoop();
  }
}
