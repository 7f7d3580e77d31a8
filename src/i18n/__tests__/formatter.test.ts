import { createI18n } from '../createI18n';
import { createFormatter } from '../formatter';

const clock = { now: () => Date.UTC(2027, 0, 10), getUtcOffsetMinutes: () => 60 };
const english = createFormatter('en', createI18n('en'), clock);
const german = createFormatter('de', createI18n('en'), clock);
const INSTANT = Date.UTC(2027, 0, 8, 6, 42);

it('writes a German distance with a decimal comma', () => {
  expect(german.formatDistance(7840)).toBe('7,8\u00a0km');
});

it.each([
  [21, '21 s'],
  [59.7, '1 min'],
  [1560, '26 min'],
  [3590, '1 h 0 min'],
  [6101, '1 h 42 min'],
])('formats a duration of %d s as %s', (durationS, expected) => {
  expect(english.formatDuration(durationS).replaceAll('\u00a0', ' ')).toBe(expected);
});

it.each([
  [0, '0 MB'],
  [2_600_000, '2.6 MB'],
  [41_000_000, '41 MB'],
  [1_250_000_000, '1.3 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(english.formatBytes(byteCount).replaceAll('\u00a0', ' ')).toBe(expected);
});

it("formats an instant in the phone's offset by default", () => {
  expect(english.formatInstant(INSTANT, 'weekdayDateTime')).toBe('Fri 8 Jan, 07:42');
});

it('formats an instant in the given offset', () => {
  expect(english.formatInstant(INSTANT, 'weekdayDateTime', -480)).toBe('Thu 7 Jan, 22:42');
});

it('formats a German date in German order', () => {
  expect(german.formatInstant(INSTANT, 'longDate')).toBe('Freitag, 8. Januar');
});

it('adds the year to a date of another year', () => {
  expect(english.formatInstant(Date.UTC(2026, 5, 14), 'date')).toBe('14 Jun 2026');
});

it('names an unknown date', () => {
  expect(german.formatInstant(null, 'date')).toBe('Datum unbekannt');
});
