import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker, PickedFile } from '../platform';
import { PICKED_FILES_CACHE_DIRECTORY } from './fileStore';

/** Above the import's size limit, so that a file which is refused anyway is not copied. */
const MAX_COPY_BYTES = 64 * 1024 * 1024;

/**
 * iOS hands over a temporary copy, which moves to where `clearCache` finds it. Android hands over
 * a content URI that can end in a number; only a copy gets the name that the rider saw.
 */
async function transferToCache(file: File): Promise<File> {
  const directory = new Directory(Paths.cache, PICKED_FILES_CACHE_DIRECTORY, randomUUID());
  directory.create({ intermediates: true });
  await (Platform.OS === 'ios' ? file.move(directory) : file.copy(directory));
  return directory.list().find((entry) => entry instanceof File) ?? file;
}

async function toPickedFile(original: File): Promise<PickedFile> {
  // A file that cannot be transferred stays where it is, and reports its error when it is read.
  const file =
    original.size > MAX_COPY_BYTES
      ? original
      : await transferToCache(original).catch(() => original);
  return { name: file.name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

export const filePicker: FilePicker = {
  async pickFiles() {
    // No MIME filter: document providers disagree on the type of a CSV file.
    const { result } = await File.pickFileAsync({ multipleFiles: true });
    return Promise.all((result ?? []).map(toPickedFile));
  },
};
