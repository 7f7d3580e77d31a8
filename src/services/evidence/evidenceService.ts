import * as packageTable from '../../database/evidencePackages';
import type { EvidencePackage, ExportDestination } from '../../domain/evidence';
import { EMPTY_REPORT_DETAILS, type ReportDetails } from '../../domain/reportDetails';
import type { Language } from '../../domain/types';
import { getErrorKind, LeewayError } from '../../lib/errors';
import { createSerialQueue } from '../../lib/serialQueue';
import { throwIfAborted } from '../../lib/timers';
import { EXPORTS_DIRECTORY } from '../filePaths';
import type { ServiceContext } from '../serviceContext';
import { getStagingDirectory, stageExport, type ExportOptions } from './exportStaging';
import { measureStorageBytes, readReport, removeAllUnreferencedFiles } from './packageFiles';
import { createPackageWriter } from './packageWriter';
import type { Report } from './report/types';

/** A method that takes a `packageId` or `eventId` rejects with `notFound` for an unknown one. */
export interface EvidenceService {
  /** Recovers from an interrupted run and starts background work. Can follow `stop`. */
  start(): Promise<void>;
  /** Aborts running work and resolves when it has ended. */
  stop(): Promise<void>;
  listPackages(): Promise<EvidencePackage[]>;
  getPackage(packageId: string): Promise<EvidencePackage>;
  /** Null when the event has not been saved. */
  findPackageOfEvent(eventId: string): Promise<EvidencePackage | null>;
  getReport(packageId: string): Promise<Report>;
  /** The package's details, or empty ones with the name and address of the newest report. */
  getInitialDetails(packageId: string): Promise<ReportDetails>;
  getStorageBytes(): Promise<number>;
  /** Returns the existing package when the event has been saved before. */
  saveEvent(eventId: string): Promise<EvidencePackage>;
  updateDetails(packageId: string, details: ReportDetails): Promise<void>;
  setReportLanguage(packageId: string, language: Language): Promise<void>;
  setHeld(packageId: string, isHeld: boolean): Promise<void>;
  /** False when the rider cancels the directory picker. Rejects with `clipDamaged`. */
  exportPackage(
    packageId: string,
    destination: ExportDestination,
    options?: ExportOptions,
  ): Promise<boolean>;
  /** Gives each waiting package its clip if that clip is ready. Rejects when a copy fails. */
  attachReadyClips(): Promise<void>;
  countWaitingPackages(rideId: string): Promise<number>;
  /** For `DeletionService`, which also erases the row's remains. Rejects with `evidenceHeld`. */
  removePackage(packageId: string): Promise<void>;
  removeUnheldPackages(): Promise<void>;
}

export function createEvidenceService(context: ServiceContext): EvidenceService {
  const { platform, database, changes } = context;
  const writer = createPackageWriter(context);
  // Files change in one task at a time, so that no cleanup removes what another task is writing.
  const enqueue = createSerialQueue();
  let stopController = new AbortController();
  let unsubscribe: (() => void) | undefined;
  let isAttachScheduled = false;

  function runTask<Result>(task: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    const { signal } = stopController;
    return enqueue(() => {
      throwIfAborted(signal);
      return task(signal);
    });
  }

  async function attachReadyClips(signal: AbortSignal): Promise<void> {
    for (const { id } of await packageTable.listPackagesWithReadyClip(database)) {
      throwIfAborted(signal);
      await writer.attachClip(id, signal).catch((error: unknown) => {
        // A damaged clip is marked as failed, and its package goes on waiting.
        if (getErrorKind(error) !== 'clipDamaged') {
          throw error;
        }
      });
    }
  }

  /** After a failure the package goes on waiting; its export tries again and shows the error. */
  function scheduleAttach(): void {
    if (isAttachScheduled) {
      return;
    }
    isAttachScheduled = true;
    const { signal } = stopController;
    void enqueue(async () => {
      isAttachScheduled = false;
      await attachReadyClips(signal).catch(() => undefined);
    });
  }

  async function exportPackage(
    packageId: string,
    destination: ExportDestination,
    { signal: cancelSignal, onProgress }: ExportOptions = {},
  ): Promise<boolean> {
    const directory = getStagingDirectory(platform.crypto.createUuid());
    let isShared = false;
    try {
      const deliver = await runTask(async (stopSignal) => {
        const signal = AbortSignal.any(cancelSignal ? [stopSignal, cancelSignal] : [stopSignal]);
        const evidencePackage = await writer.attachClip(packageId, signal);
        return stageExport(context, evidencePackage, destination, {
          directory,
          signal,
          onProgress,
        });
      });
      // A system sheet stays open as long as the rider likes, so it does not hold up the queue.
      if (!(await deliver(platform.exporter))) {
        return false;
      }
      isShared = destination === 'share';
      await packageTable.updateExportedAt(database, packageId, platform.clock.now());
      changes.notify('evidence');
      return true;
    } finally {
      // The receiving app reads a shared file later, so that one stays until the next export.
      if (!isShared) {
        await platform.files.remove(directory);
      }
    }
  }

  async function removeLeftoverFiles(): Promise<void> {
    await removeAllUnreferencedFiles(context);
    await platform.files.remove(EXPORTS_DIRECTORY);
  }

  async function removePackage(packageId: string): Promise<void> {
    await writer.getPackage(packageId);
    if (!(await packageTable.deleteUnheldPackage(database, packageId))) {
      throw new LeewayError('evidenceHeld', `The package with packageId ${packageId} is held`);
    }
    changes.notify('evidence');
    await removeLeftoverFiles();
  }

  async function removeUnheldPackages(): Promise<void> {
    await packageTable.deleteUnheldPackages(database);
    changes.notify('evidence');
    await removeLeftoverFiles();
  }

  return {
    async start() {
      await enqueue(removeLeftoverFiles);
      unsubscribe ??= changes.subscribe((topic) => topic === 'clips' && scheduleAttach());
      scheduleAttach();
    },
    async stop() {
      unsubscribe?.();
      unsubscribe = undefined;
      stopController.abort();
      stopController = new AbortController();
      await enqueue(async () => undefined);
    },
    listPackages: () => packageTable.listPackages(database),
    getPackage: writer.getPackage,
    findPackageOfEvent: (eventId) => packageTable.findPackageOfEvent(database, eventId),
    getReport: async (packageId) => readReport(context, await writer.getPackage(packageId)),
    async getInitialDetails(packageId) {
      const { details } = await writer.getPackage(packageId);
      return (
        details ?? { ...EMPTY_REPORT_DETAILS, ...(await packageTable.findLatestReporter(database)) }
      );
    },
    getStorageBytes: () => measureStorageBytes(context),
    saveEvent: (eventId) => runTask((signal) => writer.createPackage(eventId, signal)),
    updateDetails: (packageId, details) => runTask(() => writer.updateDetails(packageId, details)),
    setReportLanguage: (packageId, language) =>
      runTask(() => writer.setReportLanguage(packageId, language)),
    async setHeld(packageId, isHeld) {
      await writer.getPackage(packageId);
      await packageTable.updateHeld(database, packageId, isHeld);
      changes.notify('evidence');
    },
    exportPackage,
    attachReadyClips: () => runTask(attachReadyClips),
    countWaitingPackages: (rideId) => packageTable.countWaitingPackages(database, rideId),
    removePackage: (packageId) => enqueue(() => removePackage(packageId)),
    removeUnheldPackages: () => enqueue(removeUnheldPackages),
  };
}
