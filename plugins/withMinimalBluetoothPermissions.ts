import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Android 12 replaced these with BLUETOOTH_SCAN and BLUETOOTH_CONNECT. */
const LEGACY_PERMISSIONS = ['android.permission.BLUETOOTH', 'android.permission.BLUETOOTH_ADMIN'];
const ANDROID_11_API_LEVEL = '30';

/**
 * Corrects react-native-ble-plx's plugin. It declares the location permissions a second time,
 * which Google Play rejects, and leaves the legacy permissions without a maximum version.
 */
const withMinimalBluetoothPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    delete manifest['uses-permission-sdk-23'];
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      if (LEGACY_PERMISSIONS.includes(attributes['android:name'])) {
        Object.assign(attributes, { 'android:maxSdkVersion': ANDROID_11_API_LEVEL });
      }
    }
    return modConfig;
  });

export default withMinimalBluetoothPermissions;
