/**
 * `device_id` is not a foreign key, because rides outlive a forgotten device. `drawn_lines` stands
 * before `points`, so that reading it does not page in the full route.
 */
export const CREATE_RIDES = `
  CREATE TABLE rides (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL,
    device_id TEXT NOT NULL,
    device_ride_id TEXT NOT NULL,
    device_name TEXT NOT NULL,
    firmware TEXT,
    threshold_cm INTEGER NOT NULL,
    has_rebuilt_times INTEGER NOT NULL,
    started_at INTEGER,
    ended_at INTEGER,
    utc_offset_minutes INTEGER NOT NULL,
    duration_s REAL NOT NULL,
    distance_m REAL NOT NULL,
    overtake_count INTEGER NOT NULL,
    close_overtake_count INTEGER NOT NULL,
    fall_count INTEGER NOT NULL,
    min_gap_cm INTEGER,
    imported_at INTEGER NOT NULL,
    was_shared INTEGER NOT NULL DEFAULT 0,
    worst_incident TEXT,
    thumbnail TEXT NOT NULL,
    sort_at INTEGER GENERATED ALWAYS AS (coalesce(started_at, ended_at, imported_at)),
    local_day INTEGER GENERATED ALWAYS AS ((started_at + utc_offset_minutes * 60000) / 86400000),
    UNIQUE (device_id, device_ride_id)
  );
  CREATE INDEX rides_by_time ON rides (sort_at, id);
  CREATE INDEX rides_with_incidents_by_time ON rides (sort_at, id)
    WHERE close_overtake_count + fall_count > 0;

  CREATE TABLE routes (
    ride_id TEXT PRIMARY KEY REFERENCES rides (id) ON DELETE CASCADE,
    drawn_lines TEXT NOT NULL,
    points TEXT NOT NULL
  );

  CREATE TABLE events (
    id TEXT PRIMARY KEY,
    ride_id TEXT NOT NULL REFERENCES rides (id) ON DELETE CASCADE,
    sequence INTEGER NOT NULL,
    type TEXT NOT NULL,
    at INTEGER,
    lat REAL,
    lon REAL,
    gap_cm INTEGER,
    speed_kmh REAL,
    is_excluded INTEGER NOT NULL DEFAULT 0,
    UNIQUE (ride_id, sequence)
  );
  CREATE INDEX counted_overtakes_by_gap ON events (gap_cm, type, at)
    WHERE type <> 'fall' AND NOT is_excluded;
  CREATE INDEX counted_close_overtakes ON events (gap_cm, at, lat, lon, id, ride_id)
    WHERE type = 'close_overtake' AND NOT is_excluded;

  CREATE TABLE clips (
    id TEXT PRIMARY KEY,
    event_id TEXT NOT NULL UNIQUE REFERENCES events (id) ON DELETE CASCADE,
    device_clip_id TEXT NOT NULL,
    local_uri TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    duration_s REAL NOT NULL,
    event_offset_s REAL NOT NULL,
    sha256 TEXT NOT NULL,
    status TEXT NOT NULL
  );
  CREATE INDEX clips_by_status ON clips (status);

  CREATE TABLE tombstones (
    device_id TEXT NOT NULL,
    device_ride_id TEXT NOT NULL,
    was_shared INTEGER NOT NULL,
    is_import_allowed INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (device_id, device_ride_id)
  ) WITHOUT ROWID;
`;
