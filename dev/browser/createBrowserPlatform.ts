import { version } from '../../package.json';
import { cryptoProvider } from '../../src/adapters/crypto';
import { openSqliteDatabase } from '../../src/adapters/database';
import { preferences } from '../../src/adapters/preferences';
import { systemClock } from '../../src/lib/systemClock';
import type { Platform } from '../../src/platform';
import { connectToServices } from '../connectToServices';
import { parseServiceUrls } from '../serviceUrls';
import { applySwitches } from './applySwitches';
import { BrowserStreetMap } from './BrowserStreetMap';
import { BrowserVideoSurface } from './BrowserVideoSurface';
import {
  browserExporter,
  browserFilePicker,
  browserStills,
  createBrowserPrinter,
} from './documents';
import { browserFileStore } from './fileStore';
import { readSwitches, SERVICE_URLS_KEY } from './previewSettings';
import { browserNetwork, browserSecrets, browserSystem } from './system';

export function createBrowserPlatform(): Platform {
  const urls = parseServiceUrls(
    localStorage.getItem(SERVICE_URLS_KEY) ?? process.env.EXPO_PUBLIC_SERVICE_URLS,
  );
  const { operator, streetMap } = readSwitches();
  const standIns: Omit<Platform, 'bluetooth' | 'wifi'> = {
    config: { version, operator, unitBaseUrl: urls.simulatorUrl, backendUrl: urls.backendUrl },
    clock: systemClock,
    crypto: cryptoProvider,
    system: browserSystem,
    network: browserNetwork,
    fetch: (url, init) => fetch(url, init),
    openDatabase: openSqliteDatabase,
    files: browserFileStore,
    preferences,
    secrets: browserSecrets,
    printer: createBrowserPrinter(urls.printUrl),
    stills: browserStills,
    exporter: browserExporter,
    filePicker: browserFilePicker,
    views: {
      StreetMap: streetMap === 'none' ? null : BrowserStreetMap,
      VideoSurface: BrowserVideoSurface,
    },
  };
  return applySwitches(connectToServices(standIns, urls));
}
