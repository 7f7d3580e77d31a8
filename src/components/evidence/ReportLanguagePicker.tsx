import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Language } from '../../domain/types';
import { useSetReportLanguage } from '../../hooks/useEvidence';
import { spacing } from '../../theme';
import { Chip, Row, Typography } from '../ui';

const LANGUAGES: Language[] = ['de', 'en'];

interface ReportLanguagePickerProps {
  packageId: string;
  language: Language;
}

export function ReportLanguagePicker({
  packageId,
  language,
}: ReportLanguagePickerProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useSetReportLanguage(packageId);
  const selectedLanguage = isPending ? variables : language;
  return (
    <Row canWrap justify="space-between" style={styles.picker}>
      <Typography variant="label" color="textMuted">
        {t('evidence.report.language')}
      </Typography>
      <Row canWrap gap="sm" role="radiogroup" aria-label={t('evidence.report.language')}>
        {LANGUAGES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`evidence.report.languages.${option}`)}
            isSelected={option === selectedLanguage}
            onPress={() => mutate(option)}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ picker: { columnGap: spacing.md } });
