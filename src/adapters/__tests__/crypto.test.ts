import { encodeHex, encodeUtf8 } from '../../lib/bytes';
import { cryptoProvider } from '../crypto';

// Both platforms write the digest into an array that the library's JavaScript allocates.
jest.mock('expo-crypto/build/ExpoCrypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    digest: (algorithm, output, data) => output.set(createHash(algorithm).update(data).digest()),
  };
});
jest.mock('expo-crypto/build/aes', () => ({}));

it('returns the SHA-256 digest as bytes', async () => {
  expect(encodeHex(await cryptoProvider.digestSha256(encodeUtf8('abc')))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('creates a new UUID on each call', () => {
  expect(cryptoProvider.createUuid()).not.toBe(cryptoProvider.createUuid());
});
