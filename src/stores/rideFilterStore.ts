import { createStore, type StoreApi } from 'zustand/vanilla';

import { NO_RIDE_FILTER, type RideFilter } from '../domain/rideFilter';

export type RideFilterStore = StoreApi<RideFilter>;

/** The filter is not stored, so that every launch shows all rides. */
export function createRideFilterStore(): RideFilterStore {
  return createStore<RideFilter>(() => NO_RIDE_FILTER);
}
