import { Platform } from 'react-native';

import { filePicker } from '../filePicker';
import { fileStore } from '../fileStore';
import { createFile, disk, File, listFilePaths, resetDisk } from './mocks/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./mocks/expoFileSystem'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const BYTES = Uint8Array.of(79, 66, 83);

/** iOS returns a temporary copy. Android returns the provider's URI of the rider's own file. */
function createPickedFile(id, name, bytes = BYTES) {
  if (Platform.OS === 'ios') {
    return createFile(`/picked/${id}/${name}`, bytes);
  }
  const file = createFile(`/picked/msf:${id}`, bytes);
  disk.displayNames.set(file.path, name);
  return file;
}

function pickFiles(...files) {
  File.pickFileAsync.mockResolvedValue({ result: files, canceled: false });
  return filePicker.pickFiles();
}

beforeEach(resetDisk);

it('returns the name that the rider saw, the size and the bytes', async () => {
  const [file] = await pickFiles(createPickedFile(1, 'track.csv'));

  expect([file.name, file.sizeBytes, await file.readBytes()]).toEqual(['track.csv', 3, BYTES]);
});

it('keeps two files of the same name apart', async () => {
  const files = await pickFiles(
    createPickedFile(1, 'track.csv', Uint8Array.of(1)),
    createPickedFile(2, 'track.csv', Uint8Array.of(2)),
  );

  expect(await Promise.all(files.map((file) => file.readBytes()))).toEqual([
    Uint8Array.of(1),
    Uint8Array.of(2),
  ]);
});

it('returns nothing when the rider cancels', async () => {
  File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });

  expect(await filePicker.pickFiles()).toEqual([]);
});

it('leaves only the rider’s own file once the cache is cleared', async () => {
  await pickFiles(createPickedFile(1, 'track.csv'));

  await fileStore.clearCache();

  expect([...disk.files.keys()]).toEqual(Platform.select({ ios: [], android: ['/picked/msf:1'] }));
});

it('does not copy a file that is too large to import', async () => {
  await pickFiles(createPickedFile(1, 'holiday.mp4', new Uint8Array(100_000_000)));

  expect(listFilePaths('/cache')).toEqual([]);
});

it('reads the original when the disk has no space for a copy', async () => {
  const original = createPickedFile(1, 'track.csv');
  disk.isFull = true;

  const [file] = await pickFiles(original);

  expect(await file.readBytes()).toEqual(BYTES);
});
