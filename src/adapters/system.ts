import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, sendIntent } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';

import type { SystemClient } from '../platform';
import { loadFonts } from './fonts';

const KEEP_AWAKE_TAG = 'sync';

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  wifi: 'android.settings.WIFI_SETTINGS',
};

/** The splash screen stays visible from this call until `hideSplashScreen`. */
export function createSystemClient(): SystemClient {
  void preventAutoHideAsync();
  return {
    loadFonts,
    hideSplashScreen: hide,
    getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    // iOS lets an app open only its own settings page.
    openSettings: (target) =>
      Platform.OS === 'android' && target !== 'app'
        ? sendIntent(ANDROID_SETTINGS_ACTIONS[target])
        : openSettings(),
    async copyText(text) {
      await setStringAsync(text);
    },
    playSuccessHaptic() {
      // This rejects on a phone without a vibration motor.
      notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
    },
    setKeepAwake(isEnabled) {
      const applySetting = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
      // This rejects on Android while the app has no activity.
      applySetting(KEEP_AWAKE_TAG).catch(() => undefined);
    },
  };
}
