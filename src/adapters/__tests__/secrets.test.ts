import { secrets } from '../secrets';

const mockKeychain = new Map();

// The library's own JavaScript, which validates keys, runs on a mock of its native module.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getValueWithKeyAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => mockKeychain.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key),
}));

beforeEach(() => mockKeychain.clear());

it.each(['C4:DE:E2:10:4F:2A', 'Gerät 1/2', ''])(
  'stores a value under the key "%s"',
  async (key) => {
    await secrets.set(key, 'value');

    expect(await secrets.get(key)).toBe('value');
  },
);

it('keeps keys apart that differ only in forbidden characters', async () => {
  await secrets.set('unit:1', 'value');

  expect(await secrets.get('unit/1')).toBeNull();
});

it('removes a value', async () => {
  await secrets.set('unit', 'value');

  await secrets.remove('unit');

  expect(await secrets.get('unit')).toBeNull();
});

it('keeps a value from moving to another phone', async () => {
  await secrets.set('unit', 'value');

  expect([...mockKeychain.values()][0].options).toEqual({
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});
