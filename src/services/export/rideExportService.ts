import { getErrorKind } from '../../lib/errors';
import { createSerialQueue } from '../../lib/serialQueue';
import { createTaskGroup } from '../../lib/taskGroup';
import { throwIfAborted } from '../../lib/timers';
import { createRideExportStore, type RideExportStore } from '../../stores/rideExportStore';
import { EXPORTS_DIRECTORY } from '../filePaths';
import type { ServiceContext } from '../serviceContext';
import { GPX_MIME_TYPE } from './gpx';
import { createRideFileWriter } from './rideFileWriter';

const STAGING_DIRECTORY = `${EXPORTS_DIRECTORY}/rides`;
const ZIP_MIME_TYPE = 'application/zip';

export type RideExportDestination = 'share' | 'files';

/** Writes a file into the staging directory and returns its path. */
type FileWrite = (signal: AbortSignal) => Promise<string>;

/** An export resolves to false when it was stopped, or the rider chose no directory. */
export interface RideExportService {
  progress: RideExportStore;
  /** Exports one GPX file. */
  exportRide(rideId: string, destination: RideExportDestination): Promise<boolean>;
  /** Exports one ZIP file of GPX and CSV files. */
  exportAllRides(destination: RideExportDestination): Promise<boolean>;
  /** Aborts a running export, and resolves when its partial files are gone. */
  stop(): Promise<void>;
}

export function createRideExportService(context: ServiceContext): RideExportService {
  const { platform } = context;
  const writer = createRideFileWriter(context);
  const progress = createRideExportStore();
  const tasks = createTaskGroup();
  // Exports share the staging directory.
  const enqueue = createSerialQueue();

  const clearStagingDirectory = (): Promise<void> => platform.files.remove(STAGING_DIRECTORY);

  async function deliverFile(
    path: string,
    mimeType: string,
    destination: RideExportDestination,
  ): Promise<boolean> {
    if (destination === 'share') {
      // The file stays, because the receiving app can read it after the share sheet has closed.
      await platform.exporter.shareFile(path, mimeType);
      return true;
    }
    try {
      return await platform.exporter.saveToDirectory([path]);
    } finally {
      await platform.files.remove(path);
    }
  }

  /** Resolves to the file's path, or to null after an abort. A failure leaves no file. */
  async function stageFile(writeFile: FileWrite, signal: AbortSignal): Promise<string | null> {
    try {
      await clearStagingDirectory();
      const path = await writeFile(signal);
      throwIfAborted(signal);
      return path;
    } catch (error) {
      await clearStagingDirectory();
      if (getErrorKind(error) === 'cancelled') {
        return null;
      }
      throw error;
    }
  }

  async function runExport(
    writeFile: FileWrite,
    mimeType: string,
    destination: RideExportDestination,
  ): Promise<boolean> {
    try {
      // Delivery is not part of the task, so that `stop` never waits for a system sheet.
      const path = await tasks.run((signal) => enqueue(() => stageFile(writeFile, signal)));
      return path !== null && (await deliverFile(path, mimeType, destination));
    } finally {
      progress.setState(progress.getInitialState());
    }
  }

  return {
    progress,
    exportRide: (rideId, destination) =>
      runExport(() => writer.writeGpx(STAGING_DIRECTORY, rideId), GPX_MIME_TYPE, destination),
    exportAllRides: (destination) =>
      runExport(
        (signal) =>
          writer.writeArchive(STAGING_DIRECTORY, { signal, onProgress: progress.setState }),
        ZIP_MIME_TYPE,
        destination,
      ),
    stop: tasks.abortAll,
  };
}
