export const sharing = {
  title: 'Share & Surveys',
  subtitle: 'Help your city find hazard spots',
  on: 'Sharing on',
  off: 'Sharing off',
  pending_one: 'anonymised segment pending',
  pending_other: 'anonymised segments pending',
  offMessage: 'Show your city where cars pass too close, without saying who you are.',
  turnOn: 'Turn on sharing',
  turnOnSheet: {
    title: 'Share anonymised hazard statistics?',
    message:
      'This queues the rides already on this phone, and each new one. Turning sharing off in Settings empties the queue.',
    confirm: 'Start sharing',
  },
  queuing: 'Anonymising your rides',
  empty: 'Nothing is waiting. Rides with overtakes or falls appear here after a sync.',
  shortRideHint:
    'A short ride shares nothing, because all of it lies in the hidden areas around its start and end.',
  map: {
    label_one: 'Map of {{count, number}} square that would be sent',
    label_other: 'Map of {{count, number}} squares that would be sent',
    incident: 'Close overtake or fall',
    overtake: 'Other overtakes',
    caption:
      'Only these squares, their hour and counts are sent. Your GPS track, start and end are not.',
  },
  uploadNow: 'Upload now',
  uploading: 'Uploading',
  uploaded_one: '{{count, number}} segment sent. Thank you!',
  uploaded_other: '{{count, number}} segments sent. Thank you!',
  noRecall: 'Sent counts can’t be recalled.',
  lastUpload_one: 'Last upload {{time}} · {{count, number}} segment',
  lastUpload_other: 'Last upload {{time}} · {{count, number}} segments',
  noUpload: 'Nothing uploaded yet',
  requested: {
    title: 'Upload queued',
    message_one: '{{count, number}} segment is sent as soon as Leeway reaches the server.',
    message_other: '{{count, number}} segments are sent as soon as Leeway reaches the server.',
  },
  failed: {
    title: 'Upload failed',
    message_one: 'The server didn’t accept {{count, number}} segment. It is still on this phone.',
    message_other:
      'The server didn’t accept {{count, number}} segments. They are still on this phone.',
  },
  deferred_one:
    '{{count, number}} segment stays queued, because your phone sends each square at most once a week.',
  deferred_other:
    '{{count, number}} segments stay queued, because your phone sends each square at most once a week.',
  rules: {
    title: 'How sharing works',
    counts: {
      title: 'Only counts leave your phone',
      message:
        'Overtakes, gaps under 150\u00a0cm and falls, per 100\u00a0m square and hour. No name, unit number or video.',
    },
    hiddenAreas: {
      title: 'Start, end and stops stay hidden',
      message:
        'So does at least 300\u00a0m around them, often a kilometre. That is why a short ride shares nothing.',
    },
    schedule: {
      title: 'You have 7 days to decide',
      message:
        'Unless you upload sooner, Leeway sends once a week what has waited 7\u00a0days. Delete a ride before then, and it is never sent.',
    },
    totals: {
      title: 'Sent counts can’t be recalled',
      message:
        'An upload can show part of a route, so the server adds it to everyone’s totals and keeps no copy.',
    },
  },
  connection: {
    offline: {
      title: 'You’re offline',
      message: 'You see what is saved on your phone. Uploads wait until you’re back online.',
    },
    onUnitWifi: {
      title: 'Connected to your unit',
      message: 'Its Wi-Fi has no internet. Uploads and answers wait until the sync has finished.',
    },
    serverUnreachable: {
      title: 'The server can’t be reached',
      message: 'Your phone is online, and nothing is lost. Leeway keeps trying.',
    },
    notConfigured: {
      title: 'This version has no server',
      message: 'Segments stay on your phone, and there are no surveys. Hazard reports still work.',
    },
  },
};
