/**
 * A segment row belongs to one ride, so deleting the ride removes its counts from the queue and
 * from a batch that awaits a retry. The id of a batch is its idempotency key.
 */
export const CREATE_SHARING = `
  CREATE TABLE queued_rides (
    ride_id TEXT PRIMARY KEY REFERENCES rides (id) ON DELETE CASCADE,
    is_stale INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;

  -- The mark commits with the exclusion, so a kill before the rebuild sends no excluded event.
  CREATE TRIGGER mark_queued_ride_stale AFTER UPDATE OF is_excluded ON events BEGIN
    UPDATE queued_rides SET is_stale = 1 WHERE ride_id = NEW.ride_id;
  END;

  CREATE TABLE batches (
    id TEXT PRIMARY KEY,
    created_at INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE segments (
    ride_id TEXT NOT NULL REFERENCES queued_rides (ride_id) ON DELETE CASCADE,
    cell_id TEXT NOT NULL,
    hour_bucket TEXT NOT NULL,
    close_count INTEGER NOT NULL,
    overtake_count INTEGER NOT NULL,
    fall_count INTEGER NOT NULL,
    queued_at INTEGER NOT NULL,
    status TEXT NOT NULL DEFAULT 'queued',
    is_requested INTEGER NOT NULL DEFAULT 0,
    batch_id TEXT REFERENCES batches (id) ON DELETE SET NULL,
    PRIMARY KEY (ride_id, cell_id, hour_bucket)
  ) WITHOUT ROWID;
  CREATE INDEX requested_segments ON segments (cell_id, hour_bucket) WHERE is_requested;
  CREATE INDEX segments_by_batch ON segments (batch_id) WHERE batch_id IS NOT NULL;

  CREATE TABLE sent_cells (
    cell_id TEXT PRIMARY KEY,
    sent_at INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE upload_history (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    last_upload_at INTEGER,
    last_segment_count INTEGER,
    last_automatic_upload_at INTEGER
  );

  CREATE TABLE surveys (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    questions TEXT NOT NULL,
    closes_at INTEGER NOT NULL
  );

  CREATE TABLE survey_answers (
    survey_id TEXT PRIMARY KEY REFERENCES surveys (id) ON DELETE CASCADE,
    answers TEXT NOT NULL,
    contact_email TEXT,
    status TEXT NOT NULL DEFAULT 'draft',
    idempotency_key TEXT,
    submitted_at INTEGER
  );
`;
