import type { GapCount } from '../domain/gapDistribution';
import type { LocatedOvertake } from '../domain/hotspots';
import type { Clip, RideEvent } from '../domain/types';
import type { SqlExecutor } from './database';
import { insertRows } from './insertRows';

const EVENT_COLUMNS = `
    events.id, ride_id AS rideId, type, at, lat, lon, gap_cm AS gapCm, speed_kmh AS speedKmh,
    is_excluded AS isExcluded,
    iif(clips.id IS NULL, NULL, json_object(
      'id', clips.id, 'eventId', event_id, 'deviceClipId', device_clip_id, 'localUri', local_uri,
      'sizeBytes', size_bytes, 'durationS', clips.duration_s, 'eventOffsetS', event_offset_s,
      'sha256', sha256, 'status', status)) AS clip`;
const EVENTS_WITH_CLIPS = 'events LEFT JOIN clips ON clips.event_id = events.id';
const SELECT_EVENTS = `SELECT ${EVENT_COLUMNS} FROM ${EVENTS_WITH_CLIPS}`;

interface EventRow extends Omit<RideEvent, 'isExcluded' | 'clip'> {
  isExcluded: number;
  clip: string | null;
}

function toEvent(row: EventRow): RideEvent {
  const clip: Clip | null = row.clip === null ? null : JSON.parse(row.clip);
  return { ...row, isExcluded: row.isExcluded === 1, clip };
}

/** Inserts all events of one ride, with their clips. */
export async function insertEvents(
  database: SqlExecutor,
  events: readonly RideEvent[],
): Promise<void> {
  const eventRows = events.map((event, sequence) => ({
    id: event.id,
    ride_id: event.rideId,
    sequence,
    type: event.type,
    at: event.at,
    lat: event.lat,
    lon: event.lon,
    gap_cm: event.gapCm,
    speed_kmh: event.speedKmh,
    is_excluded: Number(event.isExcluded),
  }));
  const clipRows = events
    .flatMap((event) => event.clip ?? [])
    .map((clip) => ({
      id: clip.id,
      event_id: clip.eventId,
      device_clip_id: clip.deviceClipId,
      local_uri: clip.localUri,
      size_bytes: clip.sizeBytes,
      duration_s: clip.durationS,
      event_offset_s: clip.eventOffsetS,
      sha256: clip.sha256,
      status: clip.status,
    }));
  await insertRows(database, 'events', eventRows);
  await insertRows(database, 'clips', clipRows);
}

/** In the order in which they happened, excluded events included. */
export async function listEvents(database: SqlExecutor, rideId: string): Promise<RideEvent[]> {
  const rows = await database.selectAll<EventRow>(
    `${SELECT_EVENTS} WHERE ride_id = ? ORDER BY at NULLS FIRST, sequence`,
    [rideId],
  );
  return rows.map(toEvent);
}

export async function getEvent(database: SqlExecutor, eventId: string): Promise<RideEvent | null> {
  const row = await database.selectOne<EventRow>(`${SELECT_EVENTS} WHERE events.id = ?`, [eventId]);
  return row && toEvent(row);
}

export async function updateEventExclusion(
  database: SqlExecutor,
  eventId: string,
  isExcluded: boolean,
): Promise<void> {
  await database.run('UPDATE events SET is_excluded = ? WHERE id = ?', [
    Number(isExcluded),
    eventId,
  ]);
}

export interface EventWithOffset {
  event: RideEvent;
  /** The offset of the event's ride. */
  utcOffsetMinutes: number;
}

/** Events of any rides, newest first. */
export async function listEventsByIds(
  database: SqlExecutor,
  eventIds: readonly string[],
): Promise<EventWithOffset[]> {
  const rows = await database.selectAll<EventRow & { utcOffsetMinutes: number }>(
    `SELECT ${EVENT_COLUMNS}, utc_offset_minutes AS utcOffsetMinutes
     FROM ${EVENTS_WITH_CLIPS} JOIN rides ON rides.id = ride_id
     WHERE events.id IN (SELECT value FROM json_each(?)) ORDER BY at DESC NULLS LAST`,
    [JSON.stringify(eventIds)],
  );
  return rows.map(({ utcOffsetMinutes, ...row }) => ({ event: toEvent(row), utcOffsetMinutes }));
}

/** The counted close overtakes that have a position. A null `since` sets no time limit. */
export function listCloseOvertakes(
  database: SqlExecutor,
  since: number | null,
): Promise<LocatedOvertake[]> {
  return database.selectAll(
    `SELECT id, ride_id AS rideId, lat, lon, gap_cm AS gapCm FROM events
     WHERE type = 'close_overtake' AND NOT is_excluded AND lat IS NOT NULL
       AND (? IS NULL OR at >= ?)
     ORDER BY gap_cm, at`,
    [since, since],
  );
}

/** The counted overtakes by gap. A null `since` sets no time limit. */
export function countOvertakesByGap(
  database: SqlExecutor,
  since: number | null,
): Promise<GapCount[]> {
  return database.selectAll(
    `SELECT gap_cm AS gapCm, count(*) AS overtakeCount, sum(type = 'close_overtake') AS closeCount
     FROM events WHERE type <> 'fall' AND NOT is_excluded AND (? IS NULL OR at >= ?)
     GROUP BY gap_cm`,
    [since, since],
  );
}
