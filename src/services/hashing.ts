import { encodeHex } from '../lib/bytes';
import { LeewayError } from '../lib/errors';
import { createSerialQueue } from '../lib/serialQueue';
import { createEventLoopYielder, throwIfAborted } from '../lib/timers';
import type { Platform } from '../platform';

const READ_CHUNK_BYTES = 2_000_000;

/** Each method returns the SHA-256 as lowercase hex. */
export interface Hasher {
  hashBytes(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  /** Rejects with `notFound` when the file does not exist. */
  hashFile(path: string, signal?: AbortSignal): Promise<string>;
}

export function createHasher({ crypto, files }: Pick<Platform, 'crypto' | 'files'>): Hasher {
  // expo-crypto has no incremental digest, so a file is hashed in memory, one file at a time.
  const enqueue = createSerialQueue();

  async function hashBytes(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
    return encodeHex(await crypto.digestSha256(bytes));
  }

  async function hashFile(path: string, signal?: AbortSignal): Promise<string> {
    const sizeBytes = await files.getSize(path);
    if (sizeBytes === null) {
      throw new LeewayError('notFound', `No file to hash at path ${path}`);
    }
    const contents = new Uint8Array(sizeBytes);
    const yieldToEventLoop = createEventLoopYielder();
    for (let offset = 0; offset < sizeBytes; offset += READ_CHUNK_BYTES) {
      throwIfAborted(signal);
      contents.set(await files.read(path, offset, READ_CHUNK_BYTES), offset);
      await yieldToEventLoop();
    }
    return hashBytes(contents);
  }

  return { hashBytes, hashFile: (path, signal) => enqueue(() => hashFile(path, signal)) };
}
