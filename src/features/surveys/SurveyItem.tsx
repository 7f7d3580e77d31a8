import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListItem, Pill, Row } from '../../components/ui';
import { getSurveyState, type Survey, type SurveyState } from '../../domain/surveys';
import { useClock } from '../../hooks/useSystem';
import { spacing, type Tone } from '../../theme';
import { useSurveySummary } from './useSurveySummary';

const PILL_TONES: Record<SurveyState, Tone> = {
  open: 'primary',
  draft: 'primary',
  queued: 'warning',
  sent: 'success',
  failed: 'danger',
  closed: 'neutral',
};

export function SurveyItem({ survey }: { survey: Survey }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useSurveySummary(survey);
  const state = getSurveyState(survey, useClock().now());
  const stateLabel = state === 'open' ? null : t(`surveys.states.${state}`);
  return (
    <ListItem
      icon="chatbubble-ellipses-outline"
      tone={state === 'closed' ? 'neutral' : 'primary'}
      title={survey.title}
      subtitle={summary}
      aria-label={[survey.title, summary, stateLabel].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Survey', { surveyId: survey.id })}
    >
      {stateLabel !== null && (
        <Row style={styles.state}>
          <Pill label={stateLabel} tone={PILL_TONES[state]} />
        </Row>
      )}
    </ListItem>
  );
}

const styles = StyleSheet.create({ state: { marginTop: spacing.xs } });
