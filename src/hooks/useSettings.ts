import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Settings, SettingsChange } from '../services/settings/settingsService';
import { useServices } from './useServices';

export function useSettings(): Settings {
  return useStore(useServices().settings.store);
}

export function useUpdateSettings(): UseMutationResult<void, Error, SettingsChange> {
  const { settings } = useServices();
  return useMutation({ mutationFn: settings.updateSettings });
}
