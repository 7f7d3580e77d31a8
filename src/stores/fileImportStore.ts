import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SummarizedRide } from '../domain/rideSummary';

export interface RideFileResult {
  status: 'imported' | 'duplicate';
  ride: SummarizedRide;
  hasCutOffLine: boolean;
}

/** `skipped`: the import was stopped before the file was done. */
export type FileResult =
  | { status: 'waiting' | 'importing' | 'skipped' }
  | { status: 'refused'; error: unknown }
  | RideFileResult;

export interface FileImportEntry {
  fileName: string;
  result: FileResult;
}

export interface FileImportState {
  /** In the order in which the files were picked. Empty until the rider has picked one. */
  entries: FileImportEntry[];
  isImporting: boolean;
  /** How much of the file that is being imported has been read, from 0 to 1. */
  fileFraction: number;
}

/** Each visit to the import screen has its own store, so no result outlives the screen. */
export type FileImportStore = StoreApi<FileImportState>;

export function createFileImportStore(): FileImportStore {
  return createStore<FileImportState>(() => ({ entries: [], isImporting: false, fileFraction: 0 }));
}

export function countResults(
  entries: FileImportEntry[],
  ...statuses: FileResult['status'][]
): number {
  return entries.filter(({ result }) => statuses.includes(result.status)).length;
}
