import { extendDayRange } from '../rideFilter';

it('starts a range with the first day', () => {
  expect(extendDayRange(null, 10)).toEqual({ firstDay: 10, lastDay: 10 });
});

it('ends the range with a later day', () => {
  expect(extendDayRange({ firstDay: 10, lastDay: 10 }, 12)).toEqual({ firstDay: 10, lastDay: 12 });
});

it('starts again with an earlier day', () => {
  expect(extendDayRange({ firstDay: 10, lastDay: 10 }, 8)).toEqual({ firstDay: 8, lastDay: 8 });
});

it('starts again once the range is complete', () => {
  expect(extendDayRange({ firstDay: 10, lastDay: 12 }, 15)).toEqual({ firstDay: 15, lastDay: 15 });
});
