import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportDetails } from '../../domain/reportDetails';
import { ListItem } from '../ui';

interface ReportDetailsItemProps {
  details: ReportDetails | null;
  onPress: () => void;
}

/** Leads to the report's form, and shows what identifies the case once it is filled in. */
export function ReportDetailsItem({ details, onPress }: ReportDetailsItemProps): ReactElement {
  const { t } = useTranslation();
  const summary = [details?.numberPlate, details?.placeName].filter(Boolean).join(' · ');
  return (
    <ListItem
      icon="create-outline"
      title={t(details ? 'evidence.report.editDetails' : 'evidence.report.addDetails')}
      subtitle={summary || t('evidence.report.addDetailsHint')}
      onPress={onPress}
    />
  );
}
