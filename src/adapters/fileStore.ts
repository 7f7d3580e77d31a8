import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';

import type { FileStore } from '../platform';
import { runWithErrorKind } from './nativeErrors';

/** app.config.ts excludes this directory from iCloud backups. */
const ROOT_DIRECTORY = 'files';

export const PICKED_FILES_CACHE_DIRECTORY = 'PickedFiles';
/** The first belongs to expo-print, the second to expo-image-manipulator. */
const CACHE_DIRECTORIES = ['Print', 'ImageManipulator', PICKED_FILES_CACHE_DIRECTORY];

export function getStoredFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY, path);
}

function getStoredDirectory(path: string): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY, path);
}

/** Returns the file at `path` after creating its parent directories. */
export function prepareDestination(path: string): File {
  const file = getStoredFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

function runWithHandle<Result>(
  file: File,
  mode: FileMode,
  operation: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

function runWrite(path: string, write: (destination: File) => void | Promise<void>): Promise<void> {
  return runWithErrorKind('storageFull', `Writing the file at path ${path} failed`, () =>
    write(prepareDestination(path)),
  );
}

export const fileStore: FileStore = {
  async getSize(path) {
    const file = getStoredFile(path);
    return file.exists ? file.size : null;
  },

  read: async (path, offset, length) =>
    runWithHandle(getStoredFile(path), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),

  append: (path, bytes) =>
    runWrite(path, (file) => {
      // iOS does not create a file that is opened for appending.
      if (!file.exists) {
        file.create();
      }
      runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
    }),

  copy: (sourcePath, destinationPath) =>
    runWrite(destinationPath, (file) => getStoredFile(sourcePath).copy(file, { overwrite: true })),

  move: (sourcePath, destinationPath) =>
    runWrite(destinationPath, (file) => getStoredFile(sourcePath).move(file, { overwrite: true })),

  async remove(path) {
    // `exists` is false for an entry of the other type.
    deleteIfPresent(getStoredFile(path));
    deleteIfPresent(getStoredDirectory(path));
  },

  async list(directoryPath) {
    const directory = getStoredDirectory(directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  getUri: async (path) => getStoredFile(path).uri,

  // Unlike `Paths.availableDiskSpace`, this counts purgeable space on iOS and leaves out the
  // space that Android reserves for itself.
  getFreeBytes: () => getFreeDiskStorageAsync(),

  async clearCache() {
    for (const name of CACHE_DIRECTORIES) {
      deleteIfPresent(new Directory(Paths.cache, name));
    }
  },
};
