export const welcome = {
  pages: {
    distance: {
      title: 'See where cars pass too close',
      message:
        'Your unit measures the gap of every overtake. Leeway maps the close ones and turns them into evidence.',
    },
    recording: {
      title: 'Video only when something happens',
      message:
        'The camera saves a video only for a close overtake or a fall. Your route and the distances are recorded throughout the ride.',
    },
    consent: {
      title: 'You decide what leaves your phone',
      message: 'Videos are never uploaded.',
    },
  },
  minimumGap: '1.5 m',
  progress: 'Page {{number}} of {{total}}',
  next: 'Next',
  pair: 'Pair my unit',
  skipPairing: 'Pair later',
  privacyNotice: 'Read the privacy notice',
};
