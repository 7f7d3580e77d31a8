import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { EventDetail, ExclusionChange } from '../services/rides/rideService';
import { useServices } from './useServices';

export function useEvent(eventId: string): UseQueryResult<EventDetail> {
  const { rides } = useServices();
  return useQuery({
    queryKey: ['rides', 'clips', 'event', eventId],
    queryFn: () => rides.getEventDetail(eventId),
  });
}

export function useSetEventExcluded(): UseMutationResult<void, Error, ExclusionChange> {
  const { rides } = useServices();
  return useMutation({ mutationFn: rides.setEventExcluded });
}
