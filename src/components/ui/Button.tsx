import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'white' },
  secondary: { background: 'secondaryFill', foreground: 'text' },
  danger: { background: 'danger', foreground: 'white' },
  text: { background: 'transparent', foreground: 'primary' },
  textOnNavy: { background: 'transparent', foreground: 'primaryOnNavy' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For a label that is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isDimmed={isDisabled && !isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        background === 'transparent' ? styles.unfilled : styles.filled,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={foreground} />}
      <Typography weight="medium" color={foreground} align="center">
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.control,
  },
  filled: { minHeight: sizes.control, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  unfilled: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
});
