import type { DayRange } from '../domain/calendar';
import { DAY_MS } from '../domain/instant';
import { NO_RIDE_FILTER, type RideFilter } from '../domain/rideFilter';
import type { EventSummary, SummarizedRide } from '../domain/rideSummary';
import type { DayTotals } from '../domain/weeklyTotals';
import type { SqlValue } from '../platform';
import type { SqlExecutor } from './database';
import { insertRows } from './insertRows';

const SELECT_RIDES = `
  SELECT id, source, device_id AS deviceId, device_ride_id AS deviceRideId,
    device_name AS deviceName, firmware, threshold_cm AS thresholdCm,
    has_rebuilt_times AS hasRebuiltTimes, started_at AS startedAt, ended_at AS endedAt,
    utc_offset_minutes AS utcOffsetMinutes, duration_s AS durationS, distance_m AS distanceM,
    overtake_count AS overtakeCount, close_overtake_count AS closeOvertakeCount,
    fall_count AS fallCount, min_gap_cm AS minGapCm, imported_at AS importedAt,
    worst_incident AS worstIncident, thumbnail, sort_at AS sortAt
  FROM rides`;

interface RideRow extends Omit<SummarizedRide, 'hasRebuiltTimes' | 'worstIncident' | 'thumbnail'> {
  hasRebuiltTimes: number;
  worstIncident: string | null;
  thumbnail: string;
  sortAt: number;
}

/** The last ride of the previous page. */
export interface RideCursor {
  sortAt: number;
  id: string;
}

export interface RidePage {
  rides: SummarizedRide[];
  /** Null on the last page. */
  nextCursor: RideCursor | null;
}

export interface RidePageRequest {
  limit: number;
  cursor?: RideCursor | null;
  filter?: RideFilter;
}

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

function toRide({ sortAt, ...row }: RideRow): SummarizedRide {
  return {
    ...row,
    hasRebuiltTimes: row.hasRebuiltTimes === 1,
    worstIncident: row.worstIncident === null ? null : JSON.parse(row.worstIncident),
    thumbnail: JSON.parse(row.thumbnail),
  };
}

function serializeIncident({ worstIncident }: EventSummary): string | null {
  return worstIncident && JSON.stringify(worstIncident);
}

/** The bounds on `sort_at` leave a day for any UTC offset, and let SQLite use its index. */
function buildDayCondition({ firstDay, lastDay }: DayRange): Condition {
  return {
    sql: 'sort_at BETWEEN ? AND ? AND local_day BETWEEN ? AND ?',
    parameters: [(firstDay - 1) * DAY_MS, (lastDay + 2) * DAY_MS, firstDay, lastDay],
  };
}

export async function insertRide(
  database: SqlExecutor,
  ride: SummarizedRide,
  wasShared: boolean,
): Promise<void> {
  await insertRows(database, 'rides', [
    {
      id: ride.id,
      source: ride.source,
      device_id: ride.deviceId,
      device_ride_id: ride.deviceRideId,
      device_name: ride.deviceName,
      firmware: ride.firmware,
      threshold_cm: ride.thresholdCm,
      has_rebuilt_times: Number(ride.hasRebuiltTimes),
      started_at: ride.startedAt,
      ended_at: ride.endedAt,
      utc_offset_minutes: ride.utcOffsetMinutes,
      duration_s: ride.durationS,
      distance_m: ride.distanceM,
      overtake_count: ride.overtakeCount,
      close_overtake_count: ride.closeOvertakeCount,
      fall_count: ride.fallCount,
      min_gap_cm: ride.minGapCm,
      imported_at: ride.importedAt,
      was_shared: Number(wasShared),
      worst_incident: serializeIncident(ride),
      thumbnail: JSON.stringify(ride.thumbnail),
    },
  ]);
}

export async function updateEventSummary(
  database: SqlExecutor,
  rideId: string,
  summary: EventSummary,
): Promise<void> {
  const { overtakeCount, closeOvertakeCount, fallCount, minGapCm } = summary;
  await database.run(
    `UPDATE rides SET overtake_count = ?, close_overtake_count = ?, fall_count = ?,
       min_gap_cm = ?, worst_incident = ?
     WHERE id = ?`,
    [overtakeCount, closeOvertakeCount, fallCount, minGapCm, serializeIncident(summary), rideId],
  );
}

export async function getRide(
  database: SqlExecutor,
  rideId: string,
): Promise<SummarizedRide | null> {
  const row = await database.selectOne<RideRow>(`${SELECT_RIDES} WHERE id = ?`, [rideId]);
  return row && toRide(row);
}

/** Newest first. A ride without a date is ordered by the time of its import. */
export async function listRides(
  database: SqlExecutor,
  { limit, cursor = null, filter = NO_RIDE_FILTER }: RidePageRequest,
): Promise<RidePage> {
  const conditions: Condition[] = [];
  if (cursor) {
    conditions.push({ sql: '(sort_at, id) < (?, ?)', parameters: [cursor.sortAt, cursor.id] });
  }
  if (filter.dayRange) {
    conditions.push(buildDayCondition(filter.dayRange));
  }
  if (filter.hasIncidents) {
    conditions.push({ sql: 'close_overtake_count + fall_count > 0', parameters: [] });
  }
  const rows = await database.selectAll<RideRow>(
    `${SELECT_RIDES} WHERE ${conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE'}
     ORDER BY sort_at DESC, id DESC LIMIT ?`,
    [...conditions.flatMap(({ parameters }) => parameters), limit + 1],
  );
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    rides: rows.slice(0, limit).map(toRide),
    nextCursor: lastRow ? { sortAt: lastRow.sortAt, id: lastRow.id } : null,
  };
}

export async function listDeviceRideIds(
  database: SqlExecutor,
  deviceId: string,
): Promise<string[]> {
  const rows = await database.selectAll<{ deviceRideId: string }>(
    'SELECT device_ride_id AS deviceRideId FROM rides WHERE device_id = ?',
    [deviceId],
  );
  return rows.map((row) => row.deviceRideId);
}

export async function countRides(database: SqlExecutor): Promise<number> {
  const row = await database.selectOne<{ rideCount: number }>(
    'SELECT count(*) AS rideCount FROM rides',
  );
  return row?.rideCount ?? 0;
}

/** One row for each day of `range` that has a ride. */
export function listDayTotals(database: SqlExecutor, range: DayRange): Promise<DayTotals[]> {
  const { sql, parameters } = buildDayCondition(range);
  return database.selectAll(
    `SELECT local_day AS day, count(*) AS rideCount, sum(distance_m) AS distanceM,
       sum(close_overtake_count) AS closeOvertakeCount, min(min_gap_cm) AS minGapCm
     FROM rides WHERE ${sql} GROUP BY local_day`,
    parameters,
  );
}
