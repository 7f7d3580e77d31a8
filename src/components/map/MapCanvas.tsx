import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { unprojectFromPlane, type PlaneBounds } from '../../domain/mercator';
import type { Position } from '../../domain/types';
import { colors, sizes, spacing } from '../../theme';
import {
  fitCamera,
  getViewportCenter,
  toPlanePoint,
  toScreenPoint,
  type Camera,
  type ScreenPoint,
  type Viewport,
} from './camera';
import { MapButton } from './MapButton';
import type { MapContent } from './mapContent';
import { MapDrawing } from './MapDrawing';
import { placeMarkers, projectMarkers, type Box } from './markerLayout';
import { MarkerOverlay } from './MarkerOverlay';
import { ScaleBar } from './ScaleBar';
import { useMapCamera } from './useMapCamera';

const ZOOM_STEP = 2;
const BUTTON_COLUMN_WIDTH = sizes.touchTarget + spacing.xxs;
/** Zoom in, zoom out and reset. */
const BUTTON_COLUMN_HEIGHT = 3 * sizes.touchTarget;
/** Leaves room for a label above the topmost marker, for the buttons and for the scale bar. */
const FIT_INSETS = {
  top: BUTTON_COLUMN_WIDTH,
  right: BUTTON_COLUMN_WIDTH + spacing.md,
  bottom: sizes.touchTarget + spacing.md,
  left: spacing.xl + spacing.xs,
};

export interface MapCanvasProps extends MapContent {
  accessibilityLabel: string;
  bounds: PlaneBounds;
  viewport: Viewport;
  isInScrollView: boolean;
  onMarkerPress?: (markerId: string) => void;
  onPositionPress?: (position: Position) => void;
}

/** The full-screen button, the zoom buttons, and the scale bar with the street map's button. */
function listControlBoxes({ width, height }: Viewport): Box[] {
  return [
    { left: 0, top: 0, width: sizes.touchTarget, height: sizes.touchTarget },
    {
      left: width - BUTTON_COLUMN_WIDTH,
      top: 0,
      width: BUTTON_COLUMN_WIDTH,
      height: BUTTON_COLUMN_HEIGHT,
    },
    { left: 0, top: height - sizes.touchTarget, width, height: sizes.touchTarget },
  ];
}

interface DrawnContentProps
  extends MapContent, Pick<MapCanvasProps, 'accessibilityLabel' | 'viewport' | 'onMarkerPress'> {
  camera: Camera;
}

const DrawnContent = memo(function DrawnContent({
  accessibilityLabel,
  markers,
  onMarkerPress,
  ...drawingProps
}: DrawnContentProps) {
  const { camera, viewport } = drawingProps;
  const projectedMarkers = useMemo(() => projectMarkers(markers), [markers]);
  const placedMarkers = placeMarkers(
    projectedMarkers,
    camera,
    viewport,
    listControlBoxes(viewport),
  );
  return (
    <>
      <View accessible role="img" aria-label={accessibilityLabel} style={StyleSheet.absoluteFill}>
        <MapDrawing {...drawingProps} placedMarkers={placedMarkers} />
      </View>
      <MarkerOverlay placedMarkers={placedMarkers} onPress={onMarkerPress} />
    </>
  );
});

/** The map without tiles. It makes no request. */
export function MapCanvas({
  bounds,
  isInScrollView,
  onPositionPress,
  ...contentProps
}: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { viewport } = contentProps;
  const { camera, drawnCamera, hasMoved, gesture, zoom, reset } = useMapCamera({
    fittedCamera: fitCamera(bounds, viewport, FIT_INSETS),
    viewport,
    isInScrollView,
    onTap: onPositionPress && reportPosition,
  });
  const offset = toScreenPoint(drawnCamera.origin, camera);
  const transform = [
    { translateX: offset.x },
    { translateY: offset.y },
    { scale: camera.scale / drawnCamera.scale },
  ];
  const center = getViewportCenter(viewport);

  function reportPosition(point: ScreenPoint): void {
    onPositionPress?.(unprojectFromPlane(toPlanePoint(point, camera)));
  }

  return (
    <View style={styles.canvas}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View collapsable={false} style={[styles.content, { transform }]}>
            <DrawnContent {...contentProps} camera={drawnCamera} />
          </View>
        </View>
      </GestureDetector>
      <ScaleBar camera={camera} viewport={viewport} />
      <View style={styles.buttons}>
        <MapButton icon="add" label={t('map.zoomIn')} onPress={() => zoom(ZOOM_STEP, center)} />
        <MapButton
          icon="remove"
          label={t('map.zoomOut')}
          onPress={() => zoom(1 / ZOOM_STEP, center)}
        />
        {onPositionPress && (
          <MapButton
            icon="locate-outline"
            label={t('map.chooseCenter')}
            onPress={() => reportPosition(center)}
          />
        )}
        {hasMoved && <MapButton icon="scan-outline" label={t('map.resetView')} onPress={reset} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, backgroundColor: colors.field },
  content: { position: 'absolute', inset: 0, transformOrigin: 'top left' },
  buttons: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
});
