import type { Platform } from '../src/platform';
import { fetchSimulatedFreeBytes } from './radios/controlClient';
import { createSimulatedRadios } from './radios/createSimulatedRadios';
import type { ServiceUrls } from './serviceUrls';

/** Points a platform at the unit simulator and the development backend. */
export function connectToServices(
  platform: Omit<Platform, 'bluetooth' | 'wifi'>,
  { simulatorUrl, backendUrl }: ServiceUrls,
): Platform {
  const { config, fetch, files } = platform;
  return {
    ...platform,
    ...createSimulatedRadios(simulatorUrl, fetch),
    config: { ...config, unitBaseUrl: simulatorUrl, backendUrl },
    files: {
      ...files,
      async getFreeBytes() {
        // The simulator is unreachable while the phone or the browser is offline.
        const simulatedBytes = await fetchSimulatedFreeBytes(simulatorUrl, fetch).catch(() => null);
        return simulatedBytes ?? files.getFreeBytes();
      },
    },
  };
}
