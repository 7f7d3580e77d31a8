export const evidenceSizes = {
  videoAspectRatio: 16 / 9,
  /** The height of the player on a typical phone, for skeletons. */
  playerSkeleton: 285,
  stillWidth: 88,
  stillHeight: 62,
  scrubberTrack: 4,
  scrubberThumb: 16,
  eventMarkWidth: 3,
  eventMarkHeight: 18,
  gaugeTrack: 10,
  gaugeThumb: 20,
  limitMarkWidth: 2,
  limitMarkHeight: 26,
} as const;

/** The danger red lacks contrast on navy. */
export const EVENT_MARK_COLOR = '#FF7A73';
