import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import { LeewayError } from '../src/lib/errors';
import type { FileStore, KeyValueStore, SqlDatabase, SqlValue } from '../src/platform';

export interface MemoryDatabase {
  /** Every connection sees the same data, as a relaunched app would. */
  connect(): Promise<SqlDatabase>;
  /** The bytes of the database file. */
  exportBytes(): Uint8Array;
}

export function createMemoryDatabase(): MemoryDatabase {
  let database: SqlJsDatabase | undefined;
  return {
    async connect() {
      const connection = (database ??= new (await initSqlJs()).Database());
      return {
        execAsync: async (sql) => void connection.exec(sql),
        runAsync: async (sql, parameters) => ({
          changes: connection.run(sql, parameters).getRowsModified(),
        }),
        async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
          const statement = connection.prepare(sql, parameters);
          try {
            const rows: Row[] = [];
            while (statement.step()) {
              rows.push(statement.getAsObject() as Row);
            }
            return rows;
          } finally {
            statement.free();
          }
        },
        closeAsync: async () => undefined,
      };
    },
    exportBytes: () => database?.export() ?? new Uint8Array(),
  };
}

export function createMemoryKeyValueStore(): KeyValueStore & { entries: Map<string, string> } {
  const entries = new Map<string, string>();
  return {
    entries,
    get: async (key) => entries.get(key) ?? null,
    set: async (key, value) => void entries.set(key, value),
    remove: async (key) => void entries.delete(key),
  };
}

export interface MemoryFileStore extends FileStore {
  /** The content of each file by path. */
  contents: Map<string, Uint8Array>;
  /** Writes fail once the files would exceed it. */
  capacityBytes: number;
}

export function createMemoryFileStore(): MemoryFileStore {
  const contents = new Map<string, Uint8Array>();

  function getFreeBytes(): number {
    return store.capacityBytes - [...contents.values()].reduce((sum, file) => sum + file.length, 0);
  }

  function getContent(path: string): Uint8Array {
    const content = contents.get(path);
    if (!content) {
      throw new Error(`No file at path ${path}`);
    }
    return content;
  }

  function assertFreeBytes(byteCount: number): void {
    if (byteCount > getFreeBytes()) {
      throw new LeewayError('storageFull', `Writing ${byteCount} bytes exceeds capacityBytes`);
    }
  }

  function listDescendants(directoryPath: string): string[] {
    return [...contents.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  const store: MemoryFileStore = {
    contents,
    capacityBytes: 64e9,
    getSize: async (path) => contents.get(path)?.length ?? null,
    read: async (path, offset, length) => getContent(path).slice(offset, offset + length),
    async append(path, bytes) {
      assertFreeBytes(bytes.length);
      const previous = contents.get(path) ?? new Uint8Array();
      const content = new Uint8Array(previous.length + bytes.length);
      content.set(previous);
      content.set(bytes, previous.length);
      contents.set(path, content);
    },
    async copy(sourcePath, destinationPath) {
      assertFreeBytes(getContent(sourcePath).length);
      contents.set(destinationPath, getContent(sourcePath).slice());
    },
    async move(sourcePath, destinationPath) {
      contents.set(destinationPath, getContent(sourcePath));
      contents.delete(sourcePath);
    },
    async remove(path) {
      [path, ...listDescendants(path)].forEach((filePath) => contents.delete(filePath));
    },
    async list(directoryPath) {
      const names = listDescendants(directoryPath).map((path) =>
        path.slice(directoryPath.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },
    getUri: async (path) => `memory://${path}`,
    getFreeBytes: async () => getFreeBytes(),
    clearCache: async () => undefined,
  };
  return store;
}
