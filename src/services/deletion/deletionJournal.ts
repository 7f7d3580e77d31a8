import type { KeyValueStore } from '../../platform';

export type DeletionStep = 'allRows' | 'rideRemains' | 'removedClipFiles';

/** Records the steps that have begun, so that the next launch can finish them after a kill. */
export interface DeletionJournal {
  beginStep(step: DeletionStep): Promise<void>;
  endStep(step: DeletionStep): Promise<void>;
  isPending(step: DeletionStep): Promise<boolean>;
}

export function createDeletionJournal(preferences: KeyValueStore): DeletionJournal {
  const getKey = (step: DeletionStep): string => `pendingDeletion.${step}`;
  return {
    beginStep: (step) => preferences.set(getKey(step), 'true'),
    endStep: (step) => preferences.remove(getKey(step)),
    isPending: async (step) => (await preferences.get(getKey(step))) !== null,
  };
}
