import { createTestPlatform } from '../../../../test/createTestPlatform';
import { loadSettingsService, SETTINGS_KEY } from '../settingsService';

it('starts without any consent', async () => {
  const { store } = await loadSettingsService(createTestPlatform());
  expect(store.getState()).toMatchObject({
    isStreetMapEnabled: false,
    consent: { shareStats: false, surveys: false, email: null },
  });
});

it('keeps concurrent changes across a relaunch', async () => {
  const platform = createTestPlatform();
  const { updateSettings } = await loadSettingsService(platform);
  await Promise.all([
    updateSettings({ consent: { shareStats: true } }),
    updateSettings({ consent: { surveys: true } }),
  ]);
  const { store } = await loadSettingsService(platform);
  expect(store.getState().consent).toMatchObject({ shareStats: true, surveys: true });
});

it('records when consent changed', async () => {
  const platform = createTestPlatform();
  platform.clock.now = () => 1234;
  const { store, updateSettings } = await loadSettingsService(platform);
  await updateSettings({ consent: { surveys: true } });
  expect(store.getState().consent.updatedAt).toBe(1234);
});

it.each(['{"consent":{"shareStats":"yes"}}', '{"consent'])(
  'reads the invalid value %s as no consent',
  async (json) => {
    const platform = createTestPlatform();
    await platform.preferences.set(SETTINGS_KEY, json);
    const { store } = await loadSettingsService(platform);
    expect(store.getState().consent.shareStats).toBe(false);
  },
);

it('does not apply a change that could not be stored', async () => {
  const platform = createTestPlatform();
  platform.preferences.set = () => Promise.reject(new Error('injected failure'));
  const { store, updateSettings } = await loadSettingsService(platform);
  await expect(updateSettings({ language: 'de' })).rejects.toThrow('injected failure');
  expect(store.getState().language).toBe('system');
});
