import { createStore, type StoreApi } from 'zustand/vanilla';

/** Backend requests wait while the phone is on the unit's Wi-Fi, which has no internet. */
export type UnitNetworkStore = StoreApi<{ isOnUnitWifi: boolean }>;

export function createUnitNetworkStore(): UnitNetworkStore {
  return createStore(() => ({ isOnUnitWifi: false }));
}
