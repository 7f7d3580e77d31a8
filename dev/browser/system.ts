import { loadFonts } from '../../src/adapters/fonts';
import type { NetworkMonitor, SecretStore, SystemClient } from '../../src/platform';

const SECRET_KEY_PREFIX = 'secret:';

export const browserSystem: SystemClient = {
  loadFonts,
  getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
  openSettings: async (target) => console.info(`A phone opens its ${target} settings here.`),
  copyText: (text) => navigator.clipboard.writeText(text),
  playSuccessHaptic: () => undefined,
  setKeepAwake: () => undefined,
  hideSplashScreen: () => undefined,
};

export const browserNetwork: NetworkMonitor = {
  isConnected: async () => navigator.onLine,
  subscribe(listener) {
    const subscription = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: subscription.signal });
    window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
    return () => subscription.abort();
  },
};

export const browserSecrets: SecretStore = {
  get: async (key) => localStorage.getItem(SECRET_KEY_PREFIX + key),
  set: async (key, value) => localStorage.setItem(SECRET_KEY_PREFIX + key, value),
  remove: async (key) => localStorage.removeItem(SECRET_KEY_PREFIX + key),
};
