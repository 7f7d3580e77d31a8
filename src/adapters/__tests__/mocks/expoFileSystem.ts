/** expo-file-system in memory, with the preconditions and error codes of its native code. */
import { posix } from 'node:path';
import { Platform } from 'react-native';

import { createNativeError } from './nativeError';

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

export const disk = {
  files: new Map(),
  directories: new Set(),
  /** The names that Android's document providers give to content URIs. */
  displayNames: new Map(),
  isFull: false,
  openHandleCount: 0,
};

export function resetDisk() {
  disk.files.clear();
  disk.displayNames.clear();
  disk.directories = new Set(['/', '/documents', '/cache']);
  Object.assign(disk, { isFull: false, openHandleCount: 0 });
}

function assertCondition(condition, code) {
  if (!condition) {
    throw createNativeError(code);
  }
}

function writeFile(path, bytes) {
  assertCondition(disk.directories.has(posix.dirname(path)), 'ERR_DESTINATION_DOES_NOT_EXIST');
  assertCondition(!disk.isFull, 'ERR_UNABLE_TO_WRITE_HANDLE');
  disk.files.set(path, bytes);
}

class Entry {
  constructor(...segments) {
    const paths = segments.map((segment) => segment.path ?? segment.replace(/^file:\/\//, ''));
    this.path = posix.join(...paths);
  }

  get uri() {
    return `file://${this.path}`;
  }

  get name() {
    return posix.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(posix.dirname(this.path));
  }

  delete() {
    assertCondition(this.exists, 'ERR_UNABLE_TO_DELETE');
    for (const entries of [disk.files, disk.directories]) {
      [...entries.keys()]
        .filter((path) => `${path}/`.startsWith(`${this.path}/`))
        .forEach((path) => entries.delete(path));
    }
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  get exists() {
    return disk.directories.has(this.path);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    assertCondition(idempotent || !this.exists, 'ERR_UNABLE_TO_CREATE');
    if (!this.parentDirectory.exists) {
      assertCondition(intermediates, 'ERR_UNABLE_TO_CREATE');
      this.parentDirectory.create({ intermediates });
    }
    disk.directories.add(this.path);
  }

  createDirectory(name) {
    const directory = new Directory(this, name);
    directory.create();
    return directory;
  }

  list() {
    assertCondition(this.exists, 'ERR_INVALID_TYPE_FOLDER');
    const isChild = (path) => posix.dirname(path) === this.path;
    return [
      ...[...disk.directories].filter(isChild).map((path) => new Directory(path)),
      ...[...disk.files.keys()].filter(isChild).map((path) => new File(path)),
    ];
  }
}

export class File extends Entry {
  static pickFileAsync = jest.fn();

  get exists() {
    return disk.files.has(this.path);
  }

  get size() {
    return disk.files.get(this.path)?.length ?? null;
  }

  create() {
    assertCondition(!this.exists, 'ERR_UNABLE_TO_CREATE');
    writeFile(this.path, new Uint8Array());
  }

  async bytes() {
    assertCondition(this.exists, 'ERR_UNABLE_TO_READ');
    return disk.files.get(this.path);
  }

  open(mode) {
    // Only Android creates a file that is opened for appending.
    if (!this.exists && mode === FileMode.Append && Platform.OS === 'android') {
      this.create();
    }
    assertCondition(this.exists, 'ERR_UNABLE_TO_READ_HANDLE');
    disk.openHandleCount += 1;
    const handle = {
      offset: 0,
      readBytes: (length) => disk.files.get(this.path).slice(handle.offset, handle.offset + length),
      writeBytes: (bytes) =>
        writeFile(this.path, Uint8Array.of(...disk.files.get(this.path), ...bytes)),
      close: () => (disk.openHandleCount -= 1),
    };
    return handle;
  }

  async copy(destination, { overwrite = false } = {}) {
    const bytes = await this.bytes();
    const name = disk.displayNames.get(this.path) ?? this.name;
    const target = destination instanceof Directory ? new File(destination, name) : destination;
    assertCondition(overwrite || !target.exists, 'ERR_DESTINATION_ALREADY_EXISTS');
    writeFile(target.path, bytes);
  }

  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
  }
}

export const Paths = { document: new Directory('/documents'), cache: new Directory('/cache') };

export function createFile(path, bytes = Uint8Array.of(1)) {
  const file = new File(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  writeFile(path, bytes);
  return file;
}

export function listFilePaths(directoryPath) {
  return [...disk.files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
}
