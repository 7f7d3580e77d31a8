import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import type { MapMarkerKind } from '../../platform';
import { colors } from '../../theme';
import type { ScreenPoint } from './camera';

interface DotStyle {
  r: number;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

export const DOT_STYLES: Record<MapMarkerKind, DotStyle> = {
  overtake: { r: 3.5, fill: colors.white, stroke: colors.textMuted, strokeWidth: 1.5 },
  start: { r: 5.5, fill: colors.white, stroke: colors.primary, strokeWidth: 3 },
  end: { r: 7, fill: colors.primary, stroke: colors.white, strokeWidth: 2 },
  close_overtake: { r: 6, fill: colors.closeOvertakeMarker, stroke: colors.white, strokeWidth: 2 },
  fall: { r: 7, fill: colors.fallMarker, stroke: colors.white, strokeWidth: 2 },
  selection: { r: 9, fill: colors.navy, stroke: colors.white, strokeWidth: 4 },
};

export function MarkerDot({
  kind,
  point,
}: {
  kind: MapMarkerKind;
  point: ScreenPoint;
}): ReactElement {
  return <Circle testID={`map-marker-${kind}`} cx={point.x} cy={point.y} {...DOT_STYLES[kind]} />;
}
