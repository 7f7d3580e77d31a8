import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';

/** `navy` is the hero card of a screen. */
export function Card({
  variant = 'light',
  style,
  ...viewProps
}: ViewProps & { variant?: 'light' | 'navy' }): ReactElement {
  return <View {...viewProps} style={[cardStyles[variant], style]} />;
}

/** Exported for a `Touchable` that looks like a card. */
export const cardStyles = StyleSheet.create({
  light: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  navy: {
    gap: spacing.lg,
    padding: spacing.gutter,
    borderRadius: radii.hero,
    backgroundColor: colors.navy,
    overflow: 'hidden',
  },
});
