import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../components/ErrorNotice';
import { Button, ListGroup, ListItem, Section, SkeletonCards } from '../../components/ui';
import { isSurveyClosed, type Survey } from '../../domain/surveys';
import { useRefreshSurveys, useSurveyListStatus, useSurveys } from '../../hooks/useSurveys';
import { useClock } from '../../hooks/useSystem';
import { SurveyItem } from './SurveyItem';

function SurveyGroup({ surveys }: { surveys: Survey[] }): ReactElement {
  return (
    <ListGroup>
      {surveys.map((survey) => (
        <SurveyItem key={survey.id} survey={survey} />
      ))}
    </ListGroup>
  );
}

/** Stands in for the list while the cache holds no open survey. */
function EmptySurveyGroup(): ReactElement {
  const { t } = useTranslation();
  const listStatus = useSurveyListStatus();
  if (listStatus === 'pending') {
    return <SkeletonCards count={1} />;
  }
  const reason = listStatus === 'failed' ? 'unavailable' : 'empty';
  return (
    <ListGroup>
      <ListItem
        icon={listStatus === 'failed' ? 'cloud-offline-outline' : 'chatbubbles-outline'}
        tone="neutral"
        title={t(`surveys.${reason}.title`)}
        subtitle={t(`surveys.${reason}.message`)}
      />
    </ListGroup>
  );
}

/** Shows the cached surveys, and fetches the list each time the screen gains focus. */
export function SurveyList(): ReactElement {
  const { t } = useTranslation();
  const now = useClock().now();
  const { data: surveys = [], isPending, error, refetch } = useSurveys();
  const { mutate: refreshSurveys } = useRefreshSurveys();
  useFocusEffect(useCallback(() => refreshSurveys(), [refreshSurveys]));
  const openSurveys = surveys.filter((survey) => !isSurveyClosed(survey, now));
  const closedSurveys = surveys.filter((survey) => isSurveyClosed(survey, now));

  function renderOpenSurveys(): ReactElement {
    if (error) {
      return (
        <ErrorNotice error={error}>
          <Button label={t('common.tryAgain')} variant="text" onPress={refetch} />
        </ErrorNotice>
      );
    }
    if (isPending) {
      return <SkeletonCards count={1} />;
    }
    return openSurveys.length > 0 ? <SurveyGroup surveys={openSurveys} /> : <EmptySurveyGroup />;
  }

  return (
    <>
      <Section title={t('surveys.openSection')}>{renderOpenSurveys()}</Section>
      {closedSurveys.length > 0 && (
        <Section title={t('surveys.closedSection')}>
          <SurveyGroup surveys={closedSurveys} />
        </Section>
      )}
    </>
  );
}
