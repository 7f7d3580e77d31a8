import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Android 12 replaced these with BLUETOOTH_SCAN and BLUETOOTH_CONNECT. */
const LEGACY_PERMISSIONS = ['android.permission.BLUETOOTH', 'android.permission.BLUETOOTH_ADMIN'];
const ANDROID_11_API_LEVEL = '30';

const LOCATION_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
];

/**
 * Corrects react-native-ble-plx's permissions. Its plugin leaves the legacy ones without a maximum
 * version. The plugin and the manifest of RxAndroidBle, which Gradle merges in, both declare the
 * location permissions a second time, which Google Play rejects.
 */
const withMinimalBluetoothPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-permission-sdk-23'] = LOCATION_PERMISSIONS.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'remove' },
    }));
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (LEGACY_PERMISSIONS.includes(attributes['android:name'])) {
        Object.assign(attributes, { 'android:maxSdkVersion': ANDROID_11_API_LEVEL });
      }
    }
    return modConfig;
  });

export default withMinimalBluetoothPermissions;
