import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { StorageUsage } from '../services/deletion/storageService';
import { useMutationWithProgress, type MutationWithProgress } from './useMutationWithProgress';
import { useServices } from './useServices';

export function useStorageUsage(): UseQueryResult<StorageUsage> {
  const { storage } = useServices();
  return useQuery({ queryKey: ['clips', 'evidence', 'storageUsage'], queryFn: storage.getUsage });
}

/** The variable is the clips' minimum age in days, or null for every clip. */
export function useRemoveClips(): MutationWithProgress<number | null> {
  return useMutationWithProgress(useServices().storage.removeClips);
}
