import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MapPanel } from '../../components/map/MapPanel';
import { Column, Icon, IconButton, Row, Skeleton, Typography } from '../../components/ui';
import type { Position } from '../../domain/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { useNearbyRouteLines } from '../../hooks/useHazardReport';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useSettings } from '../../hooks/useSettings';
import { usePlatformViews } from '../../hooks/useSystem';
import type { MapMarker } from '../../platform';
import { sizes } from '../../theme';
import { mapSizes } from '../../theme/map';

interface PlacePickerProps {
  position: Position | null;
  onChange: (position: Position | null) => void;
}

export function PlacePicker({ position, onChange }: PlacePickerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatter();
  const { StreetMap } = usePlatformViews();
  const { isStreetMapEnabled } = useSettings();
  const isConnected = useIsConnected();
  const [initialPosition] = useState(position);
  // The routes only help to find the place, so the picker also works when they fail to load.
  const { data: lines, isPending } = useNearbyRouteLines(initialPosition);
  const markers = useMemo((): MapMarker[] => {
    const accessibilityLabel = t('hazardReport.place.markerLabel');
    return position ? [{ ...position, id: 'place', kind: 'selection', accessibilityLabel }] : [];
  }, [position, t]);
  const choice = position
    ? t('hazardReport.place.chosen', { coordinates: formatCoordinates(position) })
    : undefined;
  useAnnouncement(choice);

  // A tap on a blank canvas would put arbitrary coordinates into the report.
  const hasContent = initialPosition !== null || Boolean(lines?.length);
  const canChoose = hasContent || Boolean(StreetMap && isStreetMapEnabled && isConnected);

  if (isPending) {
    return <Skeleton height={mapSizes.inline} radius="card" />;
  }
  if (!hasContent && !StreetMap) {
    return null;
  }
  return (
    <Column>
      <MapPanel
        accessibilityLabel={t('hazardReport.place.mapLabel')}
        height={mapSizes.inline}
        lines={lines}
        markers={markers}
        isFittedToMarkers={initialPosition !== null}
        onPositionPress={canChoose ? onChange : undefined}
      />
      <Row gap="xs" style={styles.caption}>
        <Icon name="location-outline" color="textMuted" size={sizes.iconMedium} />
        <Column isFlexible>
          <Typography variant="label" color="textMuted">
            {choice ?? t(`hazardReport.place.${canChoose ? 'prompt' : 'noOrientation'}`)}
          </Typography>
        </Column>
        {position && (
          <IconButton
            icon="close-circle-outline"
            color="textMuted"
            label={t('hazardReport.place.clear')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ caption: { minHeight: sizes.touchTarget } });
