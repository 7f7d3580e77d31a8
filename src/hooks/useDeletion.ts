import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useMutationWithProgress, type MutationWithProgress } from './useMutationWithProgress';
import { useServices } from './useServices';

/** The evidence packages of a ride that would never get their clip if the ride were deleted. */
export function useWaitingPackageCount(rideId: string): UseQueryResult<number> {
  const { evidence } = useServices();
  return useQuery({
    queryKey: ['evidence', 'clips', 'waitingCount', rideId],
    queryFn: () => evidence.countWaitingPackages(rideId),
  });
}

export function useDeleteRide(): UseMutationResult<void, Error, string> {
  const { deletion } = useServices();
  return useMutation({ mutationFn: deletion.deleteRide });
}

/** The variable lists the held packages that the rider released. */
export function useDeleteAllData(): MutationWithProgress<string[]> {
  return useMutationWithProgress<string[]>(useServices().deletion.deleteAllData);
}
