import {
  createServicesWithPackage,
  extractReportText,
  listFilePaths,
  readReportHtml,
  REPORT_DETAILS,
  seedEvent,
} from '../../../../test/evidenceFixtures';
import { CLIP_BYTES } from '../../../../test/rideFixtures';
import { upsertDevice } from '../../../database/devices';
import { EMPTY_REPORT_DETAILS } from '../../../domain/reportDetails';
import { LeewayError } from '../../../lib/errors';

async function createPackageOfPairedUnit() {
  const setup = await createServicesWithPackage();
  const { deviceId: id } = setup.saved.facts;
  const readings = { firmware: '3.0', wifiSsid: 'Unit', thresholdCm: 100, batteryPct: null };
  await upsertDevice(setup.database, { id, bleId: 'ble', name: 'Unit', ...readings });
  return setup;
}

describe('a saved package', () => {
  it('keeps its facts and its clip when the ride is deleted', async () => {
    const { platform, evidence, deletion, saved, rideId } = await createServicesWithPackage();

    await deletion.deleteRide(rideId);
    await evidence.exportPackage(saved.id, 'photos');

    expect((await evidence.getPackage(saved.id)).facts).toEqual(saved.facts);
    expect(platform.recorded.exportedFiles[0]?.bytes).toEqual(CLIP_BYTES);
  });

  it('stays exportable after Forget', async () => {
    const { platform, devices, evidence, saved } = await createPackageOfPairedUnit();

    await devices.forgetDevice(saved.facts.deviceId);
    await evidence.exportPackage(saved.id, 'photos');

    expect(platform.recorded.exportedFiles[0]?.bytes).toEqual(CLIP_BYTES);
  });

  it('still names its unit after Forget', async () => {
    const { platform, devices, evidence, saved } = await createPackageOfPairedUnit();

    await devices.forgetDevice(saved.facts.deviceId);
    await evidence.updateDetails(saved.id, REPORT_DETAILS);

    const text = extractReportText(readReportHtml(platform, await evidence.getPackage(saved.id)));
    expect(text).toContain('Serial number LW-TEST-1 Firmware 2.4.1');
  });

  it('keeps its clip when space is freed', async () => {
    const { platform, storage, saved } = await createServicesWithPackage();

    await storage.removeClips(null);

    expect(listFilePaths(platform, 'clips')).toEqual([]);
    expect(platform.files.contents.get(saved.clip!.localUri)).toEqual(CLIP_BYTES);
  });

  it('counts all of its files as storage', async () => {
    const { platform, evidence } = await createServicesWithPackage();
    const files = listFilePaths(platform, 'evidence').map((path) =>
      platform.files.contents.get(path),
    );

    expect(await evidence.getStorageBytes()).toBe(Buffer.concat(files as Uint8Array[]).length);
  });
});

