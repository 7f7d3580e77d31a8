import { updateClipStatus } from '../../database/clips';
import { findPackage, findPackageOfEvent, upsertPackage } from '../../database/evidencePackages';
import type { EvidencePackage, PackageDraft } from '../../domain/evidence';
import { reportDetailsSchema, type ReportDetails } from '../../domain/reportDetails';
import type { Language } from '../../domain/types';
import { selectLanguage } from '../../i18n/createI18n';
import { getErrorKind, LeewayError } from '../../lib/errors';
import { throwIfAborted } from '../../lib/timers';
import type { ServiceContext } from '../serviceContext';
import { collectFacts } from './collectFacts';
import { copyReadyClip, printReport, removeUnreferencedFiles } from './packageFiles';

/** The caller runs one method at a time. Each one changes a package completely or not at all. */
export interface PackageWriter {
  getPackage(packageId: string): Promise<EvidencePackage>;
  createPackage(eventId: string, signal: AbortSignal): Promise<EvidencePackage>;
  /** Returns the package unchanged when it has its clip, or the clip is not ready. */
  attachClip(packageId: string, signal: AbortSignal): Promise<EvidencePackage>;
  updateDetails(packageId: string, details: ReportDetails): Promise<void>;
  setReportLanguage(packageId: string, reportLanguage: Language): Promise<void>;
}

export function createPackageWriter(context: ServiceContext): PackageWriter {
  const { platform, database, changes, i18n } = context;

  async function getPackage(packageId: string): Promise<EvidencePackage> {
    const evidencePackage = await findPackage(database, packageId);
    if (!evidencePackage) {
      throw new LeewayError('notFound', `No evidence package has packageId ${packageId}`);
    }
    return evidencePackage;
  }

  /** Files are written first and the row last, so the row decides which files are kept. */
  async function commitChange(
    packageId: string,
    write: () => Promise<void>,
  ): Promise<EvidencePackage> {
    try {
      await write();
    } finally {
      // A file that cannot be removed now is removed at the next launch.
      await removeUnreferencedFiles(context, packageId).catch(() => undefined);
    }
    changes.notify('evidence');
    return getPackage(packageId);
  }

  async function storeWithClip(draft: PackageDraft, signal: AbortSignal): Promise<void> {
    try {
      const printed = await printReport(context, await copyReadyClip(context, draft, signal));
      throwIfAborted(signal);
      await upsertPackage(database, printed);
    } catch (error) {
      if (getErrorKind(error) === 'clipDamaged' && draft.sourceClip) {
        // The unit may still have the clip, and a failed clip is downloaded again.
        await updateClipStatus(database, draft.sourceClip.id, 'failed');
        changes.notify('clips');
      }
      throw error;
    }
  }

  async function createPackage(eventId: string, signal: AbortSignal): Promise<EvidencePackage> {
    const existingPackage = await findPackageOfEvent(database, eventId);
    if (existingPackage) {
      return existingPackage;
    }
    const draft: PackageDraft = {
      ...(await collectFacts(database, eventId)),
      id: platform.crypto.createUuid(),
      eventId,
      createdAt: platform.clock.now(),
      details: null,
      reportLanguage: selectLanguage([i18n.language]),
      clip: null,
      stillUri: null,
      held: false,
      exportedAt: null,
    };
    return commitChange(draft.id, () => storeWithClip(draft, signal));
  }

  async function attachClip(packageId: string, signal: AbortSignal): Promise<EvidencePackage> {
    const current = await getPackage(packageId);
    if (current.clip !== null || current.sourceClip?.status !== 'ready') {
      return current;
    }
    return commitChange(packageId, () => storeWithClip(current, signal));
  }

  async function rebuildReport(
    packageId: string,
    change: Partial<Pick<PackageDraft, 'details' | 'reportLanguage'>>,
  ): Promise<void> {
    const draft = { ...(await getPackage(packageId)), ...change };
    await commitChange(packageId, async () => {
      await upsertPackage(database, await printReport(context, draft));
    });
  }

  return {
    getPackage,
    createPackage,
    attachClip,
    updateDetails: (packageId, input) =>
      rebuildReport(packageId, { details: reportDetailsSchema.parse(input) }),
    setReportLanguage: (packageId, reportLanguage) => rebuildReport(packageId, { reportLanguage }),
  };
}
