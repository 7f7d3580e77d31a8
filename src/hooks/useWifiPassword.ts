import { useFocusEffect } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';

export interface WifiPassword {
  /** Undefined while the password is hidden. */
  password: string | undefined;
  error: Error | null;
  show(): void;
  hide(): void;
}

/** Reads the password only on `show`, and drops it when the rider leaves the screen or the app. */
export function useWifiPassword(deviceId: string): WifiPassword {
  const { devices } = useServices();
  // A mutation without garbage collection delay leaves no copy in the query cache.
  const { data, error, mutate, reset } = useMutation({
    mutationFn: () => devices.getWifiPassword(deviceId),
    gcTime: 0,
    meta: { hasInlineError: true },
  });

  useFocusEffect(
    useCallback(() => {
      // iOS takes the picture for the app switcher after `inactive`.
      const subscription = AppState.addEventListener('change', (status) => {
        if (status !== 'active') {
          reset();
        }
      });
      return () => {
        subscription.remove();
        reset();
      };
    }, [reset]),
  );

  return { password: data, error, show: () => mutate(), hide: reset };
}

export function useCopyWifiPassword(deviceId: string): UseMutationResult<void, Error, void> {
  const { devices, platform } = useServices();
  return useMutation({
    mutationFn: async () => platform.system.copyText(await devices.getWifiPassword(deviceId)),
  });
}
