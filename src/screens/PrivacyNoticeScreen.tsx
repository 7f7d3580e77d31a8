import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Screen, Typography } from '../components/ui';
import { MarkdownCard } from '../features/manual/MarkdownCard';
import { useFormatter } from '../hooks/useFormatter';
import { useAppConfig } from '../hooks/useSystem';
import { PRIVACY_NOTICES } from '../i18n/privacyNotice';

export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { operator } = useAppConfig();
  const { language } = useFormatter();
  return (
    <Screen title={t('settings.privacyNotice.title')}>
      <Card>
        <Typography variant="heading" role="heading">
          {t('settings.privacyNotice.operator')}
        </Typography>
        <Typography selectable>
          {operator
            ? `${operator.name}\n${operator.contact}`
            : t('settings.privacyNotice.noOperator')}
        </Typography>
      </Card>
      <MarkdownCard markdown={PRIVACY_NOTICES[language]} />
    </Screen>
  );
}
