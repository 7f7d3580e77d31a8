import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { HotspotPeriod } from '../domain/hotspots';
import type { HotspotDetail, HotspotOverview } from '../services/rides/hotspotService';
import { useServices } from './useServices';

export function useHotspotOverview(period: HotspotPeriod): UseQueryResult<HotspotOverview> {
  const { rides } = useServices();
  return useQuery({
    queryKey: ['rides', 'hotspots', period],
    queryFn: () => rides.getHotspotOverview(period),
    placeholderData: keepPreviousData,
  });
}

export function useHotspotDetail(
  hotspotId: string,
  period: HotspotPeriod,
): UseQueryResult<HotspotDetail | null> {
  const { rides } = useServices();
  return useQuery({
    queryKey: ['rides', 'clips', 'hotspot', period, hotspotId],
    queryFn: () => rides.getHotspotDetail(hotspotId, period),
  });
}
