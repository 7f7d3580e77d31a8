export type SqlValue = string | number | null;

/** The part of expo-sqlite's connection that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/**
 * Private files that no backup includes. Paths are relative and use `/`. Every method that
 * writes creates missing parent directories, and rejects with `storageFull` when it fails.
 */
export interface FileStore {
  /** Null when the file does not exist. */
  getSize(path: string): Promise<number | null>;
  /** Returns fewer than `length` bytes at the end of the file. */
  read(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the file if it does not exist. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces an existing destination file. */
  copy(sourcePath: string, destinationPath: string): Promise<void>;
  /** Replaces an existing destination file. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** The names of a directory's children; empty when it does not exist. */
  list(directoryPath: string): Promise<string[]>;
  /** A URI that a video or image view can load. */
  getUri(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
  /** Removes what native libraries left in the cache: printed PDFs, stills and picked files. */
  clearCache(): Promise<void>;
}

/** Keys can be any text. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** A key-value store in the keychain or keystore. */
export type SecretStore = KeyValueStore;
