import type { EvidenceFacts, EvidencePackage } from '../domain/evidence';
import type { Reporter } from '../domain/reportDetails';
import type { ClipStatus, Language } from '../domain/types';
import type { SqlExecutor } from './database';

interface PackageRow {
  id: string;
  eventId: string;
  createdAt: number;
  facts: string;
  details: string | null;
  reportLanguage: Language;
  clipUri: string | null;
  stillUri: string | null;
  pdfUri: string;
  held: number;
  exportedAt: number | null;
  sourceClipId: string | null;
  sourceClipStatus: ClipStatus;
  sourceClipUri: string;
}

/** A ride that is imported again has the same event ids, so the hash identifies the clip. */
const PACKAGES_WITH_SOURCE_CLIPS = `
  evidence_packages AS packages
  LEFT JOIN clips ON clips.event_id = packages.event_id
    AND clips.sha256 = json_extract(packages.facts, '$.recordedClip.sha256')`;

const SELECT_PACKAGES = `
  SELECT packages.id, packages.event_id AS eventId, created_at AS createdAt, facts, details,
    report_language AS reportLanguage, clip_uri AS clipUri, still_uri AS stillUri,
    pdf_uri AS pdfUri, held, exported_at AS exportedAt,
    clips.id AS sourceClipId, clips.status AS sourceClipStatus, clips.local_uri AS sourceClipUri
  FROM ${PACKAGES_WITH_SOURCE_CLIPS}`;

function toPackage(row: PackageRow): EvidencePackage {
  const { clipUri, sourceClipId, sourceClipStatus, sourceClipUri, ...columns } = row;
  const facts: EvidenceFacts = JSON.parse(row.facts);
  return {
    ...columns,
    facts,
    details: row.details === null ? null : JSON.parse(row.details),
    held: row.held === 1,
    clip:
      clipUri !== null && facts.recordedClip ? { ...facts.recordedClip, localUri: clipUri } : null,
    sourceClip:
      sourceClipId === null
        ? null
        : { id: sourceClipId, status: sourceClipStatus, localUri: sourceClipUri },
  };
}

async function selectPackages(
  database: SqlExecutor,
  clause: string,
  parameters: string[] = [],
): Promise<EvidencePackage[]> {
  const rows = await database.selectAll<PackageRow>(`${SELECT_PACKAGES} ${clause}`, parameters);
  return rows.map(toPackage);
}

/** The most recently saved package comes first. */
export function listPackages(database: SqlExecutor): Promise<EvidencePackage[]> {
  return selectPackages(database, 'ORDER BY created_at DESC, packages.rowid DESC');
}

export function listPackagesWithReadyClip(database: SqlExecutor): Promise<EvidencePackage[]> {
  return selectPackages(database, `WHERE clip_uri IS NULL AND clips.status = 'ready'`);
}

export async function findPackage(
  database: SqlExecutor,
  packageId: string,
): Promise<EvidencePackage | null> {
  return (await selectPackages(database, 'WHERE packages.id = ?', [packageId]))[0] ?? null;
}

export async function findPackageOfEvent(
  database: SqlExecutor,
  eventId: string,
): Promise<EvidencePackage | null> {
  return (await selectPackages(database, 'WHERE packages.event_id = ?', [eventId]))[0] ?? null;
}

/** The name and address in the most recently saved package that has details. */
export function findLatestReporter(database: SqlExecutor): Promise<Reporter | null> {
  return database.selectOne(
    `SELECT json_extract(details, '$.reporterName') AS reporterName,
       json_extract(details, '$.reporterAddress') AS reporterAddress
     FROM evidence_packages WHERE details IS NOT NULL
     ORDER BY created_at DESC, rowid DESC LIMIT 1`,
  );
}

/** The packages of a ride whose clip can still arrive. */
export async function countWaitingPackages(database: SqlExecutor, rideId: string): Promise<number> {
  const row = await database.selectOne<{ packageCount: number }>(
    `SELECT count(*) AS packageCount FROM ${PACKAGES_WITH_SOURCE_CLIPS}
     JOIN events ON events.id = packages.event_id
     WHERE events.ride_id = ? AND clip_uri IS NULL AND clips.status != 'overwritten'`,
    [rideId],
  );
  return row?.packageCount ?? 0;
}

/** For an existing package, this changes only the report and its files. */
export async function upsertPackage(
  database: SqlExecutor,
  evidencePackage: EvidencePackage,
): Promise<void> {
  const { id, eventId, createdAt, facts, details, reportLanguage, clip, stillUri, pdfUri } =
    evidencePackage;
  await database.run(
    `INSERT INTO evidence_packages
       (id, event_id, created_at, facts, details, report_language, clip_uri, still_uri, pdf_uri)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET details = excluded.details,
       report_language = excluded.report_language, clip_uri = excluded.clip_uri,
       still_uri = excluded.still_uri, pdf_uri = excluded.pdf_uri`,
    [
      id,
      eventId,
      createdAt,
      JSON.stringify(facts),
      details && JSON.stringify(details),
      reportLanguage,
      clip?.localUri ?? null,
      stillUri,
      pdfUri,
    ],
  );
}

export async function updateHeld(
  database: SqlExecutor,
  packageId: string,
  isHeld: boolean,
): Promise<void> {
  await database.run('UPDATE evidence_packages SET held = ? WHERE id = ?', [
    Number(isHeld),
    packageId,
  ]);
}

export async function updateExportedAt(
  database: SqlExecutor,
  packageId: string,
  exportedAt: number,
): Promise<void> {
  await database.run('UPDATE evidence_packages SET exported_at = ? WHERE id = ?', [
    exportedAt,
    packageId,
  ]);
}

/** False when the package is held or does not exist. */
export async function deleteUnheldPackage(
  database: SqlExecutor,
  packageId: string,
): Promise<boolean> {
  const sql = 'DELETE FROM evidence_packages WHERE id = ? AND NOT held';
  return (await database.run(sql, [packageId])) === 1;
}

export async function deleteUnheldPackages(database: SqlExecutor): Promise<void> {
  await database.run('DELETE FROM evidence_packages WHERE NOT held');
}
