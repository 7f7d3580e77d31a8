import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { UnitClip } from '../../protocol/unit';

export const CLIP_DURATION_S = 15;
export const EVENT_OFFSET_S = 8;

const MP4_BOX_HEADER_BYTES = 8;

export type RenderedClipName = 'car' | 'van' | 'fall';

export function getRenderedClipPath(name: RenderedClipName): string {
  return join(__dirname, 'clips', `${name}.mp4`);
}

export function readRenderedClip(name: RenderedClipName): Uint8Array {
  return readFileSync(getRenderedClipPath(name));
}

/** Grows an MP4 file to `sizeBytes` with a `free` box, which players skip. */
export function padClip(bytes: Uint8Array, sizeBytes: number): Uint8Array {
  const boxBytes = sizeBytes - bytes.length;
  if (boxBytes < MP4_BOX_HEADER_BYTES) {
    const minBytes = bytes.length + MP4_BOX_HEADER_BYTES;
    throw new RangeError(`sizeBytes must be at least ${minBytes}, received ${sizeBytes}`);
  }
  // Filled with the clip itself, so that a misplaced range changes the hash.
  const padded = Buffer.alloc(sizeBytes, bytes);
  padded.writeUInt32BE(boxBytes, bytes.length);
  padded.write('free', bytes.length + 4);
  return padded;
}

/** Stores `bytes` in `clips`, and returns the description that an event carries. */
export function storeClip(clips: Map<string, Uint8Array>, id: string, bytes: Uint8Array): UnitClip {
  clips.set(id, bytes);
  return {
    id,
    sizeBytes: bytes.length,
    durationS: CLIP_DURATION_S,
    eventOffsetS: EVENT_OFFSET_S,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  };
}
