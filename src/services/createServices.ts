import type { i18n as I18n } from 'i18next';

import type { Platform } from '../platform';
import { createDeletionService, type DeletionService } from './deletion/deletionService';
import { createStorageService, type StorageService } from './deletion/storageService';
import { createDeviceService, type DeviceService } from './devices/deviceService';
import { createEvidenceService, type EvidenceService } from './evidence/evidenceService';
import { createRideExportService, type RideExportService } from './export/rideExportService';
import { createFileImportService, type FileImportService } from './import/fileImportService';
import { createRideImporter, type RideImporter } from './import/rideImporter';
import { createRideService, type RideService } from './rides/rideService';
import { createServiceContext, type ServiceContext } from './serviceContext';
import { createSharingService, type SharingService } from './sharing/sharingService';
import { createSurveyService, type SurveyService } from './surveys/surveyService';
import { createSyncService, type SyncService } from './sync/syncService';
import { createUnitLinkFactory } from './unit/unitLink';

export interface Services extends ServiceContext {
  devices: DeviceService;
  sync: SyncService;
  rideImporter: RideImporter;
  fileImport: FileImportService;
  rides: RideService;
  rideExport: RideExportService;
  evidence: EvidenceService;
  sharing: SharingService;
  surveys: SurveyService;
  deletion: DeletionService;
  storage: StorageService;
  /** Aborts all running work and resolves when it has ended. */
  stop(): Promise<void>;
}

/** Opens the stored data, recovers from an interrupted run and starts background work. */
export async function createServices(platform: Platform, i18n: I18n): Promise<Services> {
  const context = await createServiceContext(platform, i18n);
  const createUnitLink = createUnitLinkFactory(context);
  const devices = createDeviceService(context, createUnitLink);
  const rideImporter = createRideImporter(context);
  const sync = createSyncService(context, { createUnitLink, devices, rideImporter });
  const fileImport = createFileImportService(context, { rideImporter });
  const rideExport = createRideExportService(context);
  const evidence = createEvidenceService(context);
  const sharing = createSharingService(context);
  const surveys = createSurveyService(context);
  const rides = createRideService(context, { sharing });

  async function start(): Promise<void> {
    for (const service of [sync, evidence, sharing, surveys]) {
      await service.start();
    }
  }

  async function stop(): Promise<void> {
    const services = [sharing, surveys, sync, fileImport, rideExport, evidence];
    await Promise.all(services.map((service) => service.stop()));
  }

  const deletion = createDeletionService(context, { evidence, backgroundWork: { start, stop } });
  const storage = createStorageService(context, { evidence });

  // A killed import leaves the picker's copies, which can hold positions in a privacy area.
  await platform.files.clearCache();
  await deletion.finishInterruptedDeletion();
  await storage.finishInterruptedRemoval();
  await start();

  return {
    ...context,
    devices,
    sync,
    rideImporter,
    fileImport,
    rides,
    rideExport,
    evidence,
    sharing,
    surveys,
    deletion,
    storage,
    stop,
  };
}
