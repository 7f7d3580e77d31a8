import { DAY_MS, MINUTE_MS } from './instant';

/** A calendar day is counted from 1 January 1970, which was a Thursday. */
const EPOCH_DAYS_AFTER_MONDAY = 3;

export const DAYS_PER_WEEK = 7;

/** Both days belong to the range. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

export function toLocalDay(instant: number, utcOffsetMinutes: number): number {
  return Math.floor((instant + utcOffsetMinutes * MINUTE_MS) / DAY_MS);
}

/** The Monday of the week that holds `day`. */
export function getWeekStartDay(day: number): number {
  return day - ((day + EPOCH_DAYS_AFTER_MONDAY) % DAYS_PER_WEEK);
}
