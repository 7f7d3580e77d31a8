import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Notice, Screen, Section, Typography } from '../components/ui';
import { CategorySection } from '../features/hazardReport/CategorySection';
import { DetailsSection } from '../features/hazardReport/DetailsSection';
import { PlaceSection } from '../features/hazardReport/PlaceSection';
import { ShareControls } from '../features/hazardReport/ShareControls';
import { useHazardForm } from '../features/hazardReport/useHazardForm';
import type { ScreenProps } from '../navigation/routes';

export function HazardReportScreen({ route }: ScreenProps<'HazardReport'>): ReactElement {
  const { t } = useTranslation();
  const form = useHazardForm(route.params?.prefill);
  return (
    <Screen
      title={t('hazardReport.title')}
      subtitle={t('hazardReport.subtitle')}
      footer={<ShareControls form={form} />}
    >
      <Notice
        icon="person-outline"
        title={t('hazardReport.disclosure.title')}
        message={t('hazardReport.disclosure.message')}
      />
      <PlaceSection form={form} />
      <CategorySection form={form} />
      <DetailsSection form={form} />
      {form.message && (
        <Section title={t('hazardReport.preview')}>
          <Card>
            <Typography variant="label" selectable>
              {form.message.body}
            </Typography>
          </Card>
        </Section>
      )}
    </Screen>
  );
}
