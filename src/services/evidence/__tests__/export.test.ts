import { createHash } from 'node:crypto';

import { unzipSync } from 'fflate';

import {
  createServicesWithPackage,
  extractReportText,
  listFilePaths,
  REPORT_DETAILS,
} from '../../../../test/evidenceFixtures';
import { CLIP_BYTES, completeClips } from '../../../../test/rideFixtures';
import { LeewayError } from '../../../lib/errors';

const NAME = '2027-01-08_07-50-20_close-overtake_120cm';
const DESTINATIONS = ['share', 'files', 'photos'] as const;

describe('exporting a package', () => {
  it('shares one ZIP whose report has the hash and the name of its video', async () => {
    const { platform, evidence, packageId } = await createServicesWithPackage();

    await evidence.exportPackage(packageId, 'share');

    expect(platform.recorded.exportedFiles).toMatchObject([{ name: `${NAME}.zip` }]);
    const entries = unzipSync(platform.recorded.exportedFiles[0]!.bytes);
    const text = extractReportText(entries[`${NAME}.pdf`]!);
    expect(text).toContain(createHash('sha256').update(entries[`${NAME}.mp4`]!).digest('hex'));
    expect(text).toContain(`shasum -a 256 ${NAME}.mp4`);
  });

  it('shares the bare PDF when there is no clip', async () => {
    const { platform, evidence, packageId } = await createServicesWithPackage({
      event: { clip: null },
    });

    await evidence.exportPackage(packageId, 'share');

    expect(platform.recorded.exportedFiles).toMatchObject([{ name: `${NAME}.pdf` }]);
  });

  it('saves the video and the PDF to Files', async () => {
    const { platform, evidence, packageId } = await createServicesWithPackage();

    await evidence.exportPackage(packageId, 'files');

    expect(platform.recorded.exportedFiles).toMatchObject([
      { destination: 'directory', name: `${NAME}.mp4`, bytes: CLIP_BYTES },
      { destination: 'directory', name: `${NAME}.pdf` },
    ]);
  });

  it('saves only the video to Photos', async () => {
    const { platform, evidence, packageId } = await createServicesWithPackage();

    await evidence.exportPackage(packageId, 'photos');

    expect(platform.recorded.exportedFiles).toEqual([
      { destination: 'photos', name: `${NAME}.mp4`, bytes: CLIP_BYTES },
    ]);
  });

  it('records the time of the export', async () => {
    const { platform, evidence, packageId } = await createServicesWithPackage();
    platform.clock.now = () => 1_800_000_000_000;

    await evidence.exportPackage(packageId, 'share');

    expect((await evidence.getPackage(packageId)).exportedAt).toBe(1_800_000_000_000);
  });

  it('records no export when the rider cancels the picker', async () => {
    const { platform, evidence, packageId } = await createServicesWithPackage();
    platform.exporter.saveToDirectory = async () => false;

    expect(await evidence.exportPackage(packageId, 'files')).toBe(false);
    expect((await evidence.getPackage(packageId)).exportedAt).toBeNull();
  });

  it.each(DESTINATIONS)('refuses a damaged clip for %s', async (destination) => {
    const { platform, evidence, saved } = await createServicesWithPackage();
    platform.files.contents.get(saved.clip!.localUri)!.fill(0, 0, 1);

    await expect(evidence.exportPackage(saved.id, destination)).rejects.toMatchObject({
      kind: 'clipDamaged',
    });

    expect(platform.recorded.exportedFiles).toEqual([]);
  });

  it('refuses a clip whose file is missing', async () => {
    const { platform, evidence, saved } = await createServicesWithPackage();
    await platform.files.remove(saved.clip!.localUri);

    await expect(evidence.exportPackage(saved.id, 'share')).rejects.toMatchObject({
      kind: 'clipDamaged',
    });
  });

  it('includes a ready clip that background work has not attached', async () => {
    const { services, platform, evidence, packageId } = await createServicesWithPackage({
      isClipReady: false,
    });
    await evidence.stop();
    await completeClips(services);

    await evidence.exportPackage(packageId, 'share');

    expect(platform.recorded.exportedFiles).toMatchObject([{ name: `${NAME}.zip` }]);
  });

  it('reports progress that rises to 1', async () => {
    const { evidence, packageId } = await createServicesWithPackage();
    const fractions: number[] = [];

    await evidence.exportPackage(packageId, 'share', {
      onProgress: ({ fraction }) => fractions.push(fraction),
    });

    expect(fractions).toEqual([0.1, 1, 1]);
  });

  it('hands over nothing after a cancel', async () => {
    const { platform, evidence, packageId } = await createServicesWithPackage();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(evidence.exportPackage(packageId, 'files', options)).rejects.toMatchObject({
      kind: 'cancelled',
    });

    expect(platform.recorded.exportedFiles).toEqual([]);
  });

  it('makes no network request', async () => {
    const { platform, evidence, packageId } = await createServicesWithPackage();

    await evidence.updateDetails(packageId, REPORT_DETAILS);
    await evidence.exportPackage(packageId, 'share');

    expect(platform.recorded.requestUrls).toEqual([]);
  });
});

describe('staged files', () => {
  it('are those of the last shared export only', async () => {
    const { platform, evidence, packageId } = await createServicesWithPackage();
    await evidence.exportPackage(packageId, 'share');
    await evidence.setReportLanguage(packageId, 'de');

    await evidence.exportPackage(packageId, 'share');

    expect(listFilePaths(platform, 'exports')).toEqual([
      expect.stringContaining('enger-ueberholvorgang_120cm.zip'),
    ]);
  });

  it('survive the cleanup of an export that was cancelled just before', async () => {
    const { platform, evidence, packageId } = await createServicesWithPackage();
    const cancelled = evidence.exportPackage(packageId, 'share', { signal: AbortSignal.abort() });

    await Promise.allSettled([cancelled, evidence.exportPackage(packageId, 'share')]);

    expect(listFilePaths(platform, 'exports')).toHaveLength(1);
  });

  it('are removed after saving to Files', async () => {
    const { platform, evidence, packageId } = await createServicesWithPackage();

    await evidence.exportPackage(packageId, 'files');

    expect(listFilePaths(platform, 'exports')).toEqual([]);
  });

  it('are removed after a failure', async () => {
    const { platform, evidence, packageId } = await createServicesWithPackage();
    const failure = new LeewayError('exportFailed', 'Injected by the test');
    jest.spyOn(platform.exporter, 'shareFile').mockRejectedValue(failure);

    await expect(evidence.exportPackage(packageId, 'share')).rejects.toBe(failure);

    expect(listFilePaths(platform, 'exports')).toEqual([]);
  });

  it('of an undated fall carry the reference in place of a date', async () => {
    const { platform, evidence, packageId } = await createServicesWithPackage({
      startedAt: 0,
      event: { type: 'fall' },
    });

    await evidence.exportPackage(packageId, 'share');

    expect(platform.recorded.exportedFiles[0]?.name).toMatch(/^undated_[0-9A-F]{8}_fall\.zip$/);
  });
});
