import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildEventMarkers } from '../../components/map/eventMarkers';
import { MapPanel } from '../../components/map/MapPanel';
import { EventItem } from '../../components/rides/EventItem';
import { GroupedList } from '../../components/rides/GroupedList';
import { Column, FactItem, ListGroup, Section } from '../../components/ui';
import { findClosestOvertake } from '../../domain/rideSummary';
import { useFormatter } from '../../hooks/useFormatter';
import type { HotspotDetail } from '../../services/rides/hotspotService';
import { mapSizes } from '../../theme/map';

export function HotspotEvents({
  detail: { hotspot, lines, events: entries },
}: {
  detail: HotspotDetail;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const events = useMemo(() => entries.map((entry) => entry.event), [entries]);
  const markers = useMemo(() => buildEventMarkers(events, t, formatter), [events, t, formatter]);
  const closest = findClosestOvertake(events);

  const header = (
    <Column gap="md">
      <MapPanel
        accessibilityLabel={t('hotspots.detail.mapLabel')}
        height={mapSizes.inline}
        lines={lines}
        markers={markers}
        isFittedToMarkers
        onMarkerPress={(eventId) => navigation.navigate('EventDetail', { eventId })}
      />
      <ListGroup>
        <FactItem
          label={t('rides.stats.closeOvertakes')}
          value={formatter.formatNumber(hotspot.closeCount)}
        />
        <FactItem label={t('rides.stats.minGap')} value={formatter.formatGap(hotspot.minGapCm)} />
        <FactItem
          label={t('hotspots.detail.coordinates')}
          value={formatter.formatCoordinates(hotspot)}
        />
      </ListGroup>
      <Section title={t('rides.events.title')} />
    </Column>
  );

  return (
    <GroupedList
      hasBottomBar
      items={entries}
      getKey={({ event }) => event.id}
      renderItem={(entry) => <EventItem {...entry} hasDate isClosest={entry.event === closest} />}
      header={header}
    />
  );
}
