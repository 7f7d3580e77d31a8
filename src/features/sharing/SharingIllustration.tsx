import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { colors, radii, sizes } from '../../theme';

const WIDTH = 320;
const HEIGHT = 144;
const CELL_SIZE = 16;

const GRID_PATH = [
  ...Array.from({ length: WIDTH / CELL_SIZE }, (_, index) => `M${index * CELL_SIZE} 0V${HEIGHT}`),
  ...Array.from({ length: HEIGHT / CELL_SIZE }, (_, index) => `M0 ${index * CELL_SIZE}H${WIDTH}`),
].join('');
const ROUTE_PATH = 'M96 104H120V72H168V88H200V56H224';
const HIDDEN_AREA_SIZE = 3 * CELL_SIZE;
const HIDDEN_AREA_ORIGINS = ['48 80', '224 32'];
const PADLOCK_PATH = 'M17 23h14v11H17zM20 23v-4a4 4 0 0 1 8 0v4M24 27.5v2';
const CELLS = [
  { x: 112, y: 80, color: colors.primary },
  { x: 144, y: 64, color: colors.closeOvertakeMarker },
  { x: 176, y: 80, color: colors.primary },
  { x: 192, y: 48, color: colors.closeOvertakeMarker },
];

/** A route with hidden areas at its ends. `hasCells` adds the squares that would be shared. */
export function SharingIllustration({ hasCells }: { hasCells: boolean }): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Path d={GRID_PATH} stroke={colors.border} strokeOpacity={0.7} />
        <Path
          d={ROUTE_PATH}
          fill="none"
          stroke={colors.controlOutline}
          strokeWidth={2}
          strokeDasharray={[2, 5]}
          strokeLinecap="round"
        />
        {HIDDEN_AREA_ORIGINS.map((origin) => (
          <G key={origin} transform={`translate(${origin})`}>
            <Rect width={HIDDEN_AREA_SIZE} height={HIDDEN_AREA_SIZE} rx={8} fill={colors.navy} />
            <Path
              d={PADLOCK_PATH}
              fill="none"
              stroke={colors.primaryOnNavy}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        ))}
        {hasCells &&
          CELLS.map(({ x, y, color }) => (
            <Rect key={x} x={x} y={y} width={CELL_SIZE} height={CELL_SIZE} rx={3} fill={color} />
          ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: sizes.illustration,
    borderRadius: radii.card,
    backgroundColor: colors.field,
    overflow: 'hidden',
  },
});
