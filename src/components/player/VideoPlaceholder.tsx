import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { Column, Icon, Typography, type IconName } from '../ui';

interface VideoPlaceholderProps {
  icon: IconName;
  title: string;
  message: string;
  /** A `textOnNavy` button. */
  children?: ReactNode;
}

/** Stands where the player would be, and says why there is nothing to play. */
export function VideoPlaceholder({
  icon,
  title,
  message,
  children,
}: VideoPlaceholderProps): ReactElement {
  return (
    <Column gap="xs" align="center" style={[styles.panel, Boolean(children) && styles.withAction]}>
      <Icon name={icon} color="primaryOnNavy" size={sizes.iconBadge} />
      <Typography weight="medium" color="white" align="center">
        {title}
      </Typography>
      <Typography variant="label" color="primaryPale" align="center">
        {message}
      </Typography>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.xl, borderRadius: radii.card, backgroundColor: colors.navy },
  withAction: { paddingBottom: spacing.sm },
});
