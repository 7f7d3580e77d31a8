import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, IconBadge, Row, Section, Typography } from '../../components/ui';
import { useUpdateSettings } from '../../hooks/useSettings';

export function SurveysOffSection(): ReactElement {
  const { t } = useTranslation();
  const { mutate: updateSettings } = useUpdateSettings();
  return (
    <Section title={t('surveys.openSection')}>
      <Card>
        <Row gap="md" align="flex-start" accessible>
          <IconBadge icon="chatbubbles-outline" tone="neutral" />
          <Column isFlexible gap="xxs">
            <Typography>{t('surveys.off.title')}</Typography>
            <Typography variant="label" color="textMuted">
              {t('surveys.off.message')}
            </Typography>
          </Column>
        </Row>
        <Button
          label={t('surveys.off.action')}
          variant="secondary"
          onPress={() => updateSettings({ consent: { surveys: true } })}
        />
      </Card>
    </Section>
  );
}
