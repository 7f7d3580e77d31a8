import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildEventMarkers } from '../../components/map/eventMarkers';
import type { LabeledMarker } from '../../components/map/mapContent';
import { MapPanel } from '../../components/map/MapPanel';
import { ListGroup, ListItem } from '../../components/ui';
import type { RouteLine } from '../../domain/types';
import { useFormatter } from '../../hooks/useFormatter';
import type { RideDetail } from '../../services/rides/rideService';
import { mapSizes } from '../../theme/map';

function buildTerminalMarkers(lines: RouteLine[], t: TFunction): LabeledMarker[] {
  const start = lines[0]?.points[0];
  const end = lines.at(-1)?.points.at(-1);
  if (!start || !end) {
    return [];
  }
  return [
    { ...start, id: 'start', kind: 'start', accessibilityLabel: t('map.start') },
    { ...end, id: 'end', kind: 'end', accessibilityLabel: t('map.end') },
  ];
}

interface RideMapProps {
  detail: RideDetail;
  isFullScreen?: boolean;
}

export function RideMap({
  detail: { ride, lines, events },
  isFullScreen = false,
}: RideMapProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const markers = useMemo(
    () => [...buildEventMarkers(events, t, formatter), ...buildTerminalMarkers(lines, t)],
    [events, lines, t, formatter],
  );

  function openEvent(markerId: string): void {
    // The street map also reports a press on the start or the end.
    if (events.some((event) => event.id === markerId)) {
      navigation.navigate('EventDetail', { eventId: markerId });
    }
  }

  if (markers.length === 0 && !isFullScreen) {
    return (
      <ListGroup>
        <ListItem
          icon="map-outline"
          tone="neutral"
          title={t('rides.detail.noRoute')}
          subtitle={t('rides.detail.noRouteMessage')}
        />
      </ListGroup>
    );
  }
  return (
    <MapPanel
      accessibilityLabel={t('rides.detail.mapLabel', {
        distance: formatter.formatDistance(ride.distanceM),
        close: ride.closeOvertakeCount,
        falls: ride.fallCount,
      })}
      lines={lines}
      markers={markers}
      onMarkerPress={openEvent}
      height={isFullScreen ? undefined : mapSizes.inline}
      onExpand={
        isFullScreen ? undefined : () => navigation.navigate('RideMap', { rideId: ride.id })
      }
    />
  );
}
