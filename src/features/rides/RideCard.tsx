import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RouteThumbnail } from '../../components/rides/RouteThumbnail';
import { cardStyles, Column, Pill, Row, Touchable, Typography } from '../../components/ui';
import type { SummarizedRide } from '../../domain/rideSummary';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { spacing } from '../../theme';

export const RideCard = memo(function RideCard({ ride }: { ride: SummarizedRide }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatInstant, formatDistance, formatDuration } = useFormatter();
  const hasSidePills = !useIsNarrow();
  const title = formatInstant(ride.startedAt, 'weekdayDateTime', ride.utcOffsetMinutes);
  const subtitle = `${formatDistance(ride.distanceM)} · ${formatDuration(ride.durationS)}`;
  const fallLabel = ride.fallCount > 0 ? t('rides.fallCount', { count: ride.fallCount }) : null;
  const count = ride.closeOvertakeCount;
  const pills = (
    <>
      {fallLabel !== null && <Pill label={fallLabel} tone="fall" />}
      <Pill label={t('rides.closeCount', { count })} tone={count > 0 ? 'danger' : 'neutral'} />
    </>
  );

  return (
    <Touchable
      aria-label={[title, subtitle, t('rides.closeOvertakeCount', { count }), fallLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
      style={[cardStyles.light, styles.card]}
    >
      <RouteThumbnail ride={ride} />
      <Column isFlexible gap="xxs">
        <Typography weight="medium">{title}</Typography>
        <Typography variant="label" color="textMuted">
          {subtitle}
        </Typography>
        {!hasSidePills && (
          <Row gap="xs" canWrap style={styles.pillRow}>
            {pills}
          </Row>
        )}
      </Column>
      {hasSidePills && (
        <Column gap="xs" align="flex-end">
          {pills}
        </Column>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm + spacing.xxs,
  },
  pillRow: { marginTop: spacing.xxs },
});
