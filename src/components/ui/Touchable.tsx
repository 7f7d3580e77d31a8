import { useState, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DISABLED_OPACITY, motion } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.7;
const PRESSED_SCALE = 0.985;

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Defaults to `disabled`. */
  isDimmed?: boolean;
}

/** The base of every control: press feedback, and the role `button` unless another is given. */
export function Touchable({
  role = 'button',
  disabled,
  isDimmed = Boolean(disabled),
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const restingOpacity = isDimmed ? DISABLED_OPACITY : 1;
  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: isPressed ? PRESSED_OPACITY : restingOpacity,
          transform: [{ scale: isPressed && !isMotionReduced ? PRESSED_SCALE : 1 }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: motion.pressMs,
        },
      ]}
    />
  );
}
