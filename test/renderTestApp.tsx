import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import type { Services } from '../src/services/createServices';
import { createTestPlatform, type TestPlatform } from './createTestPlatform';
import { createTestServices } from './createTestServices';
import { FakeStreetMap, FakeVideoSurface } from './fakeViews';

interface TestAppOptions {
  platform?: TestPlatform;
  /** False starts at Welcome. */
  hasCompletedWelcome?: boolean;
  /** Stores data through the production services before the app launches. */
  seed?: (services: Services) => Promise<unknown>;
}

/** Renders the whole app, and resolves when its first screen is visible. */
export async function renderTestApp({
  platform = createTestPlatform(),
  hasCompletedWelcome = true,
  seed,
}: TestAppOptions = {}): Promise<TestPlatform> {
  platform.views = { StreetMap: FakeStreetMap, VideoSurface: FakeVideoSurface };
  const services = await createTestServices(platform);
  await services.settings.updateSettings({ hasCompletedWelcome });
  await seed?.(services);
  await services.stop();

  render(<App platform={platform} />);
  await screen.findAllByRole(/^(button|tab)$/);
  return platform;
}

/** Waits for the enabled control with that role and label, and presses it. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function openTab(name: string): Promise<void> {
  // React Navigation gives a tab the role `button` on iOS and `tab` on Android.
  const [tab] = await screen
    .findAllByRole(/^(button|tab)$/, { name })
    .then((tabs) => tabs.slice(-1));
  await act(async () => fireEvent.press(tab));
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
