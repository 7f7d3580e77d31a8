import { fetch } from 'expo/fetch';

import { systemClock } from '../lib/systemClock';
import type { Platform } from '../platform';
import { hasGoogleMapsKey, readAppConfig } from './appConfig';
import { createBluetoothClient } from './bluetooth';
import { cryptoProvider } from './crypto';
import { openSqliteDatabase } from './database';
import { createExporter } from './exporter';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';
import { GoogleStreetMap } from './GoogleStreetMap';
import { NativeVideoSurface } from './NativeVideoSurface';
import { createNetworkMonitor } from './network';
import { preferences } from './preferences';
import { printer } from './printer';
import { secrets } from './secrets';
import { stills } from './stills';
import { createSystemClient } from './system';
import { createWifiClient } from './wifi';

export function createNativePlatform(): Platform {
  return {
    config: readAppConfig(),
    clock: systemClock,
    crypto: cryptoProvider,
    system: createSystemClient(),
    bluetooth: createBluetoothClient(),
    wifi: createWifiClient(),
    network: createNetworkMonitor(),
    fetch,
    openDatabase: openSqliteDatabase,
    files: fileStore,
    preferences,
    secrets,
    printer,
    stills,
    exporter: createExporter(),
    filePicker,
    views: {
      StreetMap: hasGoogleMapsKey() ? GoogleStreetMap : null,
      VideoSurface: NativeVideoSurface,
    },
  };
}
