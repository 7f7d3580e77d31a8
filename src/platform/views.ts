import type { ComponentType, Ref } from 'react';

import type { Position, RouteLine } from '../domain/types';

export type MapMarkerKind = 'close_overtake' | 'fall' | 'overtake' | 'start' | 'end' | 'selection';

export interface MapMarker extends Position {
  id: string;
  kind: MapMarkerKind;
  accessibilityLabel: string;
}

export interface MapBounds {
  southWest: Position;
  northEast: Position;
}

export interface StreetMapProps {
  initialBounds: MapBounds;
  lines: RouteLine[];
  markers: MapMarker[];
  onMarkerPress?: (markerId: string) => void;
  onPositionPress?: (position: Position) => void;
  /** Called once the tiles are drawn. The map library reports no tile errors. */
  onLoaded: () => void;
}

export interface VideoSurfaceHandle {
  /** Seeks to the exact frame. */
  seekTo(positionS: number): void;
}

export interface VideoSurfaceProps {
  ref?: Ref<VideoSurfaceHandle>;
  uri: string;
  initialPositionS: number;
  isPlaying: boolean;
  playbackRate: number;
  onPositionChange: (positionS: number) => void;
  onEnded: () => void;
  onError: () => void;
}

/** Native views. Each one fills its parent and has no controls of its own. */
export interface PlatformViews {
  /** Null in a build without a Google Maps key. */
  StreetMap: ComponentType<StreetMapProps> | null;
  VideoSurface: ComponentType<VideoSurfaceProps>;
}