describe('report details', () => {
  it('replace the PDF, and leave no earlier one', async () => {
    const { platform, evidence, packageId } = await createServicesWithPackage();

    await evidence.updateDetails(packageId, REPORT_DETAILS);

    const updated = await evidence.getPackage(packageId);
    expect(readReportHtml(platform, updated)).toContain(REPORT_DETAILS.numberPlate);
    expect(listFilePaths(platform, 'evidence').filter((path) => path.endsWith('.pdf'))).toEqual([
      updated.pdfUri,
    ]);
  });

  it('change nothing when the PDF cannot be rebuilt', async () => {
    const { platform, evidence, saved } = await createServicesWithPackage();
    const previousHtml = readReportHtml(platform, saved);
    jest.spyOn(platform.printer, 'print').mockRejectedValue(new LeewayError('reportFailed', ''));

    await expect(evidence.updateDetails(saved.id, REPORT_DETAILS)).rejects.toMatchObject({
      kind: 'reportFailed',
    });

    expect(await evidence.getPackage(saved.id)).toEqual(saved);
    expect(readReportHtml(platform, saved)).toBe(previousHtml);
  });

  it('are refused beyond the limit of a field', async () => {
    const { evidence, packageId } = await createServicesWithPackage();
    const details = { ...REPORT_DETAILS, numberPlate: 'L'.repeat(21) };

    await expect(evidence.updateDetails(packageId, details)).rejects.toThrow('numberPlate');
  });

  it('do not release a hold', async () => {
    const { evidence, packageId } = await createServicesWithPackage();

    await Promise.all([
      evidence.updateDetails(packageId, REPORT_DETAILS),
      evidence.setHeld(packageId, true),
    ]);

    expect((await evidence.getPackage(packageId)).held).toBe(true);
  });

  describe('of an earlier report', () => {
    async function createSecondPackage() {
      const { services, platform, evidence, packageId } = await createServicesWithPackage();
      await evidence.updateDetails(packageId, REPORT_DETAILS);
      const { eventId } = await seedEvent(services, { origin: { deviceId: 'another-unit' } });
      return { platform, evidence, second: await evidence.saveEvent(eventId) };
    }

    it('offer only the name and address to the next form', async () => {
      const { evidence, second } = await createSecondPackage();
      const { reporterName, reporterAddress } = REPORT_DETAILS;

      expect(await evidence.getInitialDetails(second.id)).toEqual({
        ...EMPTY_REPORT_DETAILS,
        reporterName,
        reporterAddress,
      });
    });

    it('stay out of the next PDF until the rider saves that form', async () => {
      const { platform, second } = await createSecondPackage();

      expect(readReportHtml(platform, second)).not.toContain(REPORT_DETAILS.reporterName);
    });
  });
});

describe('deleting a package', () => {
  it('removes its files and the staged export', async () => {
    const { platform, evidence, deletion, packageId } = await createServicesWithPackage();
    await evidence.exportPackage(packageId, 'share');

    await deletion.deletePackage(packageId);

    expect(listFilePaths(platform, 'evidence')).toEqual([]);
    expect(listFilePaths(platform, 'exports')).toEqual([]);
  });

  it('no longer offers its name and address to the next form', async () => {
    const { services, evidence, deletion, packageId } = await createServicesWithPackage();
    await evidence.updateDetails(packageId, REPORT_DETAILS);
    const { eventId } = await seedEvent(services, { origin: { deviceId: 'another-unit' } });
    const second = await evidence.saveEvent(eventId);

    await deletion.deletePackage(packageId);

    expect(await evidence.getInitialDetails(second.id)).toEqual(EMPTY_REPORT_DETAILS);
  });

  it('is refused while the package is held', async () => {
    const { platform, evidence, deletion, packageId } = await createServicesWithPackage();
    await evidence.setHeld(packageId, true);

    await expect(deletion.deletePackage(packageId)).rejects.toMatchObject({ kind: 'evidenceHeld' });

    expect(listFilePaths(platform, 'evidence')).toHaveLength(3);
  });

  it('succeeds after the hold is released', async () => {
    const { evidence, deletion, packageId } = await createServicesWithPackage();
    await evidence.setHeld(packageId, true);
    await evidence.setHeld(packageId, false);

    await deletion.deletePackage(packageId);

    expect(await evidence.listPackages()).toEqual([]);
  });
});

describe('deleting all unheld packages', () => {
  it('keeps only the held package and its files', async () => {
    const { services, platform, evidence, packageId } = await createServicesWithPackage();
    await evidence.setHeld(packageId, true);
    const heldPaths = listFilePaths(platform, 'evidence');
    const { eventId } = await seedEvent(services, { origin: { deviceId: 'another-unit' } });
    await evidence.saveEvent(eventId);

    await evidence.removeUnheldPackages();

    expect(await evidence.listPackages()).toMatchObject([{ id: packageId }]);
    expect(listFilePaths(platform, 'evidence')).toEqual(heldPaths);
  });
});
