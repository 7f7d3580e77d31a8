import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FormProblem } from '../../components/FormProblem';
import { Button, Screen } from '../../components/ui';
import { findDraftProblem, type Survey, type SurveyDraft } from '../../domain/surveys';
import { useSaveDraft, useSubmitAnswer } from '../../hooks/useSurveys';
import { ContactCard } from './ContactCard';
import { QuestionCard } from './QuestionCard';
import { SurveyHero } from './SurveyHero';
import { useSurveySummary } from './useSurveySummary';

const EMPTY_DRAFT: SurveyDraft = { answers: {}, contactEmail: null };

/** Every change is stored as a draft, so leaving the screen loses nothing. */
export function SurveyForm({ survey }: { survey: Survey }): ReactElement {
  const { t } = useTranslation();
  const summary = useSurveySummary(survey);
  const { mutate: saveDraft } = useSaveDraft(survey.id);
  const submitAnswer = useSubmitAnswer(survey.id);
  const [draft, setDraft] = useState<SurveyDraft>(survey.answer ?? EMPTY_DRAFT);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const { questions } = survey;
  const draftProblem = findDraftProblem(draft, questions);
  const hasFailed = survey.answer?.status === 'failed';
  const rejection = hasFailed && !submitAnswer.isPending ? 'rejected' : null;
  const problem = (wasSubmitted ? draftProblem : null) ?? rejection;

  function changeDraft(change: Partial<SurveyDraft>): void {
    const nextDraft = { ...draft, ...change };
    setDraft(nextDraft);
    saveDraft(nextDraft);
  }

  function submitDraft(): void {
    setWasSubmitted(true);
    if (draftProblem === null) {
      Keyboard.dismiss();
      submitAnswer.mutate(draft);
    }
  }

  const footer = (
    <>
      {problem !== null && <FormProblem message={t(`surveys.errors.${problem}`)} />}
      <Button
        label={t(hasFailed ? 'common.tryAgain' : 'surveys.submit')}
        isBusy={submitAnswer.isPending}
        onPress={submitDraft}
      />
    </>
  );

  return (
    <Screen title={t('surveys.title')} subtitle={summary} footer={footer}>
      <SurveyHero survey={survey} answers={draft.answers} />
      {questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          answers={draft.answers}
          onChange={(answer) =>
            changeDraft({ answers: { ...draft.answers, [question.id]: answer } })
          }
        />
      ))}
      <ContactCard
        email={draft.contactEmail}
        isInvalid={problem === 'invalidEmail'}
        onChange={(contactEmail) => changeDraft({ contactEmail })}
      />
    </Screen>
  );
}
