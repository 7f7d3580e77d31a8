/** Each parser takes a trimmed field, and returns NaN when it is not in a supported form. */

const DECIMAL = /^[+-]?\d+(?:[.,]\d*)?(?:e[+-]?\d+)?$/i;
/** A spreadsheet can append ".0" or ",00". "5.000" and "5,000" may mean 5000, so they fail. */
const INTEGER = /^[+-]?\d+(?:[.,]00?)?$/;
const DAY_FIRST_DATE = /^(\d{1,2})\.(\d{1,2})\.(\d{4})$/;
const YEAR_FIRST_DATE = /^(\d{4})[-/](\d{1,2})[-/](\d{1,2})$/;
const TIME_OF_DAY = /^([01]?\d|2[0-3]):([0-5]\d):([0-5]\d)(?:[.,]0+)?$/;
const MAX_QUOTED_LENGTH = 40;

export function parseDecimal(field: string): number {
  return DECIMAL.test(field) ? Number.parseFloat(field.replace(',', '.')) : NaN;
}

export function parseInteger(field: string): number {
  return INTEGER.test(field) ? Number.parseInt(field, 10) : NaN;
}

/** The instant of the date's UTC midnight. A GPS module without a fix writes day and month 0. */
export function parseDate(field: string): number {
  const parts =
    YEAR_FIRST_DATE.exec(field)?.slice(1) ?? DAY_FIRST_DATE.exec(field)?.slice(1).reverse() ?? [];
  const [year = NaN, month = NaN, day = NaN] = parts.map(Number);
  if (month === 0 && day === 0) {
    return 0;
  }
  const date = new Date(Date.UTC(year, month - 1, day));
  const isCalendarDate = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isCalendarDate && year >= 1970 ? date.getTime() : NaN;
}

export function parseTimeOfDayMs(field: string): number {
  const match = TIME_OF_DAY.exec(field);
  return match ? ((Number(match[1]) * 60 + Number(match[2])) * 60 + Number(match[3])) * 1000 : NaN;
}

/** A field as an error message quotes it. */
export function shortenValue(field: string): string {
  return field.length > MAX_QUOTED_LENGTH ? `${field.slice(0, MAX_QUOTED_LENGTH)}…` : field;
}
