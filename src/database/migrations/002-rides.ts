/** `device_id` is not a foreign key, because rides outlive a forgotten device. */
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
    thumbnail TEXT NOT NULL,
    UNIQUE (device_id, device_ride_id)
  );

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
