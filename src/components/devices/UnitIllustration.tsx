import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, motion, radii, sizes } from '../../theme';

const HEIGHT = 108;

const VIEW_BOX = `-150 -54 300 ${HEIGHT}`;
const WAVE_OFFSETS = [72, 98, 124];
const WAVE_STAGGER_MS = motion.scanMs / 8;
const WAVE_PULSE = {
  opacity: 0,
  animationName: { '0%': { opacity: 0 }, '20%': { opacity: 1 }, '60%': { opacity: 0 } },
  animationDuration: motion.scanMs,
  animationIterationCount: 'infinite',
} as const;

function UnitHousing(): ReactElement {
  return (
    <G>
      <Rect
        x={-58}
        y={-36}
        width={116}
        height={72}
        rx={20}
        fill={colors.navyRaised}
        stroke={colors.navyMuted}
        strokeWidth={2}
      />
      <Circle cx={-19} r={21} fill={colors.navy} stroke={colors.primaryOnNavy} strokeWidth={2} />
      <Circle cx={-19} r={9} fill={colors.primary} />
      <Circle cx={-22.5} cy={-3.5} r={3} fill={colors.white} />
      <Rect x={16} y={-18} width={26} height={36} rx={8} fill={colors.danger} />
    </G>
  );
}

function Wave({ offset, color }: { offset: number; color: string }): ReactElement {
  const path = `M${offset} -52 q22 52 0 104 M${-offset} -52 q-22 52 0 104`;
  return <Path d={path} fill="none" stroke={color} strokeWidth={2} strokeLinecap="round" />;
}

/** The unit between its radio waves, for a navy surface. */
export function UnitIllustration({ isScanning = false }: { isScanning?: boolean }): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg viewBox={VIEW_BOX} width="100%" height="100%">
        {WAVE_OFFSETS.map((offset) => (
          <Wave key={offset} offset={offset} color={colors.navyBorder} />
        ))}
        <UnitHousing />
      </Svg>
      {isScanning &&
        WAVE_OFFSETS.map((offset, index) => (
          <Animated.View
            key={offset}
            style={[
              StyleSheet.absoluteFill,
              !isMotionReduced && { ...WAVE_PULSE, animationDelay: index * WAVE_STAGGER_MS },
            ]}
          >
            <Svg viewBox={VIEW_BOX} width="100%" height="100%">
              <Wave offset={offset} color={colors.primaryOnNavy} />
            </Svg>
          </Animated.View>
        ))}
    </View>
  );
}

export function UnitThumbnail(): ReactElement {
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Svg viewBox="-74 -74 148 148" width="100%" height="100%">
        <UnitHousing />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { height: HEIGHT },
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.control,
    backgroundColor: colors.navy,
  },
});
