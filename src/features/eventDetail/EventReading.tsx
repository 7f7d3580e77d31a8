import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getEventAppearance } from '../../components/rides/eventPresentation';
import { ListGroup, ListItem } from '../../components/ui';
import type { RideEvent } from '../../domain/types';
import { GapGauge } from './GapGauge';

interface EventReadingProps {
  event: RideEvent;
  thresholdCm: number;
}

/** What the sensor measured: a gap against the limit, a fall, or nothing. */
export function EventReading({ event, thresholdCm }: EventReadingProps): ReactElement {
  const { t } = useTranslation();
  if (event.gapCm !== null) {
    return <GapGauge gapCm={event.gapCm} thresholdCm={thresholdCm} isMuted={event.isExcluded} />;
  }
  const isFall = event.type === 'fall';
  return (
    <ListGroup>
      <ListItem
        {...getEventAppearance(event)}
        title={t(isFall ? 'event.fall.title' : 'event.gauge.unknownTitle')}
        subtitle={t(isFall ? 'event.fall.message' : 'event.gauge.unknownMessage')}
      />
    </ListGroup>
  );
}
