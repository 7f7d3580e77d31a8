import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import type { i18n as I18n } from 'i18next';

import { MINUTE_MS } from '../domain/instant';
import type { Language, Position } from '../domain/types';
import { MEGABYTE } from '../lib/bytes';
import type { Clock } from '../platform';

const DATE_LOCALES = { en: enGB, de };

/** `{year}` is replaced by the year when it is not the current one. */
const DATE_PATTERNS = {
  time: { en: 'HH:mm', de: 'HH:mm' },
  timeWithSeconds: { en: 'HH:mm:ss', de: 'HH:mm:ss' },
  dayMonth: { en: 'd MMM', de: 'd. MMM' },
  date: { en: 'd MMM{year}', de: 'd. MMM{year}' },
  weekdayDate: { en: 'EEE d MMM{year}', de: 'EEE, d. MMM{year}' },
  weekdayDateTime: { en: 'EEE d MMM{year}, HH:mm', de: 'EEE, d. MMM{year}, HH:mm' },
  longDate: { en: 'EEEE d MMMM{year}', de: 'EEEE, d. MMMM{year}' },
  longDateTime: { en: 'EEEE d MMMM{year}, HH:mm:ss', de: 'EEEE, d. MMMM{year}, HH:mm:ss' },
  fullDate: { en: 'd MMMM yyyy', de: 'd. MMMM yyyy' },
  monthYear: { en: 'MMMM yyyy', de: 'MMMM yyyy' },
  isoDate: { en: 'yyyy-MM-dd', de: 'yyyy-MM-dd' },
} satisfies Record<string, Record<Language, string>>;

export type DatePattern = keyof typeof DATE_PATTERNS;

/** A number and its unit are joined by a no-break space. */
export interface Formatter {
  language: Language;
  formatNumber(value: number, fractionDigits?: number): string;
  /** "7.8", without the unit. */
  formatKilometers(distanceM: number): string;
  formatDistance(distanceM: number): string;
  formatDuration(durationS: number): string;
  formatGap(gapCm: number): string;
  formatSpeed(speedKmh: number): string;
  formatBytes(byteCount: number): string;
  /** `fraction` runs from 0 to 1. */
  formatPercent(fraction: number): string;
  /** Always with decimal points, so that map apps accept the text. */
  formatCoordinates(position: Position): string;
  /** "Date unknown" for null. The offset defaults to the phone's; pass a ride's own offset. */
  formatInstant(instant: number | null, pattern: DatePattern, utcOffsetMinutes?: number): string;
}

function joinUnit(value: string, unit: string): string {
  return `${value}\u00a0${unit}`;
}

export function createFormatter(language: Language, i18n: I18n, clock: Clock): Formatter {
  const t = i18n.getFixedT(language);
  const numberFormats = new Map<number, Intl.NumberFormat>();

  function formatNumber(value: number, fractionDigits = 0): string {
    const numberFormat =
      numberFormats.get(fractionDigits) ??
      new Intl.NumberFormat(language, {
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
    numberFormats.set(fractionDigits, numberFormat);
    return numberFormat.format(value);
  }

  function formatKilometers(distanceM: number): string {
    return formatNumber(distanceM / 1000, 1);
  }

  function formatDuration(durationS: number): string {
    if (Math.round(durationS) < 60) {
      return joinUnit(formatNumber(durationS), 's');
    }
    const totalMinutes = Math.round(durationS / 60);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = joinUnit(formatNumber(totalMinutes % 60), 'min');
    return hours === 0 ? minutes : `${joinUnit(formatNumber(hours), 'h')} ${minutes}`;
  }

  function formatBytes(byteCount: number): string {
    const megabytes = byteCount / MEGABYTE;
    if (megabytes >= 1000) {
      return joinUnit(formatNumber(megabytes / 1000, 1), 'GB');
    }
    return joinUnit(formatNumber(megabytes, megabytes > 0 && megabytes < 10 ? 1 : 0), 'MB');
  }

  function formatInstant(
    instant: number | null,
    pattern: DatePattern,
    utcOffsetMinutes?: number,
  ): string {
    if (instant === null) {
      return t('common.dateUnknown');
    }
    const offsetMinutes = utcOffsetMinutes ?? clock.getUtcOffsetMinutes(instant);
    const localDate = new UTCDateMini(instant + offsetMinutes * MINUTE_MS);
    const isCurrentYear = localDate.getFullYear() === new Date(clock.now()).getFullYear();
    const template = DATE_PATTERNS[pattern][language].replace('{year}', isCurrentYear ? '' : ' y');
    return format(localDate, template, { locale: DATE_LOCALES[language] });
  }

  return {
    language,
    formatNumber,
    formatKilometers,
    formatDistance: (distanceM) => joinUnit(formatKilometers(distanceM), 'km'),
    formatDuration,
    formatGap: (gapCm) => joinUnit(formatNumber(gapCm), 'cm'),
    formatSpeed: (speedKmh) => joinUnit(formatNumber(speedKmh), 'km/h'),
    formatBytes,
    formatPercent: (fraction) => t('common.percent', { value: formatNumber(fraction * 100) }),
    formatCoordinates: ({ lat, lon }) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
    formatInstant,
  };
}
