import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, sizes, spacing, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column, Row } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

export interface ListItemProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon badge. */
  leading?: ReactNode;
  /** Muted text beside the title, or below it when both do not fit. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Below the subtitle: a progress bar, or pills. */
  children?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListItem({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  children,
  isDestructive = false,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListItemProps): ReactElement {
  const hasChevron = onPress !== undefined && !isDestructive && trailing === undefined;
  // The subtitle of a disabled item says why, so it keeps its contrast.
  const dimming = isDisabled ? styles.dimmed : undefined;
  const badge =
    leading ?? (icon && <IconBadge icon={icon} tone={isDestructive ? 'danger' : tone} />);
  const content = (
    <>
      {badge && <View style={dimming}>{badge}</View>}
      <Column isFlexible gap="xxs">
        <Row canWrap justify="space-between" style={[styles.titleLine, dimming]}>
          <Typography color={isDestructive ? 'danger' : 'text'}>{title}</Typography>
          {value !== undefined && (
            <Typography variant="label" color="textMuted">
              {value}
            </Typography>
          )}
        </Row>
        {subtitle !== undefined && (
          <Typography variant="label" color="textMuted">
            {subtitle}
          </Typography>
        )}
        {children}
      </Column>
      {isDisabled && trailing ? <View style={dimming}>{trailing}</View> : trailing}
      {hasChevron && <Icon name="chevron-forward" color="textMuted" />}
    </>
  );
  if (!onPress) {
    return <View style={styles.item}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      {...accessibilityProps}
      disabled={isDisabled}
      isDimmed={false}
      onPress={() => onPress()}
      style={styles.item}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.listItem,
    paddingVertical: spacing.md,
  },
  dimmed: { opacity: DISABLED_OPACITY },
  titleLine: { columnGap: spacing.md },
});
