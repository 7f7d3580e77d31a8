import { createSimulatedRadios } from '../dev/radios/createSimulatedRadios';
import {
  startUnitSimulator,
  type UnitSimulator,
  type UnitSimulatorOptions,
} from '../dev/simulator/startUnitSimulator';
import type { Device } from '../src/domain/types';
import type { Services } from '../src/services/createServices';
import { registerCleanup } from './cleanup';
import { routeRequests, type TestPlatform } from './createTestPlatform';

/** Starts a simulator on the loopback address. Call it before the platform's services exist. */
export async function attachSimulatedUnit(
  platform: TestPlatform,
  options?: UnitSimulatorOptions,
): Promise<UnitSimulator> {
  const simulator = await startUnitSimulator(options);
  registerCleanup(simulator.close);
  Object.assign(platform, createSimulatedRadios(simulator.baseUrl, fetch));
  platform.config.unitBaseUrl = simulator.baseUrl;
  routeRequests(platform, `${simulator.baseUrl}/`, fetch);
  const { getFreeBytes } = platform.files;
  platform.files.getFreeBytes = async () => simulator.phone.freeBytes ?? getFreeBytes();
  return simulator;
}

/** Pairs the simulator's unit through the production service, without a scan. */
export function pairSimulatedUnit(
  { devices }: Pick<Services, 'devices'>,
  { unit }: UnitSimulator,
): Promise<Device> {
  return devices.pairUnit(unit, new AbortController().signal);
}
