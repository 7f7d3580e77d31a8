import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { colors, LARGE_FONT_SCALE, radii, sizes, spacing } from '../../theme';
import { Column } from './Layout';
import { Typography } from './Typography';

/** Up to three figures on a navy surface. With large text they stand below each other. */
export function StatStrip({ stats }: { stats: { label: string; value: string }[] }): ReactElement {
  const isHorizontal = useWindowDimensions().fontScale < LARGE_FONT_SCALE;
  return (
    <Column style={[styles.strip, isHorizontal ? styles.horizontal : styles.vertical]}>
      {stats.map(({ label, value }, index) => (
        <Column
          key={label}
          accessible
          isFlexible={isHorizontal}
          gap="xxs"
          align="center"
          justify="space-between"
          style={[styles.stat, isHorizontal && index > 0 && styles.divided]}
        >
          <Typography variant="caption" color="primaryOnNavy" align="center">
            {label}
          </Typography>
          <Typography weight="medium" color="white" align="center">
            {value}
          </Typography>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.navyRaised,
  },
  horizontal: { flexDirection: 'row' },
  vertical: { gap: spacing.md },
  stat: { paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: sizes.border, borderLeftColor: colors.navyBorder },
});
