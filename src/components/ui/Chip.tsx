import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** `radio` for one of several choices. */
  role?: 'button' | 'radio';
  isSelected?: boolean;
  accessibilityLabel?: string;
}

/** A small rounded control. Its touch target is taller than its outline. */
export function Chip({
  label,
  onPress,
  icon,
  role = 'button',
  isSelected = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const color = isSelected ? 'primary' : 'text';
  const state = role === 'radio' ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected };
  return (
    <Touchable
      {...state}
      role={role}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row style={[styles.outline, isSelected && styles.selected]}>
        {icon && <Icon name={icon} color={color} size={sizes.iconMedium} />}
        <Typography variant="label" weight="medium" color={color}>
          {label}
        </Typography>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', flexShrink: 1 },
  outline: {
    minHeight: sizes.chip,
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
