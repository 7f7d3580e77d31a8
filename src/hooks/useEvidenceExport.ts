import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, type StoreApi } from 'zustand';

import type { ExportDestination } from '../domain/evidence';
import type { ExportProgress } from '../services/evidence/exportStaging';
import { useServices } from './useServices';
import { useToasts } from './useToasts';

const INITIAL_PROGRESS: ExportProgress = { step: 'verifying', fraction: 0 };

export interface EvidenceExport {
  isRunning: boolean;
  error: Error | null;
  /** A store, so that progress renders only the component that shows it. */
  progress: StoreApi<ExportProgress>;
  start(destination: ExportDestination): void;
  /** Aborts a running export and clears the error. */
  reset(): void;
}

export function useEvidenceExport(packageId: string, onExported: () => void): EvidenceExport {
  const { t } = useTranslation();
  const { evidence } = useServices();
  const { showSuccess } = useToasts();
  const [progress] = useState(() => createStore<ExportProgress>(() => INITIAL_PROGRESS));
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn({ destination, signal }: { destination: ExportDestination; signal: AbortSignal }) {
      const onProgress = progress.setState;
      return evidence.exportPackage(packageId, destination, { signal, onProgress });
    },
    meta: { hasInlineError: true },
    onSuccess(wasExported, { destination }) {
      if (!wasExported) {
        return;
      }
      onExported();
      // The share sheet does not report whether the rider sent the file.
      if (destination !== 'share') {
        showSuccess(t(`evidence.export.savedTo.${destination}`));
      }
    },
  });

  return {
    isRunning: mutation.isPending,
    error: mutation.error,
    progress,
    start(destination) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      progress.setState(INITIAL_PROGRESS);
      mutation.mutate({ destination, signal: controllerRef.current.signal });
    },
    reset() {
      controllerRef.current?.abort();
      mutation.reset();
    },
  };
}
