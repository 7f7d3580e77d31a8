import { hasClip, type MissingClip } from '../../database/clips';
import { LeewayError } from '../../lib/errors';
import type { ClipChunk } from '../unit/types';
import type { SyncRun } from './syncRun';

/** A clip's bytes collect here, and get their final name only after the hash has matched. */
function getPartialPath({ localUri }: MissingClip): string {
  return `${localUri}.part`;
}

export function removePartialFile({ platform }: SyncRun, clip: MissingClip): Promise<void> {
  return platform.files.remove(getPartialPath(clip));
}

/** Returns the number of bytes that an earlier sync stored. */
export async function preparePartialFile(run: SyncRun, clip: MissingClip): Promise<number> {
  const { files } = run.platform;
  // A kill between the rename and the status update leaves the file under its final name.
  if ((await files.getSize(clip.localUri)) !== null) {
    await files.move(clip.localUri, getPartialPath(clip));
  }
  return (await files.getSize(getPartialPath(clip))) ?? 0;
}

/** Appends the clip from `fromByte` on. Rejects with `notFound` when its ride gets deleted. */
export async function downloadRemainingBytes(
  { database, link, platform }: SyncRun,
  clip: MissingClip,
  fromByte: number,
  onBytes: (byteCount: number) => void,
): Promise<void> {
  async function fetchRange(offset: number): Promise<ClipChunk | null> {
    return offset < clip.sizeBytes ? link.fetchClip(clip.deviceClipId, offset, onBytes) : null;
  }

  let offset = fromByte;
  let chunk = await fetchRange(offset);
  while (chunk) {
    if (chunk.totalBytes !== clip.sizeBytes) {
      throw new LeewayError(
        'unitResponseInvalid',
        `totalBytes must be ${clip.sizeBytes}, received ${chunk.totalBytes}`,
      );
    }
    offset += chunk.bytes.length;
    // The next range transfers during the query and the write. Only one is in flight, which bounds
    // the cost of a drop.
    const nextChunk = fetchRange(offset);
    // Its rejection is handled by an await below, which a failed write does not reach.
    nextChunk.catch(() => undefined);
    if (!(await hasClip(database, clip.id))) {
      await nextChunk;
      throw new LeewayError('notFound', `Clip ${clip.id} was deleted during its download`);
    }
    await platform.files.append(getPartialPath(clip), chunk.bytes);
    chunk = await nextChunk;
  }
}

/** Moves the partial file to `localUri`. Rejects with `hashMismatch` when its bytes are wrong. */
export async function completeClipFile(run: SyncRun, clip: MissingClip): Promise<void> {
  const sha256 = await run.hasher.hashFile(getPartialPath(clip), run.signal);
  if (sha256 !== clip.sha256) {
    throw new LeewayError('hashMismatch', `sha256 must be ${clip.sha256}, received ${sha256}`);
  }
  await run.platform.files.move(getPartialPath(clip), clip.localUri);
}
