import { preferences } from '../preferences';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('returns a stored value', async () => {
  await preferences.set('stored', '{}');

  expect(await preferences.get('stored')).toBe('{}');
});

it('returns null for a removed value', async () => {
  await preferences.set('removed', '{}');

  await preferences.remove('removed');

  expect(await preferences.get('removed')).toBeNull();
});
