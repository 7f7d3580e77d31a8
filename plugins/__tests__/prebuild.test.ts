import { DOMParser } from '@xmldom/xmldom';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.join(__dirname, '..', '..');
const PREBUILD_TIMEOUT_MS = 180_000;
const PURPOSE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'leeway-prebuild-'));

function runExpo(commandArguments, settings = {}) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: {
      PATH: process.env.PATH,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...settings,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readText(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function findElements(relativePath, tagName) {
  const document = new DOMParser().parseFromString(readText(relativePath), 'text/xml');
  return [...document.getElementsByTagName(tagName)];
}

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'plugins', 'assets']) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install']);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

  const getName = (element) =>
    element.getAttribute('android:name').replace('android.permission.', '');
  const isRemoved = (element) => element.getAttribute('tools:node') === 'remove';
  const findPermissions = () => findElements(MANIFEST, 'uses-permission');
  const getPermissionAttribute = (name, attribute) =>
    findPermissions()
      .find((element) => getName(element) === name)
      .getAttribute(attribute);
  const getApplicationAttribute = (name) =>
    findElements(MANIFEST, 'application')[0].getAttribute(name);
  const getPolicyPath = (sourceSet) =>
    `android/app/src/${sourceSet}/res/xml/network_security_config.xml`;
  const getCleartextRules = (sourceSet, tagName) =>
    findElements(getPolicyPath(sourceSet), tagName).map((element) => [
      element.textContent.trim(),
      element.getAttribute('cleartextTrafficPermitted'),
    ]);

  it('declares each permission that Leeway uses exactly once', () => {
    const declared = [...findPermissions(), ...findElements(MANIFEST, 'uses-permission-sdk-23')];

    expect(declared.filter((element) => !isRemoved(element)).map(getName)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the permissions that libraries would merge in', () => {
    expect(findPermissions().filter(isRemoved).map(getName)).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('removes the second declaration of location that RxAndroidBle would merge in', () => {
    const elements = findElements(MANIFEST, 'uses-permission-sdk-23');

    expect(elements.filter(isRemoved).map(getName)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
    ]);
  });

  it.each([
    ['BLUETOOTH', '30'],
    ['BLUETOOTH_ADMIN', '30'],
    ['WRITE_EXTERNAL_STORAGE', '32'],
    ['ACCESS_FINE_LOCATION', null],
  ])('limits %s to API level %s', (name, apiLevel) => {
    expect(getPermissionAttribute(name, 'android:maxSdkVersion')).toBe(apiLevel);
  });

  it('declares that scans are not used for location', () => {
    expect(getPermissionAttribute('BLUETOOTH_SCAN', 'android:usesPermissionFlags')).toBe(
      'neverForLocation',
    );
  });

  it.each([
    ['android:allowBackup', 'false'],
    ['android:dataExtractionRules', '@xml/secure_store_data_extraction_rules'],
    ['android:networkSecurityConfig', '@xml/network_security_config'],
  ])('sets %s to %s', (attribute, value) => {
    expect(getApplicationAttribute(attribute)).toBe(value);
  });

  it('permits cleartext only to the unit in a release build', () => {
    expect(getCleartextRules('main', 'base-config')).toEqual([['', 'false']]);
    expect(getCleartextRules('main', 'domain-config')).toEqual([['192.168.4.1', 'true']]);
  });

  it.each(['debug', 'debugOptimized'])('permits all cleartext in a %s build', (sourceSet) => {
    expect(getCleartextRules(sourceSet, 'base-config')).toEqual([['', 'true']]);
  });

  it('has no Maps key entry without a key', () => {
    expect(readText(MANIFEST)).not.toContain('com.google.android.geo.API_KEY');
  });
});

describe('iOS', () => {
  const INFO_PLIST = 'ios/Leeway/Info.plist';

  const listKeys = (relativePath) =>
    findElements(relativePath, 'key').map((element) => element.textContent);
  const readPurposeTexts = (language) =>
    [
      ...readText(`ios/Leeway/Supporting/${language}.lproj/InfoPlist.strings`).matchAll(
        /^(\w+) = "(.+)";$/gm,
      ),
    ].map(([, key, text]) => ({ key, text }));

  it('declares only the purposes that Leeway has', () => {
    expect(listKeys(INFO_PLIST).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      PURPOSE_KEYS,
    );
  });

  it('keeps our purpose texts instead of the libraries’ defaults', () => {
    for (const { text } of readPurposeTexts('en')) {
      expect(readText(INFO_PLIST)).toContain(text);
    }
  });

  it.each(['en', 'de'])('has every purpose text in %s', (language) => {
    expect(readPurposeTexts(language).map(({ key }) => key)).toEqual(PURPOSE_KEYS);
  });

  it('permits cleartext only on the local network', () => {
    expect(readText(INFO_PLIST)).toMatch(
      /NSAllowsArbitraryLoads<\/key>\s*<false\/>\s*<key>NSAllowsLocalNetworking<\/key>\s*<true\/>/,
    );
  });

  it.each(['UIBackgroundModes', 'UIFileSharingEnabled', 'GMSApiKey'])('has no %s', (key) => {
    expect(listKeys(INFO_PLIST)).not.toContain(key);
  });

  it('has only the entitlements for joining a Wi-Fi', () => {
    expect(listKeys('ios/Leeway/Leeway.entitlements')).toEqual([
      'com.apple.developer.networking.HotspotConfiguration',
      'com.apple.developer.networking.wifi-info',
    ]);
  });

  it('excludes the files and the database from backups before React Native starts', () => {
    expect(readText('ios/Leeway/AppDelegate.swift')).toMatch(
      /\["files","SQLite"\].+isExcludedFromBackup = true.+startReactNative/s,
    );
  });
});

it('passes each Maps key from the environment to its platform', () => {
  const { ios, _internal } = JSON.parse(
    runExpo(['config', '--type', 'introspect', '--json'], {
      GOOGLE_MAPS_ANDROID_KEY: 'android-key',
      GOOGLE_MAPS_IOS_KEY: 'ios-key',
    }),
  );
  const [application] = _internal.modResults.android.manifest.manifest.application;

  expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
});
