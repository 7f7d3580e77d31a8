import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RideEvent } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { ListItem, Pill, Row } from '../ui';
import { formatEventTitle, getEventAppearance } from './eventPresentation';

interface EventItemProps {
  event: RideEvent;
  /** The offset of the event's ride. */
  utcOffsetMinutes: number;
  hasDate?: boolean;
  isClosest?: boolean;
}

function describeClip({ clip }: RideEvent, t: TFunction): string | null {
  switch (clip?.status) {
    case 'ready':
      return t('rides.events.video');
    case 'pending':
    case 'downloading':
    case 'failed':
      return t('rides.events.videoMissing');
    default:
      return null;
  }
}

/** A list item that opens Event detail. */
export function EventItem({
  event,
  utcOffsetMinutes,
  hasDate = false,
  isClosest = false,
}: EventItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isNarrow = useIsNarrow();
  const title = formatEventTitle(event, t, formatter);
  const subtitle = [
    event.at === null && !hasDate
      ? t('rides.events.timeUnknown')
      : formatter.formatInstant(event.at, hasDate ? 'weekdayDateTime' : 'time', utcOffsetMinutes),
    event.type === 'overtake' && event.gapCm === null && t('rides.events.gapUnknown'),
    !hasDate && event.speedKmh !== null && formatter.formatSpeed(event.speedKmh),
    describeClip(event, t),
  ]
    .filter(Boolean)
    .join(' · ');
  const closestLabel = isClosest ? t('rides.events.closest') : null;
  const pillLabel = event.isExcluded ? t('rides.events.excluded') : closestLabel;
  const { icon, tone } = getEventAppearance(event);

  return (
    <ListItem
      {...{ title, subtitle, icon, tone }}
      aria-label={[title, subtitle, pillLabel].filter(Boolean).join(', ')}
      // Without the chevron, the title fits on one line of a narrow screen.
      trailing={isNarrow ? null : undefined}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      {pillLabel !== null && (
        <Row>
          <Pill label={pillLabel} tone={tone} />
        </Row>
      )}
    </ListItem>
  );
}
