import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import { encodeHex, encodeUtf8 } from '../lib/bytes';
import type { SecretStore } from '../platform';

const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** expo-secure-store accepts only letters, digits, `.`, `-` and `_` in a key. */
function encodeKey(key: string): string {
  return `leeway.${encodeHex(encodeUtf8(key))}`;
}

export const secrets: SecretStore = {
  get: (key) => getItemAsync(encodeKey(key), OPTIONS),
  set: (key, value) => setItemAsync(encodeKey(key), value, OPTIONS),
  remove: (key) => deleteItemAsync(encodeKey(key), OPTIONS),
};
