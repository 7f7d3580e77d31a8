/** Returns a number from `min` up to, but not including, `max`. */
export type Random = (min: number, max: number) => number;

/** The Mulberry32 generator: the same seed gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;
  return (min, max) => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return min + (((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32) * (max - min);
  };
}
