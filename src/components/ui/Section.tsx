import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Column } from './Layout';
import { Typography } from './Typography';

interface SectionProps {
  title: string;
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm" style={styles.section}>
      <Typography variant="heading" role="heading">
        {title}
      </Typography>
      {children}
      {footnote !== undefined && (
        <Typography variant="label" color="textMuted">
          {footnote}
        </Typography>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.sm } });
