import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Pill, Row, Typography } from '../../components/ui';
import { useFormatter } from '../../hooks/useFormatter';

export function PendingCount({ count, isOn }: { count: number; isOn: boolean }): ReactElement {
  const { t } = useTranslation();
  const value = useFormatter().formatNumber(count);
  const unit = t('sharing.pending', { count });
  const status = t(isOn ? 'sharing.on' : 'sharing.off');
  return (
    <Column accessible aria-label={`${value} ${unit}, ${status}`}>
      <Row canWrap gap="sm" justify="space-between">
        <Typography variant="display" isNumeric>
          {value}
        </Typography>
        <Pill label={status} tone={isOn ? 'success' : 'neutral'} />
      </Row>
      <Typography variant="label" color="textMuted">
        {unit}
      </Typography>
    </Column>
  );
}
