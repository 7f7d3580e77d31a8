import type { ManualChapterId } from '../i18n/manual/chapterIds';
import type { ErrorKind } from '../lib/errors';
import type { SettingsTarget } from '../platform';
import type { IconName } from './ui';

export interface ErrorPresentation {
  icon: IconName;
  /** The system settings page that fixes the error. */
  settingsTarget?: SettingsTarget;
  chapterId?: ManualChapterId;
}

const PRESENTATIONS: Partial<Record<ErrorKind, ErrorPresentation>> = {
  bluetoothOff: { icon: 'bluetooth', settingsTarget: 'bluetooth', chapterId: 'pairing' },
  bluetoothUnsupported: { icon: 'bluetooth', chapterId: 'pairing' },
  bluetoothPermissionDenied: { icon: 'bluetooth', settingsTarget: 'app', chapterId: 'pairing' },
  locationServicesOff: {
    icon: 'location-outline',
    settingsTarget: 'location',
    chapterId: 'pairing',
  },
  unitNotFound: { icon: 'search-outline', chapterId: 'troubleshooting' },
  bondingRefused: { icon: 'key-outline', chapterId: 'pairing' },
  connectionLost: { icon: 'unlink-outline', chapterId: 'troubleshooting' },
  locationPermissionDenied: {
    icon: 'location-outline',
    settingsTarget: 'app',
    chapterId: 'pairing',
  },
  wifiJoinFailed: { icon: 'wifi', settingsTarget: 'wifi', chapterId: 'troubleshooting' },
  wifiPasswordMissing: { icon: 'key-outline', chapterId: 'pairing' },
  localNetworkDenied: { icon: 'wifi', settingsTarget: 'app', chapterId: 'troubleshooting' },
  wrongUnit: { icon: 'swap-horizontal', chapterId: 'troubleshooting' },
  storageFull: { icon: 'server-outline', chapterId: 'deletion' },
  clipDamaged: { icon: 'videocam-off-outline', chapterId: 'evidence' },
  photosPermissionDenied: { icon: 'images-outline', settingsTarget: 'app' },
  offline: { icon: 'cloud-offline-outline' },
  serverUnreachable: { icon: 'cloud-offline-outline' },
  notFound: { icon: 'trash-outline' },
};

export function getErrorPresentation(kind: ErrorKind): ErrorPresentation {
  return PRESENTATIONS[kind] ?? { icon: 'alert-circle-outline', chapterId: 'troubleshooting' };
}
