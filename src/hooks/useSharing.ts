import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getErrorKind, type ErrorKind } from '../lib/errors';
import type { SharingActivity } from '../services/sharing/sharingService';
import type { SharingStatus } from '../services/sharing/sharingStatus';
import { useServices } from './useServices';
import { useToasts } from './useToasts';

/** The Share screen shows these as states of the queue. */
const INLINE_ERROR_KINDS: ErrorKind[] = ['offline', 'serverUnreachable', 'cancelled'];

export function useSharingStatus(): UseQueryResult<SharingStatus> {
  const { sharing } = useServices();
  return useQuery({ queryKey: ['sharing', 'status'], queryFn: sharing.getStatus });
}

/** Re-renders only when the selected value changes. */
export function useSharingActivity<Value>(select: (activity: SharingActivity) => Value): Value {
  return useStore(useServices().sharing.activity, select);
}

function useUpload(upload: () => Promise<number>): UseMutationResult<number, Error, void> {
  const { t } = useTranslation();
  const { platform } = useServices();
  const { showSuccess, showError } = useToasts();
  return useMutation({
    mutationFn: upload,
    meta: { hasInlineError: true },
    onSuccess(count) {
      if (count > 0) {
        platform.system.playSuccessHaptic();
        showSuccess(t('sharing.uploaded', { count }));
      }
    },
    onError(error) {
      if (!INLINE_ERROR_KINDS.includes(getErrorKind(error))) {
        showError(error);
      }
    },
  });
}

export function useUploadNow(): UseMutationResult<number, Error, void> {
  return useUpload(useServices().sharing.uploadNow);
}

export function useRetryUpload(): UseMutationResult<number, Error, void> {
  return useUpload(useServices().sharing.retryUpload);
}
