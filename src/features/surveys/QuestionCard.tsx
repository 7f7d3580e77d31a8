import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  MAX_TEXT_ANSWER_LENGTH,
  type SurveyAnswers,
  type SurveyQuestion,
} from '../../../protocol/backend';
import { Card, ChoiceItem, Column, ListGroup, TextField, Typography } from '../../components/ui';
import { getChosenOptions, getTextAnswer, toggleOption } from '../../domain/surveys';
import { spacing } from '../../theme';

/** The character count appears when a text comes near the limit. */
const COUNTED_TEXT_LENGTH = 0.8 * MAX_TEXT_ANSWER_LENGTH;

interface QuestionCardProps {
  question: SurveyQuestion;
  answers: SurveyAnswers;
  onChange: (answer: string | string[]) => void;
}

function TextQuestionCard({ question, answers, onChange }: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const text = getTextAnswer(answers, question);
  const characterCount = t('surveys.characterCount', {
    length: text.length,
    maxLength: MAX_TEXT_ANSWER_LENGTH,
  });
  return (
    <Card>
      <Typography weight="medium" role="heading">
        {question.text}
      </Typography>
      <TextField
        label={t('surveys.answerLabel')}
        aria-label={question.text}
        placeholder={t('surveys.answerPlaceholder')}
        hint={text.length >= COUNTED_TEXT_LENGTH ? characterCount : undefined}
        value={text}
        onChangeText={onChange}
        maxLength={MAX_TEXT_ANSWER_LENGTH}
        multiline
      />
    </Card>
  );
}

function ChoiceQuestionCard({ question, answers, onChange }: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const isSingle = question.kind === 'single';
  const chosenOptions = getChosenOptions(answers, question);
  return (
    <ListGroup role={isSingle ? 'radiogroup' : 'group'} aria-label={question.text}>
      <Column gap="xxs" style={styles.heading}>
        <Typography weight="medium" role="heading">
          {question.text}
        </Typography>
        <Typography variant="label" color="textMuted">
          {t(isSingle ? 'surveys.hints.single' : 'surveys.hints.multi')}
        </Typography>
      </Column>
      {question.options.map((option) => (
        <ChoiceItem
          key={option}
          role={isSingle ? 'radio' : 'checkbox'}
          title={option}
          isChecked={chosenOptions.includes(option)}
          onPress={() => onChange(toggleOption(answers, question, option))}
        />
      ))}
    </ListGroup>
  );
}

export function QuestionCard(props: QuestionCardProps): ReactElement {
  return props.question.kind === 'text' ? (
    <TextQuestionCard {...props} />
  ) : (
    <ChoiceQuestionCard {...props} />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
