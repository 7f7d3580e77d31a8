import { screen } from '@testing-library/react-native';

import { createTestPlatform } from '../test/createTestPlatform';
import { loadSettingsService } from '../src/services/settings/settingsService';
import { press, renderTestApp, typeText } from '../test/renderTestApp';

const EMAIL_LABEL = 'E-mail for surveys (optional)';

async function openConsentPage() {
  const platform = await renderTestApp({ hasCompletedWelcome: false });
  await press('Next');
  await press('Next');
  return platform;
}

it('offers both consents turned off', async () => {
  await openConsentPage();
  expect(screen.getByRole('switch', { name: /^Share anonymised hazard/ })).not.toBeChecked();
  expect(screen.getByRole('switch', { name: /^Survey invitations/ })).not.toBeChecked();
});

it('refuses an invalid e-mail address', async () => {
  await openConsentPage();
  await typeText(EMAIL_LABEL, 'rider@example');
  await press('Pair my unit');
  expect(screen.getByText('Enter an address like name@example.org.')).toBeOnTheScreen();
});

it('stores the chosen consent and e-mail address', async () => {
  const platform = await openConsentPage();
  await press(/^Survey invitations/, 'switch');
  await typeText(EMAIL_LABEL, ' rider@example.org ');
  await press('Pair later');
  await screen.findByText('No rides yet — sync your unit.');

  const { store } = await loadSettingsService(platform);
  expect(store.getState().consent).toMatchObject({
    shareStats: false,
    surveys: true,
    email: 'rider@example.org',
  });
});

it('leads to Pairing', async () => {
  await openConsentPage();
  await press('Pair my unit');
  expect(await screen.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
});

it("follows the phone's language", async () => {
  const platform = createTestPlatform();
  platform.system.getLanguageCodes = () => ['de'];
  await renderTestApp({ platform, hasCompletedWelcome: false });
  expect(screen.getByRole('button', { name: 'Weiter' })).toBeOnTheScreen();
});
