import { format } from 'date-fns/format';
import { Directory, type File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { LeewayError } from '../lib/errors';
import { createSerialQueue } from '../lib/serialQueue';
import type { Exporter } from '../platform';
import { getStoredFile } from './fileStore';
import { getNativeErrorCode, runWithErrorKind } from './nativeErrors';

/** The first is the code on iOS, the second on Android. */
const PICKER_CANCELLED_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (PICKER_CANCELLED_CODES.includes(getNativeErrorCode(error))) {
      return null;
    }
    throw error;
  }
}

/** An earlier export may have been signed since, so a name conflict gets a new subdirectory. */
function avoidNameConflict(directory: Directory, files: File[]): Directory {
  const existingNames = new Set(directory.list().map((entry) => entry.name));
  return files.some((file) => existingNames.has(file.name))
    ? directory.createDirectory(`Leeway ${format(Date.now(), 'yyyy-MM-dd HH-mm-ss')}`)
    : directory;
}

async function saveToDirectory(paths: string[]): Promise<boolean> {
  const pickedDirectory = await pickDirectory();
  if (!pickedDirectory) {
    return false;
  }
  const files = paths.map(getStoredFile);
  const directory = avoidNameConflict(pickedDirectory, files);
  for (const file of files) {
    await file.copy(directory);
  }
  return true;
}

async function saveVideoToPhotos(path: string): Promise<void> {
  const isWriteOnly = true;
  const { granted, status } = await requestPermissionsAsync(isWriteOnly);
  if (!granted) {
    throw new LeewayError('photosPermissionDenied', `The permission status is ${status}`);
  }
  await Asset.create(getStoredFile(path).uri);
}

export function createExporter(): Exporter {
  // The system shows one sheet or picker at a time, and rejects a concurrent call.
  const enqueue = createSerialQueue();

  function runExport<Result>(name: string, operation: () => Promise<Result>): Promise<Result> {
    return enqueue(() => runWithErrorKind('exportFailed', `${name} failed`, operation));
  }

  return {
    shareFile: (path, mimeType) =>
      runExport('shareFile', () => shareAsync(getStoredFile(path).uri, { mimeType })),
    async shareText(title, message) {
      // Android takes an e-mail's subject from `title`, and iOS from `subject`.
      await runExport('shareText', () => Share.share({ title, message }, { subject: title }));
    },
    saveToDirectory: (paths) => runExport('saveToDirectory', () => saveToDirectory(paths)),
    saveVideoToPhotos: (path) => runExport('saveVideoToPhotos', () => saveVideoToPhotos(path)),
  };
}
