import type { Database } from './database';

/** A cell below either threshold could describe a single rider, so it is never exported. */
const MIN_EVENT_COUNT = 30;
const MIN_WEEKLY_UPLOAD_COUNT = 5;

const PAGE_ROW_COUNT = 2_000;

export const TIME_BANDS = ['morning-peak', 'day', 'evening-peak', 'night'] as const;

export interface HazardFilter {
  /** Such as `2026-Q3`. */
  quarter?: string;
  timeBand?: (typeof TIME_BANDS)[number];
}

export interface HazardSpot {
  cellId: string;
  closeCount: number;
  overtakeCount: number;
  fallCount: number;
  /** `closeCount / overtakeCount`; null in a cell with only falls. */
  closeShare: number | null;
  /** Overtakes plus falls. */
  sampleSize: number;
}

/** The sums are cast to float8 because pg returns bigint and numeric as strings. */
const DECLARE_CURSOR_SQL = `
  DECLARE hazard_spots CURSOR WITH HOLD FOR
  SELECT cell_id AS "cellId",
    sum(close_count)::float8 AS "closeCount",
    sum(overtake_count)::float8 AS "overtakeCount",
    sum(fall_count)::float8 AS "fallCount",
    round(sum(close_count) / nullif(sum(overtake_count), 0), 3)::float8 AS "closeShare",
    sum(overtake_count + fall_count)::float8 AS "sampleSize"
  FROM hazard_totals
  WHERE ($1::text IS NULL OR quarter = $1)
    AND ($2::time_band IS NULL OR time_band = $2)
    AND cell_id IN (
      SELECT cell_id FROM cell_uploads WHERE upload_count >= ${MIN_WEEKLY_UPLOAD_COUNT}
    )
  GROUP BY cell_id
  HAVING sum(overtake_count + fall_count) >= ${MIN_EVENT_COUNT}
  ORDER BY cell_id`;

/** Yields non-empty pages from a cursor, so `database` must be a single connection. */
export async function* readHazardSpotPages(
  database: Database,
  { quarter, timeBand }: HazardFilter,
): AsyncGenerator<HazardSpot[]> {
  const fetchPage = (): Promise<HazardSpot[]> =>
    database.query<HazardSpot>(`FETCH ${PAGE_ROW_COUNT} FROM hazard_spots`);

  await database.query(DECLARE_CURSOR_SQL, [quarter, timeBand]);
  for (let page = await fetchPage(); page.length > 0; page = await fetchPage()) {
    yield page;
  }
  await database.query('CLOSE hazard_spots');
}
