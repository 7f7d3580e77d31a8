import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { SyncProgress, SyncRequest } from '../domain/syncProgress';
import type { SyncSession } from '../services/sync/syncSession';
import { useServices } from './useServices';

export type { SyncSession };

/** Runs a sync while the caller is mounted. `restart` runs it again after it has ended. */
export function useSyncSession(request: SyncRequest): {
  session: SyncSession;
  restart: () => void;
} {
  const { sync } = useServices();
  const [session, setSession] = useState(() => sync.prepareSession(request));

  useEffect(() => {
    void session.run();
    return () => void session.cancel();
  }, [session]);

  return { session, restart: () => setSession(sync.prepareSession(request)) };
}

/** Renders the caller again only when the selected value changes. */
export function useSyncProgress<Value>(
  session: SyncSession,
  selectValue: (progress: SyncProgress) => Value,
): Value {
  return useStore(session.store, selectValue);
}
