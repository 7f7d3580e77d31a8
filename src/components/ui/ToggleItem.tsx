import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, motion, radii, sizes, spacing } from '../../theme';
import { ListItem, type ListItemProps } from './ListItem';

interface ToggleItemProps extends Pick<
  ListItemProps,
  'title' | 'subtitle' | 'icon' | 'isDisabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A list item that is a switch as a whole. */
export function ToggleItem({ isOn, onChange, ...itemProps }: ToggleItemProps): ReactElement {
  const transitionDuration = useReducedMotion() ? 0 : motion.pressMs;
  const thumbOffset = isOn ? sizes.switchWidth - sizes.switchHeight : 0;
  const track = (
    <Animated.View
      style={[
        styles.track,
        { backgroundColor: isOn ? colors.primary : colors.controlOutline },
        { transitionProperty: 'backgroundColor', transitionDuration },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { transform: [{ translateX: thumbOffset }] },
          { transitionProperty: 'transform', transitionDuration },
        ]}
      />
    </Animated.View>
  );
  return (
    <ListItem
      {...itemProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={track}
    />
  );
}

const THUMB_SIZE = sizes.switchHeight - 2 * spacing.xxs;

const styles = StyleSheet.create({
  track: {
    width: sizes.switchWidth,
    height: sizes.switchHeight,
    padding: spacing.xxs,
    borderRadius: radii.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
