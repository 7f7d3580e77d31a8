import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Device } from '../domain/types';
import type { DeviceRideCounts, ThresholdOutcome } from '../services/devices/deviceService';
import { useServices } from './useServices';

const deviceKeys = {
  list: ['devices'],
  detail: (deviceId: string) => ['devices', { deviceId }],
  rideCounts: (deviceId: string) => ['devices', 'rides', { deviceId }],
};

/** The most recently synced device comes first. */
export function useDevices(): UseQueryResult<Device[]> {
  const { devices } = useServices();
  return useQuery({ queryKey: deviceKeys.list, queryFn: () => devices.listDevices() });
}

export function useDevice(deviceId: string): UseQueryResult<Device> {
  const { devices } = useServices();
  return useQuery({
    queryKey: deviceKeys.detail(deviceId),
    queryFn: () => devices.getDevice(deviceId),
  });
}

export function useDeviceRideCounts(deviceId: string): UseQueryResult<DeviceRideCounts> {
  const { devices } = useServices();
  return useQuery({
    queryKey: deviceKeys.rideCounts(deviceId),
    queryFn: () => devices.getRideCounts(deviceId),
  });
}

export function useRenameDevice(deviceId: string): UseMutationResult<void, Error, string> {
  const { devices } = useServices();
  return useMutation({ mutationFn: (name) => devices.renameDevice(deviceId, name) });
}

export function useSetThreshold(
  deviceId: string,
): UseMutationResult<ThresholdOutcome, Error, number> {
  const { devices } = useServices();
  return useMutation({ mutationFn: (thresholdCm) => devices.setThreshold(deviceId, thresholdCm) });
}

export function useForgetDevice(deviceId: string): UseMutationResult<void, Error, void> {
  const { devices } = useServices();
  return useMutation({ mutationFn: () => devices.forgetDevice(deviceId) });
}

export function useAllowImportOfDeletedRides(
  deviceId: string,
): UseMutationResult<void, Error, void> {
  const { devices } = useServices();
  return useMutation({ mutationFn: () => devices.allowImportOfDeletedRides(deviceId) });
}
