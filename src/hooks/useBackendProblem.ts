import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import {
  getBackendAvailability,
  subscribeToAvailability,
  type BackendAvailability,
} from '../services/api/availability';
import { useServices } from './useServices';

export type BackendProblem = Exclude<BackendAvailability, 'available'> | 'serverUnreachable';

/** Why uploads and surveys cannot reach the backend; null when nothing is known to be wrong. */
export function useBackendProblem(): BackendProblem | null {
  const services = useServices();
  const [availability, setAvailability] = useState<BackendAvailability>('available');
  const hasUploadFailed = useStore(services.sharing.activity, (state) => state.isServerUnreachable);
  const hasSurveyFailed = useStore(services.surveys.activity, (state) => state.isServerUnreachable);

  useEffect(() => {
    const updateAvailability = (): void => {
      void getBackendAvailability(services).then(setAvailability);
    };
    updateAvailability();
    return subscribeToAvailability(services, updateAvailability);
  }, [services]);

  if (availability !== 'available') {
    return availability;
  }
  return hasUploadFailed || hasSurveyFailed ? 'serverUnreachable' : null;
}
