import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { RideCursor, RidePage } from '../database/rides';
import type { RideFilter } from '../domain/rideFilter';
import type { SummarizedRide } from '../domain/rideSummary';
import type { WeekTotals } from '../domain/weeklyTotals';
import { throwIfAborted } from '../lib/timers';
import type { RideDetail } from '../services/rides/rideService';
import { useServices } from './useServices';
import { useToday } from './useToday';

const rideKeys = {
  count: ['rides', 'count'],
  list: (filter: RideFilter) => ['rides', 'list', filter],
  weeks: (today: number) => ['rides', 'weeks', today],
  detail: (rideId: string) => ['rides', 'clips', 'detail', rideId],
};

function joinPages({ pages }: { pages: RidePage[] }): SummarizedRide[] {
  return pages.flatMap((page) => page.rides);
}

export function useRideFilter(): [RideFilter, (filter: RideFilter) => void] {
  const { filterStore } = useServices().rides;
  return [useStore(filterStore), filterStore.setState];
}

export function useRideCount(): UseQueryResult<number> {
  const { rides } = useServices();
  return useQuery({ queryKey: rideKeys.count, queryFn: rides.countRides });
}

export function useRideList(filter: RideFilter): UseInfiniteQueryResult<SummarizedRide[]> {
  const { rides } = useServices();
  return useInfiniteQuery({
    queryKey: rideKeys.list(filter),
    queryFn({ pageParam, signal }) {
      // A cancelled refresh goes on to load every page unless its signal is read.
      throwIfAborted(signal);
      return rides.getRidePage(filter, pageParam);
    },
    initialPageParam: null as RideCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
  });
}

export function useWeeklyTotals(): UseQueryResult<WeekTotals[]> {
  const { rides } = useServices();
  const today = useToday();
  return useQuery({
    queryKey: rideKeys.weeks(today),
    queryFn: () => rides.getWeeklyTotals(today),
    placeholderData: keepPreviousData,
  });
}

/** `isFrozen` keeps the loaded ride on screen while it is being deleted. */
export function useRideDetail(rideId: string, isFrozen = false): UseQueryResult<RideDetail> {
  const { rides } = useServices();
  return useQuery({
    queryKey: rideKeys.detail(rideId),
    queryFn: () => rides.getRideDetail(rideId),
    enabled: !isFrozen,
  });
}
