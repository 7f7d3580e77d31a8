import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { RideExportDestination } from '../services/export/rideExportService';
import type { RideExportProgress } from '../stores/rideExportStore';
import { useServices } from './useServices';
import { useToasts } from './useToasts';

export type RideExportMutation = UseMutationResult<boolean, Error, RideExportDestination>;

function useExportMutation(
  exportTo: (destination: RideExportDestination) => Promise<boolean>,
  onExported: () => void,
): RideExportMutation {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  return useMutation({
    mutationFn: (destination) => exportTo(destination),
    meta: { hasInlineError: true },
    onSuccess(wasExported, destination) {
      if (!wasExported) {
        return;
      }
      onExported();
      // The share sheet does not report whether the rider sent the file.
      if (destination === 'files') {
        showSuccess(t('rideFiles.export.saved'));
      }
    },
  });
}

export function useExportRide(rideId: string, onExported: () => void): RideExportMutation {
  const { rideExport } = useServices();
  return useExportMutation((destination) => rideExport.exportRide(rideId, destination), onExported);
}

export function useExportAllRides(onExported: () => void): RideExportMutation {
  return useExportMutation(useServices().rideExport.exportAllRides, onExported);
}

export function useCancelRideExport(): () => void {
  const { rideExport } = useServices();
  return () => void rideExport.stop();
}

export function useRideExportProgress(): RideExportProgress {
  return useStore(useServices().rideExport.progress);
}
