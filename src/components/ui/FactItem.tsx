import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Row } from './Layout';
import { Typography } from './Typography';

/** A label and its value, for a `ListGroup`. A long value moves to its own line. */
export function FactItem({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row canWrap justify="space-between" accessible style={styles.item}>
      <Typography variant="label" color="textMuted">
        {label}
      </Typography>
      <Typography variant="label" weight="medium" selectable>
        {value}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    columnGap: spacing.md,
    alignContent: 'center',
  },
});
