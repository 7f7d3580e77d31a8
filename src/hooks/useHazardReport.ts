import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Position, RouteLine } from '../domain/types';
import { listNearbyRouteLines } from '../services/sharing/nearbyRoutes';
import { useServices } from './useServices';

export interface HazardMessage {
  subject: string;
  body: string;
}

export function useNearbyRouteLines(position: Position | null): UseQueryResult<RouteLine[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['rides', 'nearbyRoutes', position],
    queryFn: () => listNearbyRouteLines(database, position),
  });
}

export function useShareHazardMessage(): UseMutationResult<void, Error, HazardMessage> {
  const { exporter } = useServices().platform;
  return useMutation({ mutationFn: ({ subject, body }) => exporter.shareText(subject, body) });
}
