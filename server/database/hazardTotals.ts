import type { Segment } from '../../protocol/backend';
import type { Database } from './database';
import { WITH_NEW_REQUEST_SQL } from './idempotencyKeys';

export interface Upload {
  segments: Segment[];
  keyHash: Buffer | null;
  receivedAt: number;
}

/**
 * One statement, so that the key and the counts commit together. Both upserts lock their rows in
 * primary key order, so that concurrent uploads cannot deadlock.
 */
const ADD_UPLOAD_SQL = `${WITH_NEW_REQUEST_SQL}, segments AS (
    SELECT "cellId" COLLATE "C" AS cell_id, "hourBucket" AT TIME ZONE $3 AS local_hour,
      "closeCount" AS close_count, "overtakeCount" AS overtake_count, "fallCount" AS fall_count
    FROM new_request, json_to_recordset($4) AS segment(
      "cellId" text, "hourBucket" timestamptz, "closeCount" int, "overtakeCount" int, "fallCount" int
    )
  ), updated_totals AS (
    INSERT INTO hazard_totals AS stored
      (cell_id, quarter, time_band, close_count, overtake_count, fall_count)
    SELECT cell_id,
      to_char(local_hour, 'YYYY-"Q"Q') AS quarter,
      CASE
        WHEN local_hour::time < '06:00' THEN 'night'
        WHEN local_hour::time < '09:00' THEN 'morning-peak'
        WHEN local_hour::time < '15:00' THEN 'day'
        WHEN local_hour::time < '19:00' THEN 'evening-peak'
        ELSE 'night'::time_band
      END AS time_band,
      sum(close_count), sum(overtake_count), sum(fall_count)
    FROM segments
    GROUP BY cell_id, quarter, time_band
    ORDER BY cell_id, quarter, time_band
    ON CONFLICT (cell_id, quarter, time_band) DO UPDATE SET
      close_count = stored.close_count + excluded.close_count,
      overtake_count = stored.overtake_count + excluded.overtake_count,
      fall_count = stored.fall_count + excluded.fall_count
  )
  INSERT INTO cell_uploads AS stored (cell_id, week, upload_count)
  SELECT cell_id, date_trunc('week', $2 AT TIME ZONE $3)::date, 1
  FROM segments
  GROUP BY cell_id
  ORDER BY cell_id
  ON CONFLICT (cell_id, week) DO UPDATE SET upload_count = stored.upload_count + 1`;

/** Adds `upload` to the totals and the upload counts, unless its key is already stored. */
export async function addUpload(
  database: Database,
  { segments, keyHash, receivedAt }: Upload,
  timeZone: string,
): Promise<void> {
  await database.query({
    name: 'add-upload',
    text: ADD_UPLOAD_SQL,
    values: [keyHash, new Date(receivedAt), timeZone, JSON.stringify(segments)],
  });
}
