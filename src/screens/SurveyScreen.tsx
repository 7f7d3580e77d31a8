import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorPanel } from '../components/ErrorPanel';
import { Screen, SkeletonCards } from '../components/ui';
import { getSurveyState } from '../domain/surveys';
import { SurveyForm } from '../features/surveys/SurveyForm';
import { SurveyResult } from '../features/surveys/SurveyResult';
import { useSurvey } from '../hooks/useSurveys';
import { useClock } from '../hooks/useSystem';
import type { ScreenProps } from '../navigation/routes';

export function SurveyScreen({ route }: ScreenProps<'Survey'>): ReactElement {
  const { t } = useTranslation();
  const clock = useClock();
  const { data: survey, error, refetch } = useSurvey(route.params.surveyId);

  if (!survey) {
    return (
      <Screen title={t('surveys.title')}>
        {error ? <ErrorPanel error={error} onRetry={refetch} /> : <SkeletonCards />}
      </Screen>
    );
  }
  const state = getSurveyState(survey, clock.now());
  if (state === 'sent' || state === 'queued' || state === 'closed') {
    return <SurveyResult survey={survey} state={state} />;
  }
  return <SurveyForm survey={survey} />;
}
