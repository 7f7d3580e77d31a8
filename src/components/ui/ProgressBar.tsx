import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, motion, radii, sizes } from '../../theme';

const SURFACES = {
  light: { track: colors.field, fill: colors.primary },
  navy: { track: colors.navyBorder, fill: colors.primaryOnNavy },
};

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  surface?: keyof typeof SURFACES;
}

export function ProgressBar({
  fraction,
  label,
  surface = 'light',
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  const transitionDuration = useReducedMotion() ? 0 : motion.progressMs;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: SURFACES[surface].track }]}
    >
      <Animated.View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: SURFACES[surface].fill },
          { transitionProperty: 'width', transitionDuration, transitionTimingFunction: 'linear' },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: sizes.progressBar,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  fill: { height: sizes.progressBar, borderRadius: radii.pill },
});
