import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { CryptoProvider } from '../platform';

export const cryptoProvider: CryptoProvider = {
  digestSha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
  createUuid: () => randomUUID(),
};
