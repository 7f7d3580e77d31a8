import { memo, useMemo, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';

import closeOvertakeImage from '../../assets/markers/close-overtake.png';
import endImage from '../../assets/markers/end.png';
import fallImage from '../../assets/markers/fall.png';
import overtakeImage from '../../assets/markers/overtake.png';
import selectionImage from '../../assets/markers/selection.png';
import startImage from '../../assets/markers/start.png';
import { measureSeparationM } from '../domain/distance';
import type { Position, RouteLine } from '../domain/types';
import type { MapBounds, MapMarker, MapMarkerKind, StreetMapProps } from '../platform';
import { colors } from '../theme';

const REGION_PADDING_FACTOR = 1.3;
/** About 300 m, so that a single position still shows its streets. */
const MIN_REGION_SPAN_DEGREES = 0.003;
/** Every marker is a native view, and a ride can have 5,000 events. */
const MAX_MARKER_COUNT = 200;
const ROUTE_WIDTH = 4;
const ANDROID_DASH_LENGTH_PX = 8;
const IOS_DASH_COUNT_PER_DIAGONAL = 60;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Android keeps only the hue of `pinColor`, which turns black into red, so markers are images. */
const MARKER_STYLES: Record<MapMarkerKind, { image: number; zIndex: number }> = {
  overtake: { image: overtakeImage, zIndex: 1 },
  start: { image: startImage, zIndex: 2 },
  end: { image: endImage, zIndex: 2 },
  close_overtake: { image: closeOvertakeImage, zIndex: 3 },
  fall: { image: fallImage, zIndex: 4 },
  selection: { image: selectionImage, zIndex: 5 },
};

function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

function toRegion({ southWest, northEast }: MapBounds): Region {
  const padSpan = (spanDegrees: number): number =>
    Math.max(spanDegrees * REGION_PADDING_FACTOR, MIN_REGION_SPAN_DEGREES);
  return {
    latitude: (southWest.lat + northEast.lat) / 2,
    longitude: (southWest.lon + northEast.lon) / 2,
    latitudeDelta: padSpan(northEast.lat - southWest.lat),
    longitudeDelta: padSpan(northEast.lon - southWest.lon),
  };
}

/** Android measures a dash in pixels, and iOS in metres on the ground. */
function calculateDashLength({ southWest, northEast }: MapBounds): number {
  return Platform.OS === 'ios'
    ? Math.max(1, measureSeparationM(southWest, northEast) / IOS_DASH_COUNT_PER_DIAGONAL)
    : ANDROID_DASH_LENGTH_PX;
}

/** Beyond the limit, ordinary overtakes are left out, and then the close ones that come last. */
function limitMarkers(markers: MapMarker[]): MapMarker[] {
  if (markers.length <= MAX_MARKER_COUNT) {
    return markers;
  }
  return [
    ...markers.filter(({ kind }) => kind !== 'overtake' && kind !== 'close_overtake'),
    ...markers.filter(({ kind }) => kind === 'close_overtake'),
  ].slice(0, MAX_MARKER_COUNT);
}

interface RoutePolylineProps {
  line: RouteLine;
  dashLength: number;
}

const RoutePolyline = memo(function RoutePolyline({ line, dashLength }: RoutePolylineProps) {
  return (
    <Polyline
      coordinates={line.points.map(toLatLng)}
      strokeColor={colors.primary}
      strokeWidth={ROUTE_WIDTH}
      lineDashPattern={line.isGap ? [dashLength, dashLength] : undefined}
    />
  );
});

interface ImageMarkerProps {
  marker: MapMarker;
  onPress: StreetMapProps['onMarkerPress'];
}

const ImageMarker = memo(function ImageMarker({ marker, onPress }: ImageMarkerProps) {
  return (
    <Marker
      {...MARKER_STYLES[marker.kind]}
      coordinate={toLatLng(marker)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={false}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => onPress?.(marker.id)}
    />
  );
});

/** Android crashes when this mounts in a build without a Maps key. */
export function GoogleStreetMap({
  initialBounds,
  lines,
  markers,
  onMarkerPress,
  onPositionPress,
  onLoaded,
}: StreetMapProps): ReactElement {
  const mountedMarkers = useMemo(() => limitMarkers(markers), [markers]);
  const dashLength = calculateDashLength(initialBounds);

  function reportPosition({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press') {
      onPositionPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
    }
  }

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialRegion={toRegion(initialBounds)}
      userInterfaceStyle="light"
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapLoaded={() => onLoaded()}
      onPress={reportPosition}
    >
      {lines.map((line, index) => (
        <RoutePolyline key={index} line={line} dashLength={dashLength} />
      ))}
      {mountedMarkers.map((marker) => (
        <ImageMarker key={marker.id} marker={marker} onPress={onMarkerPress} />
      ))}
    </MapView>
  );
}
