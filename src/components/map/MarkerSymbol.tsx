import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { MapMarkerKind } from '../../platform';
import { colors } from '../../theme';
import type { ScreenPoint } from './camera';

interface DotStyle {
  r: number;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

/** Its tip is at the origin. */
const PIN_PATH = 'M0 0C-4 -8 -12 -13 -12 -21A12 12 0 0 1 12 -21C12 -13 4 -8 0 0Z';

const DOT_STYLES: Record<Exclude<MapMarkerKind, 'selection'>, DotStyle> = {
  overtake: { r: 3.5, fill: colors.white, stroke: colors.textMuted, strokeWidth: 1.5 },
  start: { r: 5.5, fill: colors.white, stroke: colors.primary, strokeWidth: 3 },
  end: { r: 7, fill: colors.primary, stroke: colors.white, strokeWidth: 2 },
  close_overtake: { r: 6, fill: colors.closeOvertakeMarker, stroke: colors.white, strokeWidth: 2 },
  fall: { r: 7, fill: colors.fallMarker, stroke: colors.white, strokeWidth: 2 },
};

export function MarkerSymbol({
  kind,
  point,
}: {
  kind: MapMarkerKind;
  point: ScreenPoint;
}): ReactElement {
  if (kind === 'selection') {
    return (
      <G transform={`translate(${point.x} ${point.y})`}>
        <Path
          d={PIN_PATH}
          fill={colors.primary}
          stroke={colors.white}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cy={-21} r={4.5} fill={colors.white} />
      </G>
    );
  }
  return <Circle testID={`map-marker-${kind}`} cx={point.x} cy={point.y} {...DOT_STYLES[kind]} />;
}
