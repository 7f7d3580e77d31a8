import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { reportDetailsSchema, type ReportDetails } from '../../domain/reportDetails';
import { useUpdateReportDetails } from '../../hooks/useEvidence';

export interface ReportDetailsForm {
  /** Undefined while `initialDetails` is. */
  details: ReportDetails | undefined;
  isValid: boolean;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  change(change: Partial<ReportDetails>): void;
  /** Rebuilds the PDF, then goes back. */
  save(): void;
}

export function useReportDetailsForm(
  packageId: string,
  initialDetails: ReportDetails | undefined,
): ReportDetailsForm {
  const navigation = useNavigation();
  const { mutate, isPending, isSuccess } = useUpdateReportDetails(packageId);
  const [changes, setChanges] = useState<Partial<ReportDetails>>({});
  const details = initialDetails && { ...initialDetails, ...changes };

  // Going back waits for the render in which the unsaved-changes guard is off.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  return {
    details,
    isValid: reportDetailsSchema.safeParse(details).success,
    hasUnsavedChanges: !isSuccess && JSON.stringify(details) !== JSON.stringify(initialDetails),
    isSaving: isPending,
    change: (change) => setChanges((previous) => ({ ...previous, ...change })),
    save: () => details && mutate(details),
  };
}
