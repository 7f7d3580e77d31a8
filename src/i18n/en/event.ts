export const event = {
  title: 'Event',
  saveAsEvidence: 'Save as evidence',
  openEvidence: 'Open evidence',
  export: 'Export',
  reportHazard: 'Report hazard',
  gauge: {
    below: '{{difference}} below your limit',
    equal: 'Exactly at your limit',
    above: '{{difference}} above your limit',
    limit: 'Limit {{limit}}',
    label: 'Gap {{gap}}. {{comparison}} of {{limit}}.',
    unknownTitle: 'Gap unknown',
    unknownMessage: 'The sensor took no reading. The vehicle may have been out of its range.',
  },
  fall: {
    title: 'The unit detected a fall',
    message: 'If you were hurt or someone else was involved, save this as evidence now.',
  },
  facts: {
    speed: 'Your speed',
    coordinates: 'Coordinates',
    unit: 'Unit',
    unknown: 'Not recorded',
    rebuiltTimes:
      'The recorder’s clock was wrong for part of this ride, so its times were rebuilt.',
  },
  exclusion: {
    exclude: 'Not an overtake',
    excludeHint: 'Leave out a false reading',
    excludedTitle: 'Marked as not an overtake',
    excludedMessage:
      'It doesn’t count in your stats, your hotspots or data you haven’t shared yet.',
    restore: 'Restore',
    excludedToast: 'No longer counted as an overtake',
    restoredToast: 'Counted as an overtake again',
  },
  player: {
    play: 'Play',
    pause: 'Pause',
    previousFrame: 'Previous frame',
    nextFrame: 'Next frame',
    speed: 'Playback speed {{rate}}',
    enterFullScreen: 'Full screen',
    exitFullScreen: 'Leave full screen',
    position: 'Video position',
    positionValue: '{{position}} of {{duration}} seconds. The event is at {{event}} seconds.',
    errorTitle: 'This video can’t be played',
    errorMessage: 'Your phone couldn’t read it. You can still try to export it.',
  },
  missingClip: {
    noCamera: {
      title: 'No video',
      message: 'An OpenBikeSensor has no camera. The measurement can still be used as evidence.',
    },
    notRecorded: {
      title: 'No video',
      message: 'The unit saved no video here. It films only falls and gaps below your limit.',
    },
    pending: {
      title: 'Waiting for the video',
      message: 'It is still on your unit and is copied at the next sync.',
    },
    downloading: {
      title: 'Copying the video',
      message: 'It appears here as soon as it has arrived.',
    },
    failed: {
      title: 'The video didn’t arrive intact',
      message: 'Move close to your unit and copy it again.',
    },
    removed: {
      title: 'Video removed to free up space',
      message: 'You can download it again as long as your unit still has it.',
    },
    overwritten: {
      title: 'The video is no longer on the unit',
      message: 'The unit recorded over it before it was copied. The measurements are kept.',
    },
    rideDeleted: {
      title: 'The video can no longer arrive',
      message:
        'Its ride was deleted before the video was copied. If your unit still has it, choose “Import deleted rides again” under Devices.',
    },
    notAttached: {
      title: 'Adding the video',
      message: 'It is on your phone and becomes part of this evidence before the next export.',
    },
    notPaired: 'It is not on this phone. Pair the unit again to get it.',
    actions: {
      pending: 'Download video',
      failed: 'Retry',
      removed: 'Download again',
      pair: 'Pair unit',
    },
  },
};
