import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ChangeNotifier, ChangeTopic } from '../services/changeNotifier';

/** An import changes data many times a second; screens refresh at most once per interval. */
const REFRESH_INTERVAL_MS = 250;

/** Refreshes the queries whose key contains a topic that a service reported as changed. */
export function useQueryRefresh(queryClient: QueryClient, changes: ChangeNotifier): void {
  useEffect(() => {
    const timers = new Map<ChangeTopic, ReturnType<typeof setTimeout>>();
    const deferredTopics = new Set<ChangeTopic>();

    async function refreshQueries(topic: ChangeTopic): Promise<void> {
      const filters = {
        predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => queryKey.includes(topic),
      };
      // Invalidation alone would keep the result of a first load that began before the change.
      await queryClient.cancelQueries(filters);
      await queryClient.invalidateQueries(filters);
    }

    function handleChange(topic: ChangeTopic): void {
      if (timers.has(topic)) {
        deferredTopics.add(topic);
        return;
      }
      void refreshQueries(topic);
      const timer = setTimeout(() => {
        timers.delete(topic);
        if (deferredTopics.delete(topic)) {
          handleChange(topic);
        }
      }, REFRESH_INTERVAL_MS);
      timers.set(topic, timer);
    }

    const unsubscribe = changes.subscribe(handleChange);
    return () => {
      unsubscribe();
      timers.forEach(clearTimeout);
    };
  }, [queryClient, changes]);
}
