import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, Column, Typography } from '../../components/ui';
import { calculateAverageSpeedKmh } from '../../domain/rideSummary';
import type { Ride } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme';

/** The window width, at normal text size, that one column needs. */
const WINDOW_WIDTH_PER_COLUMN = 120;
const MAX_COLUMN_COUNT = 3;
/** Splits "1 h 5 min" so that the units have odd indexes. */
const UNIT_PATTERN = /(\u00a0\S+)/;

interface Stat {
  label: string;
  /** Null when the ride has no such figure. */
  value: string | null;
  isAlert?: boolean;
}

function StatCell({
  label,
  value,
  isAlert = false,
  columnCount,
}: Stat & { columnCount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      aria-label={`${label}: ${value ?? t('rides.stats.unknown')}`}
      justify="space-between"
      style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
    >
      <Typography variant="caption" color="textMuted">
        {label}
      </Typography>
      <Typography variant="title" color={isAlert ? 'danger' : 'text'} isNumeric>
        {(value ?? '–').split(UNIT_PATTERN).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Typography key={index} variant="label" color="textMuted">
              {part}
            </Typography>
          ),
        )}
      </Typography>
    </Column>
  );
}

export function RideStats({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatNumber, formatGap } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / fontScale / WINDOW_WIDTH_PER_COLUMN);
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));
  const speedKmh = calculateAverageSpeedKmh(ride);
  const isAlert = ride.closeOvertakeCount > 0;
  const stats: Stat[] = [
    { label: t('rides.stats.distance'), value: formatDistance(ride.distanceM) },
    { label: t('rides.stats.duration'), value: formatDuration(ride.durationS) },
    {
      label: t('rides.stats.averageSpeed'),
      value: speedKmh === null ? null : `${formatNumber(speedKmh, 1)}\u00a0km/h`,
    },
    { label: t('rides.stats.overtakes'), value: formatNumber(ride.overtakeCount) },
    {
      label: t('rides.stats.closeOvertakes'),
      value: formatNumber(ride.closeOvertakeCount),
      isAlert,
    },
    {
      label: t('rides.stats.minGap'),
      value: ride.minGapCm === null ? null : formatGap(ride.minGapCm),
      isAlert,
    },
  ];
  return (
    <Card style={styles.grid}>
      {stats.map((stat) => (
        <StatCell key={stat.label} {...stat} columnCount={columnCount} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 0, paddingRight: spacing.sm },
});
