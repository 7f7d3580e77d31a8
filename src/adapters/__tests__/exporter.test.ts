import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { sleep } from '../../lib/timers';
import { createExporter } from '../exporter';
import { createFile, Directory, disk, listFilePaths, resetDisk } from './mocks/expoFileSystem';
import { createNativeError } from './mocks/nativeError';

jest.mock('expo-file-system', () => jest.requireActual('./mocks/expoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const VIDEO_PATH = 'exports/fall.mp4';
const REPORT_PATH = 'exports/fall.pdf';
const VIDEO_URI = 'file:///documents/files/exports/fall.mp4';

beforeEach(() => {
  jest.resetAllMocks();
  resetDisk();
  createFile(`/documents/files/${VIDEO_PATH}`);
  createFile(`/documents/files/${REPORT_PATH}`);
});

describe('shareFile', () => {
  it('passes the file URL and its type', async () => {
    await createExporter().shareFile(VIDEO_PATH, 'video/mp4');

    expect(shareAsync).toHaveBeenCalledWith(VIDEO_URI, { mimeType: 'video/mp4' });
  });

  it('waits for an open sheet, because Android rejects a concurrent call', async () => {
    const exporter = createExporter();
    shareAsync.mockReturnValue(new Promise(() => undefined));

    void exporter.shareFile(VIDEO_PATH, 'video/mp4');
    void exporter.shareFile(REPORT_PATH, 'application/pdf');
    await sleep(0);

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  it.each(['ERR_FILE_PERMISSION', 'ERR_SHARING_FAILED'])('rejects %s', async (code) => {
    shareAsync.mockRejectedValue(createNativeError(code));

    await expect(createExporter().shareFile(VIDEO_PATH, 'video/mp4')).rejects.toMatchObject({
      kind: 'exportFailed',
    });
  });
});

it('shares text with its title as the subject on both platforms', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await createExporter().shareText('Hazard', 'Narrow lane');

  expect(share).toHaveBeenCalledWith(
    { title: 'Hazard', message: 'Narrow lane' },
    { subject: 'Hazard' },
  );
});

describe('saveToDirectory', () => {
  const saveFiles = () => createExporter().saveToDirectory([VIDEO_PATH, REPORT_PATH]);

  beforeEach(() => {
    const directory = new Directory('/picked');
    directory.create();
    Directory.pickDirectoryAsync.mockResolvedValue(directory);
  });

  it('copies every file into the picked directory', async () => {
    expect(await saveFiles()).toBe(true);
    expect(listFilePaths('/picked')).toEqual(['/picked/fall.mp4', '/picked/fall.pdf']);
  });

  it('uses a new subdirectory instead of replacing a file of the same name', async () => {
    createFile('/picked/fall.pdf');

    await saveFiles();

    expect(listFilePaths('/picked')).toEqual([
      '/picked/fall.pdf',
      expect.stringMatching(/^\/picked\/Leeway [\d -]+\/fall\.mp4$/),
      expect.stringMatching(/^\/picked\/Leeway [\d -]+\/fall\.pdf$/),
    ]);
  });

  it('resolves with false when the rider cancels', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(
      createNativeError(
        Platform.select({ ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' }),
      ),
    );

    expect(await saveFiles()).toBe(false);
  });

  it('rejects a failed copy with exportFailed', async () => {
    disk.isFull = true;

    await expect(saveFiles()).rejects.toMatchObject({ kind: 'exportFailed' });
  });
});

describe('saveVideoToPhotos', () => {
  it('needs only the permission to add', async () => {
    requestPermissionsAsync.mockImplementation(async (isWriteOnly) => ({ granted: isWriteOnly }));

    await createExporter().saveVideoToPhotos(VIDEO_PATH);

    expect(Asset.create).toHaveBeenCalledWith(VIDEO_URI);
  });

  it('rejects a refusal with photosPermissionDenied', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

    await expect(createExporter().saveVideoToPhotos(VIDEO_PATH)).rejects.toMatchObject({
      kind: 'photosPermissionDenied',
    });
  });
});
