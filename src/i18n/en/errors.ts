import type { ErrorKind } from '../../lib/errors';
import type { ErrorText } from '../translation';
import { fileErrors } from './fileErrors';

export const errors: Record<ErrorKind, ErrorText> = {
  bluetoothOff: {
    title: 'Bluetooth is off',
    message: 'Turn on Bluetooth so that Leeway can reach your unit.',
  },
  bluetoothUnsupported: {
    title: 'This phone can’t pair',
    message: 'It has no Bluetooth Low Energy. You can still import rides from files.',
  },
  bluetoothPermissionDenied: {
    title: 'Bluetooth isn’t allowed',
    message:
      'Allow Leeway to use Bluetooth in your phone’s settings. On Android it is called Nearby devices, or Location on older phones.',
  },
  locationServicesOff: {
    title: 'Location is off',
    message:
      'This phone finds nearby units only while location is on. Leeway never reads your phone’s position.',
  },
  unitNotFound: {
    title: 'No unit found',
    message: 'Switch your unit on and hold it close to your phone.',
  },
  bondingRefused: {
    title: 'Pairing wasn’t confirmed',
    message: 'Try again, and choose Pair when your phone asks.',
  },
  connectionLost: {
    title: 'Connection lost',
    message: 'Move your phone closer to the unit and check that it is still on.',
  },
  locationPermissionDenied: {
    title: 'Location isn’t allowed',
    message:
      'Without precise location, your phone won’t let Leeway join the unit’s Wi-Fi. You can join it by hand.',
  },
  wifiJoinFailed: {
    title: 'Couldn’t join the unit’s Wi-Fi',
    message: 'You can join it by hand in your phone’s Wi-Fi settings.',
  },
  wifiPasswordMissing: {
    title: 'The Wi-Fi password is missing',
    message: 'Pair the unit again to read its password. Your rides are kept.',
  },
  localNetworkDenied: {
    title: 'Leeway can’t reach the unit',
    message:
      'Your phone joined the unit’s Wi-Fi but gets no answer. On an iPhone, turn on Local Network for Leeway in the settings.',
  },
  wrongUnit: {
    title: 'A different unit answered',
    message: 'Nothing was copied. Switch off other units nearby and try again.',
  },
  unitResponseInvalid: {
    title: 'The unit’s answer was unreadable',
    message: 'Restart the unit and try again.',
  },
  rideMalformed: {
    title: 'The ride’s data is damaged',
    message: 'The unit sent a ride that Leeway can’t read.',
  },
  rideTooLarge: {
    title: 'The ride is too large',
    message:
      'Leeway imports up to 100,000 positions and 5,000 events a ride, and videos of up to 200 MB.',
  },
  overwrittenOnUnit: {
    title: 'No longer on the unit',
    message: 'The unit recorded over it before it was copied.',
  },
  transferInterrupted: {
    title: 'The transfer was interrupted',
    message: 'Move closer to the unit. A retry continues where it stopped.',
  },
  hashMismatch: {
    title: 'The video arrived damaged',
    message: 'Leeway discarded this copy. A retry copies it again from the start.',
  },
  storageFull: {
    title: 'Your phone is almost full',
    message: 'Free up some space and try again. Nothing you saved is lost.',
  },
  clipDamaged: {
    title: 'The video is damaged',
    message: 'It no longer matches its recorded checksum, so Leeway won’t present it as evidence.',
  },
  evidenceHeld: {
    title: 'This evidence is held',
    message: 'Release the hold before you delete it.',
  },
  reportFailed: {
    title: 'Couldn’t create the report',
    message: 'Nothing was changed. Try again.',
  },
  exportFailed: {
    title: 'Couldn’t export',
    message: 'Try again, or choose another destination.',
  },
  photosPermissionDenied: {
    title: 'Saving to Photos isn’t allowed',
    message: 'Allow Leeway to add to your photos in your phone’s settings.',
  },
  offline: {
    title: 'You’re offline',
    message: 'Leeway carries on when you’re back online.',
  },
  serverUnreachable: {
    title: 'The server can’t be reached',
    message: 'Nothing is lost. Leeway tries again later.',
  },
  serverRejected: {
    title: 'The server didn’t accept this',
    message: 'Try again. If it keeps happening, update Leeway.',
  },
  databaseUnavailable: {
    title: 'Couldn’t open your rides',
    message: 'Nothing was deleted. Check that your phone has free space, then try again.',
  },
  notFound: {
    title: 'This is no longer here',
    message: 'It was deleted from this phone.',
  },
  timeout: {
    title: 'No answer in time',
    message: 'The connection is too weak. Try again.',
  },
  cancelled: {
    title: 'Cancelled',
    message: 'You can start again at any time.',
  },
  unexpected: {
    title: 'Something went wrong',
    message: 'Try again. If it keeps happening, restart Leeway.',
  },
  ...fileErrors,
};
