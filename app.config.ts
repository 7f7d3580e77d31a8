import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import { version } from './package.json';

const APPLICATION_ID = 'org.leeway.app';
const NAVY = '#172033';
/** The unit's address on its own access point. */
const UNIT_HOST = '192.168.4.1';

const PURPOSE_TEXTS = {
  en: {
    NSBluetoothAlwaysUsageDescription:
      'Leeway uses Bluetooth to find your unit, pair it and start a sync.',
    NSLocalNetworkUsageDescription: 'Leeway copies rides and videos from your unit over its Wi-Fi.',
    NSLocationWhenInUseUsageDescription:
      'Leeway uses this only to join your unit’s Wi-Fi. It never reads your phone’s position.',
    NSPhotoLibraryAddUsageDescription: 'Leeway saves a video to Photos only when you ask it to.',
  },
  de: {
    NSBluetoothAlwaysUsageDescription:
      'Leeway nutzt Bluetooth, um dein Gerät zu finden, zu koppeln und zu synchronisieren.',
    NSLocalNetworkUsageDescription: 'Leeway lädt Fahrten und Videos über das WLAN deines Geräts.',
    NSLocationWhenInUseUsageDescription:
      'Leeway braucht das nur für die Verbindung mit dem WLAN deines Geräts. Den Standort deines Handys liest die App nie.',
    NSPhotoLibraryAddUsageDescription:
      'Leeway speichert ein Video nur dann in Fotos, wenn du es möchtest.',
  },
};

/** A variable that is set to an empty value counts as unset. */
const optionalText = z
  .string()
  .trim()
  .transform((value) => value || undefined)
  .optional();

const environmentSchema = z
  .object({
    BACKEND_URL: optionalText.pipe(
      z
        .url({ protocol: /^https$/, error: 'must be an https:// URL' })
        .transform((url) => url.replace(/\/+$/, ''))
        .optional(),
    ),
    GOOGLE_MAPS_ANDROID_KEY: optionalText,
    GOOGLE_MAPS_IOS_KEY: optionalText,
    OPERATOR_NAME: optionalText,
    OPERATOR_CONTACT: optionalText,
  })
  .refine(
    (values) => Boolean(values.OPERATOR_NAME) === Boolean(values.OPERATOR_CONTACT),
    'OPERATOR_NAME and OPERATOR_CONTACT must be set together',
  )
  .refine(
    (values) => !values.BACKEND_URL || values.OPERATOR_NAME,
    'BACKEND_URL needs OPERATOR_NAME and OPERATOR_CONTACT, which the privacy notice names',
  );

function readEnvironment(): z.infer<typeof environmentSchema> {
  const result = environmentSchema.safeParse(process.env);
  if (!result.success) {
    throw new Error(`Invalid build settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export default function createConfig(): ExpoConfig {
  const environment = readEnvironment();
  const { OPERATOR_NAME: name, OPERATOR_CONTACT: contact } = environment;
  return {
    name: 'Leeway',
    slug: 'leeway',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: NAVY,
    icon: './assets/icon.png',
    locales: { en: { ios: PURPOSE_TEXTS.en }, de: { ios: PURPOSE_TEXTS.de } },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...PURPOSE_TEXTS.en, CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: NAVY,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      // Manifest changes apply in reverse order, so this one sees those of the libraries below.
      './plugins/withMinimalBluetoothPermissions',
      ['./plugins/withCleartextHost', { host: UNIT_HOST }],
      ['./plugins/withBackupExclusion', { directoryNames: ['files', 'SQLite'] }],
      ['react-native-ble-plx', { neverForLocation: true }],
      'react-native-wifi-reborn',
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_KEY,
        },
      ],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-media-library', { photosPermission: false, granularPermissions: [] }],
      // Its backup rules also keep files and databases out of Android's device-to-device transfer.
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-localization', { supportedLocales: ['en', 'de'] }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: NAVY },
      ],
    ],
    // The app reads these through expo-constants; see src/adapters/appConfig.ts.
    extra: {
      unitBaseUrl: `http://${UNIT_HOST}`,
      backendUrl: environment.BACKEND_URL,
      operator: name && contact ? { name, contact } : undefined,
      googleMapsPlatforms: [
        ...(environment.GOOGLE_MAPS_ANDROID_KEY ? ['android'] : []),
        ...(environment.GOOGLE_MAPS_IOS_KEY ? ['ios'] : []),
      ],
    },
  };
}
