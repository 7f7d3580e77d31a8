import Constants from 'expo-constants';
import { Platform } from 'react-native';

import createConfig from '../../../app.config';
import { hasGoogleMapsKey, readAppConfig } from '../appConfig';

jest.mock('expo-constants', () => ({ expoConfig: null }));

/** A build embeds the configuration as JSON. */
function embedConfig(environment) {
  jest.replaceProperty(process, 'env', environment);
  Constants.expoConfig = JSON.parse(JSON.stringify(createConfig()));
}

afterEach(() => jest.restoreAllMocks());

it('has no backend and no operator in a build without settings', () => {
  embedConfig({});

  expect(readAppConfig()).toMatchObject({ backendUrl: null, operator: null });
});

it('reads the backend and the operator of the build', () => {
  embedConfig({
    BACKEND_URL: 'https://leeway.example/api/',
    OPERATOR_NAME: 'Example e. V.',
    OPERATOR_CONTACT: 'privacy@leeway.example',
  });

  expect(readAppConfig()).toMatchObject({
    backendUrl: 'https://leeway.example/api',
    operator: { name: 'Example e. V.', contact: 'privacy@leeway.example' },
  });
});

it.each([
  ['GOOGLE_MAPS_IOS_KEY', 'ios'],
  ['GOOGLE_MAPS_ANDROID_KEY', 'android'],
])('counts %s as a key only on %s', (variable, platform) => {
  embedConfig({ [variable]: 'key' });

  expect(hasGoogleMapsKey()).toBe(Platform.OS === platform);
});
