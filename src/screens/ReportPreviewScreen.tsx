import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportLanguagePicker } from '../components/evidence/ReportLanguagePicker';
import { QueryView } from '../components/QueryView';
import { IconButton, Screen } from '../components/ui';
import { ExportButton } from '../features/evidence/ExportButton';
import { ReportDocument } from '../features/evidence/ReportDocument';
import { useEvidencePackage, useReport } from '../hooks/useEvidence';
import type { ScreenProps } from '../navigation/routes';

export function ReportPreviewScreen({
  route,
  navigation,
}: ScreenProps<'ReportPreview'>): ReactElement {
  const { t } = useTranslation();
  const { packageId } = route.params;
  const packageQuery = useEvidencePackage(packageId);
  const reportQuery = useReport(packageId);
  return (
    <Screen
      title={t('evidence.report.previewTitle')}
      subtitle={t('evidence.report.previewSubtitle')}
      actions={
        <IconButton
          icon="create-outline"
          label={t('evidence.report.editDetails')}
          onPress={() => navigation.navigate('ReportDetails', { packageId })}
        />
      }
      footer={packageQuery.isSuccess && <ExportButton evidencePackage={packageQuery.data} />}
    >
      <QueryView query={reportQuery}>
        {(report) => (
          <>
            <ReportLanguagePicker packageId={packageId} language={report.language} />
            <ReportDocument report={report} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
