import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapPanel } from '../../components/map/MapPanel';
import { Card, Icon, Row, Section, Skeleton, TextField, Typography } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useNearbyRouteLines } from '../../hooks/useHazardReport';
import type { MapMarker } from '../../platform';
import { sizes } from '../../theme';
import { mapSizes } from '../../theme/map';
import type { HazardForm } from './useHazardForm';

const MAX_PLACE_NAME_LENGTH = 200;

export function PlaceSection({ form }: { form: HazardForm }): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatter();
  const { position, placeName } = form.values;
  const [initialPosition] = useState(position);
  // The routes only help to find the place, so the map also works when they fail to load.
  const { data: lines, isPending } = useNearbyRouteLines(initialPosition);
  const markers = useMemo((): MapMarker[] => {
    const accessibilityLabel = t('hazardReport.place.markerLabel');
    return position ? [{ ...position, id: 'place', kind: 'selection', accessibilityLabel }] : [];
  }, [position, t]);
  const choice = position
    ? t('hazardReport.place.chosen', { coordinates: formatCoordinates(position) })
    : undefined;
  useAnnouncement(choice);

  return (
    <Section title={t('hazardReport.place.section')}>
      {isPending ? (
        <Skeleton height={mapSizes.inline} radius="card" />
      ) : (
        <MapPanel
          accessibilityLabel={t('hazardReport.place.mapLabel')}
          height={mapSizes.inline}
          lines={lines}
          markers={markers}
          onPositionPress={(pressedPosition) => form.changeValues({ position: pressedPosition })}
        />
      )}
      <Row gap="xs">
        <Icon name="location-outline" color="textMuted" size={sizes.iconMedium} />
        <Typography variant="label" color="textMuted" isNumeric>
          {choice ?? t('hazardReport.place.prompt')}
        </Typography>
      </Row>
      <Card>
        <TextField
          label={t('hazardReport.place.name')}
          placeholder={t('hazardReport.place.namePlaceholder')}
          value={placeName}
          onChangeText={(text) => form.changeValues({ placeName: text })}
          maxLength={MAX_PLACE_NAME_LENGTH}
          enterKeyHint="done"
        />
      </Card>
    </Section>
  );
}
