import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { spacing } from '../../theme';
import { panCamera, zoomCamera, type Camera, type ScreenPoint } from './camera';

const PAN_THRESHOLD = 10;
/** A drag that starts this close to the left edge belongs to the iOS back swipe. */
const BACK_SWIPE_WIDTH = spacing.xl;

interface MapCameraOptions {
  fittedCamera: Camera;
  /** Until the rider has moved such a map, a vertical drag scrolls the page. */
  isInScrollView: boolean;
  onTap?: (point: ScreenPoint) => void;
}

interface MapCamera {
  camera: Camera;
  hasMoved: boolean;
  gesture: ComposedGesture;
  zoom(factor: number, focus: ScreenPoint): void;
  reset(): void;
}

export function useMapCamera({ fittedCamera, isInScrollView, onTap }: MapCameraOptions): MapCamera {
  const [movedCamera, setMovedCamera] = useState<Camera | null>(null);
  const hasMoved = movedCamera !== null;

  function zoom(factor: number, focus: ScreenPoint): void {
    setMovedCamera((current) => zoomCamera(current ?? fittedCamera, factor, focus));
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .runOnJS(true)
    .averageTouches(true)
    .hitSlop({ left: -BACK_SWIPE_WIDTH })
    .onChange(({ changeX, changeY }) =>
      setMovedCamera((current) => panCamera(current ?? fittedCamera, { x: changeX, y: changeY })),
    );
  if (isInScrollView && !hasMoved) {
    pan.activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD]).failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD]);
  }
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => zoom(scaleChange, { x: focalX, y: focalY }));
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .enabled(onTap !== undefined)
    .maxDistance(PAN_THRESHOLD)
    .onStart(({ x, y }) => onTap?.({ x, y }));

  return {
    camera: movedCamera ?? fittedCamera,
    hasMoved,
    gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap),
    zoom,
    reset: () => setMovedCamera(null),
  };
}
