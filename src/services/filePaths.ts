/** The top-level directories of the FileStore. */
export const CLIPS_DIRECTORY = 'clips';
export const EVIDENCE_DIRECTORY = 'evidence';
/** Files that were handed to the share sheet. Emptied at launch and by every deletion. */
export const EXPORTS_DIRECTORY = 'exports';

/** Holds the complete and the partial clips of one ride. */
export function getRideClipsDirectory(rideId: string): string {
  return `${CLIPS_DIRECTORY}/${rideId}`;
}
