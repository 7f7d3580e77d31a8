import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';

import { fileStore } from '../fileStore';
import { createFile, disk, listFilePaths, resetDisk } from './mocks/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./mocks/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => ({ getFreeDiskStorageAsync: jest.fn() }));

const PATH = 'clips/ride/clip.mp4';

beforeEach(resetDisk);

it('creates the file and its directories on the first append', async () => {
  await fileStore.append(PATH, Uint8Array.of(1, 2));

  expect(await fileStore.getSize(PATH)).toBe(2);
});

it('stores files in the directory that is excluded from backups', async () => {
  expect(await fileStore.getUri(PATH)).toBe('file:///documents/files/clips/ride/clip.mp4');
});

it('reads a range across two appends, up to the end of the file', async () => {
  await fileStore.append(PATH, Uint8Array.of(1, 2));
  await fileStore.append(PATH, Uint8Array.of(3, 4));

  expect(await fileStore.read(PATH, 1, 10)).toEqual(Uint8Array.of(2, 3, 4));
});

it('has no size for a missing file', async () => {
  expect(await fileStore.getSize(PATH)).toBeNull();
});

it.each(['copy', 'move'])('replaces the destination on %s', async (method) => {
  await fileStore.append(PATH, Uint8Array.of(1));
  await fileStore.append('evidence/clip.mp4', Uint8Array.of(9, 9));

  await fileStore[method](PATH, 'evidence/clip.mp4');

  expect(await fileStore.read('evidence/clip.mp4', 0, 10)).toEqual(Uint8Array.of(1));
});

it('removes the source on move', async () => {
  await fileStore.append(PATH, Uint8Array.of(1));

  await fileStore.move(PATH, 'evidence/package/clip.mp4');

  expect(await fileStore.getSize(PATH)).toBeNull();
});

describe('on a full disk', () => {
  beforeEach(async () => {
    await fileStore.append(PATH, Uint8Array.of(1));
    disk.isFull = true;
  });

  it.each([
    ['append', Uint8Array.of(2)],
    ['copy', 'evidence/clip.mp4'],
  ])('rejects %s with storageFull', async (method, argument) => {
    await expect(fileStore[method](PATH, argument)).rejects.toMatchObject({ kind: 'storageFull' });
  });

  it('closes the handle of a failed append', async () => {
    await expect(fileStore.append(PATH, Uint8Array.of(2))).rejects.toThrow();

    expect(disk.openHandleCount).toBe(0);
  });
});

it.each([PATH, 'clips'])('removes %s', async (path) => {
  await fileStore.append(PATH, Uint8Array.of(1));

  await fileStore.remove(path);

  expect(listFilePaths('/documents')).toEqual([]);
});

it('ignores the removal of a missing path', async () => {
  await expect(fileStore.remove(PATH)).resolves.toBeUndefined();
});

it('lists the names of direct children', async () => {
  await fileStore.append(PATH, Uint8Array.of(1));

  expect(await fileStore.list('clips')).toEqual(['ride']);
});

it('lists nothing for a missing directory', async () => {
  expect(await fileStore.list('clips')).toEqual([]);
});

it('takes free space from the call that counts purgeable space', async () => {
  getFreeDiskStorageAsync.mockResolvedValue(1234);

  expect(await fileStore.getFreeBytes()).toBe(1234);
});

it('clears the rider’s data from the cache, and keeps the fonts', async () => {
  createFile('/cache/Print/report.pdf');
  createFile('/cache/ImageManipulator/still.jpg');
  createFile('/cache/PickedFiles/1/track.csv');
  createFile('/cache/ExponentAsset-inter.ttf');

  await fileStore.clearCache();

  expect(listFilePaths('/cache')).toEqual(['/cache/ExponentAsset-inter.ttf']);
});
