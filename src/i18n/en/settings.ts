export const settings = {
  title: 'Settings',
  subtitle: 'Privacy, your data and help',
  sections: { privacy: 'Privacy', data: 'Your data', legal: 'Legal' },
  consent: {
    shareStats: 'Share anonymised hazard statistics',
    shareStatsHint:
      'Counts per 100 m square and hour, never near your start, end or stops. Includes the rides already on this phone.',
    surveys: 'Survey invitations',
    surveysHint: 'Shows your city’s open surveys.',
  },
  email: {
    label: 'E-mail for surveys (optional)',
    placeholder: 'name@example.org',
    hint: 'Stays on this phone unless you tick “The city may contact me” on a survey.',
    invalid: 'Enter an address like name@example.org.',
    title: 'E-mail',
    none: 'Not set',
    saved: 'E-mail saved',
    removed: 'E-mail removed',
  },
  streetMap: {
    title: 'Street map',
    hint: 'Loads tiles from Google, which then learns the area that you look at.',
    unavailable: 'Not available in this version. Routes are drawn on a plain canvas.',
  },
  language: { title: 'Language', system: 'Same as phone', en: 'English', de: 'Deutsch' },
  version: 'Leeway {{version}}',
  storage: {
    title: 'Storage',
    used: 'Used by videos and evidence',
    videos: 'Ride videos',
    evidence: 'Evidence',
    free: 'Free on phone',
    section: 'Remove ride videos',
    footnote:
      'Rides, measurements and evidence stay. A removed video is copied again only if you ask for it and your unit still has it.',
    olderThan_one: 'Older than {{count}} day',
    olderThan_other: 'Older than {{count}} days',
    all: 'All ride videos',
    videoCount_one: '{{count}} video · {{size}}',
    videoCount_other: '{{count}} videos · {{size}}',
    noVideos: 'No videos',
    freeUp: 'Free up space',
    confirmTitle_one: 'Remove {{count}} video?',
    confirmTitle_other: 'Remove {{count}} videos?',
    confirmMessage:
      'This frees {{size}}. Your unit may have recorded over them, so first save what you need as evidence.',
    confirm: 'Remove videos',
    progress: 'Removing videos',
    freed: '{{size}} freed',
    emptyTitle: 'Nothing to free up',
    emptyMessage: 'There are no ride videos on this phone. Evidence is never removed here.',
  },
  deleteRide: {
    title: 'Delete this ride?',
    message:
      'Its route, events, videos and unsent hazard counts are deleted from this phone. Saved evidence stays. Sync won’t bring the ride back.',
    waiting_one:
      '{{count}} piece of evidence from this ride is still waiting for its video. It won’t get it once the ride is deleted.',
    waiting_other:
      '{{count}} pieces of evidence from this ride are still waiting for their videos. They won’t get them once the ride is deleted.',
    confirm: 'Delete ride',
    done: 'Ride deleted',
  },
  deleteAll: {
    action: 'Delete all data without upload',
    title: 'Delete all data?',
    message:
      'Rides, videos, evidence, report details, survey answers and everything waiting for upload are deleted. Nothing is sent. You can’t undo this.',
    remains:
      'What remains: your pairings, settings, consent and e-mail address, and the unit’s own copy.',
    held: 'Held evidence is kept. Tick what you want to release and delete too.',
    heldWaiting: 'Still waiting for its video. It won’t get it once its ride is deleted.',
    field: 'Type DELETE to confirm',
    confirm: 'Delete everything',
    progress: 'Deleting your data',
    done: 'All data deleted',
    doneExceptHeld: 'All data deleted except held evidence',
  },
  manual: {
    title: 'Manual',
    subtitle: 'Works offline',
    next: 'Next chapter',
  },
  privacyNotice: {
    title: 'Privacy notice',
    operator: 'Responsible for your data',
    noOperator:
      'This version of Leeway names no operator. Contact whoever gave you the app with any question about your data.',
  },
  licenses: { title: 'Open-source licences', subtitle: 'Leeway is built with these projects' },
};
