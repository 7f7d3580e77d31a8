import type { EvidencePackage, ExportDestination } from '../../domain/evidence';
import { throwIfAborted } from '../../lib/timers';
import type { Exporter } from '../../platform';
import { EXPORTS_DIRECTORY } from '../filePaths';
import type { ServiceContext } from '../serviceContext';
import { writeZip } from '../zipWriter';
import { formatExportName } from './fileNames';
import { verifyClip } from './packageFiles';

const STAGING_DIRECTORY = `${EXPORTS_DIRECTORY}/evidence`;

export interface ExportProgress {
  step: 'verifying' | 'packing' | 'ready';
  /** Of the whole preparation, from 0 to 1. */
  fraction: number;
}

export interface ExportOptions {
  signal?: AbortSignal;
  onProgress?: (progress: ExportProgress) => void;
}

interface StagingOptions extends ExportOptions {
  signal: AbortSignal;
  directory: string;
}

/** Hands the staged files to the system. False when the rider cancels. */
export type Delivery = (exporter: Exporter) => Promise<boolean>;

/** The hash is native and the ZIP's CRC is not, so packing takes most of the time. */
const VERIFICATION_FRACTION = 0.1;

/** Each export has its own directory, so that its cleanup cannot remove the next one's files. */
export function getStagingDirectory(exportId: string): string {
  return `${STAGING_DIRECTORY}/${exportId}`;
}

function createShareDelivery(path: string, mimeType: string): Delivery {
  return (exporter) => exporter.shareFile(path, mimeType).then(() => true);
}

async function stageFiles(
  context: ServiceContext,
  evidencePackage: EvidencePackage,
  destination: ExportDestination,
  { directory, signal, onProgress }: StagingOptions,
): Promise<Delivery> {
  const { files } = context.platform;
  const { id, clip, pdfUri } = evidencePackage;
  const name = formatExportName(context, evidencePackage);

  async function stageCopy(sourcePath: string, extension: string): Promise<string> {
    const path = `${directory}/${name}.${extension}`;
    await files.copy(sourcePath, path);
    return path;
  }

  if (destination === 'files') {
    const paths = clip ? [await stageCopy(clip.localUri, 'mp4')] : [];
    paths.push(await stageCopy(pdfUri, 'pdf'));
    return (exporter) => exporter.saveToDirectory(paths);
  }
  if (destination === 'photos') {
    if (!clip) {
      throw new RangeError(`destination "photos" needs a clip, but package ${id} has none`);
    }
    const path = await stageCopy(clip.localUri, 'mp4');
    return (exporter) => exporter.saveVideoToPhotos(path).then(() => true);
  }
  if (!clip) {
    return createShareDelivery(await stageCopy(pdfUri, 'pdf'), 'application/pdf');
  }

  // The share sheet takes one file, and messengers re-encode a bare video, which changes its hash.
  const zipPath = `${directory}/${name}.zip`;
  function reportPacked(byteCount: number, totalBytes: number): void {
    const packedFraction = Math.min(1, byteCount / totalBytes);
    const fraction = VERIFICATION_FRACTION + (1 - VERIFICATION_FRACTION) * packedFraction;
    onProgress?.({ step: 'packing', fraction });
  }
  await writeZip(
    files,
    zipPath,
    async (archive) => {
      await archive.addFile(`${name}.mp4`, clip.localUri);
      await archive.addFile(`${name}.pdf`, pdfUri);
    },
    { signal, onProgress: (byteCount) => reportPacked(byteCount, clip.sizeBytes) },
  );
  return createShareDelivery(zipPath, 'application/zip');
}

/** Verifies the clip, and replaces the previous export with the files for `destination`. */
export async function stageExport(
  context: ServiceContext,
  evidencePackage: EvidencePackage,
  destination: ExportDestination,
  options: StagingOptions,
): Promise<Delivery> {
  await context.platform.files.remove(STAGING_DIRECTORY);
  if (evidencePackage.clip) {
    await verifyClip(context, evidencePackage.clip, options.signal);
  }
  options.onProgress?.({ step: 'packing', fraction: VERIFICATION_FRACTION });
  const delivery = await stageFiles(context, evidencePackage, destination, options);
  throwIfAborted(options.signal);
  options.onProgress?.({ step: 'ready', fraction: 1 });
  return delivery;
}
