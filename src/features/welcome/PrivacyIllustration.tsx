import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../theme';

/** A phone that keeps its data, beside the grid of counts that the rider can share. */
export function PrivacyIllustration(): ReactElement {
  return (
    <Svg viewBox="0 0 320 120" width="100%" height="100%">
      <Rect x={52} y={14} width={56} height={92} rx={12} fill={colors.primaryPale} />
      <Rect x={72} y={20} width={16} height={4} rx={2} fill={colors.navy} />
      <Path d="M80 40l17 6v14q0 15-17 22-17-7-17-22V46z" fill={colors.primary} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={3}>
        <Path d="M73 60l5 5 10-11" stroke={colors.white} />
        <Path d="M120 60h72" stroke={colors.primaryOnNavy} strokeDasharray="1 8" />
      </G>
      <Circle cx={156} cy={60} r={15} fill={colors.navyMuted} />
      <Path d="M152 58v-3a4 4 0 0 1 8 0v3" stroke={colors.white} strokeWidth={2} fill="none" />
      <Rect x={149} y={58} width={14} height={10} rx={2} fill={colors.white} />
      {[0, 1, 2].flatMap((row) =>
        [0, 1, 2].map((column) => (
          <Rect
            key={`${row}-${column}`}
            x={204 + column * 24}
            y={26 + row * 24}
            width={20}
            height={20}
            rx={4}
            fill={row + column === 2 ? colors.primaryOnNavy : colors.navyMuted}
          />
        )),
      )}
    </Svg>
  );
}
