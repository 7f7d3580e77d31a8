import { isValidInstant } from '../instant';

it.each([1970, 1980, 2000, 2080])('rejects a clock that counts from %d', (year) => {
  expect(isValidInstant(Date.UTC(year, 0, 6))).toBe(false);
});

it('rejects NaN', () => {
  expect(isValidInstant(NaN)).toBe(false);
});

it('accepts a present-day instant', () => {
  expect(isValidInstant(Date.UTC(2027, 0, 8))).toBe(true);
});
