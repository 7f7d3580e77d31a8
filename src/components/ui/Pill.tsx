import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Typography } from './Typography';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  const { background, text } = tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} color={text} size={sizes.iconSmall} />}
      <Typography variant="caption" weight="medium" color={text}>
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
