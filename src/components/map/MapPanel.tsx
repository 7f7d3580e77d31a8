import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsConnected } from '../../hooks/useIsConnected';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { usePlatformViews } from '../../hooks/useSystem';
import { colors, radii, sizes, spacing } from '../../theme';
import type { Viewport } from './camera';
import { MapButton } from './MapButton';
import { MapCanvas, type MapCanvasProps } from './MapCanvas';
import { calculateMapBounds, toMapBounds, type MapContent } from './mapContent';
import { StreetMapLayer } from './StreetMapLayer';
import { StreetMapNote } from './StreetMapNote';

const NOTHING: never[] = [];

interface MapPanelProps
  extends
    Partial<MapContent>,
    Pick<MapCanvasProps, 'accessibilityLabel' | 'onMarkerPress' | 'onPositionPress'> {
  /** Makes the map a card in a scrolling page. Without it, the map fills its parent. */
  height?: number;
  /** Leaves the lines out of the first view, where they only give the markers their context. */
  isFittedToMarkers?: boolean;
  onExpand?: () => void;
}

/** The canvas, or the street map once the rider has asked for it and its tiles have loaded. */
function MapLayers(canvasProps: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { StreetMap } = usePlatformViews();
  const { isStreetMapEnabled } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  const isConnected = useIsConnected();
  const { lines, markers, cells, bounds, onMarkerPress, onPositionPress } = canvasProps;
  const canvas = <MapCanvas {...canvasProps} />;

  // The street map cannot draw cells.
  if (!StreetMap || cells.length > 0) {
    return canvas;
  }
  if (isStreetMapEnabled && isConnected) {
    return (
      <StreetMapLayer
        // The street map reads its bounds only when it mounts.
        key={JSON.stringify(bounds)}
        {...{ StreetMap, canvas, lines, markers, onMarkerPress, onPositionPress }}
        initialBounds={toMapBounds(bounds)}
        onHide={() => updateSettings({ isStreetMapEnabled: false })}
      />
    );
  }
  return (
    <>
      {canvas}
      {!isStreetMapEnabled && (
        <StreetMapNote
          icon="map-outline"
          title={t('map.streetMap.show')}
          caption={t('map.streetMap.disclosure')}
          onPress={() => updateSettings({ isStreetMapEnabled: true })}
        />
      )}
      {isStreetMapEnabled && isConnected === false && (
        <StreetMapNote icon="cloud-offline-outline" title={t('map.streetMap.offline')} />
      )}
    </>
  );
}

/** Memoise `lines`, `markers` and `cells`. A change of the selection never moves the view. */
export function MapPanel({
  lines = NOTHING,
  markers = NOTHING,
  cells = NOTHING,
  height,
  isFittedToMarkers = false,
  onExpand,
  ...canvasProps
}: MapPanelProps): ReactElement {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const isCard = height !== undefined;
  // An estimate until the first layout, so that the first frame already shows the content.
  const [viewport, setViewport] = useState<Viewport>({
    width: windowSize.width - (isCard ? 2 * spacing.gutter : 0),
    height: height ?? windowSize.height,
  });
  const [firstSelection] = useState(() => markers.filter(({ kind }) => kind === 'selection'));
  const bounds = useMemo(() => {
    const fixedMarkers = markers.filter(({ kind }) => kind !== 'selection');
    const linePoints = isFittedToMarkers ? [] : lines.flatMap((line) => line.points);
    const positions = [...linePoints, ...cells, ...fixedMarkers, ...firstSelection];
    return calculateMapBounds(positions, cells.length > 0);
  }, [lines, markers, cells, firstSelection, isFittedToMarkers]);

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen behind another one can report no size.
        if (layout.width > 0 && layout.height > 0) {
          setViewport({ width: layout.width, height: layout.height });
        }
      }}
      style={isCard ? [styles.card, { height }] : styles.fill}
    >
      <MapLayers
        {...canvasProps}
        {...{ lines, markers, cells, bounds, viewport }}
        isInScrollView={isCard}
      />
      {onExpand && (
        <View style={styles.expandButton}>
          <MapButton icon="expand-outline" label={t('map.expand')} onPress={onExpand} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  card: {
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  expandButton: { position: 'absolute', top: spacing.xxs, left: spacing.xxs },
});
