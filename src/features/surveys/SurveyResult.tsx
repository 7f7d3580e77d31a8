import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListGroup,
  ListItem,
  MessageView,
  Screen,
  Section,
  SymbolIllustration,
  type IconName,
} from '../../components/ui';
import { normalizeAnswers, type Survey } from '../../domain/surveys';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Tone } from '../../theme';
import { useSurveySummary } from './useSurveySummary';

type ResultState = 'sent' | 'queued' | 'closed';

const SYMBOLS: Record<ResultState, { icon: IconName; tone: Tone }> = {
  sent: { icon: 'checkmark-done', tone: 'success' },
  queued: { icon: 'time-outline', tone: 'warning' },
  closed: { icon: 'lock-closed-outline', tone: 'neutral' },
};

/** A survey that takes no more input, with the rider's answers if there are any. */
export function SurveyResult({
  survey,
  state,
}: {
  survey: Survey;
  state: ResultState;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useSurveySummary(survey);
  const { questions, answer } = survey;
  const answers = new Map(Object.entries(normalizeAnswers(answer?.answers ?? {}, questions)));
  const hasAnswers = answers.size > 0;
  const result = state === 'closed' && hasAnswers ? 'closedUnsent' : state;
  const title = t(`surveys.results.${result}.title`);
  useAnnouncement(title);

  return (
    <Screen
      title={t('surveys.title')}
      subtitle={summary}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <MessageView
        illustration={<SymbolIllustration {...SYMBOLS[state]} />}
        title={title}
        message={t(`surveys.results.${result}.message`)}
      />
      {hasAnswers && (
        <Section title={survey.title}>
          <ListGroup>
            {questions.map(({ id, text }) => (
              <ListItem
                key={id}
                title={text}
                subtitle={[answers.get(id) ?? t('surveys.skipped')].flat().join('\n')}
              />
            ))}
            {answer?.contactEmail ? (
              <ListItem title={t('surveys.contact.title')} subtitle={answer.contactEmail} />
            ) : null}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
