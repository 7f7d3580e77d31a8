import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EventItem } from '../../components/rides/EventItem';
import { GroupedList } from '../../components/rides/GroupedList';
import {
  Chip,
  Column,
  ListGroup,
  ListItem,
  Notice,
  Row,
  Section,
  Typography,
} from '../../components/ui';
import { findClosestOvertake } from '../../domain/rideSummary';
import { useFormatter } from '../../hooks/useFormatter';
import type { RideDetail } from '../../services/rides/rideService';
import { spacing } from '../../theme';
import { RideMap } from './RideMap';
import { RideStats } from './RideStats';

/** A longer list gets a filter, and its closest overtake is repeated above it. */
const MAX_SHORT_LIST_LENGTH = 6;

function RideFootnote({ detail: { ride, lines } }: { detail: RideDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatGap } = useFormatter();
  const sentences = [
    t('rides.detail.origin', { name: ride.deviceName, threshold: formatGap(ride.thresholdCm) }),
    lines.some((line) => line.isGap) && t('rides.detail.gapNote'),
    ride.hasRebuiltTimes && t('rides.detail.rebuiltTimes'),
  ];
  return (
    <Typography variant="label" color="textMuted">
      {sentences.filter(Boolean).join(' ')}
    </Typography>
  );
}

export function RideOverview({ detail }: { detail: RideDetail }): ReactElement {
  const { t } = useTranslation();
  const { ride, events } = detail;
  const { utcOffsetMinutes } = ride;
  const [isFilterOn, setIsFilterOn] = useState(false);
  const closest = useMemo(() => findClosestOvertake(events), [events]);
  const incidents = useMemo(
    () => events.filter((event) => event.type !== 'overtake' && !event.isExcluded),
    [events],
  );
  const isLong = events.length > MAX_SHORT_LIST_LENGTH;
  const canFilter = isLong && incidents.length > 0 && incidents.length < events.length;

  const header = (
    <Column gap="md">
      {ride.startedAt === null && (
        <Notice icon="time-outline" message={t('rides.detail.unsetClock')} />
      )}
      <RideMap detail={detail} />
      <RideStats ride={ride} />
      {isLong && closest && (
        <Section title={t('rides.events.closestOvertake')}>
          <ListGroup>
            <EventItem event={closest} utcOffsetMinutes={utcOffsetMinutes} />
          </ListGroup>
        </Section>
      )}
      <Column gap="sm">
        <Row justify="space-between" canWrap style={styles.heading}>
          <Typography variant="heading" role="heading">
            {t('rides.events.title')}
          </Typography>
          {canFilter && (
            <Chip
              icon={isFilterOn ? 'checkmark' : 'warning-outline'}
              label={t('rides.events.incidentsOnly')}
              isSelected={isFilterOn}
              onPress={() => setIsFilterOn(!isFilterOn)}
            />
          )}
        </Row>
        {events.length === 0 && (
          <ListGroup>
            <ListItem
              icon="checkmark"
              tone="success"
              title={t('rides.events.none')}
              subtitle={t('rides.events.noneMessage')}
            />
          </ListGroup>
        )}
      </Column>
    </Column>
  );

  return (
    <GroupedList
      items={canFilter && isFilterOn ? incidents : events}
      getKey={(event) => event.id}
      renderItem={(event) => (
        <EventItem
          event={event}
          utcOffsetMinutes={utcOffsetMinutes}
          isClosest={event === closest && ride.overtakeCount > 1}
        />
      )}
      header={header}
      footer={<RideFootnote detail={detail} />}
    />
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm, columnGap: spacing.sm } });
