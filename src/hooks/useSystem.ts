import type { AppConfig, Clock, PlatformViews, SystemClient } from '../platform';
import { useServices } from './useServices';

export function useSystem(): SystemClient {
  return useServices().platform.system;
}

export function useClock(): Clock {
  return useServices().platform.clock;
}

export function useAppConfig(): AppConfig {
  return useServices().platform.config;
}

export function usePlatformViews(): PlatformViews {
  return useServices().platform.views;
}
