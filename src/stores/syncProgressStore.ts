import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncProgress } from '../domain/syncProgress';

/** Each sync has its own store, so a sync that is still ending cannot overwrite the next one. */
export type SyncProgressStore = StoreApi<SyncProgress>;

export function createSyncProgressStore(): SyncProgressStore {
  return createStore<SyncProgress>(() => ({
    stage: 'connecting',
    joinErrorKind: null,
    errorKind: null,
    rides: [],
    transfer: {
      itemNumber: 0,
      itemCount: 0,
      itemAmount: 0,
      transferredAmount: 0,
      fraction: 0,
      amountPerSecond: null,
      remainingS: null,
    },
  }));
}
