import { DAY_MS } from '../src/domain/instant';
import type { ConsentChange } from '../src/services/settings/settingsService';
import { registerCleanup } from './cleanup';
import { createTestPlatform } from './createTestPlatform';
import { createTestServices } from './createTestServices';
import { attachFakeBackend, type FakeBackend } from './fakeBackend';
import { RIDE_START } from './rideFixtures';

export type SharingFixture = Awaited<ReturnType<typeof createTestServices>> & {
  backend: FakeBackend;
};

/** Runs the background work that is due within `durationMs`. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** The services with a fake backend, on fake timers that start a day after the fixture ride. */
export async function createSharingFixture(consent: ConsentChange): Promise<SharingFixture> {
  jest.useFakeTimers({ now: RIDE_START + DAY_MS, doNotFake: ['nextTick', 'queueMicrotask'] });
  registerCleanup(() => jest.useRealTimers());
  const platform = createTestPlatform();
  const backend = attachFakeBackend(platform);
  const fixture = { ...(await createTestServices(platform)), backend };
  await changeConsent(fixture, consent);
  return fixture;
}

export async function changeConsent(
  fixture: SharingFixture,
  consent: ConsentChange,
): Promise<void> {
  await fixture.settings.updateSettings({ consent });
  await advanceTime();
}

/** Stops the services, and launches new ones on the same data after `downtimeMs`. */
export async function relaunch(fixture: SharingFixture, downtimeMs = 0): Promise<SharingFixture> {
  await fixture.stop();
  await advanceTime(downtimeMs);
  const services = await createTestServices(fixture.platform);
  await advanceTime();
  return { ...services, backend: fixture.backend };
}
