import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabeledMarker } from '../../components/map/mapContent';
import { MapPanel } from '../../components/map/MapPanel';
import { GroupedList } from '../../components/rides/GroupedList';
import { Column, ListGroup, ListItem, Section, Typography } from '../../components/ui';
import type { HotspotPeriod } from '../../domain/hotspots';
import type { HotspotOverview } from '../../services/rides/hotspotService';
import { mapSizes } from '../../theme/map';
import { GapDistributionCard } from './GapDistributionCard';
import { HotspotItem } from './HotspotItem';

/** Years of rides give hundreds of places; the map shows the highest ranks. */
const MAX_MAPPED_HOTSPOT_COUNT = 50;

interface HotspotRankingProps {
  overview: HotspotOverview;
  period: HotspotPeriod;
  periodPicker: ReactElement;
}

export function HotspotRanking({
  overview: { hotspots, lines, distribution, thresholdCm },
  period,
  periodPicker,
}: HotspotRankingProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markers = useMemo(
    () =>
      hotspots
        .slice(0, MAX_MAPPED_HOTSPOT_COUNT)
        .map(({ id, lat, lon, closeCount }, index): LabeledMarker => ({
          id,
          lat,
          lon,
          kind: 'close_overtake',
          label: String(index + 1),
          accessibilityLabel: t('map.eventMarker', {
            description: `${t('hotspots.name', { rank: index + 1 })}, ${t('hotspots.closeCount', { count: closeCount })}`,
          }),
        })),
    [hotspots, t],
  );

  function openHotspot(hotspotId: string): void {
    navigation.navigate('HotspotDetail', { hotspotId, period });
  }

  const header = (
    <Column gap="md">
      {periodPicker}
      {hotspots.length > 0 ? (
        <MapPanel
          key={period}
          accessibilityLabel={t('hotspots.mapLabel', { count: markers.length })}
          height={mapSizes.inline}
          lines={lines}
          markers={markers}
          isFittedToMarkers
          onMarkerPress={openHotspot}
        />
      ) : (
        <ListGroup>
          <ListItem
            icon="checkmark"
            tone="success"
            title={t('hotspots.noHotspots.title')}
            subtitle={t('hotspots.noHotspots.message')}
          />
        </ListGroup>
      )}
      <GapDistributionCard distribution={distribution} thresholdCm={thresholdCm} />
      {hotspots.length > 0 && <Section title={t('hotspots.ranking')} />}
    </Column>
  );

  return (
    <GroupedList
      items={hotspots}
      getKey={(hotspot) => hotspot.id}
      renderItem={(hotspot, index) => (
        <HotspotItem hotspot={hotspot} rank={index + 1} onPress={() => openHotspot(hotspot.id)} />
      )}
      header={header}
      footer={
        <Typography variant="label" color="textMuted">
          {t('hotspots.rankingNote')}
        </Typography>
      }
    />
  );
}
