import {
  formatIsoDay,
  getMonthStartDay,
  getWeekStartDay,
  parseIsoDay,
  toLocalDay,
} from '../calendar';

it('puts a late UTC evening on the next day east of Greenwich', () => {
  expect(formatIsoDay(toLocalDay(Date.UTC(2027, 0, 8, 23, 30), 60))).toBe('2027-01-09');
});

it.each(['2027-01-04', '2027-01-10'])('starts the week of %s on Monday the 4th', (isoDate) => {
  expect(formatIsoDay(getWeekStartDay(parseIsoDay(isoDate)))).toBe('2027-01-04');
});

it('steps back a month across the new year', () => {
  expect(formatIsoDay(getMonthStartDay(parseIsoDay('2027-01-31'), -1))).toBe('2026-12-01');
});
