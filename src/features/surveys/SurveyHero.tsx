import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SurveyAnswers } from '../../../protocol/backend';
import { Card, Column, ProgressBar, Typography } from '../../components/ui';
import { countAnsweredQuestions, type Survey } from '../../domain/surveys';

interface SurveyHeroProps {
  survey: Survey;
  answers: SurveyAnswers;
}

export function SurveyHero({
  survey: { title, questions },
  answers,
}: SurveyHeroProps): ReactElement {
  const { t } = useTranslation();
  const answeredCount = countAnsweredQuestions(answers, questions);
  const progress = t('surveys.progress', { answeredCount, totalCount: questions.length });
  return (
    <Card variant="navy">
      <Column gap="sm">
        <Typography variant="heading" color="white" role="heading">
          {title}
        </Typography>
        <Typography variant="label" color="primaryPale">
          {t('surveys.intro')}
        </Typography>
      </Column>
      <Column gap="sm">
        <ProgressBar surface="navy" fraction={answeredCount / questions.length} label={progress} />
        <Typography variant="caption" color="primaryOnNavy" aria-hidden>
          {progress}
        </Typography>
      </Column>
    </Card>
  );
}
