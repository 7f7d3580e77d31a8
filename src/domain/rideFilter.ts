import type { DayRange } from './calendar';

export interface RideFilter {
  /** Compared with the day on which a ride started where it took place. */
  dayRange: DayRange | null;
  /** True keeps only rides with a close overtake or a fall. */
  hasIncidents: boolean;
}

export const NO_RIDE_FILTER: RideFilter = { dayRange: null, hasIncidents: false };

export function isFilterActive(filter: RideFilter): boolean {
  return filter.dayRange !== null || filter.hasIncidents;
}

/** The first day starts a range, a later one ends it, and any other starts a new range. */
export function extendDayRange(range: DayRange | null, day: number): DayRange {
  const canExtend = range !== null && range.firstDay === range.lastDay && day > range.firstDay;
  return { firstDay: canExtend ? range.firstDay : day, lastDay: day };
}
