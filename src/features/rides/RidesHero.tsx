import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Skeleton, StatStrip, Typography } from '../../components/ui';
import { CHART_WEEK_COUNT, type WeekTotals } from '../../domain/weeklyTotals';
import { useFormatter } from '../../hooks/useFormatter';
import { colors, radii, sizes, spacing } from '../../theme';
import { chartSizes } from '../../theme/charts';
import { formatDayRange } from './dayFormat';
import { SyncButton } from './SyncButton';
import { WeeklyChart } from './WeeklyChart';

const CURRENT_WEEK_INDEX = CHART_WEEK_COUNT - 1;

function WeekStats({ week }: { week: WeekTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatGap } = useFormatter();
  return (
    <StatStrip
      stats={[
        { label: t('rides.week.rides'), value: formatNumber(week.rideCount) },
        { label: t('rides.week.close'), value: formatNumber(week.closeOvertakeCount) },
        {
          label: t('rides.week.closest'),
          value: week.minGapCm === null ? '–' : formatGap(week.minGapCm),
        },
      ]}
    />
  );
}

interface RidesHeroProps {
  /** Undefined while the totals load, and after that has failed. */
  weeks: WeekTotals[] | undefined;
  /** False leaves room for an empty or error state. */
  hasChart: boolean;
  hasSyncButton: boolean;
}

export function RidesHero({ weeks, hasChart, hasSyncButton }: RidesHeroProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState(CURRENT_WEEK_INDEX);
  const week = weeks?.[selectedIndex];
  const weekName =
    week && selectedIndex !== CURRENT_WEEK_INDEX
      ? formatDayRange(week, formatter)
      : t('rides.week.current');

  return (
    <View style={styles.hero}>
      <View style={styles.overscroll} />
      <Row gap="md" justify="space-between" canWrap>
        <Column accessible>
          <Typography variant="label" color="primaryOnNavy">
            {weekName}
          </Typography>
          <Typography variant="display" color="white" isNumeric>
            {week ? formatter.formatKilometers(week.distanceM) : '–'}
            <Typography color="primaryOnNavy" weight="medium">
              {'  km'}
            </Typography>
          </Typography>
        </Column>
        {hasSyncButton && <SyncButton />}
      </Row>
      {hasChart && !weeks && (
        <View style={styles.skeleton}>
          <Skeleton height={chartSizes.weeklyHeight + sizes.control} color="navyRaised" />
        </View>
      )}
      {hasChart && weeks && week && (
        <>
          <WeeklyChart
            weeks={weeks}
            selectedIndex={selectedIndex}
            valueText={t('rides.week.chartValue', {
              week: weekName,
              distance: formatter.formatDistance(week.distanceM),
            })}
            onSelect={setSelectedIndex}
          />
          <WeekStats week={week} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    padding: spacing.gutter,
    paddingTop: spacing.lg,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.navy,
  },
  // iOS reveals what is above the list when the rider pulls it down.
  overscroll: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: '-400%',
    height: '400%',
    backgroundColor: colors.navy,
  },
  skeleton: { marginTop: spacing.md },
});
