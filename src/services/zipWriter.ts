import { Zip, ZipPassThrough } from 'fflate';

import { LeewayError } from '../lib/errors';
import { createEventLoopYielder, throwIfAborted } from '../lib/timers';
import type { FileStore } from '../platform';

const DEFLATE_METHOD = 8;
/** The largest stored block of RFC 1951, section 3.2.4. Its CRC takes a few ms without a JIT. */
const BLOCK_BYTES = 65_535;
/** The size of one read and one write. */
const CHUNK_BYTES = 16 * BLOCK_BYTES;

export interface ZipArchive {
  addBytes(name: string, bytes: Uint8Array): Promise<void>;
  /** Rejects with `notFound` when no file exists at `path`. */
  addFile(name: string, path: string): Promise<void>;
}

export interface ZipOptions {
  signal?: AbortSignal;
  /** Receives the number of content bytes added so far, about once per megabyte. */
  onProgress?: (byteCount: number) => void;
}

/**
 * fflate writes an entry's size after its data, which Java's ZipInputStream accepts only for the
 * deflate method. So the bytes go unchanged into stored deflate blocks. `ZipDeflate` at level 0
 * gives the same result, but copies byte by byte, which is slow without a JIT.
 */
class UncompressedEntry extends ZipPassThrough {
  override compression = DEFLATE_METHOD;

  protected override process(block: Uint8Array<ArrayBuffer>, isFinal: boolean): void {
    const { length } = block;
    const header = Uint8Array.of(Number(isFinal), length, length >> 8, ~length, ~length >> 8);
    this.ondata(null, header, false);
    this.ondata(null, block, isFinal);
  }
}

/** Joins many small writes into one append. */
function createBufferedOutput(files: FileStore, path: string) {
  const parts: Uint8Array[] = [];
  let byteCount = 0;
  return {
    isFull: () => byteCount >= CHUNK_BYTES,
    write(part: Uint8Array): void {
      parts.push(part);
      byteCount += part.length;
    },
    async flush(): Promise<void> {
      const chunk = new Uint8Array(byteCount);
      let offset = 0;
      for (const part of parts.splice(0)) {
        chunk.set(part, offset);
        offset += part.length;
      }
      byteCount = 0;
      await files.append(path, chunk);
    },
  };
}

/**
 * Writes an uncompressed ZIP file in chunks, replacing an existing file. `addEntries` must await
 * each call on the archive. After a failure or an abort, no file exists at `destinationPath`.
 */
export async function writeZip(
  files: FileStore,
  destinationPath: string,
  addEntries: (archive: ZipArchive) => Promise<void>,
  { signal, onProgress }: ZipOptions = {},
): Promise<void> {
  const output = createBufferedOutput(files, destinationPath);
  const yieldToEventLoop = createEventLoopYielder();
  let addedByteCount = 0;
  const zip = new Zip((error, part) => {
    if (error) {
      throw error;
    }
    output.write(part);
  });

  async function pushBytes(entry: UncompressedEntry, bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset < bytes.length; offset += BLOCK_BYTES) {
      throwIfAborted(signal);
      const block = bytes.subarray(offset, offset + BLOCK_BYTES);
      entry.push(block);
      addedByteCount += block.length;
      if (output.isFull()) {
        await output.flush();
        onProgress?.(addedByteCount);
      }
      await yieldToEventLoop();
    }
  }

  async function addEntry(
    name: string,
    sizeBytes: number,
    readChunk: (offset: number) => Uint8Array | Promise<Uint8Array>,
  ): Promise<void> {
    const entry = new UncompressedEntry(name);
    zip.add(entry);
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
      await pushBytes(entry, await readChunk(offset));
    }
    entry.push(new Uint8Array(), true);
  }

  const archive: ZipArchive = {
    addBytes: (name, bytes) =>
      addEntry(name, bytes.length, (offset) => bytes.subarray(offset, offset + CHUNK_BYTES)),
    async addFile(name, path) {
      const sizeBytes = await files.getSize(path);
      if (sizeBytes === null) {
        throw new LeewayError('notFound', `No file to add at path ${path}`);
      }
      await addEntry(name, sizeBytes, (offset) => files.read(path, offset, CHUNK_BYTES));
    },
  };

  await files.remove(destinationPath);
  try {
    await addEntries(archive);
    zip.end();
    await output.flush();
    onProgress?.(addedByteCount);
  } catch (error) {
    await files.remove(destinationPath);
    throw error;
  }
}
