import type { SqlExecutor } from './database';

export interface CompletedUpload {
  uploadedAt: number;
  segmentCount: number;
}

export function selectLastUpload(database: SqlExecutor): Promise<CompletedUpload | null> {
  return database.selectOne(
    `SELECT last_upload_at AS uploadedAt, last_segment_count AS segmentCount
     FROM upload_history WHERE last_upload_at IS NOT NULL`,
  );
}

export async function updateLastUpload(
  database: SqlExecutor,
  { uploadedAt, segmentCount }: CompletedUpload,
): Promise<void> {
  await database.run(
    `INSERT INTO upload_history (id, last_upload_at, last_segment_count) VALUES (1, ?, ?)
     ON CONFLICT DO UPDATE SET last_upload_at = excluded.last_upload_at,
       last_segment_count = excluded.last_segment_count`,
    [uploadedAt, segmentCount],
  );
}

export async function selectLastAutomaticUploadAt(database: SqlExecutor): Promise<number | null> {
  const row = await database.selectOne<{ instant: number | null }>(
    'SELECT last_automatic_upload_at AS instant FROM upload_history',
  );
  return row?.instant ?? null;
}

export async function updateLastAutomaticUploadAt(
  database: SqlExecutor,
  instant: number,
): Promise<void> {
  await database.run(
    `INSERT INTO upload_history (id, last_automatic_upload_at) VALUES (1, ?)
     ON CONFLICT DO UPDATE SET last_automatic_upload_at = excluded.last_automatic_upload_at`,
    [instant],
  );
}
