import { encodeUtf8 } from '../src/lib/bytes';
import type { PickedFile } from '../src/platform';

/** The clock of the first row: Friday 8 January 2027, 07:00:00 UTC. */
export const FILE_START = Date.UTC(2027, 0, 8, 7);

const DEFAULT_METADATA = 'OBSDataFormat=2&OBSFirmwareVersion=v0.21.2&DeviceId=7f3c&TrackId=track-1';

/** Row `index` of a ride that runs due north at 20 km/h, with one row a second. */
function buildDefaultRow(index: number) {
  const [date = '', time] = new Date(FILE_START + index * 1000).toISOString().split(/[T.]/);
  return {
    Date: date.split('-').reverse().join('.'),
    Time: time,
    Millis: 42_000 + index * 1000,
    Comment: '',
    Latitude: (51.3 + index * 0.00005).toFixed(6),
    Longitude: '12.380000',
    Altitude: '113.0',
    Course: '0.0',
    Speed: '20.5',
    HDOP: '1.2',
    Satellites: 8,
    BatteryLevel: '3.9',
    Left: '',
    Right: '',
    Confirmed: 0,
    Marked: '',
    Invalid: 0,
    InsidePrivacyArea: 0,
    Factor: 58,
    Measurements: 0,
  };
}

export type RowOverrides = Partial<
  Record<keyof ReturnType<typeof buildDefaultRow>, string | number>
>;

export interface CsvOptions {
  metadata?: string;
  /** The number of raw echo triples at the end of row `index`. */
  getEchoCount?: (index: number) => number;
}

/** A file in format 2 with one row for each element of `rows`. */
export function buildOpenBikeSensorCsv(
  rows: RowOverrides[],
  { metadata = DEFAULT_METADATA, getEchoCount = () => 0 }: CsvOptions = {},
): string {
  const lines = rows.map((overrides, index) => {
    const echoes = Array.from(
      { length: getEchoCount(index) },
      (_, echo) => `${echo * 31};${9000 + ((index * 37 + echo) % 9000)};${echo % 3 ? '' : 6100}`,
    );
    const row = { ...buildDefaultRow(index), Measurements: echoes.length, ...overrides };
    return [...Object.values(row), ...echoes].join(';');
  });
  return [metadata, Object.keys(buildDefaultRow(0)).join(';'), ...lines, ''].join('\n');
}

/** The rows of a winding ride with overtakes at `gapsCm`, evenly spread. */
export function buildRideRows(rowCount: number, gapsCm: number[] = []): RowOverrides[] {
  const rows: RowOverrides[] = Array.from({ length: rowCount }, (_, index) => ({
    Longitude: (12.38 + index * 0.00004 + 0.003 * Math.sin(index / 70)).toFixed(6),
  }));
  gapsCm.forEach((gapCm, index) => {
    const rowIndex = Math.floor((rowCount * (index + 1)) / (gapsCm.length + 1));
    rows[rowIndex] = { ...rows[rowIndex], Left: gapCm, Confirmed: 1 };
  });
  return rows;
}

export function buildPickedFile(name: string, text: string): PickedFile {
  const bytes = encodeUtf8(text);
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}
