import type { Clock } from '../platform';

export const systemClock: Clock = {
  now: () => Date.now(),
  getUtcOffsetMinutes: (instant) => 0 - new Date(instant).getTimezoneOffset(),
};
