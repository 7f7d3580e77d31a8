import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../theme';

const HEIGHT = 96;
const UNITS_PER_CM = 0.62;
const CAR_WIDTH = 62;
const BICYCLE_WIDTH = 30;

/** A car and a bicycle from above, `gapCm` apart. For a navy surface. */
export function GapIllustration({ gapCm }: { gapCm: number }): ReactElement {
  const gap = gapCm * UNITS_PER_CM;
  const gapStart = (CAR_WIDTH - BICYCLE_WIDTH - gap) / 2;
  const gapEnd = gapStart + gap;
  const arrow = `M${gapStart + 4} 0 H${gapEnd - 4} m-6 -5 l6 5 l-6 5 M${gapStart + 10} -5 l-6 5 l6 5`;
  return (
    <Svg aria-hidden viewBox={`-116 -48 232 ${HEIGHT}`} width="100%" height={HEIGHT}>
      <Rect
        x={gapStart}
        y={-26}
        width={gap}
        height={52}
        rx={6}
        fill={colors.primary}
        opacity={0.3}
      />
      <Path
        d={arrow}
        fill="none"
        stroke={colors.primaryOnNavy}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <G transform={`translate(${gapStart - CAR_WIDTH / 2} 0)`}>
        <Rect x={-29} y={-17} width={58} height={5} rx={2.5} fill={colors.primaryPale} />
        <Rect x={-23} y={-47} width={46} height={94} rx={15} fill={colors.primaryPale} />
        <Path
          d="M-18 -18 q18 -8 36 0 l-4 15 h-28 z M-14 24 h28 l2 10 q-16 5 -32 0 z"
          fill={colors.navy}
        />
      </G>
      <G transform={`translate(${gapEnd + BICYCLE_WIDTH / 2} 0)`} strokeLinecap="round">
        <Path d="M0 -27 V27 M-12 -14 H12" stroke={colors.primaryOnNavy} strokeWidth={3.5} />
        <Path
          d="M-11 -13 L-8 4 Q0 10 8 4 L11 -13"
          fill="none"
          stroke={colors.primary}
          strokeWidth={5}
        />
        <Circle cy={0} r={6} fill={colors.white} />
      </G>
    </Svg>
  );
}
