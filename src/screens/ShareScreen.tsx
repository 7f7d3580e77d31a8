import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListGroup, ListItem, Screen, Section } from '../components/ui';
import { ConnectionNotice } from '../features/sharing/ConnectionNotice';
import { SharingCard } from '../features/sharing/SharingCard';
import { SharingRules } from '../features/sharing/SharingRules';
import { SurveyList } from '../features/surveys/SurveyList';
import { SurveysOffSection } from '../features/surveys/SurveysOffSection';
import { useSettings } from '../hooks/useSettings';
import { useAppConfig } from '../hooks/useSystem';

export function ShareScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { consent } = useSettings();
  const hasBackend = useAppConfig().backendUrl !== null;
  return (
    <Screen isTab title={t('sharing.title')} subtitle={t('sharing.subtitle')}>
      {(consent.shareStats || consent.surveys || !hasBackend) && <ConnectionNotice />}
      <SharingCard />
      {hasBackend && (consent.surveys ? <SurveyList /> : <SurveysOffSection />)}
      <ListGroup>
        <ListItem
          icon="flag-outline"
          title={t('hazardReport.action')}
          onPress={() => navigation.navigate('HazardReport')}
        />
      </ListGroup>
      <Section title={t('sharing.rules.title')}>
        <Card>
          <SharingRules />
        </Card>
      </Section>
    </Screen>
  );
}
