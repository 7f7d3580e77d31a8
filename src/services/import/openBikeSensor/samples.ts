import { hasPosition } from '../../../domain/distance';
import type { Position } from '../../../domain/types';
import { LeewayError } from '../../../lib/errors';
import type { FileErrorKind } from '../../../lib/fileErrorKind';
import type { Header } from './header';
import { parseDate, parseDecimal, parseInteger, parseTimeOfDayMs, shortenValue } from './values';

const MAX_MILLIS = 2 ** 32 - 1;
const MAX_SPEED_KMH = 2000;
/** `Left` values from here on mean that the sensor measured nothing. */
const NO_READING_CM = 999;
const FORMAT_1_NO_READING_CM = 255;

/** What Leeway uses of one row. */
export interface Sample {
  /** The recorder's clock as an instant. It can be wrong until GPS sets it. */
  clock: number | null;
  millis: number | null;
  position: Position | null;
  overtake: { gapCm: number | null; speedKmh: number | null } | null;
}

export interface CsvRow {
  fields: string[];
  lineNumber: number;
}

export function createRowError(
  kind: FileErrorKind,
  { lineNumber }: CsvRow,
  details: { column?: string; value?: string } = {},
): LeewayError {
  return new LeewayError(kind, `${kind} at line ${lineNumber}: ${JSON.stringify(details)}`, {
    details: { line: lineNumber, ...details },
  });
}

/** Returns a function that converts a row of the file, and throws for a field that is invalid. */
export function createSampleParser({ columns, names, isFormat1 }: Header): (row: CsvRow) => Sample {
  /** Returns a function that reads one column, and gives null for an empty field. */
  function createReader(
    index: number,
    parse: (field: string) => number,
    { min = -Infinity, max = Infinity, kind = 'fileValueInvalid' as FileErrorKind } = {},
  ): (row: CsvRow) => number | null {
    // The date and the flags nearly always repeat the row before.
    let previousField: string | undefined = '';
    let previousValue: number | null = null;
    return (row) => {
      const rawField = index === -1 ? '' : row.fields[index];
      if (rawField !== previousField) {
        const field = rawField?.trim() ?? '';
        const value = field === '' ? null : parse(field);
        if (value !== null && !(value >= min && value <= max)) {
          throw createRowError(kind, row, { column: names[index], value: shortenValue(field) });
        }
        previousField = rawField;
        previousValue = value;
      }
      return previousValue;
    };
  }

  const readMidnight = createReader(columns.date, parseDate, { kind: 'fileDateInvalid' });
  const readTimeOfDayMs = createReader(columns.time, parseTimeOfDayMs, { kind: 'fileTimeInvalid' });
  const readMillis = createReader(columns.millis, parseInteger, { min: 0, max: MAX_MILLIS });
  const readLatitude = createReader(columns.latitude, parseDecimal, { min: -90, max: 90 });
  const readLongitude = createReader(columns.longitude, parseDecimal, { min: -180, max: 180 });
  const readSpeedKmh = createReader(columns.speed, parseDecimal, { min: 0, max: MAX_SPEED_KMH });
  const readLeftCm = createReader(columns.left, parseInteger);
  const readConfirmed = createReader(columns.confirmed, parseInteger);
  const readInvalid = createReader(columns.invalid, parseInteger, { min: 0, max: 1 });
  const readIsPrivate = createReader(columns.insidePrivacyArea, parseInteger, { min: 0, max: 1 });

  function readClock(row: CsvRow): number | null {
    const midnight = readMidnight(row);
    const timeOfDayMs = readTimeOfDayMs(row);
    return midnight === null || timeOfDayMs === null ? null : midnight + timeOfDayMs;
  }

  function readPosition(row: CsvRow): Position | null {
    if (readIsPrivate(row)) {
      return null;
    }
    const position = { lat: readLatitude(row), lon: readLongitude(row) };
    return hasPosition(position) ? position : null;
  }

  function readGapCm(row: CsvRow): number | null {
    const leftCm = readLeftCm(row);
    if (leftCm === null || leftCm < 0 || leftCm >= NO_READING_CM) {
      return null;
    }
    return isFormat1 && leftCm === FORMAT_1_NO_READING_CM ? null : leftCm;
  }

  function readOvertake(row: CsvRow): Sample['overtake'] {
    const isOvertake = readConfirmed(row) && !readInvalid(row);
    return isOvertake ? { gapCm: readGapCm(row), speedKmh: readSpeedKmh(row) } : null;
  }

  return (row) => ({
    clock: readClock(row),
    millis: readMillis(row),
    position: readPosition(row),
    overtake: readOvertake(row),
  });
}
