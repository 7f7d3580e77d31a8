import { setStringAsync } from 'expo-clipboard';
import * as Font from 'expo-font';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Linking, Platform } from 'react-native';

import { createSystemClient } from '../system';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-font', () => ({ loadAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(async () => undefined),
  NotificationFeedbackType: { Success: 'success' },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('keeps the splash screen until the app hides it', () => {
  const system = createSystemClient();
  expect([preventAutoHideAsync.mock.calls.length, hide.mock.calls.length]).toEqual([1, 0]);

  system.hideSplashScreen();

  expect(hide).toHaveBeenCalledTimes(1);
});

it('loads both weights of Inter and the icon font', async () => {
  await createSystemClient().loadFonts();

  expect(Object.keys(Font.loadAsync.mock.calls[0][0])).toEqual([
    'Inter_400Regular',
    'Inter_500Medium',
    'ionicons',
  ]);
});

it('skips a locale without a language code', () => {
  getLocales.mockReturnValue([{ languageCode: null }, { languageCode: 'de' }]);

  expect(createSystemClient().getLanguageCodes()).toEqual(['de']);
});

it('copies text', async () => {
  await createSystemClient().copyText('text');

  expect(setStringAsync).toHaveBeenCalledWith('text');
});

it('plays the success haptic', () => {
  createSystemClient().playSuccessHaptic();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

it('releases the same keep-awake tag that it activated', () => {
  const system = createSystemClient();

  system.setKeepAwake(true);
  system.setKeepAwake(false);

  expect([activateKeepAwakeAsync.mock.calls, deactivateKeepAwake.mock.calls]).toEqual([
    [['sync']],
    [['sync']],
  ]);
});

it.each(Platform.select({ ios: ['app', 'bluetooth', 'location', 'wifi'], android: ['app'] }))(
  'opens the app’s own settings for the target %s',
  async (target) => {
    await createSystemClient().openSettings(target);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  },
);

if (Platform.OS === 'android') {
  it.each([
    ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
    ['location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
    ['wifi', 'android.settings.WIFI_SETTINGS'],
  ])('opens the system’s %s settings', async (target, action) => {
    await createSystemClient().openSettings(target);

    expect(Linking.sendIntent).toHaveBeenCalledWith(action, undefined);
  });
}
