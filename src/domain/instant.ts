export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

const EARLIEST_VALID_INSTANT = Date.UTC(2015, 0, 1);
const LATEST_VALID_INSTANT = Date.UTC(2080, 0, 1);

/** A clock that GPS has not set counts from 1970, 1980 or 2000, or reads 2080 as a two-digit year. */
export function isValidInstant(instant: number): boolean {
  return instant >= EARLIEST_VALID_INSTANT && instant < LATEST_VALID_INSTANT;
}
