import { createHash, randomUUID } from 'node:crypto';

import { encodeUtf8 } from '../src/lib/bytes';
import { LeewayError } from '../src/lib/errors';
import type { NetworkMonitor, PickedFile, Platform, SettingsTarget } from '../src/platform';
import {
  createMemoryDatabase,
  createMemoryFileStore,
  createMemoryKeyValueStore,
  type MemoryDatabase,
  type MemoryFileStore,
} from './memoryStorage';

export const TEST_BACKEND_URL = 'http://backend.invalid';

export interface ExportedFile {
  destination: 'share' | 'directory' | 'photos';
  name: string;
  bytes: Uint8Array;
}

/** In-memory adapters. A test replaces a member to inject a fault, or reads `recorded`. */
export interface TestPlatform extends Platform {
  files: MemoryFileStore;
  secrets: ReturnType<typeof createMemoryKeyValueStore>;
  network: NetworkMonitor & { setConnected(isConnected: boolean): void };
  memoryDatabase: MemoryDatabase;
  /** What the file picker returns. */
  pickedFiles: PickedFile[];
  recorded: {
    requestUrls: string[];
    exportedFiles: ExportedFile[];
    sharedTexts: string[];
    copiedTexts: string[];
    openedSettings: SettingsTarget[];
    isKeptAwake: boolean;
  };
}

function createTestNetwork(): TestPlatform['network'] {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isCurrentlyConnected = true;
  return {
    isConnected: async () => isCurrentlyConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setConnected(isConnected) {
      isCurrentlyConnected = isConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}

async function rejectWithoutUnit(): Promise<never> {
  throw new LeewayError('unitNotFound', 'The test platform has no unit; call attachSimulatedUnit');
}

/** The phone is in Berlin in winter. The "PDF" that its printer writes is the report's HTML. */
export function createTestPlatform(): TestPlatform {
  const files = createMemoryFileStore();
  const memoryDatabase = createMemoryDatabase();
  const recorded: TestPlatform['recorded'] = {
    requestUrls: [],
    exportedFiles: [],
    sharedTexts: [],
    copiedTexts: [],
    openedSettings: [],
    isKeptAwake: false,
  };

  async function recordExport(destination: ExportedFile['destination'], path: string) {
    const bytes = await platform.files.read(path, 0, (await platform.files.getSize(path)) ?? 0);
    recorded.exportedFiles.push({ destination, name: path.replace(/.*\//, ''), bytes });
  }

  const platform: TestPlatform = {
    recorded,
    memoryDatabase,
    files,
    pickedFiles: [],
    config: {
      version: '1.0.0',
      unitBaseUrl: 'http://unit.invalid',
      backendUrl: TEST_BACKEND_URL,
      operator: { name: 'Example Operator', contact: 'privacy@example.org' },
    },
    clock: { now: () => Date.now(), getUtcOffsetMinutes: () => 60 },
    crypto: {
      digestSha256: async (bytes) => createHash('sha256').update(bytes).digest(),
      createUuid: () => randomUUID(),
    },
    system: {
      getLanguageCodes: () => ['en'],
      openSettings: async (target) => void recorded.openedSettings.push(target),
      copyText: async (text) => void recorded.copiedTexts.push(text),
      playSuccessHaptic: () => undefined,
      setKeepAwake: (isEnabled) => void (recorded.isKeptAwake = isEnabled),
      loadFonts: async () => undefined,
      hideSplashScreen: () => undefined,
    },
    bluetooth: {
      prepare: async () => undefined,
      scan: rejectWithoutUnit,
      connect: rejectWithoutUnit,
    },
    wifi: {
      willPromptForLocation: async () => false,
      join: rejectWithoutUnit,
      bindToCurrentNetwork: async () => undefined,
      leave: async () => undefined,
    },
    network: createTestNetwork(),
    async fetch(url) {
      recorded.requestUrls.push(url);
      throw new TypeError(`No test server is attached for url ${url}`);
    },
    openDatabase: memoryDatabase.connect,
    preferences: createMemoryKeyValueStore(),
    secrets: createMemoryKeyValueStore(),
    printer: {
      async print(html, destinationPath) {
        await platform.files.remove(destinationPath);
        await platform.files.append(destinationPath, encodeUtf8(html));
      },
    },
    stills: { extractJpegBase64: async () => '/9j/2Q==' },
    exporter: {
      shareFile: (path) => recordExport('share', path),
      shareText: async (_title, message) => void recorded.sharedTexts.push(message),
      async saveToDirectory(paths) {
        await Promise.all(paths.map((path) => recordExport('directory', path)));
        return true;
      },
      saveVideoToPhotos: (path) => recordExport('photos', path),
    },
    filePicker: { pickFiles: async () => platform.pickedFiles },
    views: { StreetMap: null, VideoSurface: () => null },
  };
  return platform;
}

/** Sends the platform's requests for `baseUrl` to `handler`, and records their URLs. */
export function routeRequests(
  platform: TestPlatform,
  baseUrl: string,
  handler: Platform['fetch'],
): void {
  const previousFetch = platform.fetch;
  platform.fetch = (url, init) => {
    if (!url.startsWith(baseUrl)) {
      return previousFetch(url, init);
    }
    platform.recorded.requestUrls.push(url);
    return handler(url, init);
  };
}
