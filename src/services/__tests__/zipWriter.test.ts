import { randomBytes } from 'node:crypto';
import { crc32, inflateRawSync } from 'node:zlib';

import { unzipSync } from 'fflate';

import { createMemoryFileStore } from '../../../test/memoryStorage';
import { encodeUtf8 } from '../../lib/bytes';
import { writeZip } from '../zipWriter';

const VIDEO_BYTES = randomBytes(2_500_000);

function createFilesWithVideo() {
  const files = createMemoryFileStore();
  files.contents.set('video.mp4', new Uint8Array(VIDEO_BYTES));
  return files;
}

describe('writeZip', () => {
  it('holds stored files and in-memory entries unchanged', async () => {
    const files = createFilesWithVideo();

    await writeZip(files, 'out.zip', async (archive) => {
      await archive.addFile('clip.mp4', 'video.mp4');
      await archive.addBytes('Straße.txt', encodeUtf8('text'));
      await archive.addBytes('empty.txt', new Uint8Array());
    });

    const entries = unzipSync(files.contents.get('out.zip')!);
    expect(VIDEO_BYTES.equals(entries['clip.mp4']!)).toBe(true);
    expect(Buffer.from(entries['Straße.txt']!).toString()).toBe('text');
    expect(entries['empty.txt']).toHaveLength(0);
  });

  it('lets a streaming reader find the end of an entry and check its CRC', async () => {
    const files = createFilesWithVideo();

    await writeZip(files, 'out.zip', (archive) => archive.addFile('a', 'video.mp4'));

    const zip = Buffer.from(files.contents.get('out.zip')!);
    const dataOffset = 31;
    const descriptorOffset = zip.lastIndexOf('PK\x07\x08');
    expect(zip.readUInt16LE(8)).toBe(8);
    expect(inflateRawSync(zip.subarray(dataOffset)).equals(VIDEO_BYTES)).toBe(true);
    expect(zip.readUInt32LE(descriptorOffset + 4)).toBe(crc32(VIDEO_BYTES));
  });

  it('does not compress', async () => {
    const files = createMemoryFileStore();

    await writeZip(files, 'out.zip', (archive) => archive.addBytes('a', new Uint8Array(100_000)));

    expect(await files.getSize('out.zip')).toBeGreaterThan(100_000);
  });

  it('writes in chunks of about one megabyte', async () => {
    const files = createFilesWithVideo();
    const append = jest.spyOn(files, 'append');

    await writeZip(files, 'out.zip', (archive) => archive.addFile('a', 'video.mp4'));

    const lengths = append.mock.calls.map(([, bytes]) => bytes.length);
    expect(Math.max(...lengths)).toBeLessThan(1_200_000);
  });

  it('reports progress up to the size of the content', async () => {
    const onProgress = jest.fn();

    await writeZip(createFilesWithVideo(), 'out.zip', (zip) => zip.addFile('a', 'video.mp4'), {
      onProgress,
    });

    expect(onProgress.mock.calls.flat()).toEqual([1_048_560, 2_097_120, 2_500_000]);
  });

  it('replaces an existing file', async () => {
    const files = createMemoryFileStore();
    files.contents.set('out.zip', encodeUtf8('old'));

    await writeZip(files, 'out.zip', (archive) => archive.addBytes('a', encodeUtf8('new')));

    expect(Buffer.from(files.contents.get('out.zip')!).toString('latin1', 0, 2)).toBe('PK');
  });

  it('leaves no file after an abort', async () => {
    const files = createFilesWithVideo();
    const controller = new AbortController();

    const result = writeZip(files, 'out.zip', (archive) => archive.addFile('a', 'video.mp4'), {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
    expect(await files.getSize('out.zip')).toBeNull();
  });

  it('leaves no file when the storage is full', async () => {
    const files = createFilesWithVideo();
    files.capacityBytes = 4_000_000;

    const result = writeZip(files, 'out.zip', (archive) => archive.addFile('a', 'video.mp4'));

    await expect(result).rejects.toMatchObject({ kind: 'storageFull' });
    expect(await files.getSize('out.zip')).toBeNull();
  });

  it('rejects a missing source file', async () => {
    const result = writeZip(createMemoryFileStore(), 'out.zip', (zip) => zip.addFile('a', 'none'));

    await expect(result).rejects.toMatchObject({ kind: 'notFound' });
  });
});
