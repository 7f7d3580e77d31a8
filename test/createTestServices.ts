import { createI18n } from '../src/i18n/createI18n';
import { createServices, type Services } from '../src/services/createServices';
import { registerCleanup } from './cleanup';
import { createTestPlatform, type TestPlatform } from './createTestPlatform';

/** The production services. Passing the same platform again simulates a relaunch. */
export async function createTestServices(
  platform: TestPlatform = createTestPlatform(),
): Promise<Services & { platform: TestPlatform }> {
  const services = await createServices(platform, createI18n('en'));
  registerCleanup(services.stop);
  return { ...services, platform };
}
