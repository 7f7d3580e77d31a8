import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, ProgressBar, StatStrip, Typography } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useSyncProgress, type SyncSession } from '../../hooks/useSync';

const UNKNOWN_VALUE = '–';

export function TransferHero({ session }: { session: SyncSession }): ReactElement {
  const { t } = useTranslation();
  const { formatBytes, formatDuration, formatNumber, formatPercent } = useFormatter();
  const isImporting = useSyncProgress(session, ({ stage }) => stage === 'importingRides');
  const { itemNumber, itemCount, transferredAmount, fraction, amountPerSecond, remainingS } =
    useSyncProgress(session, ({ transfer }) => transfer);

  const title = t(isImporting ? 'sync.importingRide' : 'sync.copyingClip', {
    number: formatNumber(itemNumber),
    total: formatNumber(itemCount),
  });
  // Rides pass too quickly to announce each one.
  useAnnouncement(isImporting ? t('sync.importingRides') : title);

  const speed =
    amountPerSecond === null
      ? UNKNOWN_VALUE
      : t('sync.speed', { size: formatBytes(amountPerSecond) });
  const timeLeft = remainingS === null ? UNKNOWN_VALUE : formatDuration(Math.ceil(remainingS));
  const amountStats = isImporting
    ? [{ label: t('sync.stats.imported'), value: formatNumber(transferredAmount) }]
    : [
        { label: t('sync.stats.copied'), value: formatBytes(transferredAmount) },
        { label: t('sync.stats.speed'), value: speed },
      ];

  return (
    <Card variant="navy">
      <Column gap="xs">
        <Typography variant="label" color="primaryOnNavy" isNumeric>
          {title}
        </Typography>
        <Typography variant="display" color="white" isNumeric>
          {formatPercent(fraction)}
        </Typography>
        <ProgressBar fraction={fraction} label={t('sync.progress')} surface="navy" />
      </Column>
      <StatStrip stats={[...amountStats, { label: t('sync.stats.left'), value: timeLeft }]} />
    </Card>
  );
}
