import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { SummarizedRide } from '../domain/rideSummary';
import { createFileImportStore, type FileImportStore } from '../stores/fileImportStore';
import { useServices } from './useServices';

export interface FileImport {
  store: FileImportStore;
  /** True while the picker is open or files are being imported. */
  isBusy: boolean;
  pickFiles(): void;
  cancel(): void;
}

/** Opens the file picker on mount, and stops the import on unmount. */
export function useFileImport(): FileImport {
  const { fileImport } = useServices();
  const [store] = useState(createFileImportStore);
  const { mutate, isPending } = useMutation({
    mutationFn: () => fileImport.pickAndImportFiles(store),
  });

  useEffect(() => {
    mutate();
    return () => void fileImport.stop();
  }, [mutate, fileImport]);

  return { store, isBusy: isPending, pickFiles: mutate, cancel: () => void fileImport.stop() };
}

/** The ride as it is stored now, or null when the rider has deleted it. */
export function useImportedRide(importedRide: SummarizedRide): SummarizedRide | null {
  const { fileImport } = useServices();
  const { data } = useQuery({
    queryKey: ['rides', 'imported', importedRide.id],
    queryFn: () => fileImport.findRide(importedRide.id),
  });
  return data === undefined ? importedRide : data;
}
