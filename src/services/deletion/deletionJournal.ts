import type { KeyValueStore } from '../../platform';

/** `remains` are the files and database bytes of rows that are already deleted. */
type DeletionStep = 'allData' | 'remains';

/** Records the steps that have begun, so that the next launch can finish them after a kill. */
interface DeletionJournal {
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
