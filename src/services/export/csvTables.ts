import Papa from 'papaparse';

import type { Ride, RideEvent } from '../../domain/types';

type Cell = string | number | boolean | Date | null;

export interface CsvTable<Row> {
  fileName: string;
  /** The header line, after a byte order mark, without which Excel misreads UTF-8. */
  header: string;
  formatRows(rows: Row[]): string;
}

/** A spreadsheet runs text that starts like this as a formula; papaparse prefixes it with `'`. */
const FORMULA_START = /^\s*[=+\-@\t\r]/;

function formatLines(lines: Cell[][]): string {
  return lines.length === 0 ? '' : `${Papa.unparse(lines, { escapeFormulae: FORMULA_START })}\r\n`;
}

function defineTable<Row>(
  fileName: string,
  columns: Record<string, (row: Row) => Cell>,
): CsvTable<Row> {
  const cellGetters = Object.values(columns);
  return {
    fileName,
    header: Papa.BYTE_ORDER_MARK + formatLines([Object.keys(columns)]),
    formatRows: (rows) => formatLines(rows.map((row) => cellGetters.map((get) => get(row)))),
  };
}

function toDate(instant: number | null): Date | null {
  return instant === null ? null : new Date(instant);
}

export const RIDES_TABLE = defineTable<Ride & { gpxPath: string }>('rides.csv', {
  ride_id: (ride) => ride.id,
  started_at: (ride) => toDate(ride.startedAt),
  ended_at: (ride) => toDate(ride.endedAt),
  utc_offset_minutes: (ride) => ride.utcOffsetMinutes,
  duration_s: (ride) => Math.round(ride.durationS),
  distance_m: (ride) => Math.round(ride.distanceM),
  overtake_count: (ride) => ride.overtakeCount,
  close_overtake_count: (ride) => ride.closeOvertakeCount,
  fall_count: (ride) => ride.fallCount,
  min_gap_cm: (ride) => ride.minGapCm,
  threshold_cm: (ride) => ride.thresholdCm,
  source: (ride) => ride.source,
  device_name: (ride) => ride.deviceName,
  device_serial_number: (ride) => ride.deviceId,
  device_ride_id: (ride) => ride.deviceRideId,
  firmware: (ride) => ride.firmware,
  has_rebuilt_times: (ride) => ride.hasRebuiltTimes,
  imported_at: (ride) => toDate(ride.importedAt),
  gpx_file: (ride) => ride.gpxPath,
});

export const EVENTS_TABLE = defineTable<RideEvent>('events.csv', {
  event_id: (event) => event.id,
  ride_id: (event) => event.rideId,
  type: (event) => event.type,
  at: (event) => toDate(event.at),
  latitude: (event) => event.lat,
  longitude: (event) => event.lon,
  gap_cm: (event) => event.gapCm,
  speed_kmh: (event) => event.speedKmh,
  is_excluded: (event) => event.isExcluded,
  clip_sha256: (event) => event.clip?.sha256 ?? null,
});
