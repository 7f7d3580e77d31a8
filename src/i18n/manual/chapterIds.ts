export const MANUAL_CHAPTER_IDS = [
  'pairing',
  'recording',
  'evidence',
  'privacy',
  'deletion',
  'troubleshooting',
] as const;

export type ManualChapterId = (typeof MANUAL_CHAPTER_IDS)[number];

export type Manual = Record<ManualChapterId, { title: string; summary: string; markdown: string }>;
