import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ProgressBar, Row, Typography } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useSharingActivity } from '../../hooks/useSharing';

export function QueuingProgress(): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const fraction = useSharingActivity(({ queuingPercent }) => (queuingPercent ?? 100) / 100);
  useAnnouncement(t('sharing.queuing'));
  return (
    <Column gap="sm">
      <Row gap="sm" justify="space-between">
        <Typography variant="label">{t('sharing.queuing')}</Typography>
        <Typography variant="label" color="textMuted" isNumeric>
          {formatPercent(fraction)}
        </Typography>
      </Row>
      <ProgressBar fraction={fraction} label={t('sharing.queuing')} />
    </Column>
  );
}
