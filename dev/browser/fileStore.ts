import { LeewayError } from '../../src/lib/errors';
import type { FileStore } from '../../src/platform';

/** The directory in the origin private file system. expo-sqlite keeps its own beside it. */
const ROOT_DIRECTORY = 'files';

function splitPath(path: string): { directoryPath: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return {
    directoryPath: path.slice(0, separatorIndex + 1),
    name: path.slice(separatorIndex + 1),
  };
}

async function getDirectory(path: string, create: boolean): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of [ROOT_DIRECTORY, ...path.split('/').filter(Boolean)]) {
    directory = await directory.getDirectoryHandle(name, { create });
  }
  return directory;
}

async function getFileHandle(path: string, create: boolean): Promise<FileSystemFileHandle> {
  const { directoryPath, name } = splitPath(path);
  return (await getDirectory(directoryPath, create)).getFileHandle(name, { create });
}

async function runIfPresent<Result>(operation: () => Promise<Result>): Promise<Result | null> {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') {
      return null;
    }
    throw error;
  }
}

export async function readFile(path: string): Promise<File> {
  return (await getFileHandle(path, false)).getFile();
}

export async function writeFile(path: string, data: Blob, position = 0): Promise<void> {
  try {
    const handle = await getFileHandle(path, true);
    const stream = await handle.createWritable({ keepExistingData: position > 0 });
    await stream.write({ type: 'write', position, data });
    await stream.close();
  } catch (cause) {
    throw new LeewayError('storageFull', `Writing the file at path ${path} failed`, { cause });
  }
}

function getSize(path: string): Promise<number | null> {
  return runIfPresent(async () => (await readFile(path)).size);
}

async function copy(sourcePath: string, destinationPath: string): Promise<void> {
  await writeFile(destinationPath, await readFile(sourcePath));
}

async function remove(path: string): Promise<void> {
  const { directoryPath, name } = splitPath(path);
  await runIfPresent(async () =>
    (await getDirectory(directoryPath, false)).removeEntry(name, { recursive: true }),
  );
}

export const browserFileStore: FileStore = {
  getSize,
  copy,
  remove,
  async read(path, offset, length) {
    const file = await readFile(path);
    return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
  },
  async append(path, bytes) {
    await writeFile(path, new Blob([bytes.slice()]), (await getSize(path)) ?? 0);
  },
  async move(sourcePath, destinationPath) {
    await copy(sourcePath, destinationPath);
    await remove(sourcePath);
  },
  async list(directoryPath) {
    const directory = await runIfPresent(() => getDirectory(directoryPath, false));
    const names: string[] = [];
    for await (const name of directory?.keys() ?? []) {
      names.push(name);
    }
    return names;
  },
  getUri: async (path) => URL.createObjectURL(await readFile(path)),
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  // No stand-in writes outside the store.
  clearCache: async () => undefined,
};
