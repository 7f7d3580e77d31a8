import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Column } from './Layout';
import { Typography } from './Typography';

interface MessageViewProps {
  illustration: ReactNode;
  title: string;
  message?: string;
  /** The next actions, the filled button first. */
  children?: ReactNode;
}

/** An empty state, an explanation or a result, centred in the free space. */
export function MessageView({
  illustration,
  title,
  message,
  children,
}: MessageViewProps): ReactElement {
  return (
    <Column gap="xl" justify="center" style={styles.view}>
      <Column gap="sm" align="center">
        {illustration}
        <Typography variant="heading" role="heading" align="center">
          {title}
        </Typography>
        {message !== undefined && (
          <Typography color="textMuted" align="center">
            {message}
          </Typography>
        )}
      </Column>
      {children !== undefined && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({ view: { flexGrow: 1, paddingVertical: spacing.lg } });
