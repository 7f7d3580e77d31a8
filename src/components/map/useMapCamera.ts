import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { spacing } from '../../theme';
import {
  isWithinOverscan,
  panCamera,
  zoomCamera,
  type Camera,
  type ScreenPoint,
  type Viewport,
} from './camera';

const PAN_THRESHOLD = 10;
/** A drag that starts this close to the left edge belongs to the iOS back swipe. */
const BACK_SWIPE_WIDTH = spacing.xl;

interface MapCameraOptions {
  fittedCamera: Camera;
  viewport: Viewport;
  /** Until the rider has moved such a map, a vertical drag scrolls the page. */
  isInScrollView: boolean;
  onTap?: (point: ScreenPoint) => void;
}

interface Cameras {
  camera: Camera;
  /** Lags behind `camera` during a gesture, because redrawing takes longer than a frame. */
  drawnCamera: Camera;
}

interface MapCamera extends Cameras {
  hasMoved: boolean;
  gesture: ComposedGesture;
  zoom(factor: number, focus: ScreenPoint): void;
  reset(): void;
}

export function useMapCamera({
  fittedCamera,
  viewport,
  isInScrollView,
  onTap,
}: MapCameraOptions): MapCamera {
  const fittedCameras = { camera: fittedCamera, drawnCamera: fittedCamera };
  const [movedCameras, setMovedCameras] = useState<Cameras | null>(null);
  const hasMoved = movedCameras !== null;

  function moveCamera(transformCamera: (camera: Camera) => Camera): void {
    setMovedCameras((current) => {
      const { camera: previousCamera, drawnCamera } = current ?? fittedCameras;
      const camera = transformCamera(previousCamera);
      const canKeepDrawing = isWithinOverscan(camera, drawnCamera, viewport);
      return { camera, drawnCamera: canKeepDrawing ? drawnCamera : camera };
    });
  }

  function redrawMap(): void {
    setMovedCameras((current) => current && { ...current, drawnCamera: current.camera });
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .runOnJS(true)
    .averageTouches(true)
    .hitSlop({ left: -BACK_SWIPE_WIDTH })
    .onChange(({ changeX, changeY }) =>
      moveCamera((camera) => panCamera(camera, { x: changeX, y: changeY })),
    )
    .onEnd(redrawMap);
  if (isInScrollView && !hasMoved) {
    pan.activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD]).failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD]);
  }
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      moveCamera((camera) => zoomCamera(camera, scaleChange, { x: focalX, y: focalY })),
    )
    .onEnd(redrawMap);
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .enabled(onTap !== undefined)
    .maxDistance(PAN_THRESHOLD)
    .onStart(({ x, y }) => onTap?.({ x, y }));

  return {
    ...(movedCameras ?? fittedCameras),
    hasMoved,
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap),
    zoom(factor, focus) {
      moveCamera((camera) => zoomCamera(camera, factor, focus));
      redrawMap();
    },
    reset: () => setMovedCameras(null),
  };
}
