import { createStore, type StoreApi } from 'zustand/vanilla';

/** The progress of the export of all rides. */
export interface RideExportProgress {
  exportedRideCount: number;
  totalRideCount: number;
}

export type RideExportStore = StoreApi<RideExportProgress>;

export function createRideExportStore(): RideExportStore {
  return createStore(() => ({ exportedRideCount: 0, totalRideCount: 0 }));
}
