import { strFromU8, strToU8 } from 'fflate';

import { findPackage, listPackages } from '../../database/evidencePackages';
import type { EvidencePackage, PackageDraft } from '../../domain/evidence';
import { LeewayError } from '../../lib/errors';
import { EVIDENCE_DIRECTORY } from '../filePaths';
import type { ServiceContext } from '../serviceContext';
import { buildReport } from './report/buildReport';
import { renderReportHtml } from './report/reportHtml';
import type { Report } from './report/types';

/** `atob` and `btoa` take one character per byte. */
const IS_LATIN1 = true;

function getPackageDirectory(packageId: string): string {
  return `${EVIDENCE_DIRECTORY}/${packageId}`;
}

function listFilePaths({ clip, stillUri, pdfUri }: EvidencePackage): string[] {
  return [clip?.localUri, stillUri, pdfUri].filter((path) => typeof path === 'string');
}

/** Rejects with `clipDamaged` when the file is missing or has another hash. */
export async function verifyClip(
  { platform, hasher }: ServiceContext,
  { localUri, sha256 }: { localUri: string; sha256: string },
  signal: AbortSignal,
): Promise<void> {
  const isPresent = (await platform.files.getSize(localUri)) !== null;
  if (!isPresent || (await hasher.hashFile(localUri, signal)) !== sha256) {
    throw new LeewayError('clipDamaged', `The file at ${localUri} does not have sha256 ${sha256}`);
  }
}

/** Returns `draft` with its own verified copy of the clip and a still, if the clip is ready. */
export async function copyReadyClip(
  context: ServiceContext,
  draft: PackageDraft,
  signal: AbortSignal,
): Promise<PackageDraft> {
  const { files, stills } = context.platform;
  const { sourceClip, facts } = draft;
  if (sourceClip?.status !== 'ready' || !facts.recordedClip) {
    return draft;
  }
  const directory = getPackageDirectory(draft.id);
  const clip = { ...facts.recordedClip, localUri: `${directory}/clip.mp4` };
  if ((await files.getSize(sourceClip.localUri)) === null) {
    throw new LeewayError('clipDamaged', `The ready clip at ${sourceClip.localUri} is missing`);
  }
  await files.copy(sourceClip.localUri, clip.localUri);
  await verifyClip(context, clip, signal);

  const stillBase64 = await stills.extractJpegBase64(clip.localUri, clip.eventOffsetS);
  if (stillBase64 === null) {
    return { ...draft, clip };
  }
  const stillUri = `${directory}/still.jpg`;
  await files.append(stillUri, strToU8(atob(stillBase64), IS_LATIN1));
  return { ...draft, clip, stillUri };
}

export async function readReport(context: ServiceContext, draft: PackageDraft): Promise<Report> {
  const { files } = context.platform;
  const { stillUri } = draft;
  const sizeBytes = stillUri === null ? null : await files.getSize(stillUri);
  if (stillUri === null || sizeBytes === null) {
    return buildReport(context, draft, null);
  }
  const stillBytes = await files.read(stillUri, 0, sizeBytes);
  return buildReport(context, draft, btoa(strFromU8(stillBytes, IS_LATIN1)));
}

/** Prints to a new file, so that the previous PDF stays valid until the row points to this one. */
export async function printReport(
  context: ServiceContext,
  draft: PackageDraft,
): Promise<EvidencePackage> {
  const { printer, crypto } = context.platform;
  const pdfUri = `${getPackageDirectory(draft.id)}/report-${crypto.createUuid()}.pdf`;
  await printer.print(renderReportHtml(await readReport(context, draft)), pdfUri);
  return { ...draft, pdfUri };
}

/** Removes the files that the package's row does not name; all of them if it has no row. */
export async function removeUnreferencedFiles(
  { platform: { files }, database }: ServiceContext,
  packageId: string,
): Promise<void> {
  const directory = getPackageDirectory(packageId);
  const evidencePackage = await findPackage(database, packageId);
  if (!evidencePackage) {
    await files.remove(directory);
    return;
  }
  const referencedPaths = listFilePaths(evidencePackage);
  for (const name of await files.list(directory)) {
    if (!referencedPaths.includes(`${directory}/${name}`)) {
      await files.remove(`${directory}/${name}`);
    }
  }
}

export async function removeAllUnreferencedFiles(context: ServiceContext): Promise<void> {
  for (const packageId of await context.platform.files.list(EVIDENCE_DIRECTORY)) {
    await removeUnreferencedFiles(context, packageId);
  }
}

export async function measureStorageBytes({ platform, database }: ServiceContext): Promise<number> {
  const paths = (await listPackages(database)).flatMap(listFilePaths);
  const sizes = await Promise.all(paths.map((path) => platform.files.getSize(path)));
  return sizes.reduce((sum: number, size) => sum + (size ?? 0), 0);
}
