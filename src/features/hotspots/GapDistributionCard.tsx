import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, Typography } from '../../components/ui';
import type { GapDistribution } from '../../domain/gapDistribution';
import { useFormatter } from '../../hooks/useFormatter';
import { GapHistogram } from './GapHistogram';

interface GapDistributionCardProps {
  distribution: GapDistribution;
  thresholdCm: number;
}

export function GapDistributionCard({
  distribution: { bins, closeCount, overtakeCount, closeShare },
  thresholdCm,
}: GapDistributionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent, formatNumber } = useFormatter();
  return (
    <Card>
      <Row accessible gap="md">
        <Row>
          <Typography variant="display" color={closeCount > 0 ? 'danger' : 'text'}>
            {formatPercent(closeShare)}
          </Typography>
        </Row>
        <Typography variant="label" color="textMuted">
          {t('hotspots.distribution.share', {
            close: formatNumber(closeCount),
            total: formatNumber(overtakeCount),
            count: overtakeCount,
          })}
        </Typography>
      </Row>
      <GapHistogram bins={bins} thresholdCm={thresholdCm} />
    </Card>
  );
}
