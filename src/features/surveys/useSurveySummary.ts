import { useTranslation } from 'react-i18next';

import { isSurveyClosed, type Survey } from '../../domain/surveys';
import { useFormatter } from '../../hooks/useFormatter';
import { useClock } from '../../hooks/useSystem';

/** "3 questions · closes 31 Jan" */
export function useSurveySummary(survey: Survey): string {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const isClosed = isSurveyClosed(survey, useClock().now());
  const questionCount = t('surveys.questionCount', { count: survey.questions.length });
  const date = formatInstant(survey.closesAt, 'date');
  return `${questionCount} · ${t(isClosed ? 'surveys.closedOn' : 'surveys.closesOn', { date })}`;
}
