import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { EvidencePackage } from '../domain/evidence';
import type { ReportDetails } from '../domain/reportDetails';
import type { Language } from '../domain/types';
import type { Report } from '../services/evidence/report/types';
import { useServices } from './useServices';
import { useToasts } from './useToasts';

/** A package includes the state of its ride's clip, so it also changes with rides and clips. */
const PACKAGE_TOPICS = ['evidence', 'rides', 'clips'];

const evidenceKeys = {
  list: [...PACKAGE_TOPICS, 'packages'],
  detail: (packageId: string) => [...PACKAGE_TOPICS, { packageId }],
  ofEvent: (eventId: string) => [...PACKAGE_TOPICS, { eventId }],
  report: (packageId: string) => ['evidence', 'report', { packageId }],
  initialDetails: (packageId: string) => ['evidence', 'initialDetails', { packageId }],
};

export function useEvidencePackages(): UseQueryResult<EvidencePackage[]> {
  const { evidence } = useServices();
  return useQuery({ queryKey: evidenceKeys.list, queryFn: evidence.listPackages });
}

export function useHeldEvidencePackages(): UseQueryResult<EvidencePackage[]> {
  const { evidence } = useServices();
  return useQuery({
    queryKey: evidenceKeys.list,
    queryFn: evidence.listPackages,
    select: (packages) => packages.filter(({ held }) => held),
  });
}

/** `isFrozen` keeps the last data, for a screen that is closing after it deleted the package. */
export function useEvidencePackage(
  packageId: string,
  isFrozen = false,
): UseQueryResult<EvidencePackage> {
  const { evidence } = useServices();
  return useQuery({
    queryKey: evidenceKeys.detail(packageId),
    queryFn: () => evidence.getPackage(packageId),
    enabled: !isFrozen,
  });
}

export function useEvidenceOfEvent(eventId: string): UseQueryResult<EvidencePackage | null> {
  const { evidence } = useServices();
  return useQuery({
    queryKey: evidenceKeys.ofEvent(eventId),
    queryFn: () => evidence.findPackageOfEvent(eventId),
  });
}

export function useReport(packageId: string): UseQueryResult<Report> {
  const { evidence } = useServices();
  return useQuery({
    queryKey: evidenceKeys.report(packageId),
    queryFn: () => evidence.getReport(packageId),
  });
}

export function useInitialReportDetails(packageId: string): UseQueryResult<ReportDetails> {
  const { evidence } = useServices();
  return useQuery({
    queryKey: evidenceKeys.initialDetails(packageId),
    queryFn: () => evidence.getInitialDetails(packageId),
  });
}

export function useSaveEvidence(eventId: string): UseMutationResult<EvidencePackage, Error, void> {
  const { evidence, platform } = useServices();
  return useMutation({
    mutationFn: () => evidence.saveEvent(eventId),
    onSuccess: () => platform.system.playSuccessHaptic(),
  });
}

export function useUpdateReportDetails(
  packageId: string,
): UseMutationResult<void, Error, ReportDetails> {
  const { t } = useTranslation();
  const { evidence } = useServices();
  const { showSuccess } = useToasts();
  return useMutation({
    mutationFn: (details) => evidence.updateDetails(packageId, details),
    onSuccess: () => showSuccess(t('evidence.details.savedToast')),
  });
}

export function useSetReportLanguage(packageId: string): UseMutationResult<void, Error, Language> {
  const { evidence } = useServices();
  return useMutation({ mutationFn: (language) => evidence.setReportLanguage(packageId, language) });
}

export function useSetEvidenceHeld(): UseMutationResult<
  void,
  Error,
  { packageId: string; isHeld: boolean }
> {
  const { evidence } = useServices();
  return useMutation({
    mutationFn: ({ packageId, isHeld }) => evidence.setHeld(packageId, isHeld),
  });
}

export function useDeleteEvidence(packageId: string): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { deletion } = useServices();
  const { showSuccess } = useToasts();
  return useMutation({
    mutationFn: () => deletion.deletePackage(packageId),
    onSuccess: () => showSuccess(t('evidence.deletion.toast')),
  });
}
