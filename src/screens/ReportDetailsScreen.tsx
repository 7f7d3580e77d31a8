import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../components/QueryView';
import { Button, Screen, Typography } from '../components/ui';
import { UnsavedChangesGuard } from '../components/UnsavedChangesGuard';
import { ReportDetailsFields } from '../features/evidence/ReportDetailsFields';
import { useReportDetailsForm } from '../features/evidence/useReportDetailsForm';
import { useEvidencePackage, useInitialReportDetails } from '../hooks/useEvidence';
import type { ScreenProps } from '../navigation/routes';

export function ReportDetailsScreen({ route }: ScreenProps<'ReportDetails'>): ReactElement {
  const { t } = useTranslation();
  const { packageId } = route.params;
  const clip = useEvidencePackage(packageId).data?.clip ?? null;
  const query = useInitialReportDetails(packageId);
  const form = useReportDetailsForm(packageId, query.data);

  const footer = query.isSuccess && (
    <>
      {!form.isValid && (
        <Typography variant="label" color="danger">
          {t('evidence.details.hasErrors')}
        </Typography>
      )}
      <Button
        label={t('evidence.details.save')}
        isBusy={form.isSaving}
        isDisabled={!form.isValid}
        onPress={form.save}
      />
    </>
  );

  return (
    <Screen
      title={t('evidence.details.title')}
      subtitle={t('evidence.details.subtitle')}
      footer={footer}
    >
      <QueryView query={query}>
        {(initialDetails) => (
          <ReportDetailsFields
            clip={clip}
            details={form.details ?? initialDetails}
            onChange={form.change}
          />
        )}
      </QueryView>
      <UnsavedChangesGuard hasChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
