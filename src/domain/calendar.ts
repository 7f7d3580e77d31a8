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

/** `isoDate` has the form 2027-01-08. */
export function parseIsoDay(isoDate: string): number {
  return Date.parse(isoDate) / DAY_MS;
}

export function formatIsoDay(day: number): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** The first day of the month that is `monthOffset` months after the month of `day`. */
export function getMonthStartDay(day: number, monthOffset = 0): number {
  const date = new Date(day * DAY_MS);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset, 1) / DAY_MS;
}
