-- Up Migration

-- No table has a serial id or a time of arrival: either would link rows that arrived together.

CREATE TYPE time_band AS ENUM ('morning-peak', 'day', 'evening-peak', 'night');

CREATE TABLE hazard_totals (
  cell_id text COLLATE "C" NOT NULL,
  -- The local quarter of the events, such as 2026-Q3.
  quarter text COLLATE "C" NOT NULL,
  time_band time_band NOT NULL,
  close_count bigint NOT NULL,
  overtake_count bigint NOT NULL,
  fall_count bigint NOT NULL,
  PRIMARY KEY (cell_id, quarter, time_band)
);

CREATE TABLE cell_uploads (
  cell_id text COLLATE "C" NOT NULL,
  -- The Monday of the local week in which the uploads arrived.
  week date NOT NULL,
  upload_count integer NOT NULL,
  PRIMARY KEY (cell_id, week)
);

CREATE TABLE idempotency_keys (
  key_hash bytea PRIMARY KEY,
  expires_on date NOT NULL
);

CREATE TABLE surveys (
  id text PRIMARY KEY,
  title text NOT NULL,
  questions jsonb NOT NULL,
  closes_at timestamptz NOT NULL
);

CREATE TABLE survey_answers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  survey_id text NOT NULL REFERENCES surveys ON DELETE CASCADE,
  -- json accepts every JSON string; jsonb rejects U+0000 and unpaired surrogates.
  answers json NOT NULL
);

CREATE INDEX ON survey_answers (survey_id);

-- One sorted array a survey. A row for each address would share its transaction id (xmin) with
-- the answers that it arrived with.
CREATE TABLE survey_contacts (
  survey_id text PRIMARY KEY REFERENCES surveys ON DELETE CASCADE,
  emails text[] NOT NULL
);

-- A single row with the UTC day of the last completed table rewrite.
CREATE TABLE table_rewrite (last_run_on date NOT NULL);

INSERT INTO table_rewrite VALUES ('-infinity');

-- Down Migration

DROP TABLE
  table_rewrite, survey_contacts, survey_answers, surveys, idempotency_keys, cell_uploads,
  hazard_totals;

DROP TYPE time_band;
